import { bundleApp } from './setUp/appBundles.ts';
import { bundleCommand } from './setUp/commandBundle.ts';
import { installPackages } from './setUp/packages.ts';
import { MAY_INSTALL_FROM_DEBIAN, provideDebianProgram, provideProgram } from './setUp/programs.ts';
import { run } from './setUp/tools.mjs';

const CHECKS: Record<string, () => void | Promise<void>> = {
    lint: () => run('eslint', ['--max-warnings', '0', '.']),
    format: () => run('prettier', ['--check', '.']),
    types: () => ['.', 'phone', 'phone/serviceWorker'].forEach((project) => run('tsc', ['--project', project])),
    async bundles() {
        for (const platform of ['web', 'ios', 'android'] as const) await bundleApp(platform);
    },
    async server() {
        await bundleApp('web');
        run('vitest', ['run']);
    },
    phone: () => run('jest', [], 'phone'),
    async browser() {
        await bundleApp('web');
        run('playwright', ['test'], 'e2e');
    },
};

const chosen = process.argv.slice(2);
const unknown = chosen.find((name) => !(name in CHECKS));
if (unknown) throw new Error(`There is no check "${unknown}". Choose from: ${Object.keys(CHECKS).join(', ')}.`);

await installPackages('all');
await bundleCommand();
await provideProgram('ffmpeg');
if (!process.env.NFA_CHROMIUM) provideDebianProgram('chromium');
// Without it, the hosting test skips.
if (MAY_INSTALL_FROM_DEBIAN) provideDebianProgram('nginx', 'nginx-light');

const failed: string[] = [];
for (const [name, check] of Object.entries(CHECKS)) {
    if (chosen.length > 0 && !chosen.includes(name)) continue;
    console.log(`\n[test] ${name}`);
    try {
        await check();
    } catch (error) {
        console.error((error as Error).message);
        failed.push(name);
    }
}
if (failed.length > 0) throw new Error(`\n[test] These checks failed: ${failed.join(', ')}`);
console.log('\n[test] Every check passed');
