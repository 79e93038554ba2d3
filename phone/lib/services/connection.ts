import { createStore } from 'zustand/vanilla';
import { onForeground } from '@/lib/platform/foreground';
import { network, type NetworkKind } from '@/lib/platform/network';

/** Which link of the chain from phone to device is broken. */
export type Outage = 'offline' | 'gateway_down' | 'device_unreachable';

export interface Connection {
    network: NetworkKind;
    /** Both as the latest requests found them. */
    isGatewayDown: boolean;
    unreachableDeviceIds: readonly string[];
}

export const connectionStore = createStore<Connection>(() => ({
    network: 'unknown',
    isGatewayDown: false,
    unreachableDeviceIds: [],
}));

function setNetwork(kind: NetworkKind): void {
    if (kind !== connectionStore.getState().network) connectionStore.setState({ network: kind });
}

/** Asks the system again: iOS reports no change that happens while the app is in the background. */
export async function recheckNetwork(): Promise<void> {
    setNetwork(await network.current());
}

export function watchNetwork(): void {
    network.watch(setNetwork);
    onForeground(() => void recheckNetwork());
}

export function outageOf(connection: Connection, deviceId?: string): Outage | null {
    if (connection.network === 'offline') return 'offline';
    if (connection.isGatewayDown) return 'gateway_down';
    return deviceId && connection.unreachableDeviceIds.includes(deviceId) ? 'device_unreachable' : null;
}

/** Records how far a request came. */
export function noteReach(deviceId: string | undefined, outage: Outage | null): void {
    if (outage === 'offline') return;
    const { isGatewayDown, unreachableDeviceIds } = connectionStore.getState();
    if (isGatewayDown !== (outage === 'gateway_down')) connectionStore.setState({ isGatewayDown: !isGatewayDown });
    if (!deviceId || outage === 'gateway_down' || unreachableDeviceIds.includes(deviceId) === (outage !== null)) return;
    const others = unreachableDeviceIds.filter((id) => id !== deviceId);
    connectionStore.setState({ unreachableDeviceIds: outage ? [...others, deviceId] : others });
}

/** Calls back whenever a request that failed is worth trying again at once. Returns the way to stop. */
export function onReconnect(listener: () => void): () => void {
    return connectionStore.subscribe((now, before) => {
        const hasNewNetwork = now.network !== before.network && now.network !== 'offline';
        const isGatewayBack = before.isGatewayDown && !now.isGatewayDown;
        const isDeviceBack = now.unreachableDeviceIds.length < before.unreachableDeviceIds.length;
        if (hasNewNetwork || isGatewayBack || isDeviceBack) listener();
    });
}
