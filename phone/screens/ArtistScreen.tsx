import type { Album } from '@nfa/common';
import { useLayoutEffect, type ReactElement } from 'react';
import { Thumbnail } from '@/components/files/Thumbnail';
import { LibraryList } from '@/components/media/LibraryList';
import { Chevron } from '@/components/ui/Chevron';
import { ListRow } from '@/components/ui/ListRow';
import { useDeviceId } from '@/hooks/useDeviceId';
import { useRemoteList } from '@/hooks/useRemote';
import { formatCount } from '@/lib/format';
import type { ScreenProps } from '@/navigation/routes';

export type ArtistParams = { artist: string };

export default function ArtistScreen({ route, navigation }: ScreenProps<'Artist'>): ReactElement {
    const { artist } = route.params;
    const albums = useRemoteList<Album>({
        deviceId: useDeviceId(),
        route: '/media',
        params: { view: 'albums', artist },
    });
    useLayoutEffect(() => navigation.setOptions({ title: artist }), [navigation, artist]);
    return (
        <LibraryList list={albums} holds="music">
            {({ name, trackCount, cover }) => (
                <ListRow
                    title={name}
                    details={formatCount(trackCount, 'song')}
                    leading={<Thumbnail entry={cover} size={50} />}
                    trailing={<Chevron />}
                    onPress={() => navigation.navigate('Album', { artist, album: name })}
                />
            )}
        </LibraryList>
    );
}
