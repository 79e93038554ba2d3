import { createStore, type StoreApi } from 'zustand/vanilla';
import { notifications } from '@/lib/platform/notifications';
import { photoLibrary, type LibraryAsset } from '@/lib/platform/photoLibrary';
import { Failure } from '../api/failure';
import { onceUnlessItFails } from '../onceUnlessItFails';
import type { RecordTable } from '../storage/recordTable';
import type { Delivery } from '../uploads/assetSender';
import { UploadLane } from '../uploads/uploadLane';
import type { UploadQueue } from '../uploads/uploadQueue';
import { isFinished, isUnderWay, newUploadTask, type UploadTask } from '../uploads/uploadTask';
import { defaultConfig, type BackupChoices, type BackupConfig } from './backupConfig';
import { canRead, type BackupState } from './backupState';
import { checkLedger, isSampleHeld, type CheckOptions, type LedgerCheck } from './checkBackup';
import { openLedger, recordDelivery, type Ledger } from './ledger';
import { Rescans } from './rescans';
import { resultOf } from './runResult';
import { compareWithLedger, readSelection, UNREADABLE_ALBUM, type Comparison } from './scan';

export interface BackupContext {
    accountId: string;
    signedOut: AbortSignal;
    queue: UploadQueue;
    configs: RecordTable<BackupConfig>;
}

const NOT_SCANNED = { access: null, total: 0, backedUp: 0, missing: 0, problem: null };

/**
 * The backup of this phone's library to one device.
 * Its tasks are never stored: each run finds them again, as what the library has and the ledger lacks.
 */
export class DeviceBackup {
    readonly store: StoreApi<BackupState>;
    readonly lane: UploadLane;
    readonly #context: BackupContext;
    readonly #rescans = new Rescans(
        () => this.#scan(),
        (isLooking) => {
            this.store.setState({ isLooking });
            this.#isResultDue = true;
            this.#concludeIfAtRest();
        },
    );
    readonly #openLedger = onceUnlessItFails(
        async () => (this.#ledger = await openLedger(this.#context.accountId, this.config.deviceId)),
    );
    #ledger: Ledger | undefined;
    #comparison: Comparison = { unsent: new Map(), missingIds: new Set() };
    #newlySent = 0;
    #isResultDue = false;

    constructor(deviceId: string, context: BackupContext) {
        this.#context = context;
        const config = { ...defaultConfig(deviceId), ...context.configs.get(deviceId) };
        this.store = createStore<BackupState>(() => ({ ...NOT_SCANNED, config, isLooking: false }));
        this.lane = new UploadLane(context.queue, {
            deviceId,
            priority: 0,
            rulesFor: ({ localAssetId }) => ({
                countsAsStored: () => true,
                sentBefore: this.#ledger?.get(localAssetId)?.files.map(([, sha256]) => sha256) ?? [],
            }),
            onDelivered: (task, delivery) => this.#noteDelivered(task, delivery),
            onChange: ({ state }) => {
                this.#isResultDue = true;
                if (state === 'done') this.#newlySent++;
            },
        });
        context.queue.jobs.subscribe(() => this.#concludeIfAtRest());
        context.signedOut.addEventListener('abort', () => this.#rescans.followLibrary(false));
    }

    get config(): BackupConfig {
        return this.store.getState().config;
    }

    /** Takes effect at once. Resolves when the choice is stored and the queue matches it. */
    async configure(changes: Partial<BackupChoices>): Promise<void> {
        // Numbers about other albums must not stand under the new choice, even for a moment.
        if (changes.albumIds || changes.enabled !== undefined) this.store.setState(NOT_SCANNED);
        this.#save(changes);
        this.#context.queue.jobs.applyRule();
        await Promise.all([this.#context.configs.saved(), this.#rescans.request()]);
    }

    /** Queues what is new, changed or failed. Resolves when all of it has ended, or the rest has to wait. */
    async run(): Promise<void> {
        await this.#rescans.request();
        this.lane.tryNow();
        await this.lane.whenAtRest();
    }

    async check(options: CheckOptions): Promise<LedgerCheck> {
        try {
            return await checkLedger(await this.#openLedger(), this.config, options);
        } finally {
            await this.#rescans.request();
        }
    }

    /** Runs the whole check only if a sample gives cause. */
    async spotCheck(signal: AbortSignal): Promise<void> {
        if (await isSampleHeld(await this.#openLedger(), this.config, signal)) return;
        await this.check({ signal, onProgress: () => undefined });
    }

    async resendMissing(): Promise<void> {
        for (const id of this.#comparison.missingIds) this.#ledger?.delete(id);
        await this.run();
    }

    #save(changes: Partial<BackupConfig>): void {
        const config = { ...this.config, ...changes };
        this.#context.configs.set(config.deviceId, config);
        this.store.setState({ config });
    }

    async #scan(): Promise<void> {
        const { enabled, albumIds } = this.config;
        try {
            const access = enabled ? await photoLibrary.access() : null;
            if (this.#context.signedOut.aborted) return;
            this.#rescans.followLibrary(canRead(access));
            if (!canRead(access))
                return this.#apply({ unsent: new Map(), missingIds: new Set() }, { ...NOT_SCANNED, access });

            const [selection, ledger] = await Promise.all([readSelection(albumIds), this.#openLedger()]);
            // The choice changed meanwhile, and another scan follows.
            if (!this.config.enabled || this.config.albumIds !== albumIds) return;
            const problem = selection.hasUnreadableAlbum ? UNREADABLE_ALBUM : null;
            this.#apply(compareWithLedger(selection, ledger), { access, total: selection.assets.size, problem });
        } catch (error) {
            this.store.setState({ problem: Failure.from(error).message });
        }
    }

    /** Makes the queue match a scan, leaving alone the tasks that are rightly under way. */
    #apply(comparison: Comparison, found: Pick<BackupState, 'access' | 'total' | 'problem'>): void {
        const { deviceId, targetFolder } = this.config;
        const isOutdated = (task: UploadTask): boolean => {
            const asset = comparison.unsent.get(task.localAssetId);
            // One that the ledger has already taken is about to finish.
            if (!asset) return task.state === 'failed' || (!isFinished(task) && !this.#isRecorded(task));
            return !isUnderWay(task) || asset.modifiedAt !== task.modifiedAt || task.targetFolder !== targetFolder;
        };
        this.#comparison = comparison;
        this.store.setState({ ...found, ...this.#countsOf(found.total) });
        this.lane.remove(this.lane.tasks.all().filter(isOutdated));
        const idOf = (asset: LibraryAsset): string => `backup:${deviceId}:${asset.id}`;
        const added = [...comparison.unsent.values()].filter((asset) => !this.lane.tasks.get(idOf(asset)));
        this.lane.add(added.map((asset) => newUploadTask(idOf(asset), deviceId, asset, targetFolder)));
    }

    #isRecorded({ localAssetId, modifiedAt }: UploadTask): boolean {
        return this.#ledger?.get(localAssetId)?.modifiedAt === modifiedAt;
    }

    #countsOf(total: number): Pick<BackupState, 'backedUp' | 'missing'> {
        const { unsent, missingIds } = this.#comparison;
        return { backedUp: Math.max(total - unsent.size - missingIds.size, 0), missing: missingIds.size };
    }

    async #noteDelivered(task: UploadTask, delivery: Delivery): Promise<void> {
        const ledger = await this.#openLedger();
        const { isMissing } = recordDelivery(ledger, task, delivery);
        const { unsent, missingIds } = this.#comparison;
        if (unsent.get(task.localAssetId)?.modifiedAt === task.modifiedAt) {
            unsent.delete(task.localAssetId);
            if (isMissing) missingIds.add(task.localAssetId);
            this.store.setState(({ total }) => this.#countsOf(total));
        }
        await ledger.saved();
    }

    #concludeIfAtRest(): void {
        if (!this.#isResultDue || !this.lane.isAtRest || this.#context.signedOut.aborted) return;
        const result = resultOf(this.store.getState(), this.lane.tasks.store.getState(), this.#newlySent);
        if (!result) return;
        this.#isResultDue = false;
        this.#newlySent = 0;
        this.#save(result.changes);
        // The screen says the same, so a notification that cannot be shown loses nothing.
        if (result.notice) notifications.show(result.notice.title, result.notice.body).catch(() => undefined);
    }
}
