import type { FileEntry } from '@nfa/common';
import type { ReactElement } from 'react';
import { VideoControls } from '@/components/player/VideoControls';
import { VideoSurface } from '@/components/player/VideoSurface';
import { useVideoShowing } from '@/hooks/usePlayback';
import type { ScreenProps } from '@/navigation/routes';

export type VideoPlayerParams = { entry: FileEntry };

export default function VideoPlayerScreen({ route }: ScreenProps<'VideoPlayer'>): ReactElement | null {
    const showing = useVideoShowing(route.params.entry);
    return (
        showing && (
            <>
                <VideoSurface picture={showing.picture} />
                <VideoControls stream={showing.stream} />
            </>
        )
    );
}
