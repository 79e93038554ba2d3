import { LIMITS, ROOT_PATH } from '@nfa/common';
import { DeviceCheck } from '../uploads/deviceCheck';
import type { BackupConfig } from './backupConfig';
import type { Ledger, LedgerEntry } from './ledger';

export interface CheckOptions {
    signal: AbortSignal;
    onProgress: (fraction: number) => void;
}

export interface LedgerCheck {
    checked: number;
    missing: number;
}

const SAMPLE_SIZE = 16;

type Row = [id: string, entry: LedgerEntry];

async function notHeld(rows: Row[], check: DeviceCheck): Promise<Row[]> {
    const files = rows.flatMap((row) => row[1].files.map(([size, sha256]) => ({ row, size, sha256 })));
    // Only the bytes matter here, whatever they are called by now.
    const findings = await check.ask(files.map(({ size, sha256 }) => ({ name: 'any', size, sha256 })));
    return [...new Set(files.filter((_, index) => !findings[index]?.storedAt).map(({ row }) => row))];
}

/** Asks for a few files from all over the ledger, which is enough to notice an emptied or replaced disk. */
export async function isSampleHeld(ledger: Ledger, { deviceId }: BackupConfig, signal: AbortSignal): Promise<boolean> {
    const rows = ledger.entries().filter(([, { isMissing }]) => !isMissing);
    const step = Math.ceil(rows.length / SAMPLE_SIZE);
    const sample = rows.filter((_, index) => (rows.length - 1 - index) % step === 0);
    return (await notHeld(sample, new DeviceCheck(deviceId, ROOT_PATH, signal))).length === 0;
}

/** Asks the device for every hash in the ledger, and marks the assets that it no longer holds. */
export async function checkLedger(ledger: Ledger, config: BackupConfig, options: CheckOptions): Promise<LedgerCheck> {
    const inTarget = new DeviceCheck(config.deviceId, config.targetFolder, options.signal);
    // Photos that were sorted into other folders, or sent to an earlier target, are still safe.
    const anywhere = new DeviceCheck(config.deviceId, ROOT_PATH, options.signal);
    const rows = ledger.entries();
    let missing = 0;
    for (let start = 0; start < rows.length; start += LIMITS.uploadCheckFiles) {
        const batch = rows.slice(start, start + LIMITS.uploadCheckFiles);
        const gone = new Set(await notHeld(await notHeld(batch, inTarget), anywhere));
        for (const row of batch) {
            const [id, entry] = row;
            const { isMissing = false, ...sent } = entry;
            // An entry that a running backup has replaced meanwhile is newer than this answer.
            if (ledger.get(id) !== entry || isMissing === gone.has(row)) continue;
            ledger.set(id, isMissing ? sent : { ...sent, isMissing: true });
        }
        missing += gone.size;
        options.onProgress((start + batch.length) / rows.length);
    }
    await ledger.saved();
    return { checked: rows.length, missing };
}
