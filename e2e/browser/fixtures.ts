import { test as base, expect } from '@playwright/test';
import { startStack, type Stack, type StackOptions } from '../support/stack.ts';
import { WebApp } from './webApp.ts';

export { expect };
export { expectAccessible } from './accessibility.ts';
export { PHONE, TABLET } from './chromium.ts';

interface Fixtures {
    stackOptions: StackOptions;
    /** A fresh gateway and agent, started only for the tests that name it. */
    stack: Stack;
    /** Starts on Wi-Fi. */
    app: WebApp;
}

export const test = base.extend<Fixtures>({
    stackOptions: [{}, { option: true }],

    async stack({ stackOptions }, provide) {
        const stack = await startStack(stackOptions);
        await provide(stack);
        await stack.close();
    },

    async page({ page }, provide) {
        const faults: string[] = [];
        let gateway: string | undefined;
        page.on('pageerror', (error) => faults.push(error.stack ?? error.message));
        page.context().on('request', (request) => {
            const { protocol, origin } = new URL(request.url());
            if (protocol.startsWith('http') && origin !== (gateway ??= origin)) faults.push(request.url());
        });
        await provide(page);
        expect(faults, 'page errors, and requests to any host but the gateway').toEqual([]);
    },

    async app({ page }, provide) {
        const app = new WebApp(page);
        await app.setNetwork('wifi');
        await provide(app);
    },
});
