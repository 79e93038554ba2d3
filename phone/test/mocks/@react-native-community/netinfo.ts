const NETWORKS = {
    wifi: { type: 'wifi', isConnected: true, details: { isConnectionExpensive: false } },
    cellular: { type: 'cellular', isConnected: true, details: { isConnectionExpensive: true } },
    offline: { type: 'none', isConnected: false, details: null },
};

export type Network = keyof typeof NETWORKS | { type: string; isConnected: boolean | null; details: object | null };

const listeners = new Set<(state: object) => void>();
let state: Exclude<Network, string> = NETWORKS.wifi;

/** Takes a name, or a whole state as the library reports it. */
export function setNetwork(network: Network) {
    state = typeof network === 'string' ? NETWORKS[network] : network;
    listeners.forEach((listener) => listener(state));
}

export const isOffline = () => state.isConnected === false;

export function resetMock() {
    listeners.clear();
    state = NETWORKS.wifi;
}

export default {
    configure: jest.fn(),
    refresh: async () => state,
    addEventListener(listener) {
        listeners.add(listener);
        listener(state);
        return () => listeners.delete(listener);
    },
};
