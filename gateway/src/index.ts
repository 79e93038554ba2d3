import { createApp, type AppOptions } from './app.ts';
import { listen, type ListenOptions } from './http/listener.ts';
import { openServices } from './services.ts';
import { isTunnelUpgrade } from './tunnel/routes.ts';

export { resetPassword } from './accounts/resetPassword.ts';

export interface GatewayOptions extends AppOptions, ListenOptions {
    dataDir: string;
}

export interface Gateway {
    url: string;
    /** An address for an agent on this machine, which the public one's certificate would not match. */
    listenForLocalAgent(): Promise<string>;
}

/** Disposing of `running` stops the gateway, or as much of it as had started. */
export async function startGateway(options: GatewayOptions, running: AsyncDisposableStack): Promise<Gateway> {
    const app = createApp(await openServices(options.dataDir, running), options);
    return {
        url: running.use(await listen(app, options)).url,
        async listenForLocalAgent() {
            const listener = await listen(
                (request, response) => void (isTunnelUpgrade(request) ? app(request, response) : response.destroy()),
                { host: '127.0.0.1', port: 0 },
            );
            return running.use(listener).url;
        },
    };
}
