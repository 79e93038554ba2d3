import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { PROJECT_ROOT } from './program.ts';

/** Files from real cameras and office programs. Others made them, so they stay outside the checkout. */
export const SAMPLES = join(PROJECT_ROOT, '../shared/samples');
export const HAS_SAMPLES = existsSync(SAMPLES);
export const NO_SAMPLES = 'The public sample files are not beside the checkout';
