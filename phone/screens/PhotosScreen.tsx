import type { PhotoOrder } from '@nfa/common';
import { useCallback, useLayoutEffect, useRef, type ReactElement } from 'react';
import { IndexingNote } from '@/components/files/IndexingNote';
import { PhotoGrid } from '@/components/photos/PhotoGrid';
import { Button } from '@/components/ui/Button';
import { HeaderActions } from '@/components/ui/HeaderActions';
import { IconButton } from '@/components/ui/IconButton';
import { Placeholder } from '@/components/ui/Placeholder';
import { RemoteView } from '@/components/ui/RemoteView';
import { useDeviceId } from '@/hooks/useDeviceId';
import { useSetting } from '@/hooks/useSetting';
import { useTimeline } from '@/hooks/useTimeline';
import { showToast } from '@/lib/platform/toast';
import { changeSettings } from '@/lib/services/settings';
import type { ScreenProps } from '@/navigation/routes';

function sortBy(photoSort: PhotoOrder): void {
    changeSettings({ photoSort });
    showToast(`Showing ${photoSort} first`);
}

export default function PhotosScreen({ navigation }: ScreenProps<'Photos'>): ReactElement {
    const deviceId = useDeviceId();
    const order = useSetting('photoSort');
    const photos = useTimeline(deviceId);
    const shownDay = useRef<string>(undefined);
    const noteDay = useCallback((day: string | undefined) => void (shownDay.current = day), []);

    const canAct = photos.error === null && Boolean(photos.data?.total);
    useLayoutEffect(() => {
        navigation.setOptions({
            headerRight: () => (
                <HeaderActions>
                    <Button
                        kind="quiet"
                        label="Sort"
                        aria-label={`Sort, ${order} first`}
                        disabled={!canAct}
                        onPress={() => sortBy(order === 'newest' ? 'oldest' : 'newest')}
                    />
                    <IconButton
                        icon="slideshow"
                        label="Slideshow"
                        disabled={!canAct}
                        onPress={() => navigation.navigate('Slideshow', { deviceId, from: shownDay.current })}
                    />
                </HeaderActions>
            ),
        });
    }, [navigation, deviceId, order, canAct]);

    return (
        <RemoteView remote={photos}>
            {(timeline) => (
                <>
                    {photos.isIndexing && !photos.error && <IndexingNote />}
                    {timeline.total > 0 ? (
                        <PhotoGrid key={order} timeline={timeline} reload={photos.reload} onDayChange={noteDay} />
                    ) : (
                        <Placeholder
                            icon="photos"
                            title="No photos yet"
                            message="Photos and videos from every folder of the device appear here by date."
                            action={{ label: 'Back up this phone', onPress: () => navigation.navigate('Backup') }}
                        />
                    )}
                </>
            )}
        </RemoteView>
    );
}
