// Loaded into a program under test. Resident size would not show a leak: the allocator keeps freed pages for reuse.
import { BroadcastChannel, isMainThread, threadName } from 'node:worker_threads';

const channel = new BroadcastChannel('memory probe');
let readings = 0;

if (isMainThread) process.on('SIGUSR2', () => channel.postMessage('read'));
if (threadName === 'command') {
    channel.onmessage = async () => {
        // Buffers are freed only after the collection that finds them dead.
        for (let pass = 0; pass < 2; pass++) await globalThis.gc({ execution: 'async' });
        const { heapUsed, external } = process.memoryUsage();
        console.log(`Reading ${++readings}: ${Math.round((heapUsed + external) / 2 ** 20)} MiB in use`);
    };
}
channel.unref();
