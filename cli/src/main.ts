import { Worker } from 'node:worker_threads';
import { workerUrl } from '@nfa/common/server/workers';

/** Under steady work V8 would grow this part of its heap to 128 MiB. Only a worker's can be capped from code. */
const YOUNG_GENERATION_MB = 12;

const command = new Worker(workerUrl('command', import.meta.url), {
    name: 'command',
    argv: process.argv.slice(2),
    resourceLimits: { maxYoungGenerationSizeMb: YOUNG_GENERATION_MB },
});
for (const signal of ['SIGTERM', 'SIGINT']) process.on(signal, () => command.postMessage(signal));
command.once('exit', (code) => (process.exitCode = code));
