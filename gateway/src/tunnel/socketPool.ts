import type { Duplex } from 'node:stream';
import type { ApiError } from '@nfa/common';
import { TUNNEL } from '@nfa/common/server/tunnelProtocol';
import { GATEWAY_LIMITS, MINUTE_MS, SECOND_MS } from '../limits.ts';
import { deviceBusy, deviceUnreachable } from './refusals.ts';

/** Bulk requests can hold a socket for long, or come by the hundred. Quick ones pass them in the queue. */
export type Lane = 'quick' | 'bulk';

type Waiter = (outcome: Duplex | ApiError) => void;

const IDLE_SIZE = 2;
const WARM_SIZE = 32;
/** Asked for ahead of need. At the largest size, these are left to quick requests. */
const SPARE = 8;
const STAYS_WARM_MS = 5 * MINUTE_MS;
const SHRINK_CHECK_MS = 5 * SECOND_MS;

/** The data sockets of one agent. Only the agent can open one, so the pool tells it how many to keep. */
export class SocketPool {
    readonly #askForSize: (size: number) => void;
    readonly #busy = new Set<Duplex>();
    readonly #waiting: Record<Lane, Set<Waiter>> = { quick: new Set(), bulk: new Set() };
    readonly #shrinkTimer = setInterval(() => this.#shrink(), SHRINK_CHECK_MS);
    /** The last one used is taken first, since its TCP window is already open. */
    #free: Duplex[] = [];
    #size = 0;
    #warmUntil = 0;

    constructor(askForSize: (size: number) => void) {
        this.#askForSize = askForSize;
    }

    standBy(): void {
        this.#resize(this.#neededSize());
    }

    warm(): void {
        this.#warmUntil = Date.now() + STAYS_WARM_MS;
        this.#resize(Math.max(this.#size, this.#neededSize()));
    }

    add(socket: Duplex): void {
        if (this.#busy.size + this.#free.length >= this.#size) return void socket.destroy();
        socket.on('error', () => socket.destroy());
        socket.once('close', () => {
            this.#busy.delete(socket);
            this.#free = this.#free.filter((other) => other !== socket);
            this.#serveWaiting();
        });
        // Node's HTTP client says so once a request and its answer have both passed whole.
        socket.on('free', () => this.release(socket));
        this.release(socket);
    }

    acquire(lane: Lane): Promise<Duplex> {
        return new Promise((resolve, reject) => {
            const queue = this.#waiting[lane];
            if (queue.size >= GATEWAY_LIMITS.waitingRequestsPerDevice) return reject(deviceBusy());
            const giveUp = (): void => waiter(this.#busy.size > 0 ? deviceBusy() : deviceUnreachable());
            const timer = setTimeout(giveUp, GATEWAY_LIMITS.waitMs);
            const waiter: Waiter = (outcome) => {
                clearTimeout(timer);
                queue.delete(waiter);
                if (outcome instanceof Error) reject(outcome);
                else resolve(outcome);
            };
            queue.add(waiter);
            this.warm();
            this.#serveWaiting();
        });
    }

    release(socket: Duplex): void {
        this.#busy.delete(socket);
        if (!socket.destroyed) this.#free.push(socket);
        this.#serveWaiting();
    }

    close(): void {
        clearInterval(this.#shrinkTimer);
        for (const waiter of [...this.#waiting.quick, ...this.#waiting.bulk]) waiter(deviceUnreachable());
        for (const socket of [...this.#busy, ...this.#free]) socket.destroy();
    }

    #serveWaiting(): void {
        this.#serve(this.#waiting.quick, TUNNEL.maxDataSockets);
        this.#serve(this.#waiting.bulk, TUNNEL.maxDataSockets - SPARE);
    }

    #serve(queue: Set<Waiter>, busyLimit: number): void {
        for (const waiter of queue) {
            const socket = this.#busy.size < busyLimit && this.#free.pop();
            if (!socket) return;
            this.#busy.add(socket);
            waiter(socket);
        }
    }

    #neededSize(): number {
        const demand = this.#busy.size + this.#waiting.quick.size + this.#waiting.bulk.size;
        if (demand === 0 && Date.now() > this.#warmUntil) return IDLE_SIZE;
        const withSpare = (Math.ceil(demand / SPARE) + 1) * SPARE;
        return Math.min(Math.max(WARM_SIZE, withSpare), TUNNEL.maxDataSockets);
    }

    #resize(size: number): void {
        if (size !== this.#size) this.#askForSize(size);
        this.#size = size;
    }

    #shrink(): void {
        this.#resize(Math.min(this.#size, this.#neededSize()));
        const surplus = this.#busy.size + this.#free.length - this.#size;
        for (const socket of this.#free.splice(0, surplus)) socket.destroy();
    }
}
