import type { Request } from 'express';

/** Well under the 15 s after which the app takes silence for a stall. */
const PATIENCE_MS = 8_000;

/** The result, or undefined once it has taken long. The work goes on. */
export function unlessSlow<Result>(work: Promise<Result>): Promise<Result | undefined> {
    const { promise: timeUp, resolve } = Promise.withResolvers<undefined>();
    const timer = setTimeout(() => resolve(undefined), PATIENCE_MS);
    return Promise.race([work, timeUp]).finally(() => clearTimeout(timer));
}

export function prefers(request: Request, preference: 'respond-async' | 'resume'): boolean {
    return (request.get('Prefer') ?? '')
        .toLowerCase()
        .split(/[\s,]+/)
        .includes(preference);
}

/** Waits for the result, unless the client would rather hear 202 and ask again. */
export function asPreferred<Result>(request: Request, work: Promise<Result>): Promise<Result | undefined> {
    return prefers(request, 'respond-async') ? unlessSlow(work) : work;
}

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

/** Unlike a queue, this holds no promise for the items that wait, of which there can be 100,000. */
export async function forEachAtOnce<Item>(
    width: number,
    items: Item[],
    work: (item: Item) => Promise<void>,
): Promise<void> {
    const remaining = items.values();
    const workThrough = async (): Promise<void> => {
        for (const item of remaining) await work(item);
    };
    await Promise.all(items.slice(0, width).map(workThrough));
}
