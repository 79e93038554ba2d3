import { retryDelayMs } from '@nfa/common';
import { Heap } from 'heap-js';
import { Failure } from '../api/failure';
import { connectionStore } from '../connection';
import { DeviceHold } from './deviceHold';
import { Transfer } from './transfer';
import { networkWait, waitAfter, type WaitReason } from './waitReason';

export interface LaneKey {
    deviceId: string;
    /** Higher goes first; 0 by default. */
    priority?: number;
}

export interface QueuedTask extends LaneKey {
    id: string;
    /** Within a lane lower goes first, and equals go as they were added. */
    order?: number;
}

export interface TaskStatus {
    state: 'queued' | 'running' | 'done' | 'failed';
    /** Those that ended in an error of the task's own. */
    attempts: number;
    error?: string;
}

export interface LaneOptions<Task> {
    /** For each lane. */
    concurrency: number;
    /** Ends the queue for good. Its tasks get no further word, so that they stay stored as they were. */
    signal: AbortSignal;
    isWifiOnly(lane: LaneKey): boolean;
    run(task: Task, transfer: Transfer): Promise<void>;
    onChange(task: Task, status: TaskStatus): void;
}

interface Entry<Task> {
    task: Task;
    attempts: number;
    order: number;
    arrival: number;
    backoff?: ReturnType<typeof setTimeout>;
    ended?: Promise<void>;
}

/** The tasks of one device and priority: their order, attempts and backoff. */
export class Lane<Task extends QueuedTask> {
    readonly key: Required<LaneKey>;
    readonly hold: DeviceHold;
    isRuleWaived = false;
    readonly #options: LaneOptions<Task>;
    readonly #onChange: () => void;
    readonly #entries = new Map<string, Entry<Task>>();
    /** A removed entry stays here until its turn, since taking it out would cost a search. */
    readonly #ready = new Heap<Entry<Task>>((a, b) => a.order - b.order || a.arrival - b.arrival);
    readonly #running = new Map<Entry<Task>, AbortController>();
    #arrivals = 0;

    constructor(key: Required<LaneKey>, options: LaneOptions<Task>, onChange: () => void) {
        this.key = key;
        this.hold = new DeviceHold(onChange);
        this.#options = options;
        this.#onChange = onChange;
    }

    get waitReason(): WaitReason | null {
        return this.#entries.size > 0 ? (this.#networkWait() ?? this.hold.reason) : null;
    }

    get hasBacklog(): boolean {
        return this.#ready.length > 0 && this.waitReason === null;
    }

    get isAtRest(): boolean {
        return this.#entries.size === 0 || (this.#running.size === 0 && this.#allowance() === 0);
    }

    has(id: string): boolean {
        return this.#entries.has(id);
    }

    add(task: Task, attempts: number): void {
        if (this.has(task.id)) return;
        const entry: Entry<Task> = { task, attempts, order: task.order ?? 0, arrival: this.#arrivals++ };
        this.#entries.set(task.id, entry);
        // Leave to use mobile data was given for the tasks that were waiting then, not for an album added after.
        if (this.isRuleWaived && connectionStore.getState().network === 'metered') {
            this.isRuleWaived = false;
            this.stopIfForbidden();
        }
        this.#makeReady(entry);
    }

    remove(id: string): Promise<void> | undefined {
        const entry = this.#entries.get(id);
        if (!entry) return undefined;
        this.#forget(entry);
        this.#running.get(entry)?.abort();
        return entry.ended;
    }

    close(): void {
        for (const id of this.#entries.keys()) void this.remove(id);
    }

    stopIfForbidden(): void {
        if (this.#networkWait()) for (const controller of this.#running.values()) controller.abort();
    }

    advance(): void {
        while (this.#running.size < this.#allowance()) {
            const entry = this.#ready.pop();
            if (!entry) return;
            if (this.#isCurrent(entry)) entry.ended = this.#run(entry);
        }
    }

    #isWifiOnly(): boolean {
        return !this.isRuleWaived && this.#options.isWifiOnly(this.key);
    }

    #networkWait(): WaitReason | null {
        return networkWait(connectionStore.getState().network, this.#isWifiOnly());
    }

    #allowance(): number {
        return this.#networkWait() ? 0 : this.hold.allowance(this.#options.concurrency);
    }

    #isCurrent(entry: Entry<Task>): boolean {
        return this.#entries.get(entry.task.id) === entry;
    }

    #makeReady(entry: Entry<Task>): void {
        this.#ready.push(entry);
        this.#onChange();
    }

    #forget(entry: Entry<Task>): void {
        clearTimeout(entry.backoff);
        this.#entries.delete(entry.task.id);
        if (this.#entries.size === 0) {
            this.#ready.clear();
            this.hold.end();
            this.isRuleWaived = false;
        }
        this.#onChange();
    }

    async #run(entry: Entry<Task>): Promise<void> {
        const controller = new AbortController();
        const transfer = new Transfer({
            deviceId: this.key.deviceId,
            signal: controller.signal,
            isWifiOnly: () => this.#isWifiOnly(),
            onAccepted: () => this.hold.noteSuccess(),
        });
        this.#running.set(entry, controller);
        this.#options.onChange(entry.task, { state: 'running', attempts: entry.attempts });
        const failure = await this.#options.run(entry.task, transfer).then(
            () => null,
            (error: unknown) => Failure.from(error),
        );
        this.#running.delete(entry);
        this.#onChange();
        if (!this.#isCurrent(entry)) return;
        const outcome = this.#settle(entry, failure, controller.signal.aborted);
        this.#options.onChange(entry.task, { ...outcome, attempts: entry.attempts });
    }

    #settle(entry: Entry<Task>, failure: Failure | null, wasStopped: boolean): Omit<TaskStatus, 'attempts'> {
        if (!failure) {
            this.hold.noteSuccess();
            this.#forget(entry);
            return { state: 'done' };
        }
        const reason = wasStopped ? null : waitAfter(failure);
        if (reason) this.hold.begin(reason);
        // A film that does not fit goes last, so that the photos that do fit are not kept back.
        if (reason === 'device_full') Object.assign(entry, { order: Number.MAX_VALUE, arrival: this.#arrivals++ });
        if (reason || wasStopped) {
            this.#makeReady(entry);
            return { state: 'queued' };
        }
        const delayMs = retryDelayMs(++entry.attempts);
        if (delayMs === null) this.#forget(entry);
        else entry.backoff = setTimeout(() => this.#makeReady(entry), delayMs);
        return { state: delayMs === null ? 'failed' : 'queued', error: failure.message };
    }
}
