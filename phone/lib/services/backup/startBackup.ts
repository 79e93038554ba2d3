import { onceUnlessItFails } from '../onceUnlessItFails';
import { whileSignedIn } from '../session';
import { BackupEngine } from './backupEngine';

let openEngine: (() => Promise<BackupEngine>) | undefined;

/** The signed-in account's engine, or null. Rejects while its records cannot be read, and may be asked again. */
export async function backupEngine(): Promise<BackupEngine | null> {
    return openEngine ? openEngine() : null;
}

export function startBackup(): void {
    whileSignedIn((account, signedOut) => {
        openEngine = onceUnlessItFails(() => BackupEngine.open(account.id, signedOut));
        signedOut.addEventListener('abort', () => (openEngine = undefined));
        // The screens and the background task ask again, and show a failure.
        openEngine().catch(() => undefined);
    });
}
