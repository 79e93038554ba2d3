export interface GatewayAddress {
    initial: string;
    isChangeable: boolean;
}

export const gatewayAddress: GatewayAddress = {
    initial: process.env.EXPO_PUBLIC_GATEWAY_URL ?? '',
    isChangeable: true,
};
