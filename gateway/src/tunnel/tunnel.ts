import { REQUEST_TIMEOUT_MS } from '@nfa/common';
import { parseJson } from '@nfa/common/server/parseJson';
import { randomSecret } from '@nfa/common/server/secrets';
import { agentMessageSchema, type GatewayMessage, type Greeting } from '@nfa/common/server/tunnelProtocol';
import type { WebSocket } from 'ws';
import type { Link } from '../devices/links.ts';
import { deviceUnreachable } from './refusals.ts';
import { SocketPool } from './socketPool.ts';

export interface CallingAgent {
    deviceId: string;
    address: string;
    greeting: Greeting;
}

/** One connected agent: its control socket, and the pool that lives and dies with it. */
export class Tunnel {
    readonly deviceId: string;
    readonly address: string;
    readonly greeting: Greeting;
    readonly poolKey = randomSecret();
    readonly pool = new SocketPool((size) => this.#send({ type: 'resizePool', size }));
    readonly #control: WebSocket;
    /** Each is called with the agent's verdict, or with nothing when none will come. */
    readonly #passwordChecks = new Map<number, (correct?: boolean) => void>();
    #lastCheckId = 0;

    constructor(control: WebSocket, { deviceId, address, greeting }: CallingAgent) {
        this.deviceId = deviceId;
        this.address = address;
        this.greeting = greeting;
        this.#control = control;
        control.on('message', (text: Buffer) => {
            const message = parseJson(agentMessageSchema, text.toString());
            if (message) this.#passwordChecks.get(message.checkId)?.(message.correct);
        });
    }

    welcome(): void {
        this.#send({ type: 'welcome', poolKey: this.poolKey });
    }

    /** Whether the link was made with the admin password that the device has now. */
    honours(link: Link): boolean {
        return link.passwordId === this.greeting.passwordId;
    }

    /** This is no HTTP route of the agent, so no client's request can be steered to it. */
    checkPassword(password: string): Promise<boolean> {
        const checkId = ++this.#lastCheckId;
        return new Promise((resolve, reject) => {
            const settle = (correct?: boolean): void => {
                clearTimeout(timer);
                this.#passwordChecks.delete(checkId);
                if (correct === undefined) reject(deviceUnreachable());
                else resolve(correct);
            };
            const timer = setTimeout(settle, REQUEST_TIMEOUT_MS);
            this.#passwordChecks.set(checkId, settle);
            this.#send({ type: 'checkPassword', checkId, password });
        });
    }

    close(code?: number): void {
        this.#control.close(code);
        this.pool.close();
        for (const settle of this.#passwordChecks.values()) settle();
    }

    #send(message: GatewayMessage): void {
        this.#control.send(JSON.stringify(message));
    }
}
