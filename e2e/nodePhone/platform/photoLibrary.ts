import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { PhotoLibrary } from '../../../phone/lib/platform/photoLibrary.ts';
import type { Asset } from '../messages.ts';
import { onOrder, setup } from './system.ts';

let assetsById = new Map<string, Asset>();

/** What backup uses of a library. The rest serves the screens. */
export const photoLibrary: Partial<PhotoLibrary> = {
    goneReason: 'No longer in the library',
    access: async () => 'all',
    isInCloud: async () => false,
    watch: (onChange) => onOrder('noticeLibrary', onChange),

    async assets() {
        const assets: Asset[] = JSON.parse(await readFile(join(setup.home, 'library.json'), 'utf8'));
        assetsById = new Map(assets.map((asset) => [asset.id, asset]));
        return assets;
    },

    async open(id) {
        const files = assetsById.get(id)?.files;
        return files ? { files, close() {} } : null;
    },
};
