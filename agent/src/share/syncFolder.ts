import { open } from 'node:fs/promises';
import { systemCodeOf } from '@nfa/common/server/systemErrors';

/** Makes the names in a folder survive a power cut. */
export async function syncFolder(realPath: string): Promise<void> {
    const folder = await open(realPath);
    try {
        await folder.sync();
    } catch (error) {
        // Network file systems commit names at once, and some of them refuse this call.
        if (systemCodeOf(error) !== 'EINVAL') throw error;
    } finally {
        await folder.close();
    }
}
