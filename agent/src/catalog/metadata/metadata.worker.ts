import { closeSync, fstatSync, openSync, readSync, realpathSync } from 'node:fs';
import { parentPort } from 'node:worker_threads';
import { isMissing } from '../../share/fileErrors.ts';
import { READ_FLAGS } from '../../share/openFlags.ts';
import type { Metadata, MetadataRequest, OpenFile } from './metadata.ts';

// Loaded at first use, since each takes megabytes.
const READERS = {
    photo: () => import('./readPhoto.ts'),
    video: () => import('./readVideo.ts'),
    audio: () => import('./readSong.ts'),
};

async function withFile(realPath: string, read: (file: OpenFile) => Promise<Metadata>): Promise<Metadata> {
    const descriptor = openSync(realPath, READ_FLAGS);
    const bytesAt = (position: number, length: number): Buffer => {
        const buffer = Buffer.allocUnsafe(length);
        return buffer.subarray(0, readSync(descriptor, buffer, 0, length, position));
    };
    try {
        // A link or a pipe may have come into the path since the scan.
        const stats = fstatSync(descriptor);
        if (!stats.isFile() || realpathSync.native(realPath) !== realPath) return { failure: 'missing' };
        return stats.size > 0 ? await read({ realPath, size: stats.size, bytesAt }) : {};
    } finally {
        closeSync(descriptor);
    }
}

async function answer({ realPath, kind }: MetadataRequest): Promise<Metadata> {
    const { read } = await READERS[kind]();
    try {
        return await withFile(realPath, read);
    } catch (error) {
        if (isMissing(error)) return { failure: 'missing' };
        const { name, syscall } = error as NodeJS.ErrnoException;
        // After a WebAssembly fault, only a new process can be trusted with the next video.
        if (name === 'RuntimeError') throw error;
        return syscall ? { failure: 'unreadable' } : {};
    }
}

let previous: Promise<unknown> = Promise.resolve();
parentPort?.on('message', (request: MetadataRequest) => {
    previous = previous.then(async () => parentPort?.postMessage(await answer(request)));
});
