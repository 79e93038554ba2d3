import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

export default defineConfig({
    resolve: { alias: { '@': fileURLToPath(new URL('phone', import.meta.url)) } },
    test: {
        include: ['{common,gateway,agent,cli}/test/**/*.test.ts', 'e2e/**/*.test.ts'],
        setupFiles: ['e2e/support/seedProperties.ts'],
        testTimeout: 120_000,
        hookTimeout: 120_000,
        expect: { poll: { timeout: 30_000 } },
        silent: 'passed-only',
    },
});
