import { claimDataFolder } from '@nfa/common/server/dataFolder';
import { createLog } from '@nfa/common/server/log';
import { verifyPassword } from '@nfa/common/server/passwords';
import { deviceIdOf } from '@nfa/common/server/tunnelProtocol';
import { loadIdentity } from './identity/identity.ts';
import { createAgentServer } from './server.ts';
import { startFeatures } from './startFeatures.ts';
import { Tunnel } from './tunnel/tunnel.ts';

export interface AgentOptions {
    gatewayUrl: string;
    share: string;
    dataDir: string;
    name: string;
    model: string;
    firmware: string;
    adminPassword?: string;
    onPasswordGenerated: (adminPassword: string) => void;
    onFirstConnect: (deviceId: string) => void;
}

const log = createLog('agent');

/** Does not wait for the gateway. Disposing of `running` stops the agent, or as much of it as had started. */
export async function startAgent(options: AgentOptions, running: AsyncDisposableStack): Promise<void> {
    const { gatewayUrl, share, dataDir, name, model, firmware } = options;
    running.use(await claimDataFolder(dataDir, 'agent'));

    const { identity, generatedPassword, passwordWasReplaced } = await loadIdentity(dataDir, options.adminPassword);
    if (generatedPassword) options.onPasswordGenerated(generatedPassword);
    if (passwordWasReplaced) log.info('The admin password has changed, so every account must link this device again');

    const id = deviceIdOf(identity.secret);
    const features = await startFeatures({ id, model, firmware }, share, dataDir);
    running.defer(() => features.close());

    const server = createAgentServer(features.router, log);
    running.use(
        new Tunnel({
            gatewayUrl,
            secret: identity.secret,
            greeting: { name, model, firmware, passwordId: identity.passwordId },
            log,
            checkPassword: (password) => verifyPassword(password, identity.passwordHash),
            serve: (connection) => server.emit('connection', connection),
            onFirstConnect: () => options.onFirstConnect(id),
        }),
    );
}
