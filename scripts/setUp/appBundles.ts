import { whenChanged } from './stamps.ts';
import { run } from './tools.mjs';

const APP_SOURCES = [
    'package-lock.json',
    'common/src/**/*.ts',
    'phone/{App.tsx,index.ts,app.config.ts,metro.config.js,package.json}',
    'phone/{assets,components,constants,hooks,lib,navigation,public,screens}/**/*.*',
];

/** Exports the app into `phone/dist/<platform>`. */
export function bundleApp(platform: 'web' | 'ios' | 'android'): Promise<void> {
    return whenChanged(`phone/dist/${platform}/.built`, APP_SOURCES, () => {
        console.log(`[set-up] Building the app for ${platform}`);
        Object.assign(process.env, { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' });
        run('expo', ['export', '--platform', platform, '--output-dir', `dist/${platform}`, '--no-bytecode'], 'phone');
    });
}
