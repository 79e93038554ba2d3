import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Thumbnail } from '@/components/files/Thumbnail';
import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { Touchable } from '@/components/ui/Touchable';
import { GUTTER } from '@/constants/layout';
import { useNetwork } from '@/hooks/useNetwork';
import { useNowPlaying, useStream } from '@/hooks/usePlayback';
import { useTheme } from '@/hooks/useTheme';
import { joinDetails } from '@/lib/format';
import { playNext, stopAudio } from '@/lib/services/playback/audioQueue';
import type { NowPlaying } from '@/lib/services/playback/songTurn';
import { PlayButton } from './PlayButton';
import { StreamNotice } from './StreamNotice';

function ProgressLine({ stream }: Pick<NowPlaying, 'stream'>): ReactElement {
    const { colors } = useTheme();
    const fraction = useStream(stream, 'positionSec') / (useStream(stream, 'durationSec') || Infinity);
    return (
        <View style={{ backgroundColor: colors.tile }}>
            <View style={[styles.line, { width: `${Math.min(fraction, 1) * 100}%`, backgroundColor: colors.accent }]} />
        </View>
    );
}

function Bar({ stream, label, next }: NowPlaying): ReactElement {
    const { colors } = useTheme();
    const { left, right } = useSafeAreaInsets();
    const navigation = useNavigation();
    const wantsPlay = useStream(stream, 'wantsPlay');
    const isStreamed = Boolean(useStream(stream, 'source')?.playback);
    const details = joinDetails(useNetwork() === 'metered' && isStreamed && 'Mobile data', label.artist);
    return (
        <View testID="mini-player" style={{ backgroundColor: colors.sheet, paddingLeft: left, paddingRight: right }}>
            <StreamNotice stream={stream} />
            <ProgressLine stream={stream} />
            <View style={styles.row}>
                <Touchable
                    aria-label={`Now playing: ${joinDetails(label.title, details)}`}
                    onPress={() => navigation.navigate('AudioPlayer')}
                    style={styles.song}
                >
                    <Thumbnail entry={stream.entry} size={40} />
                    <View style={styles.texts}>
                        <AppText variant="detail" weight="semibold" numberOfLines={1}>
                            {label.title}
                        </AppText>
                        {details ? (
                            <AppText variant="caption" tone="muted" numberOfLines={1}>
                                {details}
                            </AppText>
                        ) : null}
                    </View>
                </Touchable>
                {!wantsPlay && <IconButton icon="close" label="Stop playing" tone="muted" onPress={stopAudio} />}
                <PlayButton stream={stream} />
                <IconButton icon="next" label="Next" disabled={!next} onPress={playNext} />
            </View>
        </View>
    );
}

export function MiniPlayer(): ReactElement | null {
    const nowPlaying = useNowPlaying();
    return nowPlaying && <Bar {...nowPlaying} />;
}

const styles = StyleSheet.create({
    line: { height: 2 },
    row: { flexDirection: 'row', alignItems: 'center', paddingRight: 6 },
    song: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 14, paddingVertical: 8, paddingLeft: GUTTER },
    texts: { flex: 1 },
});
