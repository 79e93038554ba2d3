import { z } from 'zod';

const ADDRESS = /^(https?):\/\/(\[[\da-f:]+\]|[\p{L}\d.-]+)(:\d{1,5})?\/*$/u;
const LOOPBACK_HOST = /^(localhost|127(\.\d{1,3}){3}|\[::1\])$/;

function isEncryptedOrLocal(address: string): boolean {
    const [, scheme, host = ''] = ADDRESS.exec(address) ?? [];
    return scheme !== 'http' || LOOPBACK_HOST.test(host);
}

/** A gateway's origin. Without a scheme, it is taken as HTTPS. */
export const gatewayOriginSchema = z
    .string('Enter the server address')
    .trim()
    .toLowerCase()
    .min(1, 'Enter the server address')
    .overwrite((address) => (address.includes('://') ? address : `https://${address}`))
    .regex(ADDRESS, 'Enter a server address such as https://files.example.org')
    .overwrite((address) => address.replace(/\/+$/, ''));

/** Passwords and files cross this link, so plain HTTP is allowed only where it never leaves the machine. */
export const secureGatewayOriginSchema = gatewayOriginSchema.refine(
    isEncryptedOrLocal,
    'The server address must start with https://',
);
