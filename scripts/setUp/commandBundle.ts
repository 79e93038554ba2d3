import { globSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import manifest from '../../package.json' with { type: 'json' };
import { whenChanged } from './stamps.ts';
import { ROOT, run } from './tools.mjs';

const SOURCES = '{common,gateway,agent,cli}/src/**';

/** Bundles the server packages into `cli/dist`. Node runs no TypeScript from node_modules, and it costs memory. */
export function bundleCommand(): Promise<void> {
    return whenChanged('cli/dist/.built', ['package.json', `${SOURCES}/*.ts`], () => {
        rmSync(join(ROOT, 'cli/dist'), { recursive: true, force: true });
        run('esbuild', [
            'cli/src/bin.ts',
            ...globSync(`${SOURCES}/*.worker.ts`, { cwd: ROOT }),
            ...Object.keys(manifest.dependencies).map((name) => `--external:${name}`),
            ...['--bundle', '--splitting', '--platform=node', '--format=esm', '--log-level=warning'],
            ...['--outdir=cli/dist', '--entry-names=[name]'],
        ]);
    });
}
