import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { joinDetails } from '@/lib/format';
import { playNext, playPrevious } from '@/lib/services/playback/audioQueue';
import { labelOf } from '@/lib/services/playback/songLabel';
import type { NowPlaying } from '@/lib/services/playback/songTurn';
import { PlayButton } from './PlayButton';
import { QualityButton } from './QualityButton';
import { SeekBar } from './SeekBar';
import { StreamNotice } from './StreamNotice';

export function SongControls({ stream, label, next }: NowPlaying): ReactElement {
    const details = joinDetails(label.artist, label.album);
    return (
        <View style={styles.controls}>
            <View>
                <AppText role="heading" variant="large" numberOfLines={2}>
                    {label.title}
                </AppText>
                {details ? (
                    <AppText tone="muted" numberOfLines={2}>
                        {details}
                    </AppText>
                ) : null}
            </View>
            <StreamNotice stream={stream} />
            <SeekBar stream={stream} />
            <View style={styles.transport}>
                <IconButton icon="previous" label="Previous" size={68} onPress={playPrevious} />
                <PlayButton stream={stream} kind="filled" size={76} />
                <IconButton icon="next" label="Next" size={68} disabled={!next} onPress={playNext} />
            </View>
            <View style={styles.foot}>
                <QualityButton stream={stream} />
                {next && (
                    <AppText variant="detail" tone="muted" numberOfLines={1} style={styles.upNext}>
                        Up next: {labelOf(next).title}
                    </AppText>
                )}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    controls: { gap: 12 },
    transport: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 24 },
    foot: { flexDirection: 'row', alignItems: 'center', gap: 12, marginTop: 8 },
    upNext: { flex: 1, textAlign: 'right' },
});
