import PQueue from 'p-queue';

/** Whether anyone still waits for a job's result. */
export type IsWanted = () => boolean;

/** The latest request is for what is on screen now, so it goes first. Jobs that no one waits for are dropped. */
export class NewestFirst {
    readonly #queue: PQueue;
    #arrivals = 0;

    constructor(concurrency: number) {
        this.#queue = new PQueue({ concurrency });
    }

    run<Result>(isWanted: IsWanted, job: () => Promise<Result>): Promise<Result> {
        return this.#queue.add(() => (isWanted() ? job() : Promise.reject(new Error('The request was abandoned'))), {
            priority: ++this.#arrivals,
        });
    }
}
