import { kindOf, type Page, type Photo, type PhotoOrder } from '@nfa/common';
import { createStore } from 'zustand/vanilla';
import { send } from '../api/client';
import { Failure } from '../api/failure';
import { untilRecovered } from '../api/untilRecovered';
import { fetchToCache, holdInCache } from '../cache/streamCache';

export interface Slide {
    photo: Photo;
    uri: string;
    release: () => void;
}

export interface SlideshowState {
    shown: Slide | null;
    shownCount: number;
    /** Already on the phone, so that it appears the moment it is due. */
    upcoming: Slide | null;
    failure: Failure | null;
    hasNoPictures: boolean;
}

export interface SlideshowStart {
    deviceId: string;
    order: PhotoOrder;
    /** The day to begin at. After the last photo the show goes on with the first. */
    from?: string;
}

/** Failures of one file, which is passed over. */
const UNSHOWABLE = ['unsupported_type', 'too_large', 'not_found', 'forbidden', 'internal'];

/** Every image of a device in turn, each fetched while the one before it shows. */
export class Slideshow {
    readonly store = createStore<SlideshowState>(() => ({
        shown: null,
        shownCount: 0,
        upcoming: null,
        failure: null,
        hasNoPictures: false,
    }));
    #onAdvance: (() => void) | undefined;

    async run(start: SlideshowStart, signal: AbortSignal): Promise<void> {
        signal.addEventListener('abort', () => {
            const { shown, upcoming } = this.store.getState();
            shown?.release();
            upcoming?.release();
            this.store.setState(this.store.getInitialState());
            this.#onAdvance?.();
        });
        try {
            if (start.from) await this.#playThrough(start, signal);
            while ((await this.#playThrough({ ...start, from: undefined }, signal)) > 0);
            this.store.setState({ hasNoPictures: true });
        } catch (error) {
            if (!signal.aborted) this.store.setState({ failure: Failure.from(error) });
        }
    }

    advance(): void {
        const { shown, shownCount, upcoming } = this.store.getState();
        if (!upcoming) return;
        shown?.release();
        this.store.setState({ shown: upcoming, shownCount: shownCount + 1, upcoming: null });
        this.#onAdvance?.();
    }

    /** Resolves with the number of pictures shown. */
    async #playThrough({ deviceId, order, from }: SlideshowStart, signal: AbortSignal): Promise<number> {
        let count = 0;
        let cursor: string | undefined;
        do {
            const call = { deviceId, route: '/photos', params: { order, from, cursor }, signal };
            const page: Page<Photo> = (await this.#patiently(() => send<Page<Photo>>(call), signal)).data;
            for (const photo of page.entries) {
                if (kindOf(photo) === 'photo' && (await this.#present(photo, signal))) count++;
            }
            cursor = page.nextCursor ?? undefined;
        } while (cursor);
        return count;
    }

    /** Resolves once the photo is on screen, or with false where it cannot be shown. */
    async #present(photo: Photo, signal: AbortSignal): Promise<boolean> {
        const release = holdInCache(photo, 'screen');
        const fetchPicture = (): Promise<string | null> =>
            fetchToCache(photo, { variant: 'screen', signal }).catch((error: unknown) => {
                if (UNSHOWABLE.includes(Failure.from(error).code)) return null;
                throw error;
            });
        let uri: string | null = null;
        try {
            uri = await this.#patiently(fetchPicture, signal);
        } finally {
            if (!uri) release();
        }
        if (!uri) return false;

        const advanced = new Promise<void>((resolve) => (this.#onAdvance = resolve));
        this.store.setState({ upcoming: { photo, uri, release } });
        if (!this.store.getState().shown) this.advance();
        await advanced;
        return true;
    }

    async #patiently<Result>(attempt: () => Promise<Result>, signal: AbortSignal): Promise<Result> {
        const result = await untilRecovered(attempt, (failure) => this.store.setState({ failure }), signal);
        if (signal.aborted) throw Failure.cancelled();
        this.store.setState({ failure: null });
        return result;
    }
}
