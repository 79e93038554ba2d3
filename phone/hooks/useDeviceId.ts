import { createContext, use } from 'react';

export const DeviceIdContext = createContext<string | null>(null);

/** The device whose tabs this screen is in. */
export function useDeviceId(): string {
    const deviceId = use(DeviceIdContext);
    if (deviceId === null) throw new Error('This screen must be inside a device');
    return deviceId;
}
