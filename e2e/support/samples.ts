import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { PROJECT_ROOT } from './program.ts';

/** Public camera, video and office files, which are kept beside the checkout and not in it. */
export const SAMPLES = join(PROJECT_ROOT, '../shared/samples');
export const HAS_SAMPLES = existsSync(SAMPLES);
export const NO_SAMPLES = 'The public sample files are not beside the checkout';
