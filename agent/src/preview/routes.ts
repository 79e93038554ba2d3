import { Router } from 'express';
import type { AgentContext, Feature } from '../feature.ts';

export function previewFeature(_context: AgentContext): Feature {
    return { router: Router() };
}
