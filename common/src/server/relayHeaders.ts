/** What the gateway tells the agent about a relayed request. A client can set none of them. */
export const RELAY_HEADERS = {
    /** The public prefix of this device's routes, such as `/devices/ABCD-…`. */
    deviceBase: 'x-relay-device-base',
    /** With `GET /playback`: the public prefix, ticket included, under which that one file can be read. */
    streamBase: 'x-relay-stream-base',
} as const;
