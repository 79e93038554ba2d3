import { connectionStore, onReconnect } from '../connection';
import { Lane, type LaneKey, type LaneOptions, type QueuedTask } from './lane';
import type { WaitReason } from './waitReason';

/**
 * Decides when each transfer runs; what a task does, and storing it, are up to the queue's owner.
 * The tasks of one device and priority form a lane, so that a lane that has to wait keeps no other back.
 */
export class TransferQueue<Task extends QueuedTask> {
    readonly #options: LaneOptions<Task>;
    readonly #lanes: Lane<Task>[] = [];
    readonly #listeners = new Set<() => void>();
    #isAdvanceDue = false;

    constructor(options: LaneOptions<Task>) {
        this.#options = options;
        const stopWatchingNetwork = connectionStore.subscribe((now, before) => {
            if (now.network === before.network) return;
            for (const lane of this.#lanes) lane.isRuleWaived = false;
            this.applyRule();
        });
        const stopWatchingReach = onReconnect(() => this.#lanes.forEach((lane) => lane.hold.shorten()));
        options.signal.addEventListener('abort', () => {
            stopWatchingNetwork();
            stopWatchingReach();
            for (const lane of this.#lanes) lane.close();
            this.#advanceSoon();
        });
    }

    /** Does nothing for a task that is already queued or running. */
    add(task: Task, attempts = 0): void {
        if (!this.#options.signal.aborted) this.#laneOf(task).add(task, attempts);
    }

    /** Stops the task with no further word of it. Resolves once its `run` has ended. */
    async remove(id: string): Promise<void> {
        await this.#lanes.find((lane) => lane.has(id))?.remove(id);
    }

    /** Null when the lane is empty or moving. */
    waitReason(key: LaneKey): WaitReason | null {
        return this.#laneOf(key).waitReason;
    }

    /** Whether the lane has done all that it can for now. */
    isAtRest(key: LaneKey): boolean {
        return this.#laneOf(key).isAtRest;
    }

    /** Sets the Wi-Fi rule aside for one lane, until it is empty or the network changes. */
    sendNow(key: LaneKey): void {
        const lane = this.#laneOf(key);
        lane.isRuleWaived ||= lane.waitReason !== null;
        this.#advanceSoon();
    }

    /** Asks a device that was unreachable or full again, without waiting. */
    tryNow(key: LaneKey): void {
        this.#laneOf(key).hold.allowTrial();
        this.#advanceSoon();
    }

    /** Call when `isWifiOnly` has a new answer. */
    applyRule(): void {
        for (const lane of this.#lanes) lane.stopIfForbidden();
        this.#advanceSoon();
    }

    /** Calls back whenever `waitReason` or `isAtRest` may have changed. Returns the way to stop. */
    subscribe(listener: () => void): () => void {
        this.#listeners.add(listener);
        return () => this.#listeners.delete(listener);
    }

    #laneOf({ deviceId, priority = 0 }: LaneKey): Lane<Task> {
        const known = this.#lanes.find(({ key }) => key.deviceId === deviceId && key.priority === priority);
        if (known) return known;
        const lane = new Lane({ deviceId, priority }, this.#options, () => this.#advanceSoon());
        this.#lanes.push(lane);
        this.#lanes.sort((a, b) => b.key.priority - a.key.priority);
        return lane;
    }

    // Not a timer, since Android stops those while the app is in the background. Tasks added together start in order.
    #advanceSoon(): void {
        if (this.#isAdvanceDue) return;
        this.#isAdvanceDue = true;
        void Promise.resolve().then(() => {
            this.#isAdvanceDue = false;
            let busyPriority = -Infinity;
            for (const lane of this.#lanes) {
                if (lane.key.priority >= busyPriority) lane.advance();
                if (lane.hasBacklog) busyPriority = Math.max(busyPriority, lane.key.priority);
            }
            for (const listener of this.#listeners) listener();
        });
    }
}
