import { accountKey } from '../storage/records';
import { RecordTable } from '../storage/recordTable';
import type { Delivery } from '../uploads/assetSender';
import type { UploadTask } from '../uploads/uploadTask';

export interface LedgerEntry {
    /** The asset's modified time as the scan saw it, before its bytes were read: a later change then shows. */
    modifiedAt: number;
    files: [size: number, sha256: string][];
    /** The device was found no longer to hold all of it. */
    isMissing?: true;
}

/** What this phone has backed up to one device, by asset id. */
export type Ledger = RecordTable<LedgerEntry>;

export function openLedger(accountId: string, deviceId: string): Promise<Ledger> {
    return RecordTable.open(accountKey(accountId, 'ledger', deviceId));
}

export function recordDelivery(
    ledger: Ledger,
    { localAssetId, modifiedAt }: UploadTask,
    delivery: Delivery,
): LedgerEntry {
    const entry: LedgerEntry = { modifiedAt, files: delivery.map(({ size, sha256 }) => [size, sha256]) };
    if (delivery.some(({ storedAt }) => !storedAt)) entry.isMissing = true;
    ledger.set(localAssetId, entry);
    return entry;
}
