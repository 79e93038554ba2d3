import { File } from 'expo-file-system';
import {
    launchImageLibraryAsync,
    UIImagePickerPreferredAssetRepresentationMode,
    type ImagePickerAsset,
} from 'expo-image-picker';
import { Asset } from 'expo-media-library';
import { Platform } from 'react-native';
import { localFiles, uriAt, writableFileAt, type LocalPath } from '../localFiles';
import type { LibraryAsset, OpenAsset } from '../photoLibrary';
import { randomId } from '../randomId';
import { assetFileOf } from './libraryFiles';
import { discardFile } from './outgoingFiles';

/** Not in the cache, which the system may empty while an upload waits. A copy's path is its asset id. */
const COPIES = 'kept/picked/';

export function isPickedCopy(assetId: string): assetId is LocalPath {
    return assetId.startsWith(COPIES);
}

export function openPickedCopy(path: LocalPath, name: string): OpenAsset | null {
    const file = new File(uriAt(path));
    return file.exists ? { files: [assetFileOf(file, name)], close() {} } : null;
}

export async function forgetPickedCopy(assetId: string): Promise<void> {
    if (isPickedCopy(assetId)) await localFiles.remove(assetId);
}

/** Rejects where the app may not read that asset. */
async function originalOf(pickedId: string, kind: LibraryAsset['kind']): Promise<LibraryAsset> {
    // The picker gives the system's bare id, and the library wants its address.
    const asset = new Asset(
        Platform.OS === 'ios'
            ? `ph://${pickedId}`
            : `content://media/external/${kind === 'video' ? 'video' : 'images'}/media/${pickedId}`,
    );
    const modifiedAt = (await asset.getModificationTime()) ?? 0;
    const createdAt = (await asset.getCreationTime()) ?? modifiedAt;
    return { id: asset.id, name: await asset.getFilename(), kind, createdAt, modifiedAt };
}

async function assetOfPick({ assetId, uri, fileName, type }: ImagePickerAsset): Promise<LibraryAsset> {
    const kind = type === 'video' ? 'video' : 'photo';
    const copy = new File(uri);
    // The picker's copy can lack EXIF, so it serves only where the original is out of reach.
    const original = assetId ? await originalOf(assetId, kind).catch(() => null) : null;
    if (original) {
        discardFile(copy);
        return original;
    }
    const id: LocalPath = `${COPIES}${randomId()}${copy.extension}`;
    const name = fileName ?? copy.name;
    await copy.move(writableFileAt(id));
    return { id, name, kind, createdAt: 0, modifiedAt: 0 };
}

export async function pickAssets(): Promise<LibraryAsset[]> {
    const { assets } = await launchImageLibraryAsync({
        mediaTypes: ['images', 'videos'],
        allowsMultipleSelection: true,
        quality: 1,
        preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Current,
        // Android's newer picker never says which asset was picked.
        legacy: true,
    });
    return Promise.all((assets ?? []).map(assetOfPick));
}
