import { startBackup } from './backup/startBackup';
import { recheckNetwork, watchNetwork } from './connection';
import { startPlayback } from './playback/startPlayback';
import { startRemoteResources } from './remote/resources';
import { restoreSession } from './session';
import { restoreSettings } from './settings';

let starting: Promise<void> | undefined;

async function start(): Promise<void> {
    await Promise.all([restoreSession(), restoreSettings(), recheckNetwork()]);
    watchNetwork();
    startRemoteResources();
    startPlayback();
    startBackup();
}

/** The screens and the background task both wait for this. After a failure it may be called again. */
export function startServices(): Promise<void> {
    return (starting ??= start().catch((error: unknown) => {
        starting = undefined;
        throw error;
    }));
}
