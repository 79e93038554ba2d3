import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { makeCertificate } from '../support/certificate.ts';
import { sendRaw } from '../support/rawHttp.ts';
import { launch, makeTempFolder, removeFolder, startAgent, startGateway, writeTree } from '../support/stack.ts';

let root: string;
let share: string;
let certificate: ReturnType<typeof makeCertificate>;
let gateway: Awaited<ReturnType<typeof startGateway>>;

beforeAll(async () => {
    root = await makeTempFolder();
    share = join(root, 'share');
    await writeTree(share, {});
    certificate = makeCertificate(root);
    gateway = await startGateway({ dataDir: join(root, 'gateway'), args: certificate.flags });
});
afterAll(async () => {
    await gateway.stop();
    await removeFolder(root);
});

const health = (ca: Buffer) => sendRaw(gateway.url, '/health', { ca });

test('a gateway with a certificate speaks only TLS', async () => {
    expect((await health(certificate.ca)).headers['strict-transport-security']).toMatch(/^max-age=\d+$/);
    await expect(sendRaw(gateway.url.replace('https', 'http'), '/health')).rejects.toThrow();
});

test('an agent connects only if it trusts the certificate', async () => {
    const dataDir = join(root, 'agent');
    const wary = launch(['agent', '--gateway', gateway.url, '--share', share, '--data-dir', dataDir]);
    await wary.waitFor(/its certificate is not trusted/);
    await wary.stop();
    expect(wary.output()).not.toContain('Device id');

    const env = { NODE_EXTRA_CA_CERTS: certificate.cert };
    expect(await (await startAgent({ url: gateway.url, share, dataDir, env })).stop()).toBe(0);
});

test("serve's own agent connects although the certificate is for a public name", async () => {
    const { flags } = makeCertificate(join(root, 'public'), 'DNS:files.example.org');
    const both = launch(['--share', share, '--port', '0', '--data-dir', join(root, 'both'), ...flags]);
    onTestFinished(async () => void (await both.stop()));
    await both.waitFor(/Device id/);
    expect(both.output()).toContain('Listening on https://');
});

test('a renewed certificate is taken up without a restart, and a broken one is not', async () => {
    await writeFile(certificate.cert, 'half written');
    await gateway.waitFor(/Keeping the present certificate/);
    expect((await health(certificate.ca)).status).toBe(200);

    const renewed = makeCertificate(root);
    await gateway.waitFor(/Loaded the renewed certificate/);
    expect((await health(renewed.ca)).status).toBe(200);
});
