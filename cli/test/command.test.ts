import { readFile, writeFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import { join } from 'node:path';
import { VERSION } from '@nfa/common/server/version';
import { beforeEach, expect, onTestFinished, test } from 'vitest';
import { makeCertificate } from '../../e2e/support/certificate.ts';
import { listenOnLoopback } from '../../e2e/support/listen.ts';
import { launch, linkDevice, makeTempFolder, register, removeFolder, writeTree } from '../../e2e/support/stack.ts';

const ADDRESS = /Listening on (\S+)\n/;
const DEVICE_ID = /Device id: (\S+)\n/;

let home: string;
beforeEach(async () => {
    const folder = (home = await makeTempFolder());
    await writeTree(home, { 'share/a.txt': 'a', 'junk.pem': 'not a certificate' });
    onTestFinished(() => removeFolder(folder));
});

function run(line: string, env = {}) {
    const program = launch(line.split(' '), { cwd: home, env: { HOME: home, ...env } });
    onTestFinished(async () => void (await program.stop()));
    return program;
}

async function expectOneLineRefusal(line: string, message: RegExp) {
    const program = run(line);
    expect(await program.exited).toBe(1);
    expect(program.output().trimEnd().split('\n')).toEqual([expect.stringMatching(message)]);
}

async function startOtherSite() {
    const site = { port: 0, requests: 0 };
    const server = createServer((_request, response) => response.end(String(++site.requests)));
    site.port = Number(new URL(await listenOnLoopback(server)).port);
    const close = () => void server.close().closeAllConnections();
    onTestFinished(close);
    return Object.assign(site, { close });
}

test.for([
    ['--version', VERSION],
    ['--help', 'reset-password'],
    ['agent --help', 'NFA_ADMIN_PASSWORD'],
])('%s prints and ends', async ([line, text]) => {
    const program = run(line);
    expect(await program.exited).toBe(0);
    expect(program.output()).toContain(text);
});

test.for<[string, RegExp]>([
    ['serve', /--share: Give a folder/],
    ['--share nowhere', /--share: .*nowhere does not exist/],
    ['agent --share share', /--gateway: Enter the server address/],
    ['agent --share share --gateway ftp://localhost', /--gateway: Enter a server address such as/],
    ['agent --share nowhere --gateway http://files.example.org', /--gateway: .* must start with https/],
    ['gateway --port 70000', /--port: Give a number/],
    ['gateway --port 0 --trust-proxy everyone', /--trust-proxy: Give the number of proxies/],
    ['gateway --port 0 --tls-cert junk.pem', /both --tls-cert and --tls-key/],
    ['gateway --port 0 --tls-cert junk.pem --tls-key junk.pem', /certificate .*junk.pem .* PEM/],
    ['gateway --port 0 --tls-cert lost.pem --tls-key lost.pem', /certificate .*no such file/],
    ['gateway --port 0 --data-dir junk.pem', /data folder .* cannot be used/],
    ['reset-password owner@example.org', /holds no gateway records/],
])('"%s" is refused in one line', ([line, message]) => expectOneLineRefusal(line, message));

test("a certificate with another one's key is refused in one line", async () => {
    makeCertificate(join(home, 'one'));
    makeCertificate(join(home, 'two'));
    await expectOneLineRefusal(
        'gateway --port 0 --tls-cert one/fullchain.pem --tls-key two/privkey.pem',
        /matching pair/,
    );
});

test('a busy port is refused in one line', async () => {
    const { port } = await startOtherSite();
    await expectOneLineRefusal(`--share share --port ${port}`, new RegExp(`Port ${port} .* already in use`));
});

test('serve shows its admin password once, keeps its id, and has its data folder to itself', async () => {
    const first = run('--share share --port 0');
    const [url, id] = await Promise.all([first.waitFor(ADDRESS), first.waitFor(DEVICE_ID)]);
    expect(url).toMatch(/^http:\/\/127\.0\.0\.1:/);
    await linkDevice(url, await register(url), id, await first.waitFor(/Admin password: (\S+)\n/));

    await expectOneLineRefusal('gateway --port 0', /Another gateway is already using the data folder/);
    await expectOneLineRefusal(`agent --share share --gateway ${url}`, /Another agent is already using/);
    await expectOneLineRefusal('reset-password nobody@example.org', /No account has the address/);
    expect(await first.stop('SIGINT')).toBe(0);

    const second = run('--share share --port 0');
    expect(await second.waitFor(DEVICE_ID)).toBe(id);
    expect(await second.stop('SIGTERM')).toBe(0);
    expect(second.output()).not.toMatch(/password|Cannot reach/);
});

test('a flag wins over the environment, which wins over .env and the default', async () => {
    await writeFile(join(home, '.env'), 'NFA_SHARE=share\nNFA_FIRMWARE=1.0\nNFA_ADMIN_PASSWORD=from the file');
    const env = { NFA_NAME: 'Variable', NFA_FIRMWARE: '2.0', NFA_PORT: '0', NFA_NO_REGISTER: '0', NFA_MODEL: '' };
    const program = run('--name Flag', env);
    const [url, id] = await Promise.all([program.waitFor(ADDRESS), program.waitFor(DEVICE_ID)]);
    expect(await linkDevice(url, await register(url), id, 'from the file')).toMatchObject({
        name: 'Flag',
        firmware: '2.0',
        model: `${process.platform}-${process.arch}`,
    });
});

test('an agent whose gateway is not there says so once, and connects when it comes', async () => {
    const site = await startOtherSite();
    const agent = run(`agent --share share --gateway http://127.0.0.1:${site.port}`);
    await expect.poll(() => site.requests).toBeGreaterThan(2);
    expect(agent.output().match(/Cannot reach.*/g)).toEqual([expect.stringContaining('check the --gateway address')]);

    site.close();
    run(`gateway --port ${site.port}`);
    await agent.waitFor(DEVICE_ID);
});

test('records that are not a database are refused in one line, untouched', async () => {
    const junk = 'not a database, '.repeat(100);
    await writeTree(home, { 'data/gateway.sqlite': junk });
    await expectOneLineRefusal('gateway --port 0 --data-dir data', /gateway.sqlite .*[Rr]estore/);
    expect(await readFile(join(home, 'data/gateway.sqlite'), 'utf8')).toBe(junk);
});
