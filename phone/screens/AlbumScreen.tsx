import type { Track } from '@nfa/common';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Thumbnail } from '@/components/files/Thumbnail';
import { LibraryList } from '@/components/media/LibraryList';
import { TrackRow } from '@/components/media/TrackRow';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { GUTTER } from '@/constants/layout';
import { useDeviceId } from '@/hooks/useDeviceId';
import { useRemoteList } from '@/hooks/useRemote';
import { formatCount, joinDetails } from '@/lib/format';
import { playFromListing } from '@/lib/services/playback/audioQueue';
import type { ScreenProps } from '@/navigation/routes';

export type AlbumParams = { artist: string; album: string };

export default function AlbumScreen({ route }: ScreenProps<'Album'>): ReactElement {
    const { artist, album } = route.params;
    const listing = { deviceId: useDeviceId(), route: '/media', params: { view: 'tracks', artist, album } };
    const tracks = useRemoteList<Track>(listing);
    const first = tracks.data?.[0];

    const header = first && (
        <View style={styles.header}>
            <Thumbnail entry={first} size={128} radius={12} />
            <View style={styles.texts}>
                <AppText role="heading" variant="heading" numberOfLines={3}>
                    {album}
                </AppText>
                <AppText variant="detail" tone="muted" numberOfLines={2}>
                    {joinDetails(artist, formatCount(tracks.total, 'song'))}
                </AppText>
                <Button
                    label="Play all"
                    icon="play"
                    onPress={() => playFromListing(first, listing)}
                    style={styles.play}
                />
            </View>
        </View>
    );
    return (
        <LibraryList list={tracks} holds="music" header={header}>
            {(track) => <TrackRow track={track} onPress={() => playFromListing(track, listing)} />}
        </LibraryList>
    );
}

const styles = StyleSheet.create({
    header: { flexDirection: 'row', alignItems: 'center', gap: GUTTER, padding: GUTTER },
    texts: { flex: 1 },
    play: { alignSelf: 'flex-start', marginTop: 12 },
});
