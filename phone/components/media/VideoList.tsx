import type { FileEntry } from '@nfa/common';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { EntryRow } from '@/components/files/EntryRow';
import { useDeviceId } from '@/hooks/useDeviceId';
import { useRemoteList } from '@/hooks/useRemote';
import { formatDuration, formatSize, joinDetails } from '@/lib/format';
import { LibraryList } from './LibraryList';

export function VideoList(): ReactElement {
    const navigation = useNavigation();
    const videos = useRemoteList<FileEntry>({ deviceId: useDeviceId(), route: '/media', params: { view: 'videos' } });
    return (
        <LibraryList list={videos} holds="videos">
            {(entry) => (
                <EntryRow
                    entry={entry}
                    details={joinDetails(
                        entry.durationSec !== undefined && formatDuration(entry.durationSec),
                        formatSize(entry.size),
                    )}
                    onPress={() => navigation.navigate('VideoPlayer', { entry })}
                />
            )}
        </LibraryList>
    );
}
