import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { CheckRow } from '@/components/ui/CheckRow';
import { FailureView } from '@/components/ui/FailureView';
import { Loading } from '@/components/ui/Loading';
import { Sheet } from '@/components/ui/Sheet';
import { toastFailure } from '@/components/ui/toastFailure';
import { useLoaded } from '@/hooks/useLoaded';
import { formatCount } from '@/lib/format';
import { photoLibrary, type LibraryAlbum } from '@/lib/platform/photoLibrary';

interface AlbumSheetProps {
    /** Empty for all photos; null where nothing is chosen yet. */
    initialIds: readonly string[] | null;
    confirmLabel: string;
    onConfirm: (albumIds: readonly string[]) => void;
    onClose: () => void;
}

const readAlbums = (): Promise<LibraryAlbum[]> => photoLibrary.albums();

export function AlbumSheet({ initialIds, confirmLabel, onConfirm, onClose }: AlbumSheetProps): ReactElement {
    const { value: albums, failure, reload } = useLoaded(readAlbums);
    const [ids, setIds] = useState(initialIds);
    const isAll = ids?.length === 0;
    // Albums that no longer exist drop out of the choice here.
    const ticked = albums?.map(({ id }) => id).filter((id) => ids?.includes(id)) ?? [];

    const toggle = (id: string): void => {
        const next = ticked.includes(id) ? ticked.filter((other) => other !== id) : [...ticked, id];
        // Unticking the last album must not quietly come to mean every photo.
        setIds(next.length > 0 ? next : null);
    };
    const addFolder = async (): Promise<void> => {
        const album = await photoLibrary.folders?.add();
        if (album && !isAll) setIds([...ticked, album.id]);
        reload();
    };
    const confirm = (): void => {
        onConfirm(ticked);
        onClose();
    };
    const footer = (
        <>
            <Button label={confirmLabel} disabled={!isAll && ticked.length === 0} onPress={confirm} />
            {photoLibrary.folders && (
                <Button kind="plain" icon="add" label="Add a folder" onPress={() => toastFailure(addFolder())} />
            )}
        </>
    );

    return (
        <Sheet title="Albums" isOpen onClose={onClose} footer={footer}>
            <ScrollView contentContainerStyle={styles.rows}>
                <CheckRow
                    icon="photos"
                    label="All photos"
                    detail="Every album, videos too"
                    isChecked={isAll}
                    onPress={() => setIds(isAll ? null : [])}
                />
                {failure && <FailureView failure={failure} onRetry={reload} />}
                {!albums && !failure && <Loading label="Loading albums" />}
                {albums
                    ?.filter(({ id, count }) => count > 0 || initialIds?.includes(id))
                    .map(({ id, title, count }) => (
                        <CheckRow
                            key={id}
                            icon="photo"
                            label={title}
                            detail={formatCount(count, 'item')}
                            isChecked={ticked.includes(id)}
                            onPress={() => toggle(id)}
                        />
                    ))}
            </ScrollView>
        </Sheet>
    );
}

const styles = StyleSheet.create({
    rows: { marginTop: -StyleSheet.hairlineWidth },
});
