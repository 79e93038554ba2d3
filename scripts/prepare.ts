import { cpSync, globSync, rmSync } from 'node:fs';
import { isBuiltin } from 'node:module';
import { join } from 'node:path';
import manifest from '../package.json' with { type: 'json' };
import { bundleApp } from './setUp/appBundles.ts';
import { installPackages } from './setUp/packages.ts';
import { ROOT } from './setUp/tools.mjs';

const DIST = join(ROOT, 'dist');

await installPackages('all');
await bundleApp('web');

// Node does not run TypeScript from node_modules, so the package holds the workspaces bundled as JavaScript.
const { build } = await import('esbuild');
rmSync(DIST, { recursive: true, force: true });
await build({
    absWorkingDir: ROOT,
    entryPoints: ['cli/src/bin.ts', ...globSync('*/src/**/*.worker.ts', { cwd: ROOT })],
    entryNames: '[name]',
    outdir: DIST,
    bundle: true,
    splitting: true,
    platform: 'node',
    format: 'esm',
    plugins: [
        {
            name: 'declared-dependencies',
            setup(bundler) {
                bundler.onResolve({ filter: /^[^./]/ }, ({ path, kind }) => {
                    if (kind === 'entry-point' || path.startsWith('@nfa/')) return undefined;
                    const name = path.split('/', path.startsWith('@') ? 2 : 1).join('/');
                    if (isBuiltin(path) || name in manifest.dependencies) return { external: true };
                    return { errors: [{ text: `${name} is missing from the root package.json's dependencies` }] };
                });
            },
        },
    ],
});
cpSync(join(ROOT, 'phone/dist/web'), join(DIST, 'web'), { recursive: true });
