import type { Duplex } from 'node:stream';
import type { Log } from '@nfa/common/server/log';
import { parseJson } from '@nfa/common/server/parseJson';
import { gatewayMessageSchema, TUNNEL, type AgentMessage, type Greeting } from '@nfa/common/server/tunnelProtocol';
import type { WebSocket } from 'ws';
import { DataSockets } from './dataSockets.ts';
import { dial, redialDelayMs } from './dial.ts';
import { explainDialError, explainDialStatus, REPLACED } from './dialFailures.ts';

export interface TunnelOptions {
    gatewayUrl: string;
    secret: string;
    greeting: Greeting;
    log: Log;
    checkPassword: (password: string) => Promise<boolean>;
    /** Takes each connection on which the gateway will send HTTP requests. */
    serve: (connection: Duplex) => void;
    onFirstConnect: () => void;
}

/** Stays connected to the gateway until disposed of, and names each cause of an outage once. */
export class Tunnel implements Disposable {
    readonly #options: TunnelOptions;
    readonly #reportedCauses = new Set<string>();
    #hangUp: () => void;
    #failures = 0;
    #hasConnected = false;

    constructor(options: TunnelOptions) {
        this.#options = options;
        this.#hangUp = this.#connect();
    }

    [Symbol.dispose](): void {
        this.#hangUp();
    }

    #connect(): () => void {
        const { gatewayUrl, secret, greeting, serve } = this.#options;
        const dataSockets = new DataSockets(gatewayUrl, serve);
        const control = dial(gatewayUrl + TUNNEL.controlPath, secret, {
            [TUNNEL.greetingHeader]: encodeURIComponent(JSON.stringify(greeting)),
        });

        control.on('message', (text: Buffer) => {
            // A newer gateway's other messages are passed over.
            const message = parseJson(gatewayMessageSchema, text.toString());
            if (message?.type === 'resizePool') dataSockets.resize(message.size);
            if (message?.type === 'checkPassword') this.#checkPassword(control, message.checkId, message.password);
            if (message?.type === 'welcome') {
                dataSockets.start(message.poolKey);
                this.#noteConnected();
            }
        });

        let cause: string | undefined;
        control.once('error', (error) => (cause ??= explainDialError(error)));
        control.once('unexpected-response', (_request, { statusCode }) => {
            cause = explainDialStatus(statusCode);
            control.terminate();
        });
        const redial = (code: number): void => {
            if (code === TUNNEL.replacedCloseCode) this.#redial(REPLACED, redialDelayMs(Infinity));
            else this.#redial(cause ?? 'the connection was lost', redialDelayMs(this.#failures++));
        };
        control.once('close', () => dataSockets.close()).once('close', redial);

        return () => {
            control.off('close', redial).terminate();
            dataSockets.close();
        };
    }

    #checkPassword(control: WebSocket, checkId: number, password: string): void {
        const { checkPassword, log } = this.#options;
        checkPassword(password)
            .then((correct): AgentMessage => ({ type: 'passwordChecked', checkId, correct }))
            .then((answer) => control.send(JSON.stringify(answer)))
            .catch((error) => log.error('The admin password could not be checked', error));
    }

    #noteConnected(): void {
        if (this.#hasConnected) this.#options.log.info('Connected to the gateway again');
        else this.#options.onFirstConnect();
        this.#hasConnected = true;
        this.#failures = 0;
        this.#reportedCauses.clear();
    }

    #redial(cause: string, delayMs: number): void {
        const { gatewayUrl, log } = this.#options;
        if (!this.#reportedCauses.has(cause)) {
            log.warn(`Cannot reach the gateway at ${gatewayUrl}: ${cause}. Trying again until it answers.`);
        }
        this.#reportedCauses.add(cause);
        const timer = setTimeout(() => (this.#hangUp = this.#connect()), delayMs);
        this.#hangUp = () => clearTimeout(timer);
    }
}
