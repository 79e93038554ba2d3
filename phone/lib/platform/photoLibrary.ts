import {
    addListener,
    Album,
    AssetField,
    getPermissionsAsync,
    MediaType,
    PermissionStatus,
    Query,
    requestPermissionsAsync,
    type AssetMetadata,
    type GranularPermission,
    type PermissionResponse,
} from 'expo-media-library';
import { Linking, Platform } from 'react-native';
import { uriAt } from './localFiles';
import { isInCloud, openLibraryAsset } from './native/libraryFiles';
import { forgetPickedCopy, isPickedCopy, openPickedCopy, pickAssets } from './native/photoPicker';

/** `limited` is the system's "selected photos". */
export type LibraryAccess = 'all' | 'limited' | 'denied' | 'unasked';

export interface LibraryAsset {
    id: string;
    name: string;
    kind: 'photo' | 'video';
    /** Both in milliseconds since 1970; 0 where the library does not say. */
    createdAt: number;
    modifiedAt: number;
}

export interface LibraryAlbum {
    id: string;
    title: string;
    count: number;
}

export interface AssetFile {
    uri: string;
    name: string;
    size: number;
}

export interface OpenAsset {
    /** The original, then a Live Photo's video and an edited version where there are such. */
    files: AssetFile[];
    /** Says what could not be read. The rest is still worth sending, but the asset is not done. */
    shortfall?: string;
    /** Removes temporary copies. */
    close(): void;
}

export interface PhotoLibrary {
    /** Why `open` answers null, fit to show. */
    goneReason: string;
    access(): Promise<LibraryAccess>;
    requestAccess(): Promise<LibraryAccess>;
    openSystemSettings(): Promise<void>;
    albums(): Promise<LibraryAlbum[]>;
    /** Only where an album is a folder that the user picks. */
    folders?: {
        /** Makes it one of the albums. Null when the user cancels. */
        add(): Promise<LibraryAlbum | null>;
        /** Gives its assets for one upload, and leaves backup out of it. */
        pick(): Promise<LibraryAsset[]>;
    };
    /** Those of one album, or all. Reads no file and downloads nothing. */
    assets(albumId?: string): Promise<LibraryAsset[]>;
    pick(): Promise<LibraryAsset[]>;
    /** Frees whatever `pick` kept for an asset that is no longer to be sent. */
    forgetPicked(assetId: string): Promise<void>;
    previewUri(assetId: string): string | null;
    isInCloud(assetId: string): Promise<boolean>;
    /** Each of the asset's files may come from iCloud, so `confirmNetwork` is awaited before each. */
    open(assetId: string, name: string, confirmNetwork: () => Promise<void>): Promise<OpenAsset | null>;
    /** Only with access, since iOS would ask for it. Returns the way to stop. */
    watch(onChange: () => void): () => void;
}

const KINDS: GranularPermission[] = ['photo', 'video'];

function accessOf({ granted, status, accessPrivileges }: PermissionResponse): LibraryAccess {
    if (granted) return accessPrivileges === 'limited' ? 'limited' : 'all';
    return status === PermissionStatus.UNDETERMINED ? 'unasked' : 'denied';
}

async function areAlbumsHidden(): Promise<boolean> {
    return Platform.OS === 'ios' && (await photoLibrary.access()) === 'limited';
}

function assetOf({ id, filename, mediaType, creationTime, modificationTime }: AssetMetadata): LibraryAsset {
    return {
        id,
        name: filename ?? 'Untitled',
        kind: mediaType === MediaType.VIDEO ? 'video' : 'photo',
        createdAt: creationTime ?? modificationTime ?? 0,
        modifiedAt: modificationTime ?? 0,
    };
}

export const photoLibrary: PhotoLibrary = {
    goneReason: 'No longer in this phone’s library',
    access: async () => accessOf(await getPermissionsAsync(false, KINDS)),
    requestAccess: async () => accessOf(await requestPermissionsAsync(false, KINDS)),
    openSystemSettings: () => Linking.openSettings(),

    async albums() {
        if (await areAlbumsHidden()) return [];
        // Recents, Favourites and Videos are smart albums.
        const albums = [...(Platform.OS === 'ios' ? await Album.getSmartAlbums() : []), ...(await Album.getAll())];
        const described = await Promise.allSettled(
            albums.map(async (album) => ({
                id: album.id,
                title: await album.getTitle(),
                count: await album.getAssetCount(),
            })),
        );
        return described.flatMap((result) => (result.status === 'fulfilled' ? [result.value] : []));
    },

    async assets(albumId) {
        const query = new Query().within(AssetField.MEDIA_TYPE, [MediaType.IMAGE, MediaType.VIDEO]);
        if (albumId !== undefined && !(await areAlbumsHidden())) query.album(new Album(albumId));
        // In one query: a photo deleted between two pages would make the second skip another.
        return (await query.exeForMetadata()).map(assetOf);
    },

    pick: pickAssets,
    forgetPicked: forgetPickedCopy,
    previewUri: (id) => (isPickedCopy(id) ? uriAt(id) : id),
    isInCloud: async (id) => !isPickedCopy(id) && isInCloud(id),
    open: async (id, name, confirmNetwork) =>
        isPickedCopy(id) ? openPickedCopy(id, name) : openLibraryAsset(id, name, confirmNetwork),

    watch(onChange) {
        const subscription = addListener(onChange);
        return () => subscription.remove();
    },
};
