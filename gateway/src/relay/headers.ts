import type { IncomingHttpHeaders } from 'node:http';

/** Whatever is not listed stays behind: tokens, cookies, addresses, and the gateway's own relay headers. */
const TO_AGENT =
    /^(accept(-encoding)?|range|if-.+|cache-control|content-(type|length|encoding)|transfer-encoding|idempotency-key|prefer|(tus|upload)-.+)$/;

/** Nothing that acts on the gateway's origin, such as cookies, redirects, CORS or a proxy's own commands. */
const TO_CLIENT =
    /^(content-(type|length|range|encoding|disposition)|accept-ranges|etag|last-modified|cache-control|vary|retry-after|allow|preference-applied|(tus|upload)-.+)$/;

/** `sandbox` gives a document no scripts and an origin of its own. Previews still have their styles and pictures. */
const INERT_CONTENT = {
    'content-security-policy': "sandbox; default-src 'none'; style-src 'unsafe-inline'; img-src data:",
    'x-content-type-options': 'nosniff',
    'referrer-policy': 'no-referrer',
};

function pick(headers: IncomingHttpHeaders, allowed: RegExp): IncomingHttpHeaders {
    return Object.fromEntries(Object.entries(headers).filter(([name]) => allowed.test(name)));
}

export function headersForAgent(fromClient: IncomingHttpHeaders): IncomingHttpHeaders {
    return pick(fromClient, TO_AGENT);
}

export function headersForClient(
    fromAgent: IncomingHttpHeaders,
    fromClient: IncomingHttpHeaders,
    deviceBase: string,
): IncomingHttpHeaders {
    const headers: IncomingHttpHeaders = {
        'cache-control': 'private, no-cache',
        ...pick(fromAgent, TO_CLIENT),
        ...INERT_CONTENT,
    };
    // A phone's URL cache would keep the answer on disk together with its request, token included.
    if (fromClient['cache-control']?.includes('no-store')) {
        headers['cache-control'] = `no-store, ${headers['cache-control']}`;
    }
    // The web app's policy trusts any script of its own origin.
    if (/(java|ecma|j|live)script/i.test(headers['content-type'] ?? '')) headers['content-type'] = 'text/plain';

    const { location } = fromAgent;
    if (location?.startsWith(deviceBase) && /^(\/[\w-][\w.-]*)+$/.test(location)) headers.location = location;
    return headers;
}
