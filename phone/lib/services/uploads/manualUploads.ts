import { pathSegments } from '@nfa/common';
import { photoLibrary, type LibraryAsset } from '@/lib/platform/photoLibrary';
import type { RecordTable } from '../storage/recordTable';
import { UploadLane } from './uploadLane';
import type { UploadQueue } from './uploadQueue';
import { isFinished, isUnderWay, newUploadTask, type UploadTask } from './uploadTask';

const AHEAD_OF_BACKUP = 1;
/** How many finished uploads are still listed after a restart. */
const HISTORY = 200;

function forgetPicked({ localAssetId }: UploadTask): void {
    // A copy that stays behind costs only room.
    photoLibrary.forgetPicked(localAssetId).catch(() => undefined);
}

/** What the user chose to send to one device. Unlike backup's tasks these cannot be found again, so they are stored. */
export class ManualUploads {
    readonly lane: UploadLane;
    readonly #deviceId: string;
    readonly #table: RecordTable<UploadTask>;

    constructor(deviceId: string, queue: UploadQueue, table: RecordTable<UploadTask>) {
        this.#deviceId = deviceId;
        this.#table = table;
        this.lane = new UploadLane(queue, {
            deviceId,
            priority: AHEAD_OF_BACKUP,
            rulesFor: ({ targetFolder }) => ({
                // The user wants it in this very folder: a copy somewhere below will not do.
                countsAsStored: (path) => pathSegments(path).length === pathSegments(targetFolder).length + 1,
                sentBefore: [],
            }),
            onChange(task) {
                table.set(task.id, task);
                if (isFinished(task))
                    table.saved().then(
                        () => forgetPicked(task),
                        () => undefined,
                    );
            },
            onRemove(task) {
                table.delete(task.id);
                forgetPicked(task);
            },
        });
        const stored = table.values().filter((task) => task.deviceId === deviceId);
        this.lane.add(stored.map((task) => (isUnderWay(task) ? { ...task, state: 'queued' } : task)));
        this.lane.remove(stored.filter(isFinished).slice(0, -HISTORY));
    }

    /** Resolves once the tasks would survive the app being killed. */
    async add(assets: LibraryAsset[], targetFolder: string): Promise<void> {
        const deviceId = this.#deviceId;
        const tasks = assets
            .map((asset) =>
                newUploadTask(`manual:${deviceId}:${targetFolder}:${asset.id}`, deviceId, asset, targetFolder),
            )
            .filter(({ id }) => {
                const known = this.lane.tasks.get(id);
                return !known || !isUnderWay(known);
            });
        for (const task of tasks) this.#table.set(task.id, task);
        this.lane.add(tasks);
        this.lane.tryNow();
        await this.#table.saved();
    }
}
