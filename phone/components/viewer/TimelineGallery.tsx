import type { FileEntry } from '@nfa/common';
import { useState, type ReactElement } from 'react';
import { usePhotoAt, useTimeline } from '@/hooks/useTimeline';
import type { PhotoSlot } from '@/lib/services/photos/timeline';
import { Gallery } from './Gallery';

/** Swipes through every photo of the device, fetching only the batches around the current one. */
export function TimelineGallery({ first, firstSlot }: { first: FileEntry; firstSlot: PhotoSlot }): ReactElement {
    const [{ current, slot }, setPlace] = useState({ current: first, slot: firstSlot });
    const { data: timeline } = useTimeline(first.deviceId);

    // Photos that have come or gone since the slot was noted move the current one within its batch.
    const { batch, data: occupant } = usePhotoAt(slot);
    const foundAt = batch.findIndex(({ path }) => path === current.path);
    const drift = occupant && foundAt >= 0 ? foundAt - batch.indexOf(occupant) : 0;
    const index = (timeline?.groupNear(slot.day)?.start ?? 0) + slot.indexInDay + drift;

    const [slotBefore, slotAfter] = [timeline?.slotAt(index - 1), timeline?.slotAt(index + 1)];
    const before = usePhotoAt(slotBefore ?? slot).data;
    const after = usePhotoAt(slotAfter ?? slot).data;
    return (
        <Gallery
            previous={slotBefore && before?.path !== current.path ? before : undefined}
            current={current}
            next={slotAfter && after?.path !== current.path ? after : undefined}
            canChange
            onMove={(entry, direction) =>
                setPlace({ current: entry, slot: (direction === 1 ? slotAfter : slotBefore) ?? slot })
            }
        />
    );
}
