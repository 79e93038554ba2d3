import { useStore } from 'zustand';
import { connectionStore, outageOf, type Connection, type Outage } from '@/lib/services/connection';

export function useNetwork(): Connection['network'] {
    return useStore(connectionStore, ({ network }) => network);
}

/** What stands between the phone and this device, or null when nothing is known to. */
export function useOutage(deviceId?: string): Outage | null {
    return useStore(connectionStore, (connection) => outageOf(connection, deviceId));
}
