import { createStore, delMany, get, keys, setMany } from 'idb-keyval';
import type { KeyValue } from './keyValue';

// In a browser async-storage uses localStorage, whose 5 MB cannot hold the backup records of a large library.
const store = createStore('nas-file-access', 'records');

export const keyValue: KeyValue = {
    keys: () => keys<string>(store),
    read: async (key) => (await get<string>(key, store)) ?? null,
    write: (rows) => setMany(rows, store),
    remove: (removed) => delMany(removed, store),
};
