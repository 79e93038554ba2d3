import { Router } from 'express';
import type { AgentContext, Feature } from '../feature.ts';

export function filesFeature(_context: AgentContext): Feature {
    return { router: Router() };
}
