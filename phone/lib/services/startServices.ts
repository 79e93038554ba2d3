import { prepareOfflineStart } from '@/lib/platform/offlineStart';
import { startBackup } from './backup/startBackup';
import { startStreamCache } from './cache/streamCache';
import { recheckNetwork, watchNetwork } from './connection';
import { onceUnlessItFails } from './onceUnlessItFails';
import { startPlayback } from './playback/startPlayback';
import { startRemoteResources } from './remote/resources';
import { startSaving } from './saved/saveOffline';
import { restoreSession } from './session';
import { restoreSettings } from './settings';

async function start(): Promise<void> {
    await Promise.all([restoreSession(), restoreSettings(), recheckNetwork()]);
    watchNetwork();
    startRemoteResources();
    startStreamCache();
    startSaving();
    startPlayback();
    startBackup();
    prepareOfflineStart();
}

/** The screens and the background task both wait for this. */
export const startServices = onceUnlessItFails(start);
