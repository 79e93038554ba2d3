import { ApiError } from '@nfa/common';
import { TUNNEL } from '@nfa/common/server/tunnelProtocol';
import type { WebSocket } from 'ws';
import { rememberDevice } from '../devices/deviceRecords.ts';
import type { Links } from '../devices/links.ts';
import { GATEWAY_LIMITS } from '../limits.ts';
import { log } from '../log.ts';
import type { Records } from '../records.ts';
import { Tunnel, type CallingAgent } from './tunnel.ts';

/** The agents that are online. Anyone can run one, so until it is linked it gets one socket and no record. */
export class Tunnels implements AsyncDisposable {
    readonly #records: Records;
    readonly #links: Links;
    readonly #byDevice = new Map<string, Tunnel>();
    readonly #byPoolKey = new Map<string, Tunnel>();

    constructor(records: Records, links: Links) {
        this.#records = records;
        this.#links = links;
    }

    to(deviceId: string): Tunnel | undefined {
        return this.#byDevice.get(deviceId);
    }

    withPoolKey(poolKey: string): Tunnel | undefined {
        return this.#byPoolKey.get(poolKey);
    }

    assertRoomFor(agent: CallingAgent): void {
        if (this.#isLinked(agent) || this.to(agent.deviceId)) return;
        const unlinked = [...this.#byDevice.values()].filter((tunnel) => !this.#isLinked(tunnel));
        const neighbours = unlinked.filter(({ address }) => address === agent.address);
        if (
            unlinked.length >= GATEWAY_LIMITS.unlinkedAgents ||
            neighbours.length >= GATEWAY_LIMITS.unlinkedAgentsPerAddress
        ) {
            throw new ApiError('rate_limited', 'Too many devices are waiting to be linked');
        }
    }

    /** Takes the place of the device's earlier tunnel, whose death the agent may have seen first. */
    open(control: WebSocket, agent: CallingAgent): void {
        const earlier = this.to(agent.deviceId);
        if (earlier) void this.#close(earlier, TUNNEL.replacedCloseCode);

        const tunnel = new Tunnel(control, agent);
        this.#byDevice.set(tunnel.deviceId, tunnel);
        this.#byPoolKey.set(tunnel.poolKey, tunnel);
        control.once('close', () => void this.#close(tunnel));
        void this.#updateRecords(tunnel).then(() => {
            tunnel.welcome();
            if (this.#isLinked(tunnel)) tunnel.pool.standBy();
        });
    }

    async [Symbol.asyncDispose](): Promise<void> {
        await Promise.all([...this.#byDevice.values()].map((tunnel) => this.#close(tunnel)));
    }

    async #close(tunnel: Tunnel, code?: number): Promise<void> {
        if (!this.#byPoolKey.delete(tunnel.poolKey)) return;
        this.#byDevice.delete(tunnel.deviceId);
        tunnel.close(code);
        await this.#updateRecords(tunnel);
    }

    async #updateRecords(tunnel: Tunnel): Promise<void> {
        if (!this.#isLinked(tunnel)) return;
        const outdated = this.#links.to(tunnel.deviceId).filter((link) => !tunnel.honours(link));
        await Promise.all([
            rememberDevice(this.#records, tunnel),
            ...outdated.map((link) => this.#links.remove(link)),
        ]).catch((error) => log.warn(`The record of ${tunnel.deviceId} could not be stored`, error));
    }

    #isLinked({ deviceId }: CallingAgent): boolean {
        return this.#links.to(deviceId).length > 0;
    }
}
