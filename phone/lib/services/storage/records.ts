import { keyValue } from '@/lib/platform/keyValue';
import { onceUnlessItFails } from '../onceUnlessItFails';

const FORMAT_KEY = 'formatVersion';
const FORMAT_VERSION = 1;

async function checkFormat(): Promise<void> {
    const stored = await keyValue.read(FORMAT_KEY);
    if (stored === null) return keyValue.write([[FORMAT_KEY, String(FORMAT_VERSION)]]);
    if (Number(stored) > FORMAT_VERSION) {
        throw new Error('The data on this phone was saved by a newer version of the app. Update the app to open it.');
    }
}

const whenFormatIsKnown = onceUnlessItFails(checkFormat);

/** Everything that the app remembers, as JSON rows. Rows of a newer format are neither read nor written. */
export const records = {
    async read<Value>(key: string): Promise<Value | undefined> {
        await whenFormatIsKnown();
        const text = await keyValue.read(key);
        return text === null ? undefined : (JSON.parse(text) as Value);
    },

    async write(rows: Record<string, unknown>): Promise<void> {
        await whenFormatIsKnown();
        await keyValue.write(Object.entries(rows).map(([key, value]) => [key, JSON.stringify(value)]));
    },

    async remove(keys: string[]): Promise<void> {
        await whenFormatIsKnown();
        if (keys.length > 0) await keyValue.remove(keys);
    },

    async keysUnder(prefix: string): Promise<string[]> {
        await whenFormatIsKnown();
        return (await keyValue.keys()).filter((key) => key.startsWith(`${prefix}/`));
    },
};

/** The key of a row that belongs to one account, so that the next to sign in never sees it. */
export function accountKey(accountId: string, ...parts: string[]): string {
    return ['account', accountId, ...parts].join('/');
}
