import type { FileEntry } from '@nfa/common';
import { localFiles } from '@/lib/platform/localFiles';
import { randomId } from '@/lib/platform/randomId';
import { assertSpaceFor } from '../downloads/phoneSpace';
import { settingsStore } from '../settings';
import type { RecordTable } from '../storage/recordTable';
import type { QueuedTask, TaskStatus } from '../transfers/lane';
import type { Transfer } from '../transfers/transfer';
import { TransferQueue } from '../transfers/transferQueue';
import { downloadSaved } from './downloadSaved';
import { folderOfSaved, isCopyOf, pathOfSaved, savedStore, type OfflineFile } from './savedFiles';

const FILES_AT_A_TIME = 2;

/** One account's saved files and the downloads that make them. */
export class DownloadQueue {
    readonly #table: RecordTable<OfflineFile>;
    readonly #signedOut: AbortSignal;
    readonly #queue: TransferQueue<QueuedTask>;
    /** Kept out of the table, where each change is a write. */
    readonly #percentDone = new Map<string, number>();

    constructor(table: RecordTable<OfflineFile>, signedOut: AbortSignal) {
        this.#table = table;
        this.#signedOut = signedOut;
        this.#queue = new TransferQueue({
            concurrency: FILES_AT_A_TIME,
            signal: signedOut,
            isWifiOnly: () => settingsStore.getState().wifiOnlyDownloads,
            run: ({ id }, transfer) => this.#download(id, transfer),
            onChange: ({ id }, status) => this.#noteStatus(id, status),
        });
        this.#queue.subscribe(() => this.#publish());
        const stopWatchingSettings = settingsStore.subscribe(() => this.#queue.applyRule());
        signedOut.addEventListener('abort', stopWatchingSettings);

        for (const { id, deviceId, state } of table.values()) {
            if (state !== 'queued' && state !== 'downloading') continue;
            this.#change(id, { state: 'queued' });
            this.#queue.add({ id, deviceId });
        }
        this.#publish();
    }

    /** Resolves to false where this version is saved already. */
    async save(entry: FileEntry): Promise<boolean> {
        const { deviceId, path: remotePath, name, size, mimeType, modifiedAt } = entry;
        const known = this.#table.values().find((file) => isCopyOf(file, entry));
        if (known?.state === 'queued' || known?.state === 'downloading') return true;
        if (known?.state === 'done' && (await localFiles.sizeOf(known.localUri)) !== null) return false;

        await assertSpaceFor(size + this.#bytesToCome(['queued', 'downloading']));
        const id = known?.id ?? randomId();
        this.#table.set(id, {
            id,
            deviceId,
            remotePath,
            localUri: pathOfSaved(id, name, 'original'),
            size,
            savedAt: new Date().toISOString(),
            state: 'queued',
            progress: 0,
            mimeType,
            modifiedAt,
            etag: known?.etag,
        });
        await this.#table.saved();
        this.#queue.add({ id, deviceId });
        return true;
    }

    async remove(id: string): Promise<void> {
        await this.#queue.remove(id);
        await localFiles.remove(folderOfSaved(id));
        this.#table.delete(id);
        this.#percentDone.delete(id);
        this.#publish();
    }

    /** Ends a wait: asks the device again or, on a network that may be Wi-Fi, sets the rule aside. */
    hurry(deviceId: string): void {
        if (this.#queue.waitReason({ deviceId }) === 'unknown_network') this.#queue.sendNow({ deviceId });
        else this.#queue.tryNow({ deviceId });
    }

    async #download(id: string, transfer: Transfer): Promise<void> {
        const file = this.#table.get(id);
        if (!file) return;
        await downloadSaved(file, transfer, {
            onVersion: async (version) => {
                this.#change(id, version);
                await this.#table.saved();
                await assertSpaceFor(this.#bytesToCome(['downloading']));
            },
            onProgress: (fraction) => {
                const percent = Math.floor(fraction * 100);
                if (percent === this.#percentDone.get(id)) return;
                this.#percentDone.set(id, percent);
                this.#publish();
            },
        });
    }

    #noteStatus(id: string, { state, error }: TaskStatus): void {
        const progress = state === 'done' ? 1 : this.#files().find((file) => file.id === id)?.progress;
        this.#percentDone.delete(id);
        this.#change(id, { state: state === 'running' ? 'downloading' : state, error, progress });
    }

    #bytesToCome(states: OfflineFile['state'][]): number {
        const files = this.#files().filter(({ state }) => states.includes(state));
        return files.reduce((sum, { size, progress }) => sum + size * (1 - progress), 0);
    }

    #change(id: string, changes: Partial<OfflineFile>): void {
        const file = this.#table.get(id);
        if (file) this.#table.set(id, { ...file, ...changes });
        this.#publish();
    }

    #files(): OfflineFile[] {
        return this.#table.values().map((file) => {
            const percent = this.#percentDone.get(file.id);
            return percent === undefined ? file : { ...file, progress: percent / 100 };
        });
    }

    #publish(): void {
        if (this.#signedOut.aborted) return;
        const files = this.#files().sort((left, right) => Date.parse(right.savedAt) - Date.parse(left.savedAt));
        const deviceIds = [...new Set(files.map(({ deviceId }) => deviceId))];
        const waitReasons = Object.fromEntries(
            deviceIds.map((deviceId) => [deviceId, this.#queue.waitReason({ deviceId })]),
        );
        savedStore.setState({ files, waitReasons, isLoading: false, error: null });
    }
}
