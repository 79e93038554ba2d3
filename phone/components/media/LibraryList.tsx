import { MESSAGES } from '@nfa/common';
import type { ReactElement } from 'react';
import { Placeholder } from '@/components/ui/Placeholder';
import { PullToRefresh } from '@/components/ui/PullToRefresh';
import { RemoteView } from '@/components/ui/RemoteView';
import { ScreenList } from '@/components/ui/ScreenList';
import type { RemoteList } from '@/hooks/useRemote';

const EMPTY = {
    music: {
        icon: 'audio',
        title: 'No music yet',
        message: 'Songs from every folder of the device appear here by artist.',
    },
    videos: {
        icon: 'video',
        title: 'No videos yet',
        message: 'Videos from every folder of the device appear here.',
    },
    indexing: { icon: 'waiting', title: 'Building the library', message: 'The device is still reading its files.' },
} as const;

interface LibraryListProps<Entry> {
    list: RemoteList<Entry>;
    holds: 'music' | 'videos';
    header?: ReactElement;
    children: (entry: Entry) => ReactElement;
}

export function FirmwareNote(): ReactElement {
    return (
        <Placeholder
            icon="device"
            title={MESSAGES.firmwareTooOld}
            message="Until then, your music and videos play from the Files tab."
        />
    );
}

export function LibraryList<Entry>({ list, holds, header, children }: LibraryListProps<Entry>): ReactElement {
    if (list.error?.code === 'firmware_too_old') return <FirmwareNote />;
    return (
        <RemoteView remote={list}>
            {(entries) =>
                entries.length === 0 ? (
                    <Placeholder {...EMPTY[list.isIndexing ? 'indexing' : holds]} />
                ) : (
                    <ScreenList
                        data={entries}
                        renderItem={({ item }) => children(item)}
                        ListHeaderComponent={header}
                        onEndReached={list.loadMore}
                        onEndReachedThreshold={2}
                        refreshControl={<PullToRefresh reload={list.reload} />}
                    />
                )
            }
        </RemoteView>
    );
}
