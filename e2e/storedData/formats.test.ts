// format1/ was written by release 0.1.0. Never write it afresh: add a folder for each new format.
import { cp, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { beforeEach, expect, onTestFinished, test } from 'vitest';
import {
    call,
    launch,
    linkDevice,
    listDevices,
    makeTempFolder,
    register,
    removeFolder,
    signIn,
    writeTree,
} from '../support/stack.ts';

const OWNER = { email: 'owner@example.org', password: 'correct horse 1' };
const DEVICE = { id: 'U8C8-497Y-8DQ6-B74B', adminPassword: 'device secret 1' };
/** Where a SQLite file's header holds `user_version`. */
const USER_VERSION_OFFSET = 60;

let root: string;
beforeEach(async () => {
    const folder = (root = await makeTempFolder());
    onTestFinished(() => removeFolder(folder));
    await writeTree(root, { 'share/note.txt': 'kept' });
    await cp(join(import.meta.dirname, 'format1'), join(root, 'data'), { recursive: true });
});

function serve() {
    const program = launch(['--share', 'share', '--data-dir', 'data', '--port', '0'], { cwd: root });
    onTestFinished(async () => void (await program.stop()));
    return program;
}

test('format 1 opens with its account, link, device id and admin password', async () => {
    const program = serve();
    const url = await program.waitFor(/Listening on (\S+)\n/);
    expect(await program.waitFor(/Device id: (\S+)\n/)).toBe(DEVICE.id);

    const owner = await signIn(url, OWNER);
    expect(await listDevices(url, owner)).toMatchObject([{ id: DEVICE.id, online: true }]);
    const note = await call(`${url}/devices/${DEVICE.id}/files/content?path=/note.txt`, { token: owner.sessionToken });
    expect(await note.text()).toBe('kept');
    expect((await linkDevice(url, await register(url), DEVICE.id, DEVICE.adminPassword)).id).toBe(DEVICE.id);
});

test.for<[string, string, (stored: Buffer) => Buffer, RegExp]>([
    [
        'newer',
        'gateway.sqlite',
        (stored) => stored.fill(99, USER_VERSION_OFFSET + 3, USER_VERSION_OFFSET + 4),
        /newer release/,
    ],
    ['newer', 'identity.json', () => Buffer.from('{ "formatVersion": 99, "keys": [] }'), /newer release/],
    ['damaged', 'identity.json', (stored) => stored.subarray(0, 50), /is damaged/],
])('a %s %s is refused in one line, untouched', async ([, name, alter, reason]) => {
    const file = join(root, 'data', name);
    const contents = alter(await readFile(file));
    await writeFile(file, contents);

    const program = serve();
    expect(await program.exited).toBe(1);
    expect(program.output().match(/^(?!Listening).+/gm)).toEqual([expect.stringMatching(reason)]);
    expect(contents.equals(await readFile(file))).toBe(true);
});
