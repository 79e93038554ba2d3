import { EventEmitter } from 'node:events';
import { createServer, request as httpRequest, type IncomingMessage, type ServerResponse } from 'node:http';
import { listenOnLoopback } from '../support/listen.ts';

/** As a proxy in front of a gateway might have it. */
const LARGEST_BODY = 10_000_000;

/** Stands between phone and gateway, where it counts the requests that carry media and can lose their replies. */
export class UploadProxy extends EventEmitter<{ begun: []; bytes: []; sent: [] }> {
    url = '';
    mediaBytes = 0;
    begunOffWifi = 0;
    /** The next success of a media request never reaches the phone. */
    losesNextReply = false;
    readonly #gatewayUrl: string;
    readonly #server = createServer({ keepAliveTimeout: 0 }, (request, response) => this.#pass(request, response));

    private constructor(gatewayUrl: string) {
        super();
        this.#gatewayUrl = gatewayUrl;
    }

    static async start(gatewayUrl: string): Promise<UploadProxy> {
        const proxy = new UploadProxy(gatewayUrl);
        proxy.url = await listenOnLoopback(proxy.#server);
        return proxy;
    }

    cutAll(): void {
        this.#server.closeAllConnections();
    }

    close(): void {
        this.#server.close();
        this.cutAll();
    }

    #pass(request: IncomingMessage, response: ServerResponse): void {
        const { method, url, headers } = request;
        const length = Number(headers['content-length']);
        if (length > LARGEST_BODY) return void response.writeHead(413).end();
        const carriesMedia = length > 0 && /\/upload(s\/[^/]+)?$/.test(url!);
        const cut = () => void request.socket.destroy();

        const onward = httpRequest(this.#gatewayUrl + url, { method, headers }, (answer) => {
            if (carriesMedia && this.losesNextReply && answer.statusCode! < 300) {
                this.losesNextReply = false;
                return cut();
            }
            answer.on('error', cut).pipe(response.writeHead(answer.statusCode!, answer.headers));
        });
        request.pipe(onward.on('error', () => response.headersSent || cut()));
        response.once('close', () => {
            request.unpipe(onward).resume();
            onward.destroy();
        });
        if (carriesMedia) this.#watch(request);
    }

    #watch(request: IncomingMessage): void {
        if (request.headers['x-network'] !== 'wifi') this.begunOffWifi++;
        request.on('data', (piece: Buffer) => {
            this.mediaBytes += piece.length;
            this.emit('bytes');
        });
        request.once('end', () => this.emit('sent'));
        this.emit('begun');
    }
}
