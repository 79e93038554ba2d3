import { baseName, type FileEntry } from '@nfa/common';
import mime from 'mime';
import type { Share } from '../share/share.ts';

export class Catalog {
    readonly #share: Share;
    readonly #deviceId: string;

    private constructor(share: Share, deviceId: string) {
        this.#share = share;
        this.#deviceId = deviceId;
    }

    static open(share: Share, _dataDir: string, deviceId: string): Promise<Catalog> {
        return Promise.resolve(new Catalog(share, deviceId));
    }

    /** Takes in a file that the agent itself just stored. `givenTakenAt` is the date from the phone's library. */
    async noteStored(path: string, givenTakenAt?: string): Promise<FileEntry> {
        const { stats } = await this.#share.locate(path);
        return {
            deviceId: this.#deviceId,
            path,
            name: baseName(path),
            isFolder: stats.isDirectory(),
            size: stats.size,
            mimeType: mime.getType(path) ?? 'application/octet-stream',
            modifiedAt: stats.mtime.toISOString(),
            takenAt: givenTakenAt,
        };
    }

    async close(): Promise<void> {}
}
