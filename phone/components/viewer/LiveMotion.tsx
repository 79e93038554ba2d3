import { baseName, type FileEntry } from '@nfa/common';
import { useEffect, useEffectEvent, useMemo, type ReactElement } from 'react';
import { VideoSurface } from '@/components/player/VideoSurface';
import { useStream, useVideoShowing } from '@/hooks/usePlayback';
import { showToast } from '@/lib/platform/toast';
import type { VideoShowing } from '@/lib/services/playback/videoShowing';

interface LiveMotionProps {
    photo: FileEntry;
    path: string;
    onEnd: () => void;
}

/** Plays a Live Photo's video half once, over its still. */
export function LiveMotion({ photo, path, onEnd }: LiveMotionProps): ReactElement | null {
    const video = useMemo(() => ({ ...photo, path, name: baseName(path), mimeType: 'video/quicktime' }), [photo, path]);
    const showing = useVideoShowing(video);
    return showing && <Motion showing={showing} onEnd={onEnd} />;
}

function Motion({ showing, onEnd }: { showing: VideoShowing; onEnd: () => void }): ReactElement {
    const phase = useStream(showing.stream, 'phase');
    const finish = useEffectEvent(() => {
        const { notice } = showing.stream.store.getState();
        if (notice && phase !== 'ended') showToast(notice.message, 'error');
        onEnd();
    });
    useEffect(() => {
        if (phase !== 'buffering' && phase !== 'ready') finish();
    }, [phase]);
    return <VideoSurface picture={showing.picture} />;
}
