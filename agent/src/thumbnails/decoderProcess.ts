import { type ChildProcess, fork } from 'node:child_process';
import { once } from 'node:events';
import { workerUrl } from '@nfa/common/server/workers';
import type { DecodeJob, DecodeReply } from './decode.worker.ts';
import { type IsWanted, NewestFirst } from './newestFirst.ts';
import { tooManyPixels } from './pixelLimits.ts';

const JOB_TIMEOUT_MS = 90_000;

/**
 * Decodes one picture at a time in a process that exits when the work runs out. That hands its memory back, and a
 * picture that exhausts the device's memory ends only this process.
 */
export class DecoderProcess {
    readonly #turns = new NewestFirst(1);
    readonly #lingerMs: number;
    #child?: ChildProcess;
    #deadline?: NodeJS.Timeout;

    constructor(lingerMs: number) {
        this.#lingerMs = lingerMs;
    }

    decode(job: DecodeJob, isWanted: IsWanted): Promise<Buffer | undefined> {
        return this.#turns.run(isWanted, () => this.#send(job));
    }

    async #send(job: DecodeJob): Promise<Buffer | undefined> {
        if (!this.#child?.connected) {
            this.#child = fork(workerUrl('decode', import.meta.url), { serialization: 'advanced', execArgv: [] });
        }
        const answered = new AbortController();
        this.#stopAfter(JOB_TIMEOUT_MS);
        try {
            this.#child.send(job);
            const [reply] = (await Promise.race([
                once(this.#child, 'message', answered),
                once(this.#child, 'exit', answered).then(() => Promise.reject(new Error('The decoder ended early'))),
            ])) as [DecodeReply];
            if (reply.hasTooManyPixels) throw tooManyPixels('heldWhole');
            return reply.thumbnail;
        } finally {
            answered.abort();
            this.#stopAfter(this.#lingerMs);
        }
    }

    stop(): void {
        clearTimeout(this.#deadline);
        this.#child?.kill('SIGKILL');
        this.#child = undefined;
    }

    #stopAfter(delayMs: number): void {
        clearTimeout(this.#deadline);
        this.#deadline = setTimeout(() => this.stop(), delayMs).unref();
    }
}
