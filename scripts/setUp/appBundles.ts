import { randomUUID } from 'node:crypto';
import { globSync } from 'node:fs';
import { join } from 'node:path';
import { whenChanged } from './stamps.ts';
import { ROOT, run } from './tools.mjs';

const APP_SOURCES = [
    'package-lock.json',
    'common/src/**/*.ts',
    'phone/{App.tsx,index.ts,app.config.ts,metro.config.js,package.json}',
    'phone/{assets,components,constants,hooks,lib,navigation,public,screens,serviceWorker}/**/*.*',
];

function bundleServiceWorker(): void {
    const files = globSync('{_expo,assets}/**/*.{js,css,png,ttf}', { cwd: join(ROOT, 'phone/dist/web') });
    const build = JSON.stringify({ id: randomUUID(), paths: files.map((file) => `/${file}`) });
    run(
        'esbuild',
        ['serviceWorker/index.ts', `--define:BUILD=${build}`, '--bundle', '--outfile=dist/web/service-worker.js'],
        'phone',
    );
}

/** Exports the app into `phone/dist/<platform>`. */
export function bundleApp(platform: 'web' | 'ios' | 'android'): Promise<void> {
    return whenChanged(`phone/dist/${platform}/.built`, APP_SOURCES, () => {
        console.log(`[set-up] Building the app for ${platform}`);
        Object.assign(process.env, { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' });
        run('expo', ['export', '--platform', platform, '--output-dir', `dist/${platform}`, '--no-bytecode'], 'phone');
        if (platform === 'web') bundleServiceWorker();
    });
}
