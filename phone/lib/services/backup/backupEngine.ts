import { backgroundRuns } from '@/lib/platform/backgroundRuns';
import { onForeground } from '@/lib/platform/foreground';
import { connectionStore } from '../connection';
import { accountKey } from '../storage/records';
import { RecordTable } from '../storage/recordTable';
import { ManualUploads } from '../uploads/manualUploads';
import { countLeft } from '../uploads/queueSummary';
import { createUploadQueue } from '../uploads/uploadQueue';
import type { UploadTask } from '../uploads/uploadTask';
import type { BackupConfig } from './backupConfig';
import { DeviceBackup, type BackupContext } from './deviceBackup';

export interface DeviceSending {
    backup: DeviceBackup;
    uploads: ManualUploads;
}

/** All that one sign-in sends to its devices, and the moments at which backup runs. */
export class BackupEngine {
    readonly #context: BackupContext;
    readonly #manualTasks: RecordTable<UploadTask>;
    readonly #devices = new Map<string, DeviceSending>();
    #wantsBackground: boolean | undefined;
    #scheduling: Promise<void> = Promise.resolve();

    private constructor(context: Omit<BackupContext, 'queue'>, manualTasks: RecordTable<UploadTask>) {
        const queue = createUploadQueue((deviceId) => this.device(deviceId).backup.config.wifiOnly, context.signedOut);
        this.#context = { ...context, queue };
        this.#manualTasks = manualTasks;
    }

    static async open(accountId: string, signedOut: AbortSignal): Promise<BackupEngine> {
        const [configs, manualTasks] = await Promise.all([
            RecordTable.open<BackupConfig>(accountKey(accountId, 'backups')),
            RecordTable.open<UploadTask>(accountKey(accountId, 'uploads')),
        ]);
        const engine = new BackupEngine({ accountId, signedOut, configs }, manualTasks);
        if (!signedOut.aborted) engine.#start();
        return engine;
    }

    device(deviceId: string): DeviceSending {
        const sending = this.#devices.get(deviceId) ?? {
            backup: new DeviceBackup(deviceId, this.#context),
            uploads: new ManualUploads(deviceId, this.#context.queue, this.#manualTasks),
        };
        this.#devices.set(deviceId, sending);
        return sending;
    }

    /** Resolves when everything has been sent, or the rest has to wait. */
    async runAll(): Promise<void> {
        await Promise.all(
            Array.from(this.#devices.values(), ({ backup, uploads }) => {
                uploads.lane.tryNow();
                return Promise.all([backup.run(), uploads.lane.whenAtRest()]);
            }),
        );
    }

    /** For a device that was unlinked. Its ledger stays, in case it is linked again. */
    async stopSendingTo(deviceId: string): Promise<void> {
        const { backup, uploads } = this.device(deviceId);
        uploads.lane.remove(uploads.lane.tasks.all());
        await backup.configure({ enabled: false });
    }

    #start(): void {
        const { configs, queue, signedOut } = this.#context;
        for (const { deviceId } of [...configs.values(), ...this.#manualTasks.values()]) this.device(deviceId);
        const stops = [
            queue.jobs.subscribe(() => this.#scheduleBackground()),
            onForeground(() => void this.runAll()),
            connectionStore.subscribe((now, before) => {
                if (now.network === 'wifi' && before.network !== 'wifi') void this.runAll();
            }),
        ];
        signedOut.addEventListener('abort', () => stops.forEach((stop) => stop()));
        this.#scheduleBackground();
        void this.runAll();
    }

    #scheduleBackground(): void {
        const isWanted = [...this.#devices.values()].some(
            ({ backup, uploads }) => backup.config.enabled || countLeft(uploads.lane.tasks.store.getState()) > 0,
        );
        if (isWanted === this.#wantsBackground) return;
        this.#wantsBackground = isWanted;
        // Where the system refuses, opening the app still catches up, and the next start asks again.
        this.#scheduling = this.#scheduling.then(() => backgroundRuns.setWanted(isWanted)).catch(() => undefined);
    }
}
