import { ApiError, UPLOAD_HEADERS, type ErrorCode } from '@nfa/common';
import { RELAY_HEADERS } from '@nfa/common/server/relayHeaders';
import { ERRORS, EVENTS, Server, TUS_RESUMABLE, type CancellationContext, type ServerOptions } from '@tus/server';
import type { Request, RequestHandler } from 'express';
import type { UploadParts } from './parts.ts';
import { parseUploadFields } from './publish.ts';
import { ResumableStore } from './resumableStore.ts';
import { asPreferred, prefers } from './slowWork.ts';

export const RESUMABLE_ROUTE = '/uploads';

/** How long a PATCH may go on once a newer request wants its upload. Its sender has usually lost the connection. */
const HAND_OVER_MS = 50;

/** tus answers a wrong offset with 409 too, so the code is what tells it from a taken name. */
const CODES: Record<number, ErrorCode> = {
    409: 'precondition_failed',
    412: 'precondition_failed',
    413: 'too_large',
    500: 'internal',
};

type TusRequest = Parameters<NonNullable<ServerOptions['onIncomingRequest']>>[0];

function expressRequestOf(request: TusRequest): Request<{ id: string }> {
    return request.runtime?.node?.req as Request<{ id: string }>;
}

function idOf(request: TusRequest): string {
    return expressRequestOf(request).params.id;
}

function tellOffset(request: TusRequest, { offset }: { offset: number }): void {
    expressRequestOf(request).res?.set('Upload-Offset', String(offset));
}

/** The library refuses with a line of text, where this API gives a code and a message. */
class TusServer extends Server {
    override write(_context: CancellationContext, headers: Headers, status: number, text = ''): Promise<Response> {
        const code = CODES[status] ?? 'invalid';
        return Promise.resolve(Response.json(new ApiError(code, text.trim()), { status, headers }));
    }
}

export function resumableHandler(parts: UploadParts): RequestHandler {
    const store = new ResumableStore(parts);
    const server = new TusServer({
        path: RESUMABLE_ROUTE,
        datastore: store,
        lockDrainTimeout: HAND_OVER_MS,
        allowedOrigins: [],
        generateUrl: (request, { path, id }) => `${request.headers.get(RELAY_HEADERS.deviceBase) ?? ''}${path}/${id}`,
        getFileIdFromRequest: idOf,

        namingFunction(request, metadata) {
            const size = Number(request.headers.get('Upload-Length'));
            return store.idFor(parseUploadFields(metadata), size, prefers(expressRequestOf(request), 'resume'));
        },

        async onIncomingRequest(request, id) {
            await parts.share.assertAvailable();
            if (request.method === 'PATCH') await store.assertNotMismatched(id);
        },

        async onUploadFinish(request, { id }) {
            const path = await asPreferred(expressRequestOf(request), store.finish(id));
            return path ? { headers: { [UPLOAD_HEADERS.storedAt]: encodeURIComponent(path) } } : { status_code: 202 };
        },

        async onResponseError(request, error) {
            // The agent's own errors go to its one error handler.
            if (!('status_code' in error)) throw error;
            if (error === ERRORS.INVALID_OFFSET) tellOffset(request, await store.getUpload(idOf(request)));
            return undefined;
        },
    });
    server.on(EVENTS.POST_CREATE, tellOffset);

    return async (request, response) => {
        response.set('Tus-Resumable', TUS_RESUMABLE);
        try {
            await server.handle(request, response);
        } finally {
            // After a refusal the library stops reading, and the rest of the body would block the connection.
            request.removeAllListeners('data').resume();
        }
    };
}
