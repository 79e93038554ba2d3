import { useNavigation } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '@/components/ui/IconButton';
import { ViewerStatusBar } from '@/components/ui/ViewerStatusBar';
import { ViewerBar } from '@/components/viewer/ViewerBar';
import { FORM_WIDTH, GUTTER } from '@/constants/layout';
import { useFullScreen } from '@/hooks/useFullScreen';
import { useStream } from '@/hooks/usePlayback';
import { useTheme } from '@/hooks/useTheme';
import type { Stream } from '@/lib/services/playback/stream';
import { QualityButton } from './QualityButton';
import { SeekBar } from './SeekBar';
import { StreamNotice } from './StreamNotice';
import { VideoCentre } from './VideoCentre';

const HIDE_AFTER_MS = 3_500;

/** They go out of sight while the video plays untouched, but stay within a screen reader's and a keyboard's reach. */
export function VideoControls({ stream }: { stream: Stream }): ReactElement {
    const { colors } = useTheme();
    const insets = useSafeAreaInsets();
    const navigation = useNavigation();
    const { width = 0, height = 0 } = useStream(stream, 'source')?.playback ?? stream.entry;
    const fullScreen = useFullScreen(height > width);

    const [phase, wantsPlay] = [useStream(stream, 'phase'), useStream(stream, 'wantsPlay')];
    const isRunning = phase === 'ready' && wantsPlay;
    const isHalted = phase === 'stopped' || phase === 'failed';
    const [touchedAt, setTouchedAt] = useState<number | null>(0);
    const isShown = !isRunning || touchedAt !== null;
    const wake = (): void => setTouchedAt(Date.now());
    useEffect(() => {
        if (!isRunning || touchedAt === null) return;
        const timer = setTimeout(() => setTouchedAt(null), HIDE_AFTER_MS);
        return () => clearTimeout(timer);
    }, [isRunning, touchedAt]);

    const bar = {
        backgroundColor: colors.scrim,
        paddingLeft: insets.left + GUTTER,
        paddingRight: insets.right + GUTTER,
        paddingBottom: insets.bottom + 8,
    };
    return (
        <View style={styles.fill} onPointerMove={({ nativeEvent }) => nativeEvent.pointerType === 'mouse' && wake()}>
            <ViewerStatusBar isHidden={!isShown || fullScreen.isOn} />
            <Pressable
                aria-hidden
                tabIndex={-1}
                testID="video-backdrop"
                onPress={() => (isShown ? setTouchedAt(null) : wake())}
                style={[StyleSheet.absoluteFill, !isShown && styles.onTop]}
            />
            <View onTouchStart={wake} onFocus={wake} style={[styles.controls, !isShown && styles.hidden]}>
                <ViewerBar title={stream.entry.name} onClose={() => navigation.goBack()} style={styles.header} />
                {!isHalted && <StreamNotice stream={stream} style={styles.notice} />}
                <VideoCentre stream={stream} isHalted={isHalted} />
                <View style={[styles.footer, bar]}>
                    <SeekBar stream={stream} onTouch={wake} />
                    <View style={styles.options}>
                        <QualityButton stream={stream} />
                        {fullScreen.toggle && (
                            <IconButton
                                icon={fullScreen.isOn ? 'exitFullScreen' : 'fullScreen'}
                                label={fullScreen.isOn ? 'Exit full screen' : 'Full screen'}
                                onPress={fullScreen.toggle}
                            />
                        )}
                    </View>
                </View>
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    fill: { flex: 1 },
    onTop: { zIndex: 1 },
    hidden: { opacity: 0 },
    controls: { flex: 1, pointerEvents: 'box-none' },
    header: { position: 'relative' },
    notice: { alignSelf: 'center', width: '92%', maxWidth: FORM_WIDTH, marginTop: 8 },
    footer: { marginTop: 'auto' },
    options: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', marginTop: 4 },
});
