import type { Artist } from '@nfa/common';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Chevron } from '@/components/ui/Chevron';
import { IconDisc } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { useDeviceId } from '@/hooks/useDeviceId';
import { useRemoteList } from '@/hooks/useRemote';
import { formatCount, joinDetails } from '@/lib/format';
import { LibraryList } from './LibraryList';

export function ArtistList(): ReactElement {
    const navigation = useNavigation();
    const artists = useRemoteList<Artist>({ deviceId: useDeviceId(), route: '/media', params: { view: 'artists' } });
    return (
        <LibraryList list={artists} holds="music">
            {({ name, albumCount, trackCount }) => (
                <ListRow
                    title={name}
                    details={joinDetails(formatCount(albumCount, 'album'), formatCount(trackCount, 'song'))}
                    leading={<IconDisc icon="artist" kind="round" tone="muted" />}
                    trailing={<Chevron />}
                    onPress={() => navigation.navigate('Artist', { artist: name })}
                />
            )}
        </LibraryList>
    );
}
