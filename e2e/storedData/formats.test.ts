// format1/ was written by release 0.1.0. Never write it afresh: add a folder for each new format.
import { cp, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { openDatabase } from '@nfa/common/server/database';
import { beforeEach, expect, onTestFinished, test } from 'vitest';
import {
    call,
    launch,
    linkDevice,
    listDevices,
    makeTempFolder,
    outcome,
    register,
    removeFolder,
    signIn,
    writeTree,
} from '../support/stack.ts';
import { uploadClient } from '../support/uploads.ts';

const OWNER = { email: 'owner@example.org', password: 'correct horse 1' };
const DEVICE = { id: 'U8C8-497Y-8DQ6-B74B', adminPassword: 'device secret 1' };
const UPLOAD = {
    route: '/uploads/6f1c2b9e-4d3a-4c58-9a70-2e8b5d1f0c34',
    stagedFile: '.nas-file-access/uploads-v1/0a1b2c3d-7e5f4a60-91b2-4c83-8d47-b6a9e0f13c25.resumable',
};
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

/** The stored paths are those of a share at /srv/share. */
async function relocateUploads(share: string) {
    const asFormat1 = [[]];
    const database = await openDatabase(join(root, 'data/uploads.sqlite'), asFormat1);
    const bind = ['/srv/share', share];
    await database.query('UPDATE resumables SET stagedPath = replace(stagedPath, $1, $2)', { bind });
    await database.query('UPDATE mountPoints SET realPath = replace(realPath, $1, $2)', { bind });
    await database.close();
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

test('format 1 keeps an unfinished upload, and the mount point of a disk that is away', async () => {
    const share = join(root, 'share');
    await writeTree(share, { [UPLOAD.stagedFile]: 'first' });
    await relocateUploads(share);
    const program = serve();
    const url = await program.waitFor(/Listening on (\S+)\n/);
    await program.waitFor(/Device id/);
    const { sessionToken: token } = await signIn(url, OWNER);
    const { offset, patch, multipart } = uploadClient({
        request: (route, options) => call(`${url}/devices/${DEVICE.id}${route}`, { token, ...options }),
    });

    expect(await offset(UPLOAD.route)).toBe(5);
    expect(await outcome(patch(UPLOAD.route, 5, Buffer.from(' last')))).toBe('204');
    expect(await readFile(join(share, 'Films/film.bin'), 'utf8')).toBe('first last');
    expect(await outcome(multipart('photo', { targetFolder: '/Second disk' }))).toBe('404 share_unavailable');
});

const asNewerDatabase = (stored: Buffer) => stored.fill(99, USER_VERSION_OFFSET + 3, USER_VERSION_OFFSET + 4);

test.for<[string, string, (stored: Buffer) => Buffer, RegExp]>([
    ['newer', 'gateway.sqlite', asNewerDatabase, /newer release/],
    ['newer', 'uploads.sqlite', asNewerDatabase, /newer release/],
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
