import { join } from 'node:path';
import type { Gateway } from '@nfa/gateway';
import type { AgentFlags, GatewayFlags } from './flagRules.ts';

const WEB_DIR = join(import.meta.dirname, '../../phone/dist/web');

// Each part is imported when needed, so that a gateway never loads the agent's picture and media libraries.

export async function runGateway(flags: GatewayFlags, running: AsyncDisposableStack): Promise<Gateway> {
    const { startGateway } = await import('@nfa/gateway');
    const { tlsCert: cert, tlsKey: key, ...options } = flags;
    const tls = cert && key ? { cert, key } : undefined;
    const gateway = await startGateway({ ...options, tls, webDir: WEB_DIR }, running);
    console.log(`Listening on ${gateway.url}`);
    return gateway;
}

export async function runAgent(flags: AgentFlags, gatewayUrl: string, running: AsyncDisposableStack): Promise<void> {
    const { startAgent } = await import('@nfa/agent');
    await startAgent(
        {
            ...flags,
            gatewayUrl,
            onPasswordGenerated: (password) => console.log(`Admin password: ${password}\nKeep it: it is shown once.`),
            onFirstConnect: (deviceId) => console.log(`Device id: ${deviceId}`),
        },
        running,
    );
}
