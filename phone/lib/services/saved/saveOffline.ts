import type { FileEntry } from '@nfa/common';
import { showToast } from '@/lib/platform/toast';
import { Failure } from '../api/failure';
import { whileSignedIn } from '../session';
import { accountKey } from '../storage/records';
import { RecordTable } from '../storage/recordTable';
import { onceUnlessItFails } from '../onceUnlessItFails';
import { DownloadQueue } from './downloadQueue';
import { savedStore, type OfflineFile } from './savedFiles';

let openQueue: () => Promise<DownloadQueue>;

export function startSaving(): void {
    whileSignedIn((account, signedOut) => {
        savedStore.setState(savedStore.getInitialState());
        openQueue = onceUnlessItFails(
            async () =>
                new DownloadQueue(await RecordTable.open<OfflineFile>(accountKey(account.id, 'saved')), signedOut),
        );
        void loadSaved();
    });
}

export async function loadSaved(): Promise<void> {
    await openQueue().catch((error: unknown) => savedStore.setState({ isLoading: false, error: Failure.from(error) }));
}

async function act(action: (queue: DownloadQueue) => Promise<void> | void): Promise<void> {
    try {
        await action(await openQueue());
    } catch (error) {
        showToast(Failure.from(error).message, 'error');
    }
}

/** Also the way to retry a failed download. A copy of an earlier version stays until the user removes it. */
export function saveOffline(entry: FileEntry): Promise<void> {
    return act(async (queue) =>
        showToast((await queue.save(entry)) ? `Saving ${entry.name}` : `${entry.name} is already saved`),
    );
}

export function removeSaved(id: string): Promise<void> {
    return act((queue) => queue.remove(id));
}

export function hurryDownloads(deviceId: string): Promise<void> {
    return act((queue) => queue.hurry(deviceId));
}
