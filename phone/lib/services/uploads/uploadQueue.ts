import type { QueuedTask, TaskStatus } from '../transfers/lane';
import type { Transfer } from '../transfers/transfer';
import { TransferQueue } from '../transfers/transferQueue';
import { AssetSender, type Delivery, type Order } from './assetSender';

export interface UploadJob extends QueuedTask {
    owner: {
        run(job: UploadJob, transfer: Transfer): Promise<void>;
        noteStatus(job: UploadJob, status: TaskStatus): void;
    };
    hashes?: Order['hashes'];
    delivery?: Delivery | null;
}

/** What manual uploads and backup share, for all of an account's devices. */
export interface UploadQueue {
    jobs: TransferQueue<UploadJob>;
    sender: AssetSender;
}

/** Far more than are sent at once: the others are being hashed and checked, so that the link never waits for that. */
const ASSETS_UNDER_WAY = 24;

export function createUploadQueue(isWifiOnly: (deviceId: string) => boolean, signedOut: AbortSignal): UploadQueue {
    const jobs = new TransferQueue<UploadJob>({
        concurrency: ASSETS_UNDER_WAY,
        signal: signedOut,
        isWifiOnly: ({ deviceId }) => isWifiOnly(deviceId),
        run: (job, transfer) => job.owner.run(job, transfer),
        onChange: (job, status) => job.owner.noteStatus(job, status),
    });
    return { jobs, sender: new AssetSender(signedOut) };
}
