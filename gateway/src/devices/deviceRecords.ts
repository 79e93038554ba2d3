import { supportsMediaLibrary, type Device } from '@nfa/common';
import type { Records } from '../records.ts';
import type { Services } from '../services.ts';
import type { Tunnel } from '../tunnel/tunnel.ts';

type DeviceRow = Pick<Device, 'id' | 'name' | 'model' | 'firmware'> & { lastSeen: number; linkedAt: number };

/** Keeps what the device list shows while the device is offline. */
export async function rememberDevice(records: Records, { deviceId, greeting }: Tunnel): Promise<void> {
    await records.change(
        `INSERT INTO devices VALUES ($1, $2, $3, $4, $5)
         ON CONFLICT (id) DO UPDATE SET name = $2, model = $3, firmware = $4, lastSeen = $5`,
        deviceId,
        greeting.name,
        greeting.model,
        greeting.firmware,
        Date.now(),
    );
}

export async function devicesOf({ records, tunnels }: Services, accountId: string): Promise<Device[]> {
    const rows = await records.select<DeviceRow>(
        `SELECT devices.*, linkedAt FROM links JOIN devices ON devices.id = deviceId
         WHERE accountId = $1 ORDER BY linkedAt`,
        accountId,
    );
    return rows.map((row) => {
        const online = tunnels.to(row.id) !== undefined;
        return {
            ...row,
            online,
            lastSeen: new Date(online ? Date.now() : row.lastSeen).toISOString(),
            mediaLibrarySupported: supportsMediaLibrary(row.model, row.firmware),
            linkedAt: new Date(row.linkedAt).toISOString(),
        };
    });
}
