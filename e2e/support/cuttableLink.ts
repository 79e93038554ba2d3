import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';

export interface CuttableLink {
    url: string;
    /** How many connections are open. */
    size(): number;
    /** Resets every open connection. */
    cut(): void;
    /** Resets the connection that carries the nth byte from now, in either direction, or with `all` every one. */
    cutAfter(bytes: number, all?: boolean): void;
    /** Resets the next connection on which the server sends this text, before the text arrives. */
    cutOnSight(text: string): void;
    /** Swallows everything on the open connections from now on, their ends included. New ones work. */
    silence(): void;
    close(): void;
}

interface Pair {
    ends: Socket[];
    silent: boolean;
}

/** A TCP proxy to a server on loopback that fails on request. */
export async function startCuttableLink(serverUrl: string): Promise<CuttableLink> {
    const pairs = new Set<Pair>();
    let fuse = { bytes: Infinity, all: false };
    let fatalText: string | undefined;

    function reset(pair: Pair) {
        pairs.delete(pair);
        for (const end of pair.ends) end.destroy();
    }

    function carry(pair: Pair, from: Socket, to: Socket) {
        from.on('data', (chunk) => {
            if (pair.silent) return;
            fuse.bytes -= chunk.length;
            if (fuse.bytes <= 0) {
                fuse.bytes = Infinity;
                return fuse.all ? pairs.forEach(reset) : reset(pair);
            }
            if (fatalText && chunk.includes(fatalText)) {
                fatalText = undefined;
                return reset(pair);
            }
            if (!to.write(chunk)) from.pause();
        });
        to.on('drain', () => from.resume());
        from.on('error', () => {}).on('close', () => pair.silent || reset(pair));
    }

    const listener = createServer({ noDelay: true }, (client) => {
        const server = connect({ host: '127.0.0.1', port: Number(new URL(serverUrl).port), noDelay: true });
        const pair = { ends: [client, server], silent: false };
        pairs.add(pair);
        carry(pair, client, server);
        carry(pair, server, client);
    });
    await once(listener.listen(0, '127.0.0.1'), 'listening');

    return {
        url: `http://127.0.0.1:${(listener.address() as AddressInfo).port}`,
        size: () => pairs.size,
        cut: () => pairs.forEach(reset),
        cutAfter: (bytes, all = false) => (fuse = { bytes, all }),
        cutOnSight: (text) => (fatalText = text),
        silence: () => pairs.forEach((pair) => (pair.silent = true)),
        close() {
            listener.close();
            pairs.forEach(reset);
        },
    };
}
