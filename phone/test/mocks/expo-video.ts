import type { VideoPlayerStatus } from 'expo-video';
import { Platform, View } from 'react-native';
import { canOpen, FakeSharedObject, MEDIA_SECONDS } from '../playback/fakeMedia';

export const VideoView = View;

export const videoPlayers: FakeVideoPlayer[] = [];

/** Follows VideoPlayer.swift and VideoPlayer.kt. */
export class FakeVideoPlayer extends FakeSharedObject {
    source: { uri: string; contentType: string; useCaching: boolean } | null = null;
    status: VideoPlayerStatus = 'idle';
    playing = false;
    currentTime = 0;
    duration = 0;
    #wantsPlay = false;

    async replaceAsync(source: FakeVideoPlayer['source']) {
        Object.assign(this, { source, currentTime: 0, duration: 0 });
        this.setStatus(source ? 'loading' : 'idle');
        if (!source) {
            if (Platform.OS === 'android') this.emit('playToEnd');
            return;
        }
        const opening = canOpen(source.uri);
        // iOS resolves once it has read the asset, Android at once. Neither rejects for a bad source.
        if (Platform.OS === 'ios') await opening;
        void opening.then((isOpen) =>
            setImmediate(() => {
                if (this.source !== source || this.isReleased) return;
                this.duration = isOpen ? MEDIA_SECONDS : 0;
                this.setStatus(isOpen ? 'readyToPlay' : 'error');
            }),
        );
    }

    play() {
        this.#wantsPlay = true;
        this.setStatus(this.status);
    }

    pause() {
        this.#wantsPlay = false;
        this.setStatus(this.status);
    }

    // What follows is the world acting on the player.

    setStatus(status: VideoPlayerStatus) {
        const playing = this.#wantsPlay && status === 'readyToPlay';
        if (status !== this.status) this.emit('statusChange', { status });
        if (playing !== this.playing) this.emit('playingChange', { isPlaying: playing });
        Object.assign(this, { status, playing });
    }

    playFor(seconds: number) {
        if (this.playing) this.currentTime = Math.min(this.currentTime + seconds, this.duration);
        this.emit('timeUpdate', { currentTime: this.currentTime });
        if (!this.playing || this.currentTime < this.duration) return;
        this.emit('playToEnd');
        this.pause();
    }
}

export function createVideoPlayer() {
    const player = new FakeVideoPlayer();
    videoPlayers.push(player);
    return player;
}

export function resetMock() {
    videoPlayers.length = 0;
}
