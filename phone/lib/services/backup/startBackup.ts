import { whileSignedIn } from '../session';
import { BackupEngine } from './backupEngine';

let openEngine: (() => Promise<BackupEngine>) | undefined;

/** The signed-in account's engine, or null. Rejects while its records cannot be read, and may be asked again. */
export async function backupEngine(): Promise<BackupEngine | null> {
    return openEngine ? openEngine() : null;
}

export function startBackup(): void {
    whileSignedIn((account, signedOut) => {
        let opening: Promise<BackupEngine> | undefined;
        openEngine = () => {
            opening ??= BackupEngine.open(account.id, signedOut);
            opening.catch(() => (opening = undefined));
            return opening;
        };
        signedOut.addEventListener('abort', () => (openEngine = undefined));
        void openEngine();
    });
}
