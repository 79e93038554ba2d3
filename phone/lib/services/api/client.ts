import { MESSAGES, REQUEST_TIMEOUT_MS } from '@nfa/common';
import { create, isAxiosError, type AxiosRequestConfig, type AxiosResponse } from 'axios';
import { showToast } from '@/lib/platform/toast';
import { connectionStore, noteReach } from '../connection';
import { endSession, sessionStore } from '../session';
import { Failure } from './failure';

/** A route of the gateway or, with `deviceId`, one under `/devices/:id`. */
export interface Endpoint {
    deviceId?: string;
    route: string;
    params?: Record<string, string | number | undefined>;
}

export type Call = Endpoint &
    Pick<AxiosRequestConfig<unknown>, 'method' | 'data'> & {
        headers?: Record<string, string>;
        signal?: AbortSignal;
        /** For signing in, before the address is stored. No token goes with it. */
        gatewayUrl?: string;
    };

/** What judging an answer needs to know of its request. */
export interface SentRequest {
    deviceId?: string;
    headers: Record<string, string>;
}

/** The app keeps its own copies. The system's HTTP cache would keep more, on iOS with the token beside them. */
export const NO_STORE = { 'Cache-Control': 'no-store' };

const http = create({
    headers: NO_STORE,
    timeout: REQUEST_TIMEOUT_MS,
    validateStatus: null,
    transitional: { clarifyTimeoutError: true },
});

export function pathOf({ deviceId, route, params }: Endpoint): string {
    return http.getUri({ url: deviceId ? `/devices/${encodeURIComponent(deviceId)}${route}` : route, params });
}

export function urlOf(endpoint: Endpoint): string {
    return sessionStore.getState().gatewayUrl + pathOf(endpoint);
}

export function authHeaders(): Record<string, string> {
    const { account } = sessionStore.getState();
    return account ? { Authorization: `Bearer ${account.sessionToken}` } : {};
}

/** Every answer passes here, those to native transfers too: it updates the connection state and throws refusals. */
export function acceptAnswer(sent: SentRequest, status: number, body: unknown): void {
    const failure = status >= 400 ? Failure.ofResponse(status, body) : null;
    noteReach(sent.deviceId, failure?.outage ?? null);

    // A late 401 for an earlier token must not end the present sign-in.
    const { Authorization: sentToken } = sent.headers;
    if (status === 401 && sentToken && sentToken === authHeaders().Authorization) {
        showToast(MESSAGES.sessionEnded);
        void endSession();
    }
    if (failure) throw failure;
}

/** The failure of a request that got no answer. Silence from a device's route counts against the device. */
function unanswered(deviceId: string | undefined, cause: 'timeout' | 'broken'): Failure {
    if (connectionStore.getState().network === 'offline') return Failure.ofOutage('offline');
    const outage = deviceId && cause === 'timeout' ? 'device_unreachable' : 'gateway_down';
    noteReach(deviceId, outage);
    return Failure.ofOutage(outage);
}

/** One attempt. Retries belong to the caller, so that no operation has two layers of them. */
export async function send<Body>(call: Call): Promise<AxiosResponse<Body>> {
    const { deviceId, route, params, gatewayUrl, ...config } = call;
    const endpoint: Endpoint = { deviceId, route, params };
    const url = gatewayUrl ? gatewayUrl + pathOf(endpoint) : urlOf(endpoint);
    const headers = { ...(gatewayUrl ? {} : authHeaders()), ...call.headers };

    const deadline = Date.now() + REQUEST_TIMEOUT_MS;
    const response = await http.request<Body>({ ...config, url, headers }).catch((error: unknown) => {
        if (call.signal?.aborted) throw Failure.cancelled();
        // Android reports a call that ran out of time as a plain network error.
        const hasTimedOut = (isAxiosError(error) && error.code === 'ETIMEDOUT') || Date.now() >= deadline;
        throw unanswered(deviceId, hasTimedOut ? 'timeout' : 'broken');
    });
    acceptAnswer({ deviceId, headers }, response.status, response.data);
    return response;
}
