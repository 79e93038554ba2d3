import { mkdirSync } from 'node:fs';
import { readdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { KeyValue } from '../../../phone/lib/platform/keyValue.ts';
import { setup } from './system.ts';

const folder = join(setup.home, 'rows');
mkdirSync(folder, { recursive: true });

const fileOf = (key: string) => join(folder, encodeURIComponent(key));
let writes = 0;

/** A kill leaves each row whole, but may fall between two rows of one write, as with async-storage on iOS. */
export const keyValue: KeyValue = {
    keys: async () => (await readdir(folder)).map(decodeURIComponent),
    read: (key) => readFile(fileOf(key), 'utf8').catch(() => null),
    async write(rows) {
        for (const [key, value] of rows) {
            const draft = join(setup.home, `row-${writes++}`);
            await writeFile(draft, value);
            await rename(draft, fileOf(key));
        }
    },
    async remove(keys) {
        for (const key of keys) await rm(fileOf(key), { force: true });
    },
};
