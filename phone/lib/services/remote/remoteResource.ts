import { LIMITS, type Page } from '@nfa/common';
import { createStore } from 'zustand/vanilla';
import { send, pathOf, type Endpoint } from '../api/client';
import { Failure } from '../api/failure';
import { waitToRetry } from '../api/retries';
import { untilRecovered } from '../api/untilRecovered';
import { connectionStore, outageOf } from '../connection';
import type { Answer, AnswerCache } from './answerCache';

const INDEXING_INTERVAL_MS = 3_000;

export interface RemoteState<Body> {
    /** One answer for a plain route; the pages loaded so far for a paged one. Empty until something is known. */
    answers: readonly Answer<Body>[];
    failure: Failure | null;
    /** Whether the phone's disk has been searched for a cached copy. */
    isRestored: boolean;
}

function asPage(answer: Answer<unknown> | undefined): Partial<Page<unknown>> {
    return answer?.body ?? {};
}

function isFolderListing({ route, params }: Endpoint): boolean {
    return route === '/files' && params?.q === undefined;
}

/** A folder has one cached listing whatever its order, so that choosing another order loses none for offline use. */
function cacheNameOf(endpoint: Endpoint): string {
    const { sort, order, ...unordered } = endpoint.params ?? {};
    return pathOf(isFolderListing(endpoint) ? { ...endpoint, params: unordered } : endpoint);
}

/** A GET route's data: painted from the cache, then kept fresh for as long as a screen watches it. */
export class RemoteResource<Body> {
    readonly store = createStore<RemoteState<Body>>(() => ({ answers: [], failure: null, isRestored: false }));
    readonly #endpoint: Endpoint;
    readonly #cache: AnswerCache;
    #restoring: Promise<void> | undefined;
    #running: AbortController | undefined;
    #wantedPages = 1;

    constructor(endpoint: Endpoint, cache: AnswerCache) {
        this.#endpoint = endpoint;
        this.#cache = cache;
    }

    /** Neither loading nor waiting to try again. */
    get isIdle(): boolean {
        return !this.#running;
    }

    /** Also forgets a refusal, whose cause may be gone by the next visit. */
    stop(): void {
        this.#running?.abort();
        this.#running = undefined;
        if (!this.store.getState().failure?.outage) this.store.setState({ failure: null });
    }

    /** Resolves after the first attempt, failed or not; retries go on behind it until `stop`. */
    refresh(): Promise<void> {
        // A cached copy keeps its banner while the outage is known to last; anything else starts afresh.
        const isStillOut = outageOf(connectionStore.getState(), this.#endpoint.deviceId) !== null;
        if (!isStillOut || this.store.getState().answers.length === 0) this.store.setState({ failure: null });
        return new Promise((resolve) => void this.#run(0, resolve));
    }

    loadMore(): void {
        const { answers } = this.store.getState();
        if (!asPage(answers.at(-1)).nextCursor) return;
        this.#wantedPages = answers.length + 1;
        // A load under way, or the retry that follows it, picks up the wanted page by itself.
        if (this.isIdle) void this.#run(answers.length);
    }

    async #run(keptPages: number, onAttempted?: () => void): Promise<void> {
        this.#running?.abort();
        const { signal } = (this.#running = new AbortController());
        const load = async (): Promise<void> => {
            const answers = await this.#fetchPages(keptPages, signal);
            if (!signal.aborted) this.#show(answers, null);
            onAttempted?.();
        };
        const keepCachedCopy = (failure: Failure): void => {
            keptPages = 0;
            this.store.setState({ failure });
            onAttempted?.();
        };

        try {
            await (this.#restoring ??= this.#restore());
            await untilRecovered(load, keepCachedCopy, signal);
            while (this.#awaitsIndex()) {
                keptPages = 0;
                await waitToRetry(INDEXING_INTERVAL_MS, signal);
                await untilRecovered(load, keepCachedCopy, signal);
            }
        } catch (error) {
            if (signal.aborted) return;
            // The device may no longer know the cursor, which says nothing about the list itself.
            if (keptPages > 0) return void this.refresh();
            // A folder that is gone or forbidden must not live on in the cache.
            this.#show([], Failure.from(error));
        } finally {
            if (!signal.aborted) this.#running = undefined;
            onAttempted?.();
        }
        // A screen may ask for more while it is being shown the last page.
        if (!signal.aborted && this.#wantedPages > this.store.getState().answers.length) this.loadMore();
    }

    async #restore(): Promise<void> {
        const answers = await this.#cache.read<Body>(cacheNameOf(this.#endpoint));
        this.#wantedPages = Math.max(answers.length, 1);
        this.store.setState({ answers, isRestored: true });
    }

    /** A folder's listing is complete even while the device is still indexing. */
    #awaitsIndex(): boolean {
        return Boolean(asPage(this.store.getState().answers[0]).indexing) && !isFolderListing(this.#endpoint);
    }

    async #fetchPages(keptPages: number, signal: AbortSignal): Promise<Answer<Body>[]> {
        const known = this.store.getState().answers;
        const answers = known.slice(0, keptPages);
        do {
            answers.push(await this.#fetchPage(asPage(answers.at(-1)).nextCursor, known[answers.length], signal));
        } while (answers.length < this.#wantedPages && asPage(answers.at(-1)).nextCursor);
        return answers;
    }

    async #fetchPage(
        cursor: string | null | undefined,
        known: Answer<Body> | undefined,
        signal: AbortSignal,
    ): Promise<Answer<Body>> {
        // A small first page paints soon; large ones after it keep a long list's round trips few.
        const paging = cursor ? { cursor, limit: LIMITS.pageSize } : {};
        const endpoint = { ...this.#endpoint, params: { ...this.#endpoint.params, ...paging } };
        const url = pathOf(endpoint);
        const knownTag = known?.url === url ? known.etag : undefined;
        const response = await send<Body>({
            ...endpoint,
            headers: knownTag ? { 'If-None-Match': knownTag } : {},
            signal,
        });
        const etag = response.headers.etag as string | undefined;
        // The system's own HTTP cache may turn a 304 into the 200 that it holds.
        if (known && knownTag && (response.status === 304 || etag === knownTag)) return known;
        // A proxy's own page, such as a notice of maintenance, must not take the cached list's place.
        if (typeof response.data !== 'object') throw Failure.ofOutage('gateway_down');
        return { url, body: response.data, etag };
    }

    #show(answers: readonly Answer<Body>[], failure: Failure | null): void {
        const known = this.store.getState().answers;
        const isUnchanged = answers.length === known.length && answers.every((answer, page) => answer === known[page]);
        this.store.setState({ answers: isUnchanged ? known : answers, failure });
        void this.#cache.keep(cacheNameOf(this.#endpoint), answers, isUnchanged);
    }
}
