import { fork, type ChildProcess } from 'node:child_process';
import { createLog } from '@nfa/common/server/log';
import { workerUrl } from '@nfa/common/server/workers';
import type { Metadata, MetadataRequest } from './metadata.ts';

const log = createLog('index');

/** How long one file may take, and how long the process stays with nothing to do. */
const PATIENCE_MS = 20_000;

interface Job {
    request: MetadataRequest;
    resolve(metadata: Metadata): void;
}

/**
 * Parses files in a child process, in the order asked. A file that hangs or crashes a parser then costs nothing but
 * its own metadata, and the parsers' memory goes back to the system when the work is done.
 */
export class ReaderProcess {
    readonly #jobs: Job[] = [];
    #child: ChildProcess | undefined;
    #deadline: NodeJS.Timeout | undefined;
    #isClosed = false;

    read(request: MetadataRequest): Promise<Metadata> {
        return new Promise((resolve) => this.#send({ request, resolve }));
    }

    close(): void {
        this.#isClosed = true;
        this.#restart();
    }

    #send(job: Job): void {
        if (this.#isClosed) return job.resolve({ failure: 'missing' });
        this.#child ??= this.#start();
        if (this.#jobs.push(job) === 1) this.#deadline?.refresh();
        this.#child.send(job.request);
    }

    #start(): ChildProcess {
        const child = fork(workerUrl('metadata', import.meta.url), {
            execArgv: ['--max-old-space-size=192', '--max-semi-space-size=2'],
            stdio: ['ignore', 'ignore', 'ignore', 'ipc'],
        });
        const giveUp = (): void => {
            if (this.#child !== child) return;
            const culprit = this.#jobs.shift();
            if (culprit) log.warn(`Gave up reading the metadata of ${JSON.stringify(culprit.request.realPath)}`);
            culprit?.resolve({ failure: 'unreadable' });
            this.#restart();
        };
        this.#deadline = setTimeout(giveUp, PATIENCE_MS);
        child.on('exit', giveUp).on('error', giveUp);
        return child.on('message', (metadata: Metadata) => {
            if (this.#child !== child) return;
            this.#deadline?.refresh();
            this.#jobs.shift()?.resolve(metadata);
        });
    }

    /** Ends the process. Another starts if there is work left. */
    #restart(): void {
        clearTimeout(this.#deadline);
        this.#child?.kill('SIGKILL');
        this.#child = undefined;
        for (const job of this.#jobs.splice(0)) this.#send(job);
    }
}
