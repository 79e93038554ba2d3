import { defineConfig } from '@playwright/test';
import { chromiumOptions, PHONE } from './browser/chromium.ts';

export default defineConfig({
    testDir: 'browser',
    timeout: 180_000,
    expect: { timeout: 30_000 },
    reporter: 'list',
    forbidOnly: Boolean(process.env.CI),
    use: {
        viewport: PHONE,
        hasTouch: true,
        actionTimeout: 30_000,
        screenshot: 'only-on-failure',
        launchOptions: chromiumOptions(),
    },
});
