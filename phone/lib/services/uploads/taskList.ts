import { createStore } from 'zustand/vanilla';
import type { QueueSummary } from './queueSummary';
import { isUnderWay, UPLOAD_STATES, type UploadState, type UploadTask } from './uploadTask';

function byState<Value>(valueOf: (state: UploadState) => Value): Record<UploadState, Value> {
    return Object.fromEntries(UPLOAD_STATES.map((state) => [state, valueOf(state)])) as Record<UploadState, Value>;
}

/** Tasks as the screens see them. No change costs more for the list being long. */
export class TaskList {
    /** Fires on every change to a task; `counts` is a new object only when a task came, went or changed state. */
    readonly store = createStore<QueueSummary>(() => ({ counts: byState(() => 0), videosLeft: 0, waitReason: null }));
    readonly #tasks = new Map<string, UploadTask>();
    readonly #ids = byState(() => new Set<string>());
    readonly #videosLeft = new Set<string>();

    get(id: string): UploadTask | undefined {
        return this.#tasks.get(id);
    }

    all(): UploadTask[] {
        return [...this.#tasks.values()];
    }

    first(state: UploadState): UploadTask | undefined {
        const [id] = this.#ids[state];
        return id === undefined ? undefined : this.#tasks.get(id);
    }

    /** Those that need the user first, finished ones last. */
    firstIds(limit: number): string[] {
        const ids: string[] = [];
        for (const state of UPLOAD_STATES) {
            for (const id of this.#ids[state]) if (ids.push(id) === limit) return ids;
        }
        return ids;
    }

    put(tasks: UploadTask[]): void {
        let hasMoved = false;
        for (const task of tasks) {
            if (this.#tasks.get(task.id)?.state !== task.state) {
                hasMoved = true;
                this.#unlist(task.id);
                this.#ids[task.state].add(task.id);
                if (task.kind === 'video' && isUnderWay(task)) this.#videosLeft.add(task.id);
            }
            this.#tasks.set(task.id, task);
        }
        this.#announce(hasMoved);
    }

    delete(tasks: UploadTask[]): void {
        for (const { id } of tasks) {
            this.#unlist(id);
            this.#tasks.delete(id);
        }
        this.#announce(tasks.length > 0);
    }

    #unlist(id: string): void {
        const task = this.#tasks.get(id);
        if (task) this.#ids[task.state].delete(id);
        this.#videosLeft.delete(id);
    }

    #announce(hasMoved: boolean): void {
        const counts = hasMoved ? byState((state) => this.#ids[state].size) : this.store.getState().counts;
        this.store.setState({ counts, videosLeft: this.#videosLeft.size });
    }
}
