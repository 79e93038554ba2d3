import { hash } from 'node:crypto';
import { statusOf } from '../../phone/lib/services/backup/backupState.ts';
import { openLedger } from '../../phone/lib/services/backup/ledger.ts';
import { backupEngine, startBackup } from '../../phone/lib/services/backup/startBackup.ts';
import { recheckNetwork, watchNetwork } from '../../phone/lib/services/connection.ts';
import { beginSession } from '../../phone/lib/services/session.ts';
import type { Report } from './messages.ts';
import { photoLibrary } from './platform/photoLibrary.ts';
import { onOrder, setup, tally } from './platform/system.ts';

async function main(): Promise<void> {
    const startedAt = performance.now();
    await beginSession(setup.url, setup.account);
    await recheckNetwork();
    watchNetwork();
    startBackup();
    const { backup } = (await backupEngine())!.device(setup.deviceId);

    let lastLine = '';
    function report(after: Report['after']): void {
        const state = backup.store.getState();
        const status = statusOf(state, backup.lane.tasks.store.getState());
        if (after === 'change' && status.phase + status.line === lastLine) return;
        lastLine = status.phase + status.line;
        const engineMs = performance.now() - startedAt;
        process.send?.({ after, ...status, backedUp: state.backedUp, ...tally, engineMs } satisfies Report);
    }
    backup.store.subscribe(() => report('change'));
    backup.lane.tasks.store.subscribe(() => report('change'));

    onOrder('run', async () => {
        if (!backup.config.enabled) await backup.configure({ enabled: true });
        await backup.run();
        report('run');
    });
    onOrder('fillLedger', async () => {
        const ledger = await openLedger(setup.account.id, setup.deviceId);
        for (const { id, modifiedAt } of await photoLibrary.assets!()) {
            ledger.set(id, { modifiedAt, files: [[3_000_000, hash('sha256', id)]] });
        }
        await ledger.saved();
        report('fillLedger');
    });
    report('launch');
}

process.once('disconnect', () => process.exit());
void main();
