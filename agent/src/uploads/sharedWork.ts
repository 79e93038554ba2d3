/** Lets a repeated request wait for the work that the first one started. */
export class SharedWork<Result> {
    readonly #running = new Map<string, Promise<Result>>();

    running(key: string): Promise<Result> | undefined {
        return this.#running.get(key);
    }

    join(key: string, start: () => Promise<Result>): Promise<Result> {
        const work = this.#running.get(key) ?? start().finally(() => this.#running.delete(key));
        this.#running.set(key, work);
        return work;
    }
}
