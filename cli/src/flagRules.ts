import { statSync } from 'node:fs';
import { resolve } from 'node:path';
import { secureGatewayOriginSchema, typedPasswordSchema } from '@nfa/common';
import { StartupError } from '@nfa/common/server/systemErrors';
import { deviceLabelSchema } from '@nfa/common/server/tunnelProtocol';
import { z } from 'zod';

function isFolder(path: string): boolean {
    try {
        return statSync(path).isDirectory();
    } catch {
        return false;
    }
}

const pathSchema = z
    .string('Give a folder')
    .min(1, 'Give a path')
    .overwrite((path) => resolve(path));

const proxyAddressSchema = z.union([
    z.enum(['loopback', 'linklocal', 'uniquelocal']),
    z.ipv4(),
    z.ipv6(),
    z.union([z.cidrv4(), z.cidrv6()]).refine((range) => !range.endsWith('/0')),
]);

const proxiesSchema = z.union(
    [
        z.union([z.boolean(), z.stringbool(), z.string().regex(/^\d+$/)]).transform(Number),
        z
            .string()
            .transform((list) => list.split(/[\s,]+/))
            .pipe(z.array(proxyAddressSchema)),
    ],
    'Give the number of proxies, or their addresses',
);

export const dataDirSchema = z.object({ dataDir: pathSchema });

export const gatewayUrlSchema = z.object({
    gateway: secureGatewayOriginSchema.refine((url) => URL.canParse(url), 'This is not a valid address'),
});

export const gatewayFlagsSchema = dataDirSchema
    .extend({
        port: z
            .string()
            .trim()
            .refine((port) => /^\d+$/.test(port) && Number(port) <= 65535, 'Give a number from 0 to 65535')
            .transform(Number),
        host: z.string().trim().min(1, 'Give an address'),
        tlsCert: pathSchema.optional(),
        tlsKey: pathSchema.optional(),
        trustProxy: proxiesSchema.default(0),
        register: z.boolean(),
    })
    .refine(({ tlsCert, tlsKey }) => !tlsCert === !tlsKey, 'A certificate needs both --tls-cert and --tls-key');

export const agentFlagsSchema = dataDirSchema.extend({
    share: pathSchema.refine(isFolder, { error: ({ input }) => `${String(input)} does not exist or is not a folder` }),
    name: deviceLabelSchema,
    adminPassword: typedPasswordSchema.optional(),
    model: deviceLabelSchema,
    firmware: deviceLabelSchema,
});

export type GatewayFlags = z.infer<typeof gatewayFlagsSchema>;
export type AgentFlags = z.infer<typeof agentFlagsSchema>;

/** Refuses with one line that names the flag. */
export function parseFlags<Schema extends z.ZodType>(schema: Schema, given: unknown): z.output<Schema> {
    const result = schema.safeParse(given);
    if (result.success) return result.data;
    const [{ path, message }] = result.error.issues as [z.core.$ZodIssue];
    const flag = path[0]?.toString().replace(/[A-Z]/g, '-$&').toLowerCase();
    throw new StartupError(flag ? `--${flag}: ${message}` : message);
}
