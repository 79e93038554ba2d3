import { stat, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { kindOf } from '@nfa/common';
import { noise } from '../support/noise.ts';
import type { Asset } from './messages.ts';

const FIRST_SHOT = Date.UTC(2024, 0, 1);

/** Shot number `index`, with its files by name and size. Those that `folder` lacks are written there. */
export async function makeAsset(folder: string, index: number, sizes: Record<string, number>): Promise<Asset> {
    const files = Object.entries(sizes).map(([name, size]) => ({ name, size, uri: join(folder, `${index}-${name}`) }));
    for (const { uri, name, size } of files) {
        if ((await stat(uri).catch(() => null))?.size !== size) await writeFile(uri, noise(size, `${index}-${name}`));
    }
    const { name } = files[0]!;
    const createdAt = FIRST_SHOT + index * 60_000;
    const kind = kindOf({ name }) === 'video' ? 'video' : 'photo';
    return {
        id: `content://media/external/images/media/${index}`,
        name,
        kind,
        createdAt,
        modifiedAt: createdAt,
        files,
    };
}
