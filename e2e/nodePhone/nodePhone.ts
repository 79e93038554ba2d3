import { fork, type ChildProcess } from 'node:child_process';
import { EventEmitter, once } from 'node:events';
import { existsSync } from 'node:fs';
import { mkdir, rename, writeFile } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { build } from 'esbuild';
import type { NetworkKind } from '../../phone/lib/platform/network.ts';
import type { Asset, Order, Report, Setup } from './messages.ts';

/** The app's own services, with each module of `lib/platform` replaced by its twin in `platform/`. */
async function bundleApp(outfile: string): Promise<void> {
    const twinOf = (name: string) => join(import.meta.dirname, 'platform', `${name}.ts`);
    await build({
        entryPoints: [join(import.meta.dirname, 'app.ts')],
        outfile,
        bundle: true,
        platform: 'node',
        plugins: [
            {
                name: 'node-platform',
                setup: ({ onResolve }) =>
                    onResolve({ filter: /^@\/lib\/platform\// }, ({ path }) => ({
                        path: [basename(path), 'inert'].map(twinOf).find(existsSync),
                    })),
            },
        ],
    });
}

/** The real backup engine as a process of its own, which can be killed and keeps its records in `home`. */
export class NodePhone {
    /** The latest of the running process. */
    report: Report | undefined;
    readonly #setup: Setup;
    readonly #events = new EventEmitter();
    #process: ChildProcess | undefined;

    private constructor(setup: Setup) {
        this.#setup = setup;
    }

    static async install(setup: Omit<Setup, 'network'>, assets: Asset[]): Promise<NodePhone> {
        await mkdir(setup.home, { recursive: true });
        await bundleApp(join(setup.home, 'app.cjs'));
        const phone = new NodePhone({ ...setup, network: 'wifi' });
        await phone.setLibrary(assets);
        return phone;
    }

    async launch(): Promise<void> {
        const child = fork(join(this.#setup.home, 'app.cjs'), [JSON.stringify(this.#setup)], { execArgv: [] });
        this.#process = child;
        child.on('message', (report: Report) => this.#events.emit(report.after, (this.report = report)));
        child.on('exit', (code) => code !== null && this.#events.emit('error', new Error('The app crashed')));
        await once(this.#events, 'launch');
    }

    async kill(): Promise<void> {
        const child = this.#process;
        this.#process = undefined;
        if (child?.kill('SIGKILL')) await once(child, 'close');
    }

    close(): Promise<void> {
        return this.kill();
    }

    async setLibrary(assets: Asset[]): Promise<void> {
        const file = join(this.#setup.home, 'library.json');
        await writeFile(`${file}.new`, JSON.stringify(assets));
        await rename(`${file}.new`, file);
        this.#tell({ to: 'noticeLibrary' });
    }

    /** The system may announce a change late, as iOS does in the background. Asking it always gives the truth. */
    switchNetwork(kind: NetworkKind, announceAfterMs = 0): void {
        this.#setup.network = kind;
        this.#tell({ to: 'switchNetwork', kind, announceAfterMs });
    }

    /** Switches backup on if need be, and starts a run, as opening the app or a background task would. */
    startRun(): void {
        this.#tell({ to: 'run' });
    }

    /** Resolves when everything has been sent, or the rest has to wait. */
    async run(): Promise<Report> {
        this.startRun();
        return (await once(this.#events, 'run'))[0];
    }

    /** Records the whole library as backed up, without sending it. */
    async fillLedger(): Promise<void> {
        this.#tell({ to: 'fillLedger' });
        await once(this.#events, 'fillLedger');
    }

    /** With no help from outside. */
    async untilComplete(): Promise<void> {
        while (this.report?.phase !== 'complete') await once(this.#events, 'change');
    }

    #tell(order: Order): void {
        this.#process?.send(order);
    }
}
