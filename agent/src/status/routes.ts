import { Router } from 'express';
import type { AgentContext, Feature } from '../feature.ts';

export function statusFeature(_context: AgentContext): Feature {
    return { router: Router() };
}
