const ANDROID_ROW_LIMIT = 2 * 1024 * 1024;

export const storedRows = new Map<string, string>();

export const resetMock = () => storedRows.clear();

export default {
    getAllKeys: async () => [...storedRows.keys()],
    async getItem(key: string) {
        const value = storedRows.get(key) ?? null;
        // Android writes such a row without complaint, and can never read it again.
        if (value && Buffer.byteLength(value) > ANDROID_ROW_LIMIT)
            throw new Error('Row too big to fit into CursorWindow');
        return value;
    },
    multiSet: async (rows: [string, string][]) => rows.forEach(([key, value]) => storedRows.set(key, value)),
    multiRemove: async (keys: string[]) => keys.forEach((key) => storedRows.delete(key)),
};
