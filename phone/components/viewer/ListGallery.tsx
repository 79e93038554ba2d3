import { kindOf, type FileEntry } from '@nfa/common';
import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { useRemoteList } from '@/hooks/useRemote';
import type { Endpoint } from '@/lib/services/api/client';
import { Gallery } from './Gallery';

const LOOK_AHEAD = 5;

/** The video half of a Live Photo is played from its still. */
function picturesAmong(entries: readonly FileEntry[]): FileEntry[] {
    const liveVideos = new Set(entries.map(({ liveVideoPath }) => liveVideoPath));
    return entries.filter((entry) => ['photo', 'video'].includes(kindOf(entry)) && !liveVideos.has(entry.path));
}

/** Swipes through the photos and videos of a folder or a search. */
export function ListGallery({ first, list }: { first: FileEntry; list: Endpoint }): ReactElement {
    const [current, setCurrent] = useState(first);
    const { data: entries, loadMore } = useRemoteList<FileEntry>(list);
    const pictures = useMemo(() => picturesAmong(entries ?? []), [entries]);
    const index = pictures.findIndex(({ path }) => path === current.path);

    useEffect(() => {
        if (index >= 0 && index + LOOK_AHEAD >= pictures.length) loadMore();
    }, [index, pictures, loadMore]);

    const next = index < 0 ? undefined : pictures[index + 1];
    return (
        <Gallery
            previous={pictures[index - 1]}
            current={current}
            next={next}
            canChange
            onMove={(entry) => setCurrent(entry)}
        />
    );
}
