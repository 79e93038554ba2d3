import { Failure } from '../api/failure';

export interface Turn {
    /** Higher goes first; equals go as they came. */
    priority: number;
    signal: AbortSignal;
    /** No two pieces of work that share a key run together. */
    keys?: readonly string[];
}

interface Waiter extends Turn {
    admit(): void;
}

/** Lets a number of pieces of work run at a time. */
export class Gate {
    #width: number;
    #waiting: Waiter[] = [];
    readonly #inside = new Set<Waiter>();

    constructor(width: number) {
        this.#width = width;
    }

    get width(): number {
        return this.#width;
    }

    set width(width: number) {
        this.#width = width;
        this.#admit();
    }

    async pass<Result>(turn: Turn, work: () => Promise<Result>): Promise<Result> {
        const leave = await this.#enter(turn);
        try {
            return await work();
        } finally {
            leave();
        }
    }

    #enter(turn: Turn): Promise<() => void> {
        return new Promise((resolve, reject) => {
            const giveUp = (): void => {
                this.#waiting = this.#waiting.filter((other) => other !== waiter);
                reject(Failure.cancelled());
            };
            const waiter: Waiter = {
                ...turn,
                admit: () => {
                    turn.signal.removeEventListener('abort', giveUp);
                    resolve(() => {
                        this.#inside.delete(waiter);
                        this.#admit();
                    });
                },
            };
            if (turn.signal.aborted) return giveUp();
            turn.signal.addEventListener('abort', giveUp);
            const ahead = this.#waiting.filter(({ priority }) => priority >= turn.priority).length;
            this.#waiting.splice(ahead, 0, waiter);
            this.#admit();
        });
    }

    #admit(): void {
        this.#waiting = this.#waiting.filter((waiter) => {
            const clashes = ({ keys }: Waiter): boolean => keys?.some((key) => waiter.keys?.includes(key)) ?? false;
            if (this.#inside.size >= this.#width || [...this.#inside].some(clashes)) return true;
            this.#inside.add(waiter);
            waiter.admit();
            return false;
        });
    }
}
