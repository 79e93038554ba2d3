import { baseName } from '@nfa/common';
import { photoLibrary } from '@/lib/platform/photoLibrary';
import { refreshWatched } from '../remote/resources';
import type { LaneKey, TaskStatus } from '../transfers/lane';
import type { Transfer } from '../transfers/transfer';
import type { Delivery } from './assetSender';
import type { PlacementRules } from './placement';
import { countLeft } from './queueSummary';
import { discardStaged } from './sendFile';
import { TaskList } from './taskList';
import type { UploadJob, UploadQueue } from './uploadQueue';
import { isUnderWay, type UploadTask } from './uploadTask';

/** Where manual uploads and backup differ. */
export interface LanePolicy extends Required<LaneKey> {
    rulesFor(task: UploadTask): PlacementRules;
    /** The task is not done until this resolves. */
    onDelivered?(task: UploadTask, delivery: Delivery): Promise<void>;
    /** A task changed its state or used an attempt. */
    onChange?(task: UploadTask): void;
    onRemove?(task: UploadTask): void;
}

function outcomeOf({ fileName, hasSent }: UploadTask, delivery: Delivery | null): Partial<UploadTask> {
    if (!delivery) return { state: 'skipped', note: photoLibrary.goneReason, progress: 0 };
    if (!hasSent && delivery.some((file) => !file.storedAt))
        return { state: 'skipped', note: 'Backed up before, but no longer on the device', progress: 0 };
    const storedAt = delivery[0]?.storedAt;
    const otherName = storedAt && baseName(storedAt) !== fileName ? ` as ${baseName(storedAt)}` : '';
    if (hasSent) return { state: 'done', note: otherName ? `Stored${otherName}` : undefined, progress: 1 };
    return { state: 'skipped', note: `Already on the device${otherName}`, progress: 1 };
}

/** One device's manual uploads, or its backup, in the queue. */
export class UploadLane {
    readonly tasks = new TaskList();
    readonly #queue: UploadQueue;
    readonly #policy: LanePolicy;
    readonly #owner: UploadJob['owner'] = {
        run: (job, transfer) => this.#run(job, transfer),
        noteStatus: (job, status) => this.#noteStatus(job, status),
    };

    constructor(queue: UploadQueue, policy: LanePolicy) {
        this.#queue = queue;
        this.#policy = policy;
        queue.jobs.subscribe(() => {
            const waitReason = queue.jobs.waitReason(policy);
            if (waitReason !== this.tasks.store.getState().waitReason) this.tasks.store.setState({ waitReason });
        });
    }

    /** Newest first. A task that failed or finished earlier is only listed. */
    add(tasks: UploadTask[]): void {
        const { deviceId, priority } = this.#policy;
        this.tasks.put([...tasks].sort((a, b) => b.createdAt - a.createdAt));
        for (const { id, createdAt, attempts } of tasks.filter(isUnderWay)) {
            this.#queue.jobs.add({ id, deviceId, priority, order: -createdAt, owner: this.#owner }, attempts);
        }
    }

    retry(tasks: UploadTask[]): void {
        const failed = tasks.filter(({ state }) => state === 'failed');
        const fresh = failed.map((task): UploadTask => ({ ...task, state: 'queued', attempts: 0, error: undefined }));
        for (const task of fresh) this.#policy.onChange?.(task);
        this.add(fresh);
        this.tryNow();
    }

    /** Cancels those that are under way. */
    remove(tasks: UploadTask[]): void {
        this.tasks.delete(tasks);
        for (const task of tasks) {
            const { id, deviceId, stagedAt } = task;
            const stopped = this.#queue.jobs.remove(id);
            if (stagedAt) void stopped.then(() => discardStaged(deviceId, stagedAt));
            this.#policy.onRemove?.(task);
        }
    }

    sendNow(): void {
        this.#queue.jobs.sendNow(this.#policy);
    }

    tryNow(): void {
        this.#queue.jobs.tryNow(this.#policy);
    }

    get isAtRest(): boolean {
        return this.#queue.jobs.isAtRest(this.#policy);
    }

    /** Resolves when every task has ended, or the rest have to wait. */
    whenAtRest(): Promise<void> {
        return new Promise((resolve) => {
            const look = (): void => {
                if (!this.isAtRest) return;
                stopLooking();
                resolve();
            };
            const stopLooking = this.#queue.jobs.subscribe(look);
            void Promise.resolve().then(look);
        });
    }

    #change(id: string, changes: Partial<UploadTask>): void {
        const before = this.tasks.get(id);
        if (!before) return;
        const task = { ...before, ...changes };
        this.tasks.put([task]);
        if (task.state !== before.state || task.attempts !== before.attempts) this.#policy.onChange?.(task);
    }

    async #run(job: UploadJob, transfer: Transfer): Promise<void> {
        const task = this.tasks.get(job.id) as UploadTask;
        job.delivery = await this.#queue.sender.send({
            ...this.#policy.rulesFor(task),
            deviceId: task.deviceId,
            priority: this.#policy.priority,
            task,
            transfer,
            hashes: (job.hashes ??= new Map<string, string>()),
            // A stopped attempt must not touch the task, which may by now be a newer one of the same id.
            report: (changes) => void (transfer.signal.aborted || this.#change(job.id, changes)),
        });
        if (job.delivery) await this.#policy.onDelivered?.(task, job.delivery);
    }

    #noteStatus({ id, delivery = null }: UploadJob, { state, attempts, error }: TaskStatus): void {
        // A running task counts as uploading only once its bytes travel.
        if (state === 'running') return;
        const outcome =
            state === 'done' ? outcomeOf(this.tasks.get(id) as UploadTask, delivery) : { state, note: undefined };
        this.#change(id, { ...outcome, attempts, error });
        if (countLeft(this.tasks.store.getState()) === 0) void refreshWatched();
    }
}
