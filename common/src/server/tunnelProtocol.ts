import { hash } from 'node:crypto';
import { z } from 'zod';
import { KIB, MIB } from '../limits.ts';
import { formatDeviceId } from '../rules/deviceId.ts';

export const TUNNEL = {
    /** One for each agent, opened with the device's secret. It carries the messages below. */
    controlPath: '/tunnel/v1/control',
    /** A pool for each agent, opened with the key from `welcome`. Each carries plain HTTP/1.1. */
    dataPath: '/tunnel/v1/data',
    /** Holds the agent's greeting, as URI-encoded JSON. */
    greetingHeader: 'x-device-greeting',
    /** Closes a control socket whose place another one with the same secret has taken. */
    replacedCloseCode: 4000,
    maxDataSockets: 256,
    maxControlMessageBytes: 16 * KIB,
    maxDataMessageBytes: MIB,
} as const;

export const deviceLabelSchema = z
    .string()
    .trim()
    .regex(/^\P{Cc}{1,100}$/u, 'Use 1 to 100 characters on one line');

export const greetingSchema = z.object({
    name: deviceLabelSchema,
    model: deviceLabelSchema,
    firmware: deviceLabelSchema,
    /** Random, and replaced together with the admin password. Links made under another one are void. */
    passwordId: z.string().min(1).max(100),
});

export const gatewayMessageSchema = z.discriminatedUnion('type', [
    z.object({ type: z.literal('welcome'), poolKey: z.base64url() }),
    z.object({ type: z.literal('resizePool'), size: z.int().min(0).max(TUNNEL.maxDataSockets) }),
    z.object({ type: z.literal('checkPassword'), checkId: z.int(), password: z.string() }),
]);

export const agentMessageSchema = z.object({
    type: z.literal('passwordChecked'),
    checkId: z.int(),
    correct: z.boolean(),
});

export type Greeting = z.infer<typeof greetingSchema>;
export type GatewayMessage = z.infer<typeof gatewayMessageSchema>;
export type AgentMessage = z.infer<typeof agentMessageSchema>;

/** Has no 0, O, 1 or I. */
const ID_ALPHABET = 'ABCDEFGHJKLMNPQRSTUVWXYZ23456789';

/** 80 bits of the secret's hash, so that only the secret's holder can connect under the id. */
export function deviceIdOf(secret: string): string {
    const digest = hash('sha256', secret, 'buffer').subarray(0, 16);
    return formatDeviceId(Array.from(digest, (byte) => ID_ALPHABET[byte % ID_ALPHABET.length]).join(''));
}
