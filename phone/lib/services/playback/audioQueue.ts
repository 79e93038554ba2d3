import type { FileEntry } from '@nfa/common';
import { createStore } from 'zustand/vanilla';
import type { SongPlayer } from '@/lib/platform/players/player';
import { createSongPlayer } from '@/lib/platform/players/songPlayer';
import type { Endpoint } from '../api/client';
import { forgetConsent } from './quality';
import { SongList } from './songList';
import { SongTurn, type Cue, type NowPlaying } from './songTurn';

/** Later in a song than this, "previous" goes to its start. */
const RESTART_AFTER_SEC = 3;

export const audioStore = createStore<{ nowPlaying: NowPlaying | null }>(() => ({ nowPlaying: null }));

let player: SongPlayer | null = null;
let turn: SongTurn | null = null;

function show(nowPlaying: NowPlaying): void {
    player?.showOnLockScreen(nowPlaying.label);
    audioStore.setState({ nowPlaying });
}

function begin(cue: Cue): void {
    player ??= createSongPlayer({
        onReport: (report) => turn?.stream.onReport(report),
        onNext: playNext,
        onPrevious: playPrevious,
    });
    turn?.end();
    turn = new SongTurn(cue, { player, begin, show });
}

function beginQueue(song: FileEntry, list: SongList): void {
    if (player) forgetConsent(player);
    begin({ song, list, step: 1, skipped: 0 });
}

/** Plays a song, with the other songs of its folder queued around it. */
export function playFromFolder(song: FileEntry): void {
    beginQueue(song, SongList.ofFolder(song));
}

/** Plays a song, with the others of a paged route, such as an album's tracks, queued around it. */
export function playFromListing(song: FileEntry, listing: Endpoint): void {
    beginQueue(song, new SongList(song, listing));
}

export function playNext(): void {
    void turn?.move(1);
}

export function playPrevious(): void {
    if (!turn) return;
    const { stream } = turn;
    const restart = (): void => stream.seekTo(0);
    if (stream.store.getState().positionSec > RESTART_AFTER_SEC) restart();
    else void turn.move(-1, { atEdge: restart });
}

export function pauseAudio(): void {
    turn?.stream.pause();
}

export function stopAudio(): void {
    turn?.end();
    player?.release();
    turn = player = null;
    audioStore.setState({ nowPlaying: null });
}
