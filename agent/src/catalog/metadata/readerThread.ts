import { Worker } from 'node:worker_threads';
import { createLog } from '@nfa/common/server/log';
import type { Metadata, MetadataRequest } from './metadata.ts';

const log = createLog('index');

/** How long one file may take, and how long the thread stays with nothing to do. */
const PATIENCE_MS = 20_000;

interface Job {
    request: MetadataRequest;
    resolve(metadata: Metadata): void;
}

/**
 * Parses files in a worker thread, in the order asked. A file that hangs or crashes a parser then costs nothing but
 * its own metadata, and the parsers' memory is freed when the work is done.
 */
export class ReaderThread {
    readonly #entry: URL;
    readonly #jobs: Job[] = [];
    #worker: Worker | undefined;
    #deadline: NodeJS.Timeout | undefined;
    #isClosed = false;

    constructor(entry: URL) {
        this.#entry = entry;
    }

    read(request: MetadataRequest): Promise<Metadata> {
        return new Promise((resolve) => this.#send({ request, resolve }));
    }

    close(): void {
        this.#isClosed = true;
        this.#restart();
    }

    #send(job: Job): void {
        if (this.#isClosed) return job.resolve({ failure: 'missing' });
        this.#worker ??= this.#start();
        if (this.#jobs.push(job) === 1) this.#deadline?.refresh();
        this.#worker.postMessage(job.request);
    }

    #start(): Worker {
        const resourceLimits = { maxOldGenerationSizeMb: 128, maxYoungGenerationSizeMb: 4 };
        const worker = new Worker(this.#entry, { resourceLimits });
        const giveUp = (cause?: unknown): void => {
            if (this.#worker !== worker) return;
            const culprit = this.#jobs.shift();
            if (culprit) log.warn(`Gave up reading the metadata of ${JSON.stringify(culprit.request.realPath)}`, cause);
            culprit?.resolve({ failure: 'unreadable' });
            this.#restart();
        };
        this.#deadline = setTimeout(giveUp, PATIENCE_MS);
        worker.on('exit', giveUp).on('error', giveUp);
        return worker.on('message', (metadata: Metadata) => {
            if (this.#worker !== worker) return;
            this.#deadline?.refresh();
            this.#jobs.shift()?.resolve(metadata);
        });
    }

    /** Ends the thread. Another starts if there is work left. */
    #restart(): void {
        clearTimeout(this.#deadline);
        void this.#worker?.terminate();
        this.#worker = undefined;
        for (const job of this.#jobs.splice(0)) this.#send(job);
    }
}
