import { retryDelayMs, type Page } from '@nfa/common';
import { createStore } from 'zustand/vanilla';
import { send, pathOf, type Endpoint } from '../api/client';
import { Failure } from '../api/failure';
import { waitToRetry } from '../api/retries';
import type { Answer, AnswerCache } from './answerCache';

/** After the three retries, a screen that stays open keeps looking at this pace, so that it recovers by itself. */
const RECOVERY_INTERVAL_MS = 30_000;
const INDEXING_INTERVAL_MS = 3_000;

export interface RemoteState<Body> {
    /** One answer for a plain route; the pages loaded so far for a paged one. Empty until something is known. */
    answers: readonly Answer<Body>[];
    failure: Failure | null;
}

function asPage(answer: Answer<unknown> | undefined): Partial<Page<unknown>> {
    return answer?.body ?? {};
}

/** A GET route's data: painted from the cache, then kept fresh for as long as a screen watches it. */
export class RemoteResource<Body> {
    readonly store = createStore<RemoteState<Body>>(() => ({ answers: [], failure: null }));
    readonly endpoint: Endpoint;
    readonly #cache: AnswerCache;
    #restoring: Promise<void> | undefined;
    #running: AbortController | undefined;
    #watchers = 0;
    #wantedPages = 1;

    constructor(endpoint: Endpoint, cache: AnswerCache) {
        this.endpoint = endpoint;
        this.#cache = cache;
    }

    get isWatched(): boolean {
        return this.#watchers > 0;
    }

    /** Returns the way to stop watching. */
    watch(): () => void {
        if (++this.#watchers === 1) void this.refresh();
        return () => {
            if (--this.#watchers === 0) this.stop();
        };
    }

    stop(): void {
        this.#running?.abort();
    }

    /** Resolves after the first attempt, failed or not; retries go on behind it. */
    refresh(): Promise<void> {
        return this.#load({ keptPages: 0, failures: 0 });
    }

    async loadMore(): Promise<void> {
        const { answers } = this.store.getState();
        if (this.#wantedPages > answers.length || !asPage(answers.at(-1)).nextCursor) return;
        this.#wantedPages = answers.length + 1;
        // A load under way, or the retry that follows it, picks up the wanted page by itself.
        if (!this.#running || this.#running.signal.aborted)
            await this.#load({ keptPages: answers.length, failures: 0 });
    }

    async #restore(): Promise<void> {
        const answers = (await this.#cache.read<Body>(pathOf(this.endpoint))) ?? [];
        this.#wantedPages = Math.max(answers.length, 1);
        if (answers.length > 0) this.store.setState({ answers });
    }

    async #load({ keptPages, failures }: { keptPages: number; failures: number }): Promise<void> {
        this.stop();
        const { signal } = (this.#running = new AbortController());
        const repeatAfter = async (delayMs: number, failuresSoFar: number): Promise<void> => {
            await waitToRetry(delayMs, signal);
            if (!signal.aborted && this.isWatched) await this.#load({ keptPages: 0, failures: failuresSoFar });
        };

        try {
            await (this.#restoring ??= this.#restore());
            const answers = await this.#fetchPages(keptPages, signal);
            if (signal.aborted) return;
            this.#show(answers, null);
            if (asPage(answers[0]).indexing && this.#dependsOnIndex()) void repeatAfter(INDEXING_INTERVAL_MS, 0);
            else this.#running = undefined;
        } catch (error) {
            if (signal.aborted) return;
            const failure = Failure.from(error);
            // A folder that is gone or forbidden must not live on in the cache.
            this.#show(failure.isPassing ? this.store.getState().answers : [], failure);
            if (failure.isPassing) void repeatAfter(retryDelayMs(failures + 1) ?? RECOVERY_INTERVAL_MS, failures + 1);
        }
    }

    /** A folder's listing is complete even while the device is still indexing. */
    #dependsOnIndex(): boolean {
        return this.endpoint.route !== '/files' || this.endpoint.params?.q !== undefined;
    }

    async #fetchPages(keptPages: number, signal: AbortSignal): Promise<Answer<Body>[]> {
        const known = this.store.getState().answers;
        const answers = known.slice(0, keptPages);
        do {
            const previous = known[answers.length];
            const response = await send<Body>({
                ...this.endpoint,
                params: { ...this.endpoint.params, cursor: asPage(answers.at(-1)).nextCursor ?? undefined },
                headers: previous?.etag ? { 'If-None-Match': previous.etag } : {},
                signal,
            });
            const etag = response.headers.etag as string | undefined;
            answers.push(previous && response.status === 304 ? previous : { body: response.data, etag });
        } while (answers.length < this.#wantedPages && asPage(answers.at(-1)).nextCursor);
        return answers;
    }

    #show(answers: readonly Answer<Body>[], failure: Failure | null): void {
        const known = this.store.getState().answers;
        const isUnchanged = answers.length === known.length && answers.every((answer, page) => answer === known[page]);
        this.store.setState({ answers: isUnchanged ? known : answers, failure });
        if (!isUnchanged) this.#cache.write(pathOf(this.endpoint), answers);
    }
}
