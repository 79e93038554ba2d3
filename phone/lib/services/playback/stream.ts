import type { FileEntry, StreamQuality } from '@nfa/common';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { REPORT_INTERVAL_MS, type Player, type PlayerReport } from '@/lib/platform/players/player';
import { Failure } from '../api/failure';
import { holdInCache } from '../cache/streamCache';
import { connectionStore, recheckNetwork } from '../connection';
import { settingsStore } from '../settings';
import { notices } from './notices';
import { allowOriginals, qualityFor } from './quality';
import { Recovery } from './recovery';
import { findSource, stopConversion } from './sourceFinder';
import { StreamHealth } from './streamHealth';
import type { Notice, Source, StreamState } from './streamState';

/** For this long after a seek, a player may still report where it was before. */
const SEEK_SETTLE_MS = 1_000;
/** A locked iPhone does not say that it has left Wi-Fi. */
const NETWORK_CHECK_MS = 5_000;

/**
 * Keeps one song or video playing, at the wanted quality and from the same position, whatever the network does.
 * It sets no timeouts: deadlines are checked at each tick, and a player's reports tick too, since a locked Android
 * phone runs no timers.
 */
export class Stream {
    readonly entry: FileEntry;
    readonly store: StoreApi<StreamState>;
    readonly #player: Player;
    readonly #cleanUps: (() => void)[];
    #recovery = new Recovery();
    #finding: AbortController | null = null;
    #askedQuality: StreamQuality | null = null;
    #loaded: StreamHealth | null = null;
    #lastSeek = { at: 0, fromSec: 0, toSec: 0 };
    #networkCheckedAt = Date.now();

    constructor(entry: FileEntry, player: Player, positionSec = 0) {
        this.entry = entry;
        this.#player = player;
        this.store = createStore<StreamState>(() => ({
            phase: 'buffering',
            wantsPlay: true,
            positionSec,
            durationSec: entry.durationSec ?? 0,
            source: null,
            notice: null,
        }));
        const timer = setInterval(() => this.#tick(), REPORT_INTERVAL_MS);
        this.#cleanUps = [
            () => clearInterval(timer),
            holdInCache(entry),
            connectionStore.subscribe(({ network }, before) => {
                if (network !== before.network && network !== 'offline') this.#followNetwork();
            }),
            settingsStore.subscribe(() => this.#followQuality()),
        ];
        void this.#open();
    }

    get #state(): StreamState {
        return this.store.getState();
    }

    play(): void {
        const { phase, positionSec } = this.#state;
        this.store.setState({ wantsPlay: true, positionSec: phase === 'ended' ? 0 : positionSec });
        if (phase !== 'buffering' && phase !== 'ready') return this.#startOver();
        this.#loaded?.stalls.expectWait(Date.now());
        this.#player.play();
    }

    pause(): void {
        this.store.setState({ wantsPlay: false });
        this.#player.pause();
    }

    toggle(): void {
        if (this.#state.wantsPlay && this.#state.phase !== 'ended') this.pause();
        else this.play();
    }

    seekTo(wantedSec: number): void {
        const { phase, durationSec, positionSec: fromSec } = this.#state;
        const positionSec = Math.max(0, Math.min(wantedSec, durationSec || Infinity));
        this.store.setState({ positionSec });
        if (phase === 'ended') return this.#startOver();
        if (!this.#loaded) return;
        this.#lastSeek = { at: Date.now(), fromSec, toSec: positionSec };
        this.#loaded.stalls.expectWait(Date.now());
        this.#player.seekTo(positionSec);
    }

    seekBy(seconds: number): void {
        this.seekTo(this.#state.positionSec + seconds);
    }

    /** The answer to a notice that offers the original. */
    playOriginal(): void {
        allowOriginals(this.#player);
        this.store.setState({ wantsPlay: true });
        this.#startOver();
    }

    /** Leaves the player to its owner, who gives it another stream or releases it. */
    close(): void {
        this.#cleanUps.forEach((cleanUp) => cleanUp());
        this.#detach();
        if (this.#state.source) stopConversion(this.#state.source);
    }

    onReport({ activity, positionSec, durationSec }: PlayerReport): void {
        const now = Date.now();
        if (activity === 'broken') return this.#recover('broken');
        if (activity === 'paused') this.store.setState({ wantsPlay: false });
        if (activity === 'playing' && !this.#state.wantsPlay) this.#followOutsidePlay();
        if (this.#loaded && activity === 'ended') return this.#end();
        if (this.#loaded) {
            this.#loaded.stalls.note(activity === 'buffering', now);
            const movedSec = positionSec - this.#state.positionSec;
            const { at, fromSec, toSec } = this.#lastSeek;
            const isStale =
                now - at < SEEK_SETTLE_MS && Math.abs(positionSec - fromSec) < Math.abs(positionSec - toSec);
            if (activity === 'playing' && !isStale) this.#recovery.notePlayed(movedSec);
            this.store.setState({
                phase: activity === 'buffering' ? 'buffering' : 'ready',
                ...(durationSec > 0 && { durationSec }),
                ...(activity !== 'buffering' && !isStale && { positionSec }),
            });
        }
        this.#tick();
    }

    #followOutsidePlay(): void {
        if (this.#loaded || this.#finding) this.store.setState({ wantsPlay: true });
        else this.play();
    }

    #tick(): void {
        const now = Date.now();
        const { phase, wantsPlay, notice } = this.#state;
        if (!wantsPlay) return;
        if (phase === 'waiting' && !this.#finding && this.#recovery.isRetryDue(now)) void this.#find();
        if (!this.#loaded) return;
        if (now - this.#networkCheckedAt >= NETWORK_CHECK_MS) {
            this.#networkCheckedAt = now;
            void recheckNetwork();
        }

        const { trouble, advice } = this.#loaded.check(now);
        if (trouble === 'cut_off') void this.#open();
        else if (trouble === 'stuck') this.#recover(trouble);
        else if (trouble) this.#halt(trouble, advice);
        else if (advice?.message !== notice?.message) this.store.setState({ notice: advice });
    }

    /** A wait that began on the old network would last until its dead socket timed out. */
    #followNetwork(): void {
        const { phase } = this.#state;
        if (!this.#followQuality() && (phase === 'waiting' || phase === 'buffering')) void this.#open();
    }

    #followQuality(): boolean {
        const quality = qualityFor(this.#player);
        const { phase } = this.#state;
        if (!this.#askedQuality || quality === this.#askedQuality || phase === 'ended') return false;
        this.#askedQuality = quality;
        const playback = this.#loaded?.source.playback;
        if (playback === null || (playback?.kind === 'file' && quality === 'original')) return false;
        this.#startOver();
        return true;
    }

    #recover(trouble: 'broken' | 'stuck'): void {
        if (!this.#loaded) return;
        if (this.#recovery.noteTrouble(trouble, this.#loaded.source)) void this.#open();
        else if (trouble === 'stuck') this.#halt('stopped', notices.stuck());
        else this.#halt('failed', notices.unplayable());
    }

    #startOver(): void {
        this.#recovery = new Recovery();
        void this.#open();
    }

    #open(): Promise<void> {
        this.#detach();
        this.#player.standBy(this.#state.wantsPlay);
        this.store.setState({ phase: 'buffering', notice: null });
        return this.#find();
    }

    async #find(): Promise<void> {
        const { signal } = (this.#finding = new AbortController());
        this.#askedQuality = null;
        const found = await recheckNetwork()
            .then(() => {
                if (signal.aborted) throw Failure.cancelled();
                const quality = (this.#askedQuality = qualityFor(this.#player));
                const { approach } = this.#recovery;
                return findSource(this.entry, { quality, approach, startSec: this.#state.positionSec, signal });
            })
            .catch((error: unknown) => Failure.from(error));
        if (signal.aborted) return;
        this.#finding = null;
        if (!(found instanceof Failure)) return this.#load(found);

        const { phase, notice } = this.#recovery.noteRefusal(found, Date.now());
        if (phase === 'waiting') this.store.setState({ phase, notice });
        else this.#halt(phase, notice);
    }

    #load(source: Source): void {
        const { playback } = source;
        if (playback?.notConverted) {
            const phase = playback.originalPlayable ? 'stopped' : 'failed';
            return this.#halt(phase, notices.notConverted(playback.notConverted, playback));
        }
        const previous = this.#state.source;
        if (previous && previous.playback?.quality !== playback?.quality) stopConversion(previous);
        this.#lastSeek = { at: Date.now(), fromSec: 0, toSec: this.#state.positionSec };
        this.#loaded = new StreamHealth(source, Date.now());
        this.#player.load(source, this.#state);
        const durationSec = playback?.durationSec ?? this.#state.durationSec;
        this.store.setState({ phase: 'buffering', notice: null, source, durationSec });
    }

    #end(): void {
        this.#detach();
        this.store.setState({ phase: 'ended', notice: null, positionSec: this.#state.durationSec });
    }

    #halt(phase: 'stopped' | 'failed', notice: Notice | null): void {
        this.#detach();
        this.#player.standBy(false);
        if (this.#state.source) stopConversion(this.#state.source);
        this.store.setState({ phase, notice, wantsPlay: false });
    }

    #detach(): void {
        this.#finding?.abort();
        this.#finding = null;
        this.#loaded = null;
    }
}
