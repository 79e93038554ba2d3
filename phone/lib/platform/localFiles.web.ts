import { fileAt, folderAt, placeOf, writableAt } from './browser/browserFiles';
import type { LocalFile, LocalFiles, LocalPath } from './localFiles';

// A blob URL has the app's origin, so it must never carry a type that can run script.
const HARMLESS_TYPE = /^(audio\/|video\/|image\/(?!svg))/;

const blobUrls = new Map<LocalPath, { url: string; writtenAt: number }>();

function nullIfMissing(error: unknown): null {
    if (error instanceof DOMException && error.name === 'NotFoundError') return null;
    throw error;
}

export const localFiles: LocalFiles = {
    async uriOf(path) {
        const file = await fileAt(path);
        const known = blobUrls.get(path);
        if (known?.writtenAt === file.lastModified) return known.url;
        const type = HARMLESS_TYPE.test(file.type) ? file.type : 'application/octet-stream';
        const url = URL.createObjectURL(file.slice(0, file.size, type));
        blobUrls.set(path, { url, writtenAt: file.lastModified });
        return url;
    },

    sizeOf: (path) => fileAt(path).then(({ size }) => size, nullIfMissing),

    async list(path) {
        const folder = await folderAt(path.split('/')).catch(nullIfMissing);
        const files: LocalFile[] = [];
        for await (const handle of folder?.values() ?? []) {
            const file = handle.kind === 'file' && (await handle.getFile().catch(nullIfMissing));
            if (file) files.push({ name: file.name, size: file.size, writtenAt: file.lastModified });
        }
        return files;
    },

    readBytes: async (path) => new Uint8Array(await (await fileAt(path)).arrayBuffer()),

    async copyIn(uri, to) {
        await (await fetch(uri)).body?.pipeTo(await writableAt(to));
    },

    async move(from, to) {
        const [source, target] = [await placeOf(from), await placeOf(to, true)];
        await localFiles.remove(to);
        // Every browser with this storage has move(), but TypeScript's DOM types lack it.
        const handle = (await source.folder.getFileHandle(source.name)) as FileSystemFileHandle & {
            move(folder: FileSystemDirectoryHandle, name: string): Promise<void>;
        };
        await handle.move(target.folder, target.name);
    },

    async join(pieces, to) {
        const whole = await writableAt(to);
        for (const piece of pieces) {
            await (await fileAt(piece)).stream().pipeTo(whole, { preventClose: true });
            await localFiles.remove(piece);
        }
        await whole.close();
    },

    async remove(path) {
        const place = await placeOf(path).catch(nullIfMissing);
        await place?.folder.removeEntry(place.name, { recursive: true }).catch(nullIfMissing);
        const known = blobUrls.get(path);
        if (known) URL.revokeObjectURL(known.url);
        blobUrls.delete(path);
    },

    async freeBytes() {
        const { quota = 0, usage = 0 } = await navigator.storage.estimate();
        return quota - usage;
    },
};
