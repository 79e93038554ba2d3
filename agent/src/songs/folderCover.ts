import { readdir } from 'node:fs/promises';
import { joinPath, parentPath } from '@nfa/common';
import { LRUCache } from 'lru-cache';
import type { Located, Share } from '../share/share.ts';
import { versionKey } from '../share/versions.ts';

const COVER_NAME = /^(cover|folder|front|album|albumart)\.(jpe?g|png|webp)$/i;

/** By the folder's version, so that its songs do not each list it again. */
const coverNames = new LRUCache<string, string[], string>({
    max: 1000,
    fetchMethod: async (_key, _stale, { context: folder }) =>
        (await readdir(folder)).filter((name) => COVER_NAME.test(name)).sort(),
});

/** The picture, such as `cover.jpg`, that lies beside a song. */
export async function folderCoverOf(share: Share, song: Located): Promise<Located | undefined> {
    const folder = await share.locateFolder(parentPath(song.path));
    const [name] = await coverNames.forceFetch(versionKey(folder), { context: folder.realPath }).catch(() => []);
    return name === undefined ? undefined : share.locateFile(joinPath(folder.path, name)).catch(() => undefined);
}
