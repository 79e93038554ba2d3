import type { FileEntry } from '@nfa/common';
import { useLayoutEffect } from 'react';
import { useStore } from 'zustand';
import { audioStore } from '@/lib/services/playback/audioQueue';
import type { NowPlaying } from '@/lib/services/playback/songTurn';
import type { Stream } from '@/lib/services/playback/stream';
import type { StreamState } from '@/lib/services/playback/streamState';
import { showVideo, videoStore, type VideoShowing } from '@/lib/services/playback/videoShowing';

export function useNowPlaying(): NowPlaying | null {
    return useStore(audioStore, ({ nowPlaying }) => nowPlaying);
}

/** One field at a time, so that only what shows the position is drawn again as it moves. */
export function useStream<Field extends keyof StreamState>(stream: Stream, field: Field): StreamState[Field] {
    return useStore(stream.store, (state) => state[field]);
}

/** Plays a video for as long as the component is mounted. */
export function useVideoShowing(entry: FileEntry): VideoShowing | null {
    useLayoutEffect(() => showVideo(entry), [entry]);
    return useStore(videoStore, ({ showing }) => showing);
}
