import { network } from '../network';

const BINDING_REFUSED = /EPERM|No available WiFi/;

/**
 * Starts a react-native-blob-util request with its `wifiOnly` option. On Android that binds the socket to the Wi-Fi
 * network, which a VPN forbids and Ethernet lacks; there the request goes unbound, if the link is still not metered.
 */
export async function withWifiBinding<Result>(
    wifiOnly: boolean,
    request: (wifiOnly: boolean) => Promise<Result>,
): Promise<Result> {
    try {
        return await request(wifiOnly);
    } catch (error) {
        if (wifiOnly && BINDING_REFUSED.test(String(error)) && (await network.current()) === 'wifi') {
            return request(false);
        }
        throw error;
    }
}
