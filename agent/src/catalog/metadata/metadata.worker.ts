import { accessSync, constants, realpathSync, statSync } from 'node:fs';
import { isMissing } from '../../share/fileErrors.ts';
import type { Metadata, MetadataRequest } from './metadata.ts';

// Loaded at first use, since the one for videos alone takes tens of megabytes.
const READERS = {
    photo: () => import('./readPhoto.ts'),
    video: () => import('./readVideo.ts'),
    audio: () => import('./readSong.ts'),
};

async function answer({ realPath, kind }: MetadataRequest): Promise<Metadata> {
    const { read } = await READERS[kind]();
    try {
        // A link or a pipe may have taken the file's place since the scan.
        const stats = statSync(realPath);
        if (!stats.isFile() || realpathSync.native(realPath) !== realPath) return { failure: 'missing' };
        accessSync(realPath, constants.R_OK);
        return stats.size > 0 ? await read(realPath, stats.size) : {};
    } catch (error) {
        if (isMissing(error)) return { failure: 'missing' };
        const { name, syscall } = error as NodeJS.ErrnoException;
        // After a WebAssembly fault, only a new process can be trusted with the next video.
        if (name === 'RuntimeError') throw error;
        return syscall ? { failure: 'unreadable' } : {};
    }
}

let previous: Promise<unknown> = Promise.resolve();
process.on('message', (request: MetadataRequest) => {
    previous = previous.then(async () => process.send?.(await answer(request)));
});
process.on('disconnect', () => process.exit());
