import { splitExtension } from '@nfa/common';
import { File } from 'expo-file-system';
import { Asset, AssetUriVersion, MediaSubtype } from 'expo-media-library';
import { Platform } from 'react-native';
import type { AssetFile, OpenAsset } from '../photoLibrary';
import { discardFile, newOutgoingFile } from './outgoingFiles';

const NOT_FOUND_CODES = ['ERR_ASSET_NOT_FOUND', 'ERR_ASSET_PROPERTY_NOT_FOUND'];
const EXPORT_PREFIX = 'slowMoVideo-';

function nullIfGone(error: unknown): null {
    if (NOT_FOUND_CODES.includes((error as { code: string }).code)) return null;
    throw error;
}

export function assetFileOf(file: File, name: string): AssetFile {
    return { uri: file.uri, name, size: file.size };
}

async function fileOf(asset: Asset, version: AssetUriVersion): Promise<File> {
    // iOS may end a video's address with a fragment. A # in a name arrives percent-encoded.
    return new File((await asset.getUri({ version })).replace(/#.*/, ''));
}

/** Null where nothing was edited. */
async function editedFileOf(asset: Asset, original: File): Promise<File | null> {
    const current = await fileOf(asset, AssetUriVersion.CURRENT);
    if (current.uri === original.uri) return null;
    if (!current.name.startsWith(EXPORT_PREFIX)) return current;
    // An export has other bytes each time, so every retry would store one more copy.
    discardFile(current);
    return null;
}

async function withLiveVideo(asset: Asset, files: AssetFile[], stem: string): Promise<OpenAsset> {
    const uri = await asset.getLivePhotoVideoUri().catch(() => null);
    if (uri === null)
        return { files, shortfall: 'The photo is safe, but its Live video could not be read', close() {} };
    const video = new File(uri);
    const name = stem + video.extension;
    await video.move(newOutgoingFile());
    return {
        files: [...files.slice(0, 1), assetFileOf(video, name), ...files.slice(1)],
        close: () => discardFile(video),
    };
}

export async function isInCloud(assetId: string): Promise<boolean> {
    return Platform.OS === 'ios' && (await new Asset(assetId).getIsInCloud().catch(nullIfGone)) === true;
}

export async function openLibraryAsset(
    assetId: string,
    name: string,
    confirmNetwork: () => Promise<void>,
): Promise<OpenAsset | null> {
    const asset = new Asset(assetId);
    await confirmNetwork();
    const original = await fileOf(asset, AssetUriVersion.ORIGINAL).catch(nullIfGone);
    if (!original) return null;
    const { stem, extension } = splitExtension(name);
    const files = [assetFileOf(original, stem + (extension || original.extension))];
    if (Platform.OS !== 'ios') return { files, close() {} };

    const subtypes = await asset.getMediaSubtypes();
    await confirmNetwork();
    // The original of a slow-motion video has every frame.
    const edited = subtypes.includes(MediaSubtype.HIGH_FRAME_RATE) ? null : await editedFileOf(asset, original);
    if (edited) files.push(assetFileOf(edited, `${stem}_edited${edited.extension}`));
    if (!subtypes.includes(MediaSubtype.LIVE_PHOTO)) return { files, close() {} };

    await confirmNetwork();
    return withLiveVideo(asset, files, stem);
}
