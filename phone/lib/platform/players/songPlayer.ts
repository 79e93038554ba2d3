import { Asset } from 'expo-asset';
import { createAudioPlaylist, setAudioModeAsync } from 'expo-audio';
import type { AudioMetadata, AudioPlaylist, AudioPlaylistStatus } from 'expo-audio';
import { Platform } from 'react-native';
import SILENCE from '@/assets/silence.m4a';
import { knownSeconds, REPORT_INTERVAL_MS } from './player';
import type { PlayerReport, PlayerSource, SongLabel, SongListener, SongPlayer } from './player';

const SONG_INDEX = 1;
const END_MARGIN_SEC = 1.5;
const NOT_LOADED: PlayerReport = { activity: 'buffering', positionSec: 0, durationSec: 0 };

/**
 * Only a playlist has next and previous on the lock screen, and it fetches its next item ahead, on mobile data too.
 * So the song sits between two silent items, and reaching one of them is the signal to move through the queue.
 * Silence also plays while a source is being found: without it iOS suspends the app on a locked phone, and on
 * Android, where timers stop in the background, its reports are the only clock.
 */
class PlaylistSongPlayer implements SongPlayer {
    readonly #listener: SongListener;
    #playlist: AudioPlaylist;
    #retired: AudioPlaylist | undefined;
    #metadata: AudioMetadata = {};
    #songUri: string | null = null;
    #isRunning = false;
    #startSec = 0;
    #last = NOT_LOADED;

    constructor(listener: SongListener) {
        this.#listener = listener;
        this.#playlist = this.#createPlaylist();
    }

    load({ uri }: PlayerSource, { positionSec, wantsPlay }: { positionSec: number; wantsPlay: boolean }): void {
        this.#arrange(uri, positionSec, wantsPlay);
    }

    standBy(wantsPlay: boolean): void {
        this.#arrange(null, 0, wantsPlay);
    }

    play(): void {
        // Each time, since a paused video leaves iOS mixing with other apps, which hides the lock-screen controls.
        setAudioModeAsync({
            shouldPlayInBackground: true,
            playsInSilentMode: true,
            // With plain `doNotMix`, another app's music would return in each gap between songs.
            interruptionMode: 'doNotMixPersistent',
        }).catch((error: unknown) => console.warn('[playback] The audio mode was refused', error));
        this.#isRunning = true;
        this.#playlist.play();
    }

    pause(): void {
        this.#isRunning = false;
        this.#playlist.pause();
    }

    seekTo(positionSec: number): void {
        this.#last = { ...this.#last, positionSec };
        // iOS cannot seek in an item that has not loaded.
        if (!this.#playlist.isLoaded && knownSeconds(this.#playlist.duration) === 0) return this.#startAt(positionSec);
        const playlist = this.#playlist;
        this.#startSec = 0;
        playlist
            .seekTo(positionSec)
            .then(() => (playlist.muted = this.#startSec > 0))
            // The playlist was released meanwhile.
            .catch(() => undefined);
    }

    showOnLockScreen({ title, artist, album, coverUri }: SongLabel): void {
        this.#metadata = { title, artist, albumTitle: album, artworkUrl: coverUri };
        this.#playlist.updateLockScreenMetadata(this.#metadata);
    }

    release(): void {
        dispose(this.#retired);
        dispose(this.#playlist);
    }

    #createPlaylist(): AudioPlaylist {
        const playlist = createAudioPlaylist({ updateInterval: REPORT_INTERVAL_MS });
        playlist.setActiveForLockScreen(true, this.#metadata, {
            showNextTrack: true,
            showPreviousTrack: true,
            // iOS takes an item that is still loading for a live stream, and hides the seek bar.
            isLiveStream: false,
        });
        playlist.addListener('playlistStatusUpdate', (status) => {
            if (playlist !== this.#playlist) return;
            // Events queue up while the list is rearranged, so only the present status can be trusted.
            if ('error' in status) this.#replaceFailedPlaylist();
            else this.#follow(playlist.currentStatus);
        });
        return playlist;
    }

    #arrange(songUri: string | null, startSec: number, wantsPlay: boolean): void {
        this.#songUri = songUri;
        this.#isRunning = false;
        this.#last = { ...NOT_LOADED, positionSec: startSec };
        this.#playlist.clear();
        for (const uri of [silenceUri(), songUri ?? silenceUri(), silenceUri()]) this.#playlist.add({ uri });
        this.#playlist.skipTo(SONG_INDEX);
        this.#startAt(startSec);
        if (wantsPlay) this.play();
    }

    #startAt(startSec: number): void {
        this.#startSec = startSec;
        this.#playlist.muted = startSec > 0;
    }

    /**
     * After an error Android's playlist never plays again. The failed one stays until the next replacement:
     * releasing it now would end the foreground service, which an app in the background may not start again.
     */
    #replaceFailedPlaylist(): void {
        dispose(this.#retired);
        this.#retired = this.#playlist;
        this.#playlist = this.#createPlaylist();
        this.#listener.onReport({ ...this.#last, activity: 'broken' });
    }

    #follow(status: AudioPlaylistStatus): void {
        if (status.trackCount === 0) return;
        if (status.currentIndex !== SONG_INDEX) return this.#leaveSong(status);

        const isBuffering = !status.isLoaded || status.isBuffering || status.muted;
        if (!isBuffering) this.#isRunning = status.playing;
        this.#last = {
            activity: isBuffering ? 'buffering' : status.playing ? 'playing' : 'paused',
            positionSec: knownSeconds(status.currentTime),
            durationSec: knownSeconds(status.duration),
        };
        if (status.isLoaded && this.#startSec > 0) this.seekTo(this.#startSec);
        this.#listener.onReport(this.#last);
    }

    #leaveSong({ currentIndex }: AudioPlaylistStatus): void {
        const last = this.#last;
        const isForward = currentIndex > SONG_INDEX;
        const isAtEnd = last.durationSec > 0 && last.durationSec - last.positionSec < END_MARGIN_SEC;
        // iOS reports no error: it drops an item that fails and moves on.
        const hasFailed = Platform.OS === 'ios' && last.activity === 'buffering';
        if (this.#songUri && isForward && (isAtEnd || hasFailed)) {
            this.standBy(this.#isRunning);
            return this.#listener.onReport({ ...last, activity: isAtEnd ? 'ended' : 'broken' });
        }
        // With the song put back, a lock-screen button is like the app's own, also where the queue ends.
        this.#arrange(this.#songUri, this.#songUri ? last.positionSec : 0, this.#isRunning);
        if (isForward) this.#listener.onNext();
        else this.#listener.onPrevious();
    }
}

/** Five minutes long. A playlist's `add` takes no asset id. */
function silenceUri(): string {
    const { localUri, uri } = Asset.fromModule(SILENCE);
    return localUri ?? uri;
}

function dispose(playlist: AudioPlaylist | undefined): void {
    playlist?.removeAllListeners('playlistStatusUpdate');
    playlist?.clear();
    playlist?.destroy();
    playlist?.release();
}

export function createSongPlayer(listener: SongListener): SongPlayer {
    return new PlaylistSongPlayer(listener);
}
