import { setFlagsFromString } from 'node:v8';
import { runInNewContext } from 'node:vm';
import { MIB } from '../limits.ts';

const COLLECT_EVERY_BYTES = 4 * MIB;

let uncollectedBytes = 0;
let collect: NodeJS.GCFunction | undefined;

function obtainCollector(): NodeJS.GCFunction {
    setFlagsFromString('--expose-gc');
    return runInNewContext('gc') as NodeJS.GCFunction;
}

/**
 * A transfer leaves a trail of dead buffers, which V8 lets grow by 100 MiB and then clears with full collections.
 * Collecting just the young generation every few megabytes keeps memory level, and takes far less time.
 */
export function noteSpentBuffer({ length }: Buffer): void {
    uncollectedBytes += length;
    if (uncollectedBytes < COLLECT_EVERY_BYTES) return;
    uncollectedBytes = 0;
    collect ??= obtainCollector();
    collect({ type: 'minor' });
}
