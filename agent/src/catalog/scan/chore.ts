/** Background work that never runs twice at once. Woken while it runs, it runs once more afterwards. */
export class Chore {
    readonly #step: () => Promise<void>;
    #running: Promise<void> | undefined;
    #isWanted = false;

    /** `step` must not throw. */
    constructor(step: () => Promise<void>) {
        this.#step = step;
    }

    get isBusy(): boolean {
        return this.#running !== undefined;
    }

    wake(): void {
        this.#isWanted = true;
        this.#running ??= Promise.resolve().then(() => this.#run());
    }

    async rested(): Promise<void> {
        await this.#running;
    }

    async #run(): Promise<void> {
        while (this.#isWanted) {
            this.#isWanted = false;
            await this.#step();
        }
        this.#running = undefined;
    }
}
