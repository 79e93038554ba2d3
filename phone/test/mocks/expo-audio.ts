import type { AudioLockScreenOptions, AudioMetadata } from 'expo-audio';
import { Platform } from 'react-native';
import { canOpen, decoder, FakeSharedObject, isBundled, MEDIA_SECONDS } from '../playback/fakeMedia';

export const setAudioModeAsync = jest.fn(async () => undefined);

/** `owner` has the lock screen. On Android, losing it ends the foreground service: `interruptions` counts that. */
export const lockScreen = { owner: null as FakePlaylist | null, interruptions: 0 };

/** Follows AudioPlaylist.swift under the iOS preset and AudioPlaylist.kt under Android's. */
export class FakePlaylist extends FakeSharedObject {
    uris: string[] = [];
    currentIndex = 0;
    currentTime = 0;
    isLoaded = false;
    muted = false;
    metadata?: AudioMetadata;
    lockScreenOptions?: AudioLockScreenOptions;
    #wantsPlay = false;
    #isStalled = false;
    #isDead = false;
    #loads = 0;

    /** The song that a listener hears now, if any. */
    get audibleUri() {
        const uri = this.uris[this.currentIndex];
        return this.currentStatus.playing && !this.muted && uri && !isBundled(uri) ? uri : null;
    }

    get duration() {
        if (!this.isLoaded) return 0;
        return isBundled(this.uris[this.currentIndex]!) ? 300 : MEDIA_SECONDS;
    }

    get currentStatus() {
        const { currentIndex, currentTime, duration, isLoaded, muted } = this;
        const isBuffering = !isLoaded || this.#isStalled;
        const playing = this.#wantsPlay && !isBuffering;
        return {
            currentIndex,
            currentTime,
            duration,
            isLoaded,
            muted,
            isBuffering,
            playing,
            trackCount: this.uris.length,
        };
    }

    add(source: { uri: string }) {
        if (typeof source.uri !== 'string') throw new Error('add() takes a record with a uri, and no asset id');
        if (this.uris.push(source.uri) === 1) this.skipTo(0);
        this.#update();
    }

    clear() {
        this.#loads++;
        Object.assign(this, { uris: [], currentIndex: 0, currentTime: 0, isLoaded: false });
        this.pause();
    }

    skipTo(index: number) {
        const load = ++this.#loads;
        Object.assign(this, { currentIndex: index, currentTime: 0, isLoaded: false });
        this.#isStalled = false;
        this.#update();
        if (this.#isDead) return;
        void canOpen(this.uris[index]!).then((isOpen) => {
            if (load !== this.#loads || this.isReleased) return;
            if (!isOpen) return this.fail();
            this.isLoaded = true;
            this.#update();
        });
    }

    play() {
        this.#wantsPlay = true;
        this.#update();
    }

    /** A call, unplugged headphones and the lock screen all come down to this and `play`. */
    pause() {
        this.#wantsPlay = false;
        this.#update();
    }

    async seekTo(seconds: number) {
        if (this.isLoaded || Platform.OS === 'android') this.currentTime = seconds;
        this.#update();
    }

    setActiveForLockScreen(_active: true, metadata?: AudioMetadata, options?: AudioLockScreenOptions) {
        Object.assign(this, { metadata, lockScreenOptions: options });
        lockScreen.owner = this;
    }

    updateLockScreenMetadata(metadata: AudioMetadata) {
        if (lockScreen.owner === this) this.metadata = metadata;
    }

    destroy() {
        if (lockScreen.owner !== this) return;
        lockScreen.owner = null;
        lockScreen.interruptions++;
    }

    // What follows is the world acting on the player.

    pressOnLockScreen(button: 'next' | 'previous') {
        const index = this.currentIndex + (button === 'next' ? 1 : -1);
        if (this.uris[index]) this.skipTo(index);
    }

    playFor(seconds: number) {
        if (this.currentStatus.playing) this.currentTime += seconds;
        this.#update();
    }

    async playToEnd() {
        this.playFor(this.duration - 0.4 - this.currentTime);
        await Promise.resolve();
        this.skipTo(this.currentIndex + 1);
    }

    /** iOS runs dry and drops the item without a word. Android reports an error and never loads again. */
    async fail() {
        this.#isStalled = true;
        this.#update();
        await Promise.resolve();
        if (Platform.OS === 'ios') return this.skipTo(this.currentIndex + 1);
        this.#isDead = true;
        this.isLoaded = false;
        this.#update({ error: { message: 'Source error', code: 2001 } });
    }

    #update(extra = {}) {
        this.emit('playlistStatusUpdate', { ...this.currentStatus, ...extra });
    }
}

export function createAudioPlaylist() {
    return new FakePlaylist();
}

export function resetMock() {
    Object.assign(lockScreen, { owner: null, interruptions: 0 });
    setAudioModeAsync.mockClear();
    decoder.refuses = () => false;
}
