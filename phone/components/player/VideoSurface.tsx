import { VideoView } from 'expo-video';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { VideoShowing } from '@/lib/services/playback/videoShowing';

export function VideoSurface({ picture }: Pick<VideoShowing, 'picture'>): ReactElement {
    return (
        <VideoView
            player={picture}
            nativeControls={false}
            contentFit="contain"
            allowsVideoFrameAnalysis={false}
            style={StyleSheet.absoluteFill}
        />
    );
}
