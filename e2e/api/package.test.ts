import { execFile } from 'node:child_process';
import { mkdir, readFile, symlink } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { promisify } from 'node:util';
import sharp from 'sharp';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import manifest from '../../package.json' with { type: 'json' };
import { docx } from '../support/generateDocuments.ts';
import {
    call,
    launch,
    linkDevice,
    makeTempFolder,
    PROJECT_ROOT,
    register,
    removeFolder,
    writeTree,
} from '../support/stack.ts';

const run = promisify(execFile);
const folder = await makeTempFolder();
const installed = join(folder, 'node_modules', manifest.name);
const command = [join(installed, manifest.bin['nas-file-access'])];

// Laid out as npm installs it, but with the checkout's copies of its dependencies, so that nothing is compiled again.
beforeAll(async () => {
    await run('npm', ['pack', '--pack-destination', folder], { cwd: PROJECT_ROOT });
    await mkdir(installed, { recursive: true });
    await run('tar', ['-xzf', join(folder, `${manifest.name}-${manifest.version}.tgz`), '--strip-components=1'], {
        cwd: installed,
    });
    for (const name of Object.keys(manifest.dependencies)) {
        const link = join(folder, 'node_modules', name);
        await mkdir(dirname(link), { recursive: true });
        await symlink(join(PROJECT_ROOT, 'node_modules', name), link);
    }
}, 900_000);
afterAll(() => removeFolder(folder));

test('the package depends on what the server packages do, and on nothing of the phone’s', async () => {
    const needed = {};
    for (const name of ['common', 'gateway', 'agent', 'cli']) {
        Object.assign(
            needed,
            JSON.parse(await readFile(join(PROJECT_ROOT, name, 'package.json'), 'utf8')).dependencies,
        );
    }
    const outside = Object.entries(needed).filter(([name]) => !name.startsWith('@nfa/'));
    expect(manifest.dependencies).toEqual(Object.fromEntries(outside));
});

test('the packed command tells its version', async () => {
    expect(await launch(['--version'], { command }).waitFor(/(\S+)\n/)).toBe(manifest.version);
});

test('the packed command serves the web app, files, photos and previews', async () => {
    const photo = await sharp({ create: { width: 40, height: 30, channels: 3, background: 'red' } })
        .jpeg()
        .toBuffer();
    await writeTree(join(folder, 'share'), {
        'note.txt': 'hello',
        'red.jpg': photo,
        'letter.docx': docx(['Dear all']),
    });
    const program = launch(['--share', 'share', '--data-dir', 'data', '--port', '0'], { command, cwd: folder });
    onTestFinished(() => program.stop());

    const url = await program.waitFor(/Listening on (\S+)\n/);
    const deviceId = await program.waitFor(/Device id: (\S+)\n/);
    const account = await register(url, 'owner@example.org');
    await linkDevice(url, account, deviceId, await program.waitFor(/Admin password: (\S+)/));
    const get = (route, params) => call(`${url}/devices/${deviceId}${route}`, { token: account.sessionToken, params });

    expect(await (await fetch(url)).text()).toContain('<title>Nas File Access</title>');
    expect(await (await get('/files/content', { path: '/note.txt' })).text()).toBe('hello');
    expect((await get('/thumbnail', { path: '/red.jpg' })).status).toBe(200);
    expect(await (await get('/preview', { path: '/letter.docx' })).text()).toContain('Dear all');
    await expect
        .poll(async () => (await get('/photos')).json())
        .toMatchObject({ indexing: false, entries: [{ name: 'red.jpg', width: 40 }] });
});
