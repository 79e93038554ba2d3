import type { GatewayAddress } from './gatewayAddress';

export const gatewayAddress: GatewayAddress = { initial: window.location.origin, isChangeable: false };
