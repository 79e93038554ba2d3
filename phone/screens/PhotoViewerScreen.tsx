import type { FileEntry } from '@nfa/common';
import type { ReactElement } from 'react';
import { Gallery } from '@/components/viewer/Gallery';
import { ListGallery } from '@/components/viewer/ListGallery';
import { TimelineGallery } from '@/components/viewer/TimelineGallery';
import type { Endpoint } from '@/lib/services/api/client';
import type { PhotoSlot } from '@/lib/services/photos/timeline';
import type { ScreenProps } from '@/navigation/routes';

/** The photo's neighbours come from the `list` that it is in or from its `slot` in the timeline. A saved one has none. */
export type PhotoViewerParams = { entry: FileEntry; list?: Endpoint; slot?: PhotoSlot };

export default function PhotoViewerScreen({ route }: ScreenProps<'PhotoViewer'>): ReactElement {
    const { entry, list, slot } = route.params;
    if (slot) return <TimelineGallery first={entry} firstSlot={slot} />;
    return list ? <ListGallery first={entry} list={list} /> : <Gallery current={entry} />;
}
