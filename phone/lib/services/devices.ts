import type { Device, LinkDevice } from '@nfa/common';
import { askGateway } from './api/askGateway';
import { send, type Endpoint } from './api/client';
import { Failure } from './api/failure';
import { backupEngine } from './backup/startBackup';

export const DEVICES: Endpoint = { route: '/devices' };

export async function linkDevice(link: LinkDevice, signal: AbortSignal): Promise<void> {
    await askGateway({ ...DEVICES, method: 'POST', data: link, signal }).catch((error: unknown) => {
        const { code, message } = Failure.from(error);
        if (code === 'wrong_admin_password') throw new Failure(code, message, { fields: { adminPassword: message } });
        if (code !== 'device_unreachable') throw error;
        throw new Failure(code, `${message}. Check the id, and that the device is switched on and online.`);
    });
}

export async function unlinkDevice(deviceId: string): Promise<void> {
    await askGateway({ route: `${DEVICES.route}/${deviceId}`, method: 'DELETE' }).catch((error: unknown) => {
        // The gateway's answer for a device that is already unlinked.
        if (Failure.from(error).code !== 'device_unreachable') throw error;
    });
    await (await backupEngine())?.stopSendingTo(deviceId);
}

/** False also when the server cannot say. */
export function isKnownToBeUnlinked(deviceId: string): Promise<boolean> {
    return send<Device[]>(DEVICES)
        .then(({ data }) => !data.some(({ id }) => id === deviceId))
        .catch(() => false);
}
