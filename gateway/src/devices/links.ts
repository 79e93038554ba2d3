import { randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';
import type { Records } from '../records.ts';

export interface Link {
    /** New each time, so that linking again revives no ticket. */
    id: string;
    accountId: string;
    deviceId: string;
    /** Of the admin password that made this link. */
    passwordId: string;
    linkedAt: number;
}

/** Which account may reach which device, held in memory so that no request waits for the database. */
export class Links extends EventEmitter<{ ended: [] }> {
    readonly #records: Records;
    readonly #byDevice: Map<string, Link[]>;

    private constructor(records: Records, stored: Link[]) {
        super();
        this.#records = records;
        this.#byDevice = Map.groupBy(stored, (link) => link.deviceId);
    }

    static async load(records: Records): Promise<Links> {
        return new Links(records, await records.select<Link>('SELECT * FROM links'));
    }

    to(deviceId: string): Link[] {
        return this.#byDevice.get(deviceId) ?? [];
    }

    find(accountId: string, deviceId: string): Link | undefined {
        return this.to(deviceId).find((link) => link.accountId === accountId);
    }

    /** Linking twice changes nothing. */
    async add(accountId: string, deviceId: string, passwordId: string): Promise<void> {
        const link = { id: randomUUID(), accountId, deviceId, passwordId, linkedAt: Date.now() };
        const added = await this.#records.change(
            'INSERT INTO links VALUES ($1, $2, $3, $4, $5) ON CONFLICT DO NOTHING',
            link.id,
            accountId,
            deviceId,
            passwordId,
            link.linkedAt,
        );
        if (added) this.#byDevice.set(deviceId, [...this.to(deviceId), link]);
    }

    async remove(link: Link): Promise<void> {
        await this.#records.change('DELETE FROM links WHERE id = $1', link.id);
        const others = this.to(link.deviceId).filter((other) => other !== link);
        this.#byDevice.set(link.deviceId, others);
        this.emit('ended');
    }
}
