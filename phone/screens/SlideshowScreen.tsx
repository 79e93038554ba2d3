import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IntervalMenu } from '@/components/photos/IntervalMenu';
import { Banner } from '@/components/ui/Banner';
import { FailureView } from '@/components/ui/FailureView';
import { IconButton } from '@/components/ui/IconButton';
import { KeepAwake } from '@/components/ui/KeepAwake';
import { Loading } from '@/components/ui/Loading';
import { Placeholder } from '@/components/ui/Placeholder';
import { ViewerStatusBar } from '@/components/ui/ViewerStatusBar';
import { ViewerBar } from '@/components/viewer/ViewerBar';
import { GUTTER } from '@/constants/layout';
import { useKeys } from '@/hooks/useKeys';
import { useSlideshow } from '@/hooks/useSlideshow';
import { formatWallClock } from '@/lib/services/photos/calendar';
import type { ScreenProps } from '@/navigation/routes';

export type SlideshowParams = { deviceId: string; from?: string };

const FADE_MS = 600;

export default function SlideshowScreen({ route, navigation }: ScreenProps<'Slideshow'>): ReactElement {
    const { shown, shownCount, failure, hasNoPictures, isPaused, togglePause, restart } = useSlideshow(
        route.params.deviceId,
        route.params.from,
    );
    const { bottom } = useSafeAreaInsets();
    // The controls leave with the first picture, unless the user has touched them.
    const [wantsControls, setWantsControls] = useState<boolean>();
    const hasControls = isPaused || failure !== null || (wantsControls ?? shownCount <= 1);
    useKeys({ Escape: () => navigation.goBack() });

    const standIn = hasNoPictures ? (
        <Placeholder icon="photos" title="No pictures to show" message="A slideshow leaves videos out." />
    ) : failure ? (
        <FailureView failure={failure} onRetry={restart} />
    ) : (
        <Loading />
    );
    return (
        <View style={styles.fill}>
            <ViewerStatusBar isHidden={!hasControls} />
            {shown && !isPaused && <KeepAwake />}
            {shown ? (
                <Pressable
                    role="button"
                    aria-label={`${shown.photo.name}, ${hasControls ? 'hide' : 'show'} controls`}
                    onPress={() => setWantsControls(!hasControls)}
                    style={styles.fill}
                >
                    <Animated.View
                        key={shown.photo.path}
                        entering={FadeIn.duration(FADE_MS)}
                        exiting={FadeOut.duration(FADE_MS)}
                        style={StyleSheet.absoluteFill}
                    >
                        <Image
                            source={shown.uri}
                            accessibilityLabel={shown.photo.name}
                            contentFit="contain"
                            cachePolicy="none"
                            style={styles.fill}
                        />
                    </Animated.View>
                </Pressable>
            ) : (
                standIn
            )}
            {hasControls && (
                <View
                    style={styles.controls}
                    onPointerDown={() => setWantsControls(true)}
                    onTouchStart={() => setWantsControls(true)}
                >
                    <ViewerBar
                        title={shown ? formatWallClock(shown.photo.takenAt, 'D MMM YYYY') : undefined}
                        onClose={() => navigation.goBack()}
                    >
                        <IntervalMenu />
                        <IconButton
                            icon={isPaused ? 'play' : 'pause'}
                            label={isPaused ? 'Play' : 'Pause'}
                            kind="round"
                            onPress={togglePause}
                        />
                    </ViewerBar>
                </View>
            )}
            {shown && failure && (
                <Banner icon="offline" message={failure.message} style={[styles.notice, { bottom: bottom + GUTTER }]} />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    fill: { flex: 1 },
    controls: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
    notice: { position: 'absolute', left: GUTTER, right: GUTTER },
});
