import { type ChildProcess, fork } from 'node:child_process';
import { workerUrl } from '@nfa/common/server/workers';
import { type IsWanted, NewestFirst } from './newestFirst.ts';
import type { ShrinkJob, ShrinkOutcome } from './shrink.ts';

const JOB_TIMEOUT_MS = 90_000;

/**
 * Decodes pictures in a process that exits when the work runs out. Only that hands a decoder's memory back, and a
 * picture that crashes its decoder then leaves the agent standing.
 */
export class DecoderProcess {
    readonly #turns: NewestFirst;
    readonly #lingerMs: number;
    readonly #sent = new Map<number, PromiseWithResolvers<ShrinkOutcome>>();
    #lastId = 0;
    #child?: ChildProcess;
    #idle?: NodeJS.Timeout;

    constructor({ atOnce, lingerMs }: { atOnce: number; lingerMs: number }) {
        this.#turns = new NewestFirst(atOnce);
        this.#lingerMs = lingerMs;
    }

    shrink(job: ShrinkJob, isWanted: IsWanted): Promise<ShrinkOutcome> {
        return this.#turns.run(isWanted, () => this.#send(job));
    }

    stop(): void {
        this.#child?.kill('SIGKILL');
        this.#child = undefined;
        this.#sent.forEach(({ reject }) => reject(new Error('The picture decoder ended early')));
    }

    async #send(job: ShrinkJob): Promise<ShrinkOutcome> {
        const id = ++this.#lastId;
        const answer = Promise.withResolvers<ShrinkOutcome>();
        (this.#child ??= this.#start()).send([id, job]);
        this.#sent.set(id, answer);
        clearTimeout(this.#idle);
        const deadline = setTimeout(() => this.stop(), JOB_TIMEOUT_MS);
        try {
            return await answer.promise;
        } finally {
            clearTimeout(deadline);
            this.#sent.delete(id);
            if (this.#sent.size === 0) this.#idle = setTimeout(() => this.stop(), this.#lingerMs).unref();
        }
    }

    #start(): ChildProcess {
        const child = fork(workerUrl('decode', import.meta.url), {
            serialization: 'advanced',
            execArgv: [],
            // As sharp advises, against the fragmenting of glibc's heap.
            env: { ...process.env, MALLOC_ARENA_MAX: '2' },
        });
        const onEnd = (): void => void (this.#child === child && this.stop());
        return child
            .on('message', ([id, outcome]: [number, ShrinkOutcome]) => this.#sent.get(id)?.resolve(outcome))
            .on('error', onEnd)
            .on('exit', onEnd);
    }
}
