import { setTimeout } from 'node:timers/promises';
import sharp from 'sharp';
import type { FileTree, Stack } from './stack.ts';

/** For each day, that many photos named `<day> <number>.jpg`, taken a minute apart from 19:01 at −08:00. */
export async function photosOn(counts: Record<string, number>): Promise<FileTree> {
    const files: FileTree = {};
    for (const [day, count] of Object.entries(counts)) {
        for (let number = 1; number <= count; number++) {
            const time = `${day.replaceAll('-', ':')} 19:${String(number).padStart(2, '0')}:00`;
            files[`Camera/${day} ${number}.jpg`] = await sharp({
                create: { width: 64, height: 48, channels: 3, background: 'teal' },
            })
                .withExif({ IFD2: { DateTimeOriginal: time, OffsetTimeOriginal: '-08:00' } })
                .jpeg()
                .toBuffer();
        }
    }
    return files;
}

export async function untilIndexed(stack: Stack): Promise<void> {
    const isIndexing = async () => ((await (await stack.request('/photos')).json()) as { indexing: boolean }).indexing;
    while (await isIndexing()) await setTimeout(100);
}
