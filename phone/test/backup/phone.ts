import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { MIB } from '@nfa/common';
import { someBytes } from '../../../e2e/support/noise.ts';
import { Paths } from '../mocks/expo-file-system';
import { wire } from '../mocks/react-native-blob-util';
import { startStack, type Stack } from '../support/app';

export const home = {} as { stack: Stack; folder: string };

/** One real gateway and agent for the file, and a new target folder for each test. */
export function shareOneDevice() {
    beforeAll(async () => (home.stack = await startStack()));
    beforeEach(() => void (home.folder = `/${randomUUID()}`));
    afterEach(() => void jest.useRealTimers());
    afterAll(() => home.stack.close());
}

/** Starts the app's services as its entry point does, with no screen. */
export async function startPhone(account = home.stack.account) {
    require('@/lib/services/backgroundBackup');
    await require('@/lib/services/session').beginSession(home.stack.url, account);
    await require('@/lib/services/startServices').startServices();
    const engine = await require('@/lib/services/backup/startBackup').backupEngine();
    const { backup, uploads } = engine.device(home.stack.deviceId);
    const { statusOf } = require('@/lib/services/backup/backupState');
    const switchOn = (choices = {}) => backup.configure({ enabled: true, targetFolder: home.folder, ...choices });
    return {
        engine,
        backup,
        uploads,
        switchOn,
        backUp: (choices = {}) => switchOn(choices).then(() => backup.run()),
        status: () => statusOf(backup.store.getState(), backup.lane.tasks.store.getState()),
        tasks: () => backup.lane.tasks.all(),
    };
}

export const onDevice = (...names: string[]) => path.join(home.stack.share, home.folder, ...names);

/** What the target folder holds, read from the disk itself. */
export function deviceFiles(): Record<string, string> {
    if (!fs.existsSync(onDevice())) return {};
    const files = fs.readdirSync(onDevice(), { withFileTypes: true }).filter((entry) => entry.isFile());
    return Object.fromEntries(files.map(({ name }) => [name, fs.readFileSync(onDevice(name), 'latin1')]));
}

/** Three chunks long. */
export const film = (seed: string) => someBytes(17 * MIB, seed);

export const bytesSent = () => wire.requests.reduce((sum, { size }) => sum + size, 0);

export function filesInAppFolders() {
    return [Paths.cache, Paths.document]
        .flatMap((folder) =>
            folder.exists ? fs.readdirSync(folder.plainPath, { recursive: true, withFileTypes: true }) : [],
        )
        .filter((entry) => entry.isFile())
        .map(({ name }) => name);
}

/** Polls on the real clock, so it also works beside fake timers. */
export async function until(check: () => unknown) {
    for (let tries = 0; ; tries++) {
        try {
            return await check();
        } catch (error) {
            if (tries === 3000) throw error;
            await sleep(20);
        }
    }
}

/** Stops the app's timers, so that the test says when a backoff or a hold is over. Real requests go on. */
export function stopTimers() {
    jest.useFakeTimers({
        doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate', 'clearImmediate', 'performance', 'hrtime'],
    });
}

/** Holds each request at this step until `release`. */
export function holdRequests(step: 'atStart' | 'halfWay' | 'atReply', isHeld = (_request) => true) {
    const { promise, resolve } = Promise.withResolvers<void>();
    const held = [];
    wire[step] = (request) => isHeld(request) && held.push(request) && promise;
    return {
        held,
        release: resolve,
        untilHeld: (count = 1) => until(() => expect(held.length).toBeGreaterThanOrEqual(count)),
    };
}
