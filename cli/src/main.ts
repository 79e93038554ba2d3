import { Worker } from 'node:worker_threads';
import { workerUrl } from '@nfa/common/server/workers';

/**
 * Allowed gigabytes, V8 keeps 200 MiB of garbage under steady work, which a storage device cannot spare.
 * Only a worker's heap can be capped from code.
 */
const HEAP_LIMITS = { maxYoungGenerationSizeMb: 12, maxOldGenerationSizeMb: 512 };

const command = new Worker(workerUrl('command', import.meta.url), {
    name: 'command',
    argv: process.argv.slice(2),
    resourceLimits: HEAP_LIMITS,
});
for (const signal of ['SIGTERM', 'SIGINT']) process.on(signal, () => command.postMessage(signal));
command.once('exit', (code) => (process.exitCode = code));
