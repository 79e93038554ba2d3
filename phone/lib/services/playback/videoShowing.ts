import type { FileEntry } from '@nfa/common';
import { createStore } from 'zustand/vanilla';
import { createVideoPlayer, type VideoPlayer } from '@/lib/platform/players/videoPlayer';
import { pauseAudio } from './audioQueue';
import { ResumePoints } from './resumePoints';
import { Stream } from './stream';

const SAVE_EVERY_SEC = 5;

export interface VideoShowing {
    stream: Stream;
    picture: VideoPlayer['picture'];
}

export const videoStore = createStore<{ showing: VideoShowing | null }>(() => ({ showing: null }));

let resumePoints: ResumePoints;

export function restoreResumePoints(accountId: string): Promise<void> {
    resumePoints = new ResumePoints(accountId);
    return resumePoints.restore();
}

/** Plays a video from where it was left. Returns the way to close it. */
export function showVideo(entry: FileEntry): () => void {
    pauseAudio();
    const points = resumePoints;
    const player = createVideoPlayer((report) => stream.onReport(report));
    const stream = new Stream(entry, player, points.positionOf(entry));

    // Saved along the way, since the system may end the app without a word.
    let savedSec = points.positionOf(entry);
    stream.store.subscribe((state) => {
        if (Math.abs(state.positionSec - savedSec) < SAVE_EVERY_SEC) return;
        savedSec = state.positionSec;
        points.note(entry, state);
    });
    videoStore.setState({ showing: { stream, picture: player.picture } });

    return () => {
        videoStore.setState({ showing: null });
        points.note(entry, stream.store.getState());
        stream.close();
        player.release();
    };
}
