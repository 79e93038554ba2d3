import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { Platform } from 'react-native';

export const AssetField = { MEDIA_TYPE: 'mediaType' };
export const AssetUriVersion = { CURRENT: 'current', ORIGINAL: 'original' };
export const MediaSubtype = { LIVE_PHOTO: 'livePhoto', HIGH_FRAME_RATE: 'highFrameRate' };
export const MediaType = { IMAGE: 'image', VIDEO: 'video', AUDIO: 'audio' };
export const PermissionStatus = { GRANTED: 'granted', DENIED: 'denied', UNDETERMINED: 'undetermined' };

type Bytes = string | Buffer;
type Access = 'all' | 'limited' | 'denied' | 'undetermined';

export interface Shot {
    name: string;
    bytes: Bytes;
    creationTime?: number | null;
    modificationTime?: number;
    albums?: string[];
    /** Left out of the "selected photos". */
    isUnselected?: boolean;
    /** The rest exist only on iOS. A Live video of null is one that the system fails to give. */
    liveVideo?: Bytes | null;
    edited?: Bytes;
    isSlowMotion?: boolean;
    isInCloud?: boolean;
}

type StoredShot = Shot & { id: string; path: string; modificationTime: number };

const isIos = Platform.OS === 'ios';
const root = path.join(tmpdir(), `nfa-library-${randomUUID()}`);
const shots = new Map<string, StoredShot>();
const listeners = new Set<(event: object) => void>();
let clock = Date.UTC(2024, 0, 12, 12);

const fresh = () => ({
    access: 'all' as Access,
    /** What the user will answer when asked for access. */
    answer: 'all' as Access,
    cloudDownloads: [] as string[],
    opened: [] as string[],
});
export const library = fresh();

export function resetMock() {
    Object.assign(library, fresh());
    shots.clear();
    listeners.clear();
    fs.rmSync(root, { recursive: true, force: true });
}

function write(relativePath: string, bytes: Bytes) {
    const file = path.join(root, relativePath);
    fs.mkdirSync(path.dirname(file), { recursive: true });
    fs.writeFileSync(file, bytes);
    return file;
}

const announce = () => listeners.forEach((listener) => listener({ hasIncrementalChanges: false }));

/** Returns the asset's id. */
export function addShot(shot: Shot, { isAnnounced = true } = {}) {
    clock += 1000;
    const collection = mediaTypeOf(shot) === MediaType.VIDEO ? 'video' : 'images';
    const id = isIos
        ? `ph://${randomUUID().toUpperCase()}/L0/001`
        : `content://media/external/${collection}/media/${clock}`;
    const file = write(`${clock}/${shot.name}`, shot.bytes);
    shots.set(id, { creationTime: clock, modificationTime: clock, albums: ['Camera'], ...shot, id, path: file });
    if (isAnnounced) announce();
    return id;
}

/** With no changes it is only touched, as by marking it a favourite. */
export function changeShot(id: string, changes: Partial<Shot> = {}) {
    const shot = Object.assign(shots.get(id), changes, { modificationTime: (clock += 1000) });
    fs.writeFileSync(shot.path, shot.bytes);
    announce();
}

export function deleteShot(id: string) {
    fs.rmSync(shots.get(id).path);
    shots.delete(id);
    announce();
}

export const fileOfShot = (id: string) => shots.get(id).path;

/** What the library wrote to the app's temporary folder, and nobody removed. */
export const leftInTemporaryFolder = () => (fs.existsSync(`${root}/tmp`) ? fs.readdirSync(`${root}/tmp`) : []);

function mediaTypeOf({ name }: Shot) {
    if (/\.mp3$/i.test(name)) return MediaType.AUDIO;
    return /\.(mp4|mov)$/i.test(name) ? MediaType.VIDEO : MediaType.IMAGE;
}

const isVisible = (shot?: Shot) =>
    shot && (library.access === 'all' || (library.access === 'limited' && !shot.isUnselected));
const visibleShots = () => [...shots.values()].filter(isVisible);

function onlyOnIos(name: string) {
    if (!isIos) throw new Error(`${name} is only available on iOS`);
}

export async function getPermissionsAsync() {
    const granted = library.access === 'all' || library.access === 'limited';
    return {
        granted,
        status: granted ? 'granted' : library.access,
        accessPrivileges: granted ? library.access : 'none',
    };
}

export function requestPermissionsAsync() {
    if (library.access === 'undetermined') library.access = library.answer;
    return getPermissionsAsync();
}

export function addListener(listener) {
    if (isIos && library.access === 'undetermined') throw new Error('Observing the library would ask for access');
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
}

export class Asset {
    constructor(id: string) {
        this.id = id;
    }
    get shot() {
        if (isVisible(shots.get(this.id))) return shots.get(this.id);
        throw Object.assign(new Error('Not found'), {
            code: isIos ? 'ERR_ASSET_NOT_FOUND' : 'ERR_ASSET_PROPERTY_NOT_FOUND',
        });
    }
    getFilename = async () => this.shot.name;
    getCreationTime = async () => this.shot.creationTime;
    getModificationTime = async () => this.shot.modificationTime;

    async getUri({ version = AssetUriVersion.CURRENT } = {}) {
        const { shot } = this;
        library.opened.push(shot.name);
        if (shot.isInCloud) library.cloudDownloads.push(shot.name);
        shot.isInCloud = false;
        let file = shot.path;
        if (isIos && version === AssetUriVersion.CURRENT) {
            if (shot.edited) file = write(`${shot.modificationTime}/FullSizeRender.jpg`, shot.edited);
            if (shot.isSlowMotion) file = write(`tmp/slowMoVideo-${randomUUID()}.mov`, randomUUID());
        }
        return pathToFileURL(file).href + (isIos && mediaTypeOf(shot) === MediaType.VIDEO ? '#YnBsaXN0MDA' : '');
    }
    async getIsInCloud() {
        onlyOnIos('getIsInCloud');
        return this.shot.isInCloud ?? false;
    }
    async getMediaSubtypes() {
        onlyOnIos('getMediaSubtypes');
        const { liveVideo, isSlowMotion } = this.shot;
        return [
            liveVideo !== undefined && MediaSubtype.LIVE_PHOTO,
            isSlowMotion && MediaSubtype.HIGH_FRAME_RATE,
        ].filter(Boolean);
    }
    async getLivePhotoVideoUri() {
        onlyOnIos('getLivePhotoVideoUri');
        const { liveVideo } = this.shot;
        return liveVideo ? pathToFileURL(write(`tmp/${randomUUID()}.MOV`, liveVideo)).href : null;
    }
}

function needFullAccess() {
    if (isIos && library.access !== 'all') throw new Error('Failed to grant permissions');
}

export class Album {
    constructor(id: string) {
        this.id = id;
    }
    static async getAll() {
        needFullAccess();
        return [...new Set(visibleShots().flatMap(({ albums }) => albums))].map((title) => new Album(title));
    }
    static async getSmartAlbums() {
        onlyOnIos('getSmartAlbums');
        needFullAccess();
        return [new Album('Recents')];
    }
    get shots() {
        return visibleShots().filter(({ albums }) => this.id === 'Recents' || albums.includes(this.id));
    }
    getTitle = async () => this.id;
    getAssetCount = async () => this.shots.length;
}

export class Query {
    within(_field, mediaTypes) {
        return Object.assign(this, { mediaTypes });
    }
    album(inAlbum: Album) {
        return Object.assign(this, { inAlbum });
    }
    async exeForMetadata() {
        if (this.inAlbum && isIos && (library.access !== 'all' || this.inAlbum.shots.length === 0)) {
            throw new Error('Album not found');
        }
        return (this.inAlbum?.shots ?? visibleShots())
            .map((shot) => {
                const { id, name: filename, creationTime, modificationTime } = shot;
                return { id, filename, creationTime, modificationTime, mediaType: mediaTypeOf(shot) };
            })
            .filter(({ mediaType }) => this.mediaTypes?.includes(mediaType) ?? true);
    }
}
