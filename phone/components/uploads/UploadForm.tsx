import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { FormGroup } from '@/components/ui/FormGroup';
import { toastFailure } from '@/components/ui/toastFailure';
import { photoLibrary, type LibraryAsset } from '@/lib/platform/photoLibrary';
import { readSelection, UNREADABLE_ALBUM } from '@/lib/services/backup/scan';
import { AccessDenied, AccessLimited } from './AccessNotice';
import { AlbumSheet } from './AlbumSheet';
import { TargetFolderRow } from './TargetFolderRow';
import type { SendingProps } from './WithSending';

async function assetsIn(albumIds: readonly string[]): Promise<LibraryAsset[]> {
    const { assets, hasUnreadableAlbum } = await readSelection(albumIds);
    if (hasUnreadableAlbum) throw new Error(UNREADABLE_ALBUM);
    if (assets.size === 0) throw new Error('There are no photos or videos in this album');
    return [...assets.values()];
}

export function UploadForm({
    uploads,
    access,
    ensureAccess,
    initialFolder,
}: SendingProps & { initialFolder: string }): ReactElement {
    const [targetFolder, setTargetFolder] = useState(initialFolder);
    const [isChoosingAlbum, setIsChoosingAlbum] = useState(false);
    if (access === 'denied') return <AccessDenied />;

    const send = async (assets: Promise<LibraryAsset[]>): Promise<void> => uploads.add(await assets, targetFolder);
    const choosePhotos = async (): Promise<void> => {
        if (await ensureAccess()) await send(photoLibrary.pick());
    };
    const chooseAlbum = async (): Promise<void> => {
        if (photoLibrary.folders) await send(photoLibrary.folders.pick());
        else setIsChoosingAlbum(await ensureAccess());
    };

    return (
        <View style={styles.form}>
            <FormGroup>
                <TargetFolderRow path={targetFolder} onPick={setTargetFolder} />
            </FormGroup>
            <View style={styles.buttons}>
                <Button label="Choose photos" style={styles.button} onPress={() => toastFailure(choosePhotos())} />
                <Button
                    kind="tonal"
                    label="Choose album"
                    style={styles.button}
                    onPress={() => toastFailure(chooseAlbum())}
                />
            </View>
            {access === 'limited' && <AccessLimited consequence="An album’s other photos are left out." />}
            {isChoosingAlbum && (
                <AlbumSheet
                    initialIds={null}
                    confirmLabel="Upload"
                    onConfirm={(albumIds) => toastFailure(send(assetsIn(albumIds)))}
                    onClose={() => setIsChoosingAlbum(false)}
                />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    form: { gap: 16 },
    buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: 12 },
    button: { flexGrow: 1 },
});
