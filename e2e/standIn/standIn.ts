import { join } from 'node:path';
import type { DiskStatus, ErrorCode } from '@nfa/common';
import {
    ADMIN_PASSWORD,
    bodyOf,
    call,
    launch,
    linkDevice,
    PROJECT_ROOT,
    register,
    type FileTree,
    type Stack,
} from '../support/stack.ts';

export interface Fault {
    /** Hits the requests whose method and path, as in `GET /devices/…/files`, match this pattern. All by default. */
    match?: string;
    /** Without it, the fault lasts until `heal`. */
    times?: number;
    delayMs?: number;
    /** `unauthorized` gives 401. `cut` closes the connection with no answer. */
    fail?: ErrorCode | 'cut';
}

export interface StandInOptions {
    files?: FileTree;
    model?: string;
    firmware?: string;
}

export interface StandIn extends Pick<Stack, 'url' | 'deviceId' | 'adminPassword' | 'account' | 'request' | 'close'> {
    misbehave(fault: Fault): Promise<void>;
    heal(): Promise<void>;
    reportStatus(status: Partial<DiskStatus>): Promise<void>;
}

/** The API from an in-memory tree, and the web build. It has its own process, so that any test runner can use it. */
export async function startStandIn({ files = {}, ...device }: StandInOptions = {}): Promise<StandIn> {
    const program = launch([], { command: [process.execPath, join(PROJECT_ROOT, 'e2e/standIn/server.ts')] });
    const url = await program.waitFor(/Listening on (\S+)\n/);
    const tell = async (what: string, json: object) => void (await bodyOf(call(`${url}/stand-in/${what}`, { json })));

    await tell(
        'files',
        Object.entries(files).map(([path, bytes]) => [path, Buffer.from(bytes).toString('base64')]),
    );
    const deviceId = 'STAN-DINA-AAAA-AAAA';
    await tell('device', { id: deviceId, adminPassword: ADMIN_PASSWORD, ...device });
    const account = await register(url, 'owner@example.org');
    await linkDevice(url, account, deviceId, ADMIN_PASSWORD);
    return {
        url,
        deviceId,
        adminPassword: ADMIN_PASSWORD,
        account,
        request: (route, init) => call(`${url}/devices/${deviceId}${route}`, { token: account.sessionToken, ...init }),
        misbehave: (fault) => tell('fault', fault),
        heal: () => tell('heal', {}),
        reportStatus: (status) => tell('status', status),
        close: async () => void (await program.stop()),
    };
}
