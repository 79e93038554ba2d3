import { randomUUID } from 'node:crypto';
import type { Account, Credentials, Device } from '@nfa/common';

export interface CallOptions extends Omit<RequestInit, 'headers'> {
    params?: Record<string, string | number | undefined>;
    headers?: Record<string, string>;
    /** Sent as the body. The method is then POST unless given. */
    json?: unknown;
    token?: string;
}

export type TestAccount = Account & { password: string };

export function call(url: string, { params = {}, json, token, headers, ...init }: CallOptions = {}): Promise<Response> {
    const query = Object.entries(params)
        .flatMap(([name, value]) => (value === undefined ? [] : `${name}=${encodeURIComponent(value)}`))
        .join('&');
    return fetch(query ? `${url}?${query}` : url, {
        ...(json !== undefined && { method: 'POST', body: JSON.stringify(json) }),
        duplex: 'half',
        ...init,
        headers: {
            ...(token && { authorization: `Bearer ${token}` }),
            ...(json !== undefined && { 'content-type': 'application/json' }),
            ...Object.fromEntries(Object.entries(headers ?? {}).map(([name, value]) => [name.toLowerCase(), value])),
        },
    } as RequestInit);
}

/** The body of a call that must succeed. */
export async function bodyOf<Body>(answer: Response | Promise<Response>): Promise<Body> {
    const response = await answer;
    if (!response.ok) throw new Error(`${response.url} answered ${response.status}: ${await response.text()}`);
    return (await response.json()) as Body;
}

export async function register(url: string, email = `${randomUUID()}@example.org`): Promise<TestAccount> {
    const password = 'correct horse 1';
    return { ...(await bodyOf<Account>(call(`${url}/auth/register`, { json: { email, password } }))), password };
}

export async function signIn(url: string, { email, password }: Credentials): Promise<TestAccount> {
    return { ...(await bodyOf<Account>(call(`${url}/auth/login`, { json: { email, password } }))), password };
}

export function linkDevice(url: string, account: Account, id: string, adminPassword: string): Promise<Device> {
    return bodyOf(call(`${url}/devices`, { token: account.sessionToken, json: { id, adminPassword } }));
}

export function listDevices(url: string, account: Account): Promise<Device[]> {
    return bodyOf(call(`${url}/devices`, { token: account.sessionToken }));
}

/** `204`, or `404 not_found`. */
export async function outcome(answer: Response | Promise<Response>): Promise<string> {
    const response = await answer;
    const text = await response.text();
    return response.status < 400 ? `${response.status}` : `${response.status} ${JSON.parse(text).code}`;
}
