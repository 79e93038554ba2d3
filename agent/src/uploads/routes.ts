import { Router } from 'express';
import type { AgentContext, Feature } from '../feature.ts';

export function uploadsFeature(_context: AgentContext): Feature {
    return { router: Router() };
}
