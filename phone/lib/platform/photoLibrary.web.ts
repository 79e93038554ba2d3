import { extensionOf, kindOf } from '@nfa/common';
import { browserBlobs } from './browser/browserBlobs';
import type { LibraryAlbum, LibraryAsset, PhotoLibrary } from './photoLibrary';

const RAW_EXTENSIONS = '3fr arw cr2 cr3 crw dng gpr iiq nef nrw orf pef raf raw rw2 rwl srw x3f'.split(' ');

/** Folders by name. A page may read only what was picked since it loaded, so they are not stored. */
const folders = new Map<string, Map<string, LibraryAsset>>();
const previewUris = new Map<string, string>();

function askForFiles(what: 'folder' | 'files'): Promise<File[]> {
    const input = Object.assign(document.createElement('input'), { type: 'file', multiple: true, hidden: true });
    if (what === 'folder') input.webkitdirectory = true;
    else input.accept = 'image/*,video/*,.heic,.heif';
    document.body.append(input);
    return new Promise((resolve) => {
        input.onchange = input.oncancel = () => {
            resolve([...(input.files ?? [])]);
            input.remove();
        };
        input.click();
    });
}

function isPhotoOrVideo(file: File): boolean {
    if (file.name.startsWith('._')) return false;
    const isKnown = ['photo', 'video'].includes(kindOf(file)) || RAW_EXTENSIONS.includes(extensionOf(file.name));
    return isKnown || /^(image|video)\//.test(file.type);
}

function adopt(file: File): LibraryAsset {
    const { name, size, lastModified } = file;
    const id = `${file.webkitRelativePath || name}/${size}/${lastModified}`;
    browserBlobs.set(id, file);
    const kind = kindOf(file) === 'video' ? 'video' : 'photo';
    return { id, name, kind, createdAt: lastModified, modifiedAt: lastModified };
}

/** A browser refuses to read a file that was changed or removed after it was picked. */
async function isReadable(id: string): Promise<boolean> {
    const firstByte = browserBlobs.get(id)?.slice(0, 1).arrayBuffer();
    return (await firstByte?.catch(() => undefined)) !== undefined;
}

function albumOf(name: string): LibraryAlbum {
    return { id: name, title: name, count: folders.get(name)?.size ?? 0 };
}

async function addAlbum(): Promise<LibraryAlbum | null> {
    const files = await askForFiles('folder');
    const name = files[0]?.webkitRelativePath.split('/')[0];
    if (name === undefined) return null;
    const assets = new Map(
        files
            .filter(isPhotoOrVideo)
            .map(adopt)
            .map((asset) => [asset.id, asset]),
    );
    // Every camera card has a DCIM: picking a second must not drop what still waits from the first.
    for (const [id, asset] of folders.get(name) ?? []) {
        if (!assets.has(id) && (await isReadable(id))) assets.set(id, asset);
    }
    folders.set(name, assets);
    return albumOf(name);
}

export const photoLibrary: PhotoLibrary = {
    goneReason: 'Not sent: the browser can no longer read it. Pick it again.',
    access: () => Promise.resolve('all'),
    requestAccess: () => Promise.resolve('all'),
    openSystemSettings: () => Promise.resolve(),
    albums: () => Promise.resolve([...folders.keys()].map(albumOf)),
    folders: { add: addAlbum, pick: async () => (await askForFiles('folder')).filter(isPhotoOrVideo).map(adopt) },

    assets(albumId) {
        const chosen = [...folders].filter(([name]) => albumId === undefined || name === albumId);
        return Promise.resolve(chosen.flatMap(([, assets]) => [...assets.values()]));
    },

    pick: async () => (await askForFiles('files')).map(adopt),
    forgetPicked: () => Promise.resolve(),

    previewUri(id) {
        const blob = browserBlobs.get(id);
        // A blob URL has the app's origin, so an SVG gets none.
        if (blob && /^image\/(?!svg)/.test(blob.type) && !previewUris.has(id)) {
            previewUris.set(id, URL.createObjectURL(blob));
        }
        return previewUris.get(id) ?? null;
    },

    isInCloud: () => Promise.resolve(false),

    async open(id, name) {
        const blob = browserBlobs.get(id);
        return blob && (await isReadable(id)) ? { files: [{ uri: id, name, size: blob.size }], close() {} } : null;
    },

    watch: () => () => {},
};
