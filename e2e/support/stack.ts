import { join } from 'node:path';
import { setTimeout } from 'node:timers/promises';
import { call, linkDevice, listDevices, register, type CallOptions, type TestAccount } from './client.ts';
import { makeTempFolder, removeFolder, writeTree, type FileTree } from './folders.ts';
import { launch, type LaunchOptions, type Program } from './program.ts';

export * from './client.ts';
export * from './folders.ts';
export * from './program.ts';

export const ADMIN_PASSWORD = 'device secret 1';

/** A gateway or agent process that can be stopped and started again on the same data. */
export interface Part extends Omit<Program, 'exited'> {
    dataDir: string;
    /** Resolves once a gateway listens, or an agent is connected. These flags win over the first start's. */
    start(moreArgs?: string[]): Promise<void>;
}

export interface PartOptions extends LaunchOptions {
    dataDir: string;
    args?: string[];
}

async function startPart(
    baseArgs: (printed?: string) => string[],
    ready: RegExp,
    { dataDir, args = [], ...options }: PartOptions,
): Promise<[Part, string]> {
    let program: Program;
    let printed: string | undefined;
    const part: Part = {
        dataDir,
        pid: 0,
        output: () => program.output(),
        waitFor: (pattern) => program.waitFor(pattern),
        stop: (signal) => program.stop(signal),
        async start(moreArgs = []) {
            await program?.stop();
            program = launch([...baseArgs(printed), '--data-dir', dataDir, ...args, ...moreArgs], options);
            part.pid = program.pid;
            printed = await program.waitFor(ready);
        },
    };
    await part.start();
    return [part, printed!];
}

/** On a free port, which it keeps across restarts. */
export async function startGateway(options: PartOptions): Promise<Part & { url: string }> {
    const baseArgs = (url?: string) => ['gateway', '--port', url?.split(':').at(-1) ?? '0'];
    const [part, url] = await startPart(baseArgs, /Listening on (\S+)\n/, options);
    return Object.assign(part, { url });
}

export async function startAgent(
    options: PartOptions & { url: string; share: string },
): Promise<Part & { deviceId: string }> {
    const { url, share } = options;
    const args = ['--gateway', url, '--share', share, '--name', 'Home NAS', '--admin-password', ADMIN_PASSWORD];
    const [part, deviceId] = await startPart(() => ['agent', ...args], /Device id: (\S+)\n/, options);
    return Object.assign(part, { deviceId });
}

export interface StackOptions {
    files?: FileTree;
    /** An existing folder to share. It is left in place at the end. */
    share?: string;
    agentArgs?: string[];
    gatewayArgs?: string[];
    env?: LaunchOptions['env'];
    /** Gives the address that the agent dials, to put a proxy into the tunnel. */
    tunnelVia?: (gatewayUrl: string) => string | Promise<string>;
}

export interface Stack {
    url: string;
    share: string;
    /** Removed at the end. Tests may put their own files here. */
    tempDir: string;
    deviceId: string;
    adminPassword: string;
    account: TestAccount;
    agent: Part;
    gateway: Part;
    /** Calls a route under `/devices/:id` as the linked account. */
    request(route: string, options?: CallOptions): Promise<Response>;
    /** Resolves once the gateway shows the device as online, or as offline. */
    untilOnline(online?: boolean): Promise<void>;
    close(): Promise<void>;
}

/** A real gateway and agent as separate processes, with an account that has linked the device. */
export async function startStack(options: StackOptions = {}): Promise<Stack> {
    const { files = {}, env, tunnelVia = (url) => url } = options;
    const tempDir = await makeTempFolder();
    const share = options.share ?? join(tempDir, 'share');
    const parts: Part[] = [];
    const close = async () => {
        await Promise.all(parts.map((part) => part.stop()));
        await removeFolder(tempDir);
    };

    try {
        await writeTree(share, files);
        const gateway = await startGateway({ dataDir: join(tempDir, 'gateway'), args: options.gatewayArgs, env });
        parts.push(gateway);
        const { url } = gateway;
        const agentOptions = { dataDir: join(tempDir, 'agent'), share, args: options.agentArgs, env };
        const agent = await startAgent({ ...agentOptions, url: await tunnelVia(url) });
        parts.push(agent);
        const { deviceId } = agent;
        const account = await register(url, 'owner@example.org');
        await linkDevice(url, account, deviceId, ADMIN_PASSWORD);

        const isOnline = async () => (await listDevices(url, account)).find(({ id }) => id === deviceId)?.online;
        return {
            url,
            share,
            tempDir,
            deviceId,
            adminPassword: ADMIN_PASSWORD,
            account,
            agent,
            gateway,
            request: (route, init) =>
                call(`${url}/devices/${deviceId}${route}`, { token: account.sessionToken, ...init }),
            async untilOnline(online = true) {
                for (const deadline = Date.now() + 60_000; (await isOnline()) !== online; await setTimeout(25)) {
                    if (Date.now() > deadline) throw new Error(`The device never went ${online ? 'on' : 'off'}line`);
                }
            },
            close,
        };
    } catch (error) {
        await close();
        throw error;
    }
}
