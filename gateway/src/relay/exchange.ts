import http, { type IncomingMessage, type RequestOptions } from 'node:http';
import type { Duplex } from 'node:stream';
import { freeSpentBuffer } from '@nfa/common/server/spentBuffers';
import type { Request, Response } from 'express';
import { hasBody } from '../http/bodies.ts';
import { headersForClient } from './headers.ts';

export interface Exchange {
    request: Request;
    response: Response;
    toAgent: Pick<RequestOptions, 'method' | 'path' | 'headers'>;
    deviceBase: string;
}

/** A 401 would sign the user out, which is not for a device to decide. */
function isRelayable(status: number): boolean {
    return status >= 200 && status < 600 && status !== 401;
}

function pipeAndFree(answer: IncomingMessage, response: Response): void {
    answer.on('data', (chunk: Buffer) => {
        if (!response.write(chunk, (error) => error || freeSpentBuffer(chunk))) answer.pause();
    });
    response.on('drain', () => answer.resume());
    answer.once('end', () => response.end());
}

/** Passes one request and its answer over one tunnel socket. Tells whether an answer began. */
export function runExchange(socket: Duplex, { request, response, toAgent, deviceBase }: Exchange): Promise<boolean> {
    return new Promise((resolve) => {
        const outgoing = http.request({ ...toAgent, createConnection: () => socket });
        // Closing the socket is what tells the agent to stop. After a whole exchange, this does nothing.
        const abandon = (): void => void outgoing.destroy();

        function passOn(answer: IncomingMessage): void {
            const { statusCode = 0 } = answer;
            if (!isRelayable(statusCode)) return abandon();
            resolve(true);
            response.writeHead(statusCode, headersForClient(answer.headers, request.headers, deviceBase));
            // A cut answer must not look complete.
            answer.once('error', () => response.destroy());
            pipeAndFree(answer, response);
        }

        outgoing.once('response', passOn);
        outgoing.on('error', () => resolve(false));
        outgoing.once('close', () => {
            response.off('close', abandon);
            request.unpipe(outgoing).resume();
            resolve(false);
        });
        response.once('close', abandon);

        // The headers go ahead of a body, since the agent may refuse it by its length alone.
        if (hasBody(request)) request.pipe(outgoing).flushHeaders();
        else outgoing.end();
    });
}
