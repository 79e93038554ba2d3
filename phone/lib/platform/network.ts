import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';

/** `metered` is mobile data or any link that the system marks so. Other Wi-Fi, and Ethernet, are `wifi`. */
export type NetworkKind = 'offline' | 'metered' | 'wifi' | 'unknown';

export interface Network {
    current(): Promise<NetworkKind>;
    watch(onChange: (kind: NetworkKind) => void): void;
}

// By default netinfo keeps calling a third party's server.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** iOS reports a hotspot as plain Wi-Fi, but an iPhone's gives itself away by its small, fixed range of addresses. */
function isIphoneHotspot({ details }: NetInfoState): boolean {
    if (!details || !('subnet' in details)) return false;
    return details.subnet === '255.255.255.240' && String(details.ipAddress).startsWith('172.20.10.');
}

function networkKindOf(state: NetInfoState): NetworkKind {
    const type: string = state.type;
    if (state.isConnected === false) return 'offline';
    if (type === 'cellular' || state.details?.isConnectionExpensive || isIphoneHotspot(state)) return 'metered';
    return type === 'wifi' || type === 'ethernet' ? 'wifi' : 'unknown';
}

export const network: Network = {
    current: async () => networkKindOf(await NetInfo.refresh()),
    watch: (onChange) => void NetInfo.addEventListener((state) => onChange(networkKindOf(state))),
};
