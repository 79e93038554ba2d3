import { MESSAGES } from '@nfa/common';
import { backgroundRuns } from '@/lib/platform/backgroundRuns';
import { notifications } from '@/lib/platform/notifications';
import { backupEngine } from './backup/startBackup';
import { recheckNetwork } from './connection';
import { sessionStore } from './session';
import { startServices } from './startServices';

// Each asset is recorded as it arrives, so the system may end this at any moment.
backgroundRuns.define(async () => {
    await startServices();
    const engine = await backupEngine();
    if (!engine) return;
    await recheckNetwork();
    await engine.runAll();
    // With no screen to say so, backup would stop unnoticed.
    if (!sessionStore.getState().account) await notifications.show('Backup has stopped', MESSAGES.sessionEnded);
});
