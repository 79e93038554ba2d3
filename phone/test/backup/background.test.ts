import { call, signIn } from '../../../e2e/support/stack.ts';
import { BackgroundTaskResult, expireTasks, registeredTasks, runRegisteredTasks } from '../mocks/expo-background-task';
import { addShot } from '../mocks/expo-media-library';
import { tray } from '../mocks/expo-notifications';
import { keychain } from '../mocks/expo-secure-store';
import { definedTasks } from '../mocks/expo-task-manager';
import { wire } from '../mocks/react-native-blob-util';
import { quitApp, switchNetwork } from '../support/app';
import { deviceFiles, holdRequests, home, shareOneDevice, startPhone, stopTimers, until } from './phone';

shareOneDevice();

let account;
beforeEach(async () => {
    account = await signIn(home.stack.url, home.stack.account);
    await (await startPhone(account)).backUp();
    await quitApp();
    definedTasks.clear();
    for (const name of ['a.jpg', 'b.jpg']) addShot({ name, bytes: name });
    tray.isAllowed = true;
});

/** The system loads the app's entry point, mounts nothing, and calls the task. */
function wakeApp() {
    require('@/index');
    return runRegisteredTasks();
}

test('the background task backs up from a cold start on a locked phone, with no screen and no timer', async () => {
    expect([...registeredTasks.values()]).toEqual([{ minimumInterval: 15 }]);
    keychain.phone = 'locked';
    stopTimers();

    expect(await wakeApp()).toEqual([BackgroundTaskResult.Success]);
    expect(deviceFiles()).toEqual({ 'a.jpg': 'a.jpg', 'b.jpg': 'b.jpg' });
    expect(tray.shown).toEqual([{ title: 'Backup finished', body: '2 new items sent. 2 of 2 backed up.' }]);

    await wakeApp();
    expect(wire.requests).toHaveLength(2);
    expect(tray.shown).toHaveLength(1);
});

test('U15: on mobile data the background task ends at once and sends nothing', async () => {
    await switchNetwork('cellular');
    expect(await wakeApp()).toEqual([BackgroundTaskResult.Success]);
    expect([...wire.requests, ...tray.shown]).toEqual([]);
});

test('what arrived before the system ended a run is not sent or read again', async () => {
    holdRequests('atStart', ({ fields }) => fields.name === 'a.jpg');
    const run = wakeApp();
    await until(async () => {
        const engine = await require('@/lib/services/backup/startBackup').backupEngine();
        expect(engine.device(home.stack.deviceId).backup.lane.tasks.store.getState().counts).toMatchObject({
            done: 1,
            uploading: 1,
        });
    });
    expireTasks();
    await run;
    await quitApp();
    Object.assign(wire, { atStart: undefined, requests: [] });

    const phone = await startPhone(account);
    await until(() => expect(phone.status()).toEqual({ phase: 'complete', line: '2 of 2 backed up' }));
    expect(phone.tasks()).toMatchObject([{ fileName: 'a.jpg' }]);
});

test('before the first unlock the task fails without signing out, and the next run works', async () => {
    keychain.phone = 'restarted';
    expect(await wakeApp()).toEqual([BackgroundTaskResult.Failed]);
    keychain.phone = 'locked';
    tray.isAllowed = false;
    await wakeApp();

    expect(Object.keys(deviceFiles())).toHaveLength(2);
    expect(tray.shown).toEqual([]);
});

test('a sign-in that ends in the background is reported', async () => {
    await call(`${home.stack.url}/auth/logout`, { method: 'POST', token: account.sessionToken });
    await wakeApp();
    expect(tray.shown).toEqual([{ title: 'Backup has stopped', body: 'Your sign-in has ended. Sign in again.' }]);
});

test('switching backup off, or unlinking the device, ends the background runs', async () => {
    const phone = await startPhone(account);
    await phone.engine.stopSendingTo(home.stack.deviceId);
    await until(() => expect(registeredTasks.size).toBe(0));
});
