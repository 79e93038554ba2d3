import type { Duplex } from 'node:stream';
import { TUNNEL } from '@nfa/common/server/tunnelProtocol';
import { toByteStream } from '@nfa/common/server/tunnelSocket';
import type { WebSocket } from 'ws';
import { dial, redialDelayMs } from './dial.ts';

/** Keeps as many data sockets open as the gateway has asked for, during the life of one control socket. */
export class DataSockets {
    readonly #url: string;
    readonly #serve: (connection: Duplex) => void;
    /** Open, opening, or holding a place until it is time to redial. */
    readonly #sockets = new Set<WebSocket>();
    #poolKey: string | undefined;
    #size = 0;
    #failures = 0;

    constructor(gatewayUrl: string, serve: (connection: Duplex) => void) {
        this.#url = gatewayUrl + TUNNEL.dataPath;
        this.#serve = serve;
    }

    start(poolKey: string): void {
        this.#poolKey = poolKey;
        this.#fill();
    }

    /** The gateway closes any surplus, since only it knows which sockets are free. */
    resize(size: number): void {
        this.#size = size;
        this.#fill();
    }

    close(): void {
        this.#size = 0;
        for (const socket of this.#sockets) socket.terminate();
    }

    #fill(): void {
        while (this.#poolKey && this.#sockets.size < this.#size) this.#sockets.add(this.#open(this.#poolKey));
    }

    #open(poolKey: string): WebSocket {
        const socket = dial(this.#url, poolKey);
        const failuresBefore = this.#failures;
        let wasUsed = false;
        socket.once('open', () => {
            this.#failures = 0;
            this.#serve(toByteStream(socket));
        });
        socket.once('message', () => (wasUsed = true));
        socket.once('error', () => (this.#failures = failuresBefore + 1));
        socket.once('close', () => {
            // A used socket closes whenever a client hangs up, which is no reason to hold back.
            const delayMs = wasUsed ? 0 : redialDelayMs(this.#failures);
            setTimeout(() => {
                this.#sockets.delete(socket);
                this.#fill();
            }, delayMs).unref();
        });
        return socket;
    }
}
