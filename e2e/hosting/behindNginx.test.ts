// Runs the files that the hosting page ships. Only their paths are changed, to a temporary folder.
import { spawnSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { chmod } from 'node:fs/promises';
import { join } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { parseEnv } from 'node:util';
import { LIMITS, MIB } from '@nfa/common';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { makeCertificate } from '../support/certificate.ts';
import { IS_FULL_RUN } from '../support/fullRun.ts';
import { sha256OfStream } from '../support/hashes.ts';
import { someBytes } from '../support/noise.ts';
import { bearer, openRaw, sendRaw, type RawOptions } from '../support/rawHttp.ts';
import { COMMAND, makeTempFolder, PROJECT_ROOT, removeFolder, writeTree, type Program } from '../support/stack.ts';
import { patchHeaders } from '../support/uploads.ts';
import { CAN_MAKE_NETWORKS, HOME_ADDRESS, SERVER_ADDRESS, startNetwork, type Machine } from './network.ts';

const NAME = 'files.example.org';
const ORIGIN = `https://${NAME}`;
const SHIPPED = join(PROJECT_ROOT, 'docs/help/hosting');
const UNITS = { gateway: 'nas-file-access-gateway.service', agent: 'nas-file-access-agent@.service' };
const FILM = someBytes(40 * MIB, 'film');
const UPLOAD_BYTES = IS_FULL_RUN ? 1e9 : 20 * MIB;

const shipped = (name: string) => readFileSync(join(SHIPPED, name), 'utf8');
const isInstalled = (program: string) => !spawnSync(program, ['-h']).error;

test.skipIf(!isInstalled('systemd-analyze'))('systemd finds no fault in the units (needs systemd-analyze)', () => {
    const files = Object.values(UNITS).map((unit) => join(SHIPPED, unit));
    const { status, stderr } = spawnSync('systemd-analyze', ['verify', ...files], { encoding: 'utf8' });
    expect(stderr).not.toContain('nas-file-access');
    expect(status).toBe(0);
});

describe.skipIf(!CAN_MAKE_NETWORKS || !isInstalled('nginx'))(
    'behind nginx (needs nginx, and root for namespaces)',
    () => {
        let root: string;
        let server: Machine;
        let home: Machine;
        let nginx: Program;
        let ca: Buffer;
        let account: { sessionToken: string } | undefined;
        let device: string;

        /** The test has no route into the server's network, so it reaches port 443 there through a socket file. */
        const asPhone = ({ headers, ...options }: RawOptions = {}) => ({
            socketPath: join(root, 'phone.sock'),
            ca,
            headers: { ...(account && bearer(account)), ...headers },
            ...options,
        });
        const send = (path: string, options?: RawOptions) => sendRaw(ORIGIN, path, asPhone(options));
        const post = (path: string, json: object) =>
            send(path, { method: 'POST', headers: { 'content-type': 'application/json' }, body: JSON.stringify(json) });
        const runScript = (machine: Machine, script: string) => machine.run([process.execPath, '-e', script]);

        function runUnit(machine: Machine, role: keyof typeof UNITS, moreEnv = {}) {
            const unit = shipped(UNITS[role]);
            const settings = /^EnvironmentFile=.*\/(.+)$/m.exec(unit)![1];
            return machine.run(['sh', '-c', `exec ${/^ExecStart=(.+)$/m.exec(unit)![1]}`], {
                ...parseEnv(shipped(settings).replaceAll('=/', `=${root}/`)),
                STATE_DIRECTORY: join(root, role),
                PATH: `${root}/bin:${process.env.PATH}`,
                ...moreEnv,
            });
        }

        beforeAll(async () => {
            root = await makeTempFolder();
            ({ server, home } = await startNetwork());
            const certificate = makeCertificate(join(root, 'etc/letsencrypt/live', NAME), `DNS:${NAME}`);
            ca = certificate.ca;
            const temporary = ['client_body', 'proxy', 'fastcgi', 'uwsgi', 'scgi'].map(
                (use) => `${use}_temp_path temp;`,
            );
            await writeTree(root, {
                'bin/nas-file-access': `#!/bin/sh\nexec '${COMMAND.join("' '")}' "$@"`,
                'site.conf': shipped('nginx.conf').replaceAll('/etc/', `${root}/etc/`),
                'nginx.conf': `daemon off; pid nginx.pid; error_log stderr notice; events {}
                http { access_log off; ${temporary.join(' ')} include site.conf; }`,
                'srv/files/film.bin': FILM,
                hosts: `${SERVER_ADDRESS} ${NAME}\n`,
            });
            await chmod(join(root, 'bin/nas-file-access'), 0o755);
            home.shell(`mount --bind '${root}/hosts' /etc/hosts`);

            await runUnit(server, 'gateway').waitFor(/Listening on http:\/\/127.0.0.1:8420/);
            nginx = server.run(['nginx', '-p', root, '-c', 'nginx.conf', '-e', 'stderr']);
            await nginx.waitFor(/start worker process/);
            // Not a pipeline, which would drop an answer's last bytes when nginx closes first.
            await runScript(
                server,
                `net.createServer((phone) => {
                    const nginx = net.connect(443, '127.0.0.1').on('error', () => phone.end());
                    phone.on('error', () => nginx.destroy()).pipe(nginx).pipe(phone);
                })
                .listen('${root}/phone.sock', () => console.log('ready'))`,
            ).waitFor(/ready/);

            const agent = runUnit(home, 'agent', { NODE_EXTRA_CA_CERTS: certificate.cert });
            const adminPassword = await agent.waitFor(/Admin password: (\S+)\n/);
            const id = await agent.waitFor(/Device id: (\S+)\n/);
            account = (
                await post('/auth/register', { email: 'owner@example.org', password: 'far from home 1' })
            ).json();
            expect((await post('/devices', { id, adminPassword })).status).toBe(201);
            device = `/devices/${id}`;
        });

        afterAll(async () => {
            await Promise.all([server?.close(), home?.close()]);
            await removeFolder(root);
        });

        test('the agent listens on no port, and its network would let no connection in', async () => {
            expect(home.shell('ss --no-header --listening --tcp --udp')).toBe('');
            await runScript(home, `net.createServer().listen(8000, '0.0.0.0', () => console.log('ready'))`).waitFor(
                /ready/,
            );
            const knock = runScript(
                server,
                `net.connect(8000, '${HOME_ADDRESS}', () => console.log('let in'))
                .setTimeout(2000, () => console.log('kept out'))`,
            );
            expect(await knock.waitFor(/let in|kept out/)).toBe('kept out');
        });

        test('a folder lists, a range reads, and the longest path passes', async () => {
            expect((await send(`${device}/files?path=/`)).json().entries).toMatchObject([{ name: 'film.bin' }]);
            const part = await send(`${device}/files/content?path=/film.bin`, {
                headers: { range: 'bytes=1000-1999' },
            });
            expect([part.status, part.bytes]).toEqual([206, FILM.subarray(1000, 2000)]);

            const longest = encodeURIComponent(`/${'写'.repeat(85)}`.repeat(LIMITS.pathBytes / 256));
            expect((await send(`${device}/playback?path=${longest}`)).json().code).toBe('not_found');
        });

        test(
            'U14: a body over the cap is refused, and a larger file arrives in pieces',
            { timeout: 600_000 },
            async () => {
                const overCap = { method: 'POST', headers: { 'content-length': String(11 * MIB) } };
                expect((await send(`${device}/upload`, overCap)).status).toBe(413);

                const tus = { 'tus-resumable': '1.0.0' };
                const metadata = `targetFolder ${btoa('/Backup')},name ${btoa('holiday.bin')}`;
                const { headers } = await send(`${device}/uploads`, {
                    method: 'POST',
                    headers: { ...tus, 'upload-length': String(UPLOAD_BYTES), 'upload-metadata': metadata },
                });
                const sent = createHash('sha256');
                for (let offset = 0; offset < UPLOAD_BYTES; offset += LIMITS.uploadChunkBytes) {
                    const body = someBytes(Math.min(LIMITS.uploadChunkBytes, UPLOAD_BYTES - offset), offset);
                    sent.update(body);
                    const piece = patchHeaders(offset);
                    expect((await send(headers.location!, { method: 'PATCH', headers: piece, body })).status).toBe(204);
                }

                const download = await openRaw(ORIGIN, `${device}/files/content?path=/Backup/holiday.bin`, asPhone());
                expect(await sha256OfStream(download)).toBe(sent.digest('hex'));
            },
        );

        test('reloading nginx, as a renewal does, cuts no download', async () => {
            const download = await openRaw(ORIGIN, `${device}/files/content?path=/film.bin`, asPhone());
            process.kill(nginx.pid, 'SIGHUP');
            await nginx.waitFor(/gracefully shutting down/);
            expect(FILM.equals(await buffer(download))).toBe(true);
            expect((await send(`${device}/files`)).status).toBe(200);
        });
    },
);
