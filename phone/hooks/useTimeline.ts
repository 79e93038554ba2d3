import type { Page, Photo, PhotoDay } from '@nfa/common';
import { useEffect, useMemo, useRef } from 'react';
import { photoIn, Timeline, type PhotoSlot } from '@/lib/services/photos/timeline';
import { refreshWatched, revalidateWatched } from '@/lib/services/remote/resources';
import { useKeepFresh } from './useKeepFresh';
import { useRemote, type Remote } from './useRemote';
import { useSetting } from './useSetting';

const NEW_PHOTOS_INTERVAL_MS = 15_000;

export interface RemoteTimeline extends Remote<Timeline> {
    isIndexing: boolean;
}

/** Counts and batches come in separate answers, so a change in one casts doubt on the others. */
function useRevalidationOnChange(answer: unknown): void {
    const previous = useRef(answer);
    useEffect(() => {
        if (previous.current !== undefined && previous.current !== answer) revalidateWatched();
        previous.current = answer;
    }, [answer]);
}

export function useTimeline(deviceId: string): RemoteTimeline {
    const order = useSetting('photoSort');
    const { data: days, ...status } = useRemote<PhotoDay[]>({ deviceId, route: '/photos/days' });
    // A page of one says cheaply whether the device is still indexing, and whether photos have come or gone.
    const newest = useRemote<Page<Photo>>({ deviceId, route: '/photos', params: { limit: 1 } });
    useKeepFresh(newest, NEW_PHOTOS_INTERVAL_MS);
    useRevalidationOnChange(days);
    useRevalidationOnChange(newest.data);
    const data = useMemo(() => days && new Timeline(deviceId, days, order), [deviceId, days, order]);
    return { ...status, data, reload: refreshWatched, isIndexing: newest.data?.indexing ?? false };
}

/** The photo in one slot of the timeline, with the batch that it came in. */
export function usePhotoAt(slot: PhotoSlot): Remote<Photo> & { batch: readonly Photo[] } {
    const { data: page, ...status } = useRemote<Page<Photo>>(slot.batch);
    const batch = page?.entries ?? [];
    const data = photoIn(batch, slot);
    // Asking for the counts again either mends the layout or puts the outage on screen.
    const isAmiss = Boolean(status.error?.outage) || (page !== undefined && !data);
    useEffect(() => {
        if (isAmiss) revalidateWatched();
    }, [isAmiss]);
    return { ...status, data, batch };
}
