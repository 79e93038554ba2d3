import type { Track } from '@nfa/common';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { useNowPlaying } from '@/hooks/usePlayback';
import { formatDuration, joinDetails } from '@/lib/format';

export function TrackRow({ track, onPress }: { track: Track; onPress: () => void }): ReactElement {
    const playing = useNowPlaying()?.stream.entry;
    const isPlaying = playing?.deviceId === track.deviceId && playing.path === track.path;
    return (
        <ListRow
            title={track.title}
            details={joinDetails(
                (track.disc ?? 1) > 1 && `Disc ${track.disc}`,
                track.artist !== track.albumArtist && track.artist,
            )}
            leading={
                <View style={styles.number}>
                    {isPlaying || track.track === null ? (
                        <Icon name={isPlaying ? 'playing' : 'audio'} size={20} tone={isPlaying ? 'accent' : 'muted'} />
                    ) : (
                        <AppText tone="muted">{track.track}</AppText>
                    )}
                </View>
            }
            trailing={
                track.durationSec !== undefined && (
                    <AppText variant="detail" tone="muted">
                        {formatDuration(track.durationSec)}
                    </AppText>
                )
            }
            onPress={onPress}
        />
    );
}

const styles = StyleSheet.create({
    number: { minWidth: 28, alignItems: 'center' },
});
