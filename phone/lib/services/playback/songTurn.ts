import type { FileEntry, Playback } from '@nfa/common';
import type { SongLabel, SongPlayer } from '@/lib/platform/players/player';
import { showToast } from '@/lib/platform/toast';
import { fetchToCache } from '../cache/streamCache';
import { onReconnect } from '../connection';
import { cacheSongs } from './songCache';
import { labelOf } from './songLabel';
import type { SongList } from './songList';
import { askDevice } from './sourceFinder';
import { Stream } from './stream';
import type { StreamState } from './streamState';

const SKIPS_IN_A_ROW = 10;

export interface NowPlaying {
    stream: Stream;
    label: SongLabel;
    next: FileEntry | undefined;
}

export interface Cue {
    song: FileEntry;
    list: SongList;
    /** How the song was reached, so that one that fails is passed over in the same direction. */
    step: 1 | -1;
    skipped: number;
}

interface Queue {
    player: SongPlayer;
    begin: (cue: Cue) => void;
    show: (nowPlaying: NowPlaying) => void;
}

/** One song's time in the player. */
export class SongTurn {
    readonly stream: Stream;
    readonly #cue: Cue;
    readonly #queue: Queue;
    readonly #over = new AbortController();
    readonly #caching = new AbortController();
    readonly #cleanUps: (() => void)[];
    #details: Playback | undefined;
    #coverUri: string | undefined;
    #hasSounded = false;

    constructor(cue: Cue, queue: Queue) {
        this.#cue = cue;
        this.#queue = queue;
        this.stream = new Stream(cue.song, queue.player);
        this.#cleanUps = [
            this.stream.store.subscribe((state, before) => this.#follow(state, before)),
            onReconnect(() => this.#hasSounded && void this.#lookAhead()),
        ];
        this.#show();
    }

    end(): void {
        this.#over.abort();
        this.#caching.abort();
        this.#cleanUps.forEach((cleanUp) => cleanUp());
        this.stream.close();
    }

    /** Hands over to a neighbour, or calls `atEdge` where there is none. */
    async move(step: 1 | -1, { skipped = 0, atEdge }: { skipped?: number; atEdge?: () => void } = {}): Promise<void> {
        const { song, list } = this.#cue;
        const { signal } = this.#over;
        if (!list.neighbourOf(song, step)) await list.readPast(song, signal);
        if (signal.aborted) return;
        const neighbour = list.neighbourOf(song, step);
        if (neighbour) this.#queue.begin({ song: neighbour, list, step, skipped });
        else atEdge?.();
    }

    #show(): void {
        if (this.#over.signal.aborted) return;
        const { song, list } = this.#cue;
        const label = { ...labelOf(song, this.#details), coverUri: this.#coverUri };
        this.#queue.show({ stream: this.stream, label, next: list.neighbourOf(song, 1) });
    }

    #follow({ phase, source, notice }: StreamState, before: StreamState): void {
        if (source?.playback && source !== before.source) {
            this.#details = source.playback;
            this.#show();
        }
        // A link that cannot keep up has nothing to spare for the cache.
        if (notice && phase !== 'waiting') this.#caching.abort();
        if (phase === before.phase) return;
        if (phase === 'ended') void this.move(1, { atEdge: () => this.stream.pause() });
        if (phase === 'stopped') void this.#findNeighbours();
        if (phase === 'failed' && before.wantsPlay) {
            const { song, step, skipped } = this.#cue;
            showToast(`${song.name}: ${notice?.message}`, 'error');
            if (skipped < SKIPS_IN_A_ROW) void this.move(this.#hasSounded ? 1 : step, { skipped: skipped + 1 });
        }
        // Not sooner, so that nothing competes with the first sound for the link.
        if (phase === 'ready' && !this.#hasSounded) {
            this.#hasSounded = true;
            void this.#lookAhead();
        }
    }

    async #lookAhead(): Promise<void> {
        const { song, list } = this.#cue;
        // Without tags or a cover, the song goes by its file name.
        this.#completeLabel().catch(() => undefined);
        await this.#findNeighbours();
        await cacheSongs([song, list.neighbourOf(song, 1)], this.#caching.signal);
    }

    async #findNeighbours(): Promise<void> {
        await this.#cue.list.readPast(this.#cue.song, this.#over.signal);
        this.#show();
    }

    async #completeLabel(): Promise<void> {
        const { song } = this.#cue;
        const { signal } = this.#over;
        // A copy on the phone starts without a word to the device, which knows its tags.
        this.#details ??= await askDevice(song, { quality: 'original', approach: 'device', signal });
        this.#show();
        // As a file, since a lock screen cannot send the sign-in's header.
        if (this.#details.hasCover) this.#coverUri = await fetchToCache(song, { variant: 'screen', signal });
        this.#show();
    }
}
