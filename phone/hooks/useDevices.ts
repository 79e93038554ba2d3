import type { Device } from '@nfa/common';
import { DEVICES } from '@/lib/services/devices';
import { useDeviceId } from './useDeviceId';
import { useRemote, type Remote } from './useRemote';

export function useDevices(): Remote<Device[]> {
    return useRemote(DEVICES);
}

/** The device whose tabs this screen is in, once the list of devices is known. */
export function useDevice(): Device | undefined {
    const deviceId = useDeviceId();
    return useDevices().data?.find(({ id }) => id === deviceId);
}
