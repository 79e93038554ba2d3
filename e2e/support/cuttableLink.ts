import { connect, createServer, type Socket } from 'node:net';
import { listenOnLoopback } from './listen.ts';

export interface CuttableLink {
    url: string;
    /** How many connections are open. */
    size(): number;
    /** Resets every open connection. */
    cut(): void;
    /** Silences the connection that carries the nth byte from now, and then gives the means to reset it. */
    silenceAfter(bytes: number): Promise<() => void>;
    /** Resets the next connection that carries this text, before the text arrives. */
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
    let fuse: { bytes: number; blow(cut: () => void): void } | undefined;
    let fatalText: string | undefined;

    function reset(pair: Pair) {
        pairs.delete(pair);
        for (const end of pair.ends) end.destroy();
    }

    function carry(pair: Pair, from: Socket, to: Socket) {
        from.on('data', (chunk) => {
            if (pair.silent) return;
            if (fuse && (fuse.bytes -= chunk.length) <= 0) {
                pair.silent = true;
                fuse.blow(() => reset(pair));
                fuse = undefined;
                return;
            }
            if (fatalText && chunk.includes(fatalText)) {
                fatalText = undefined;
                return reset(pair);
            }
            if (!to.write(chunk)) from.pause();
        });
        to.on('drain', () => from.resume());
        from.on('error', () => {}).on('close', () => (pair.silent && !to.destroyed) || reset(pair));
    }

    const listener = createServer({ noDelay: true }, (client) => {
        const server = connect({ host: '127.0.0.1', port: Number(new URL(serverUrl).port), noDelay: true });
        const pair = { ends: [client, server], silent: false };
        pairs.add(pair);
        carry(pair, client, server);
        carry(pair, server, client);
    });

    return {
        url: await listenOnLoopback(listener),
        size: () => pairs.size,
        cut: () => pairs.forEach(reset),
        silenceAfter: (bytes) => new Promise((blow) => (fuse = { bytes, blow })),
        cutOnSight: (text) => (fatalText = text),
        silence: () => pairs.forEach((pair) => (pair.silent = true)),
        close() {
            listener.close();
            pairs.forEach(reset);
        },
    };
}
