import type { RequestListener } from 'node:http';
import type { Page } from '@playwright/test';
import { RELAY_HEADERS } from '@nfa/common/server/relayHeaders';
import { bearer } from '../support/rawHttp.ts';
import { startScriptedAgent } from '../support/scriptedAgent.ts';
import { call, linkDevice } from '../support/stack.ts';
import { expect, test } from './fixtures.ts';

const SCRIPT = "localStorage.setItem('ran', 'yes'); document.cookie = 'ran=yes; path=/';";
const FILES = {
    'page.html': { type: 'text/html', body: `<p>Stored</p><script>${SCRIPT}</script>` },
    'drawing.svg': {
        type: 'image/svg+xml',
        body: `<svg xmlns="http://www.w3.org/2000/svg"><text y="20">Stored</text><script>${SCRIPT}</script></svg>`,
    },
};

test.use({
    stackOptions: { files: Object.fromEntries(Object.entries(FILES).map(([name, { body }]) => [name, body])) },
});

async function expectNothingRan(page: Page) {
    expect(await page.evaluate("localStorage.getItem('ran')")).toBeNull();
    expect(await page.context().cookies()).toEqual([]);
}

test("a stored page or drawing downloads, and does not run on the gateway's origin", async ({ page, stack }) => {
    await page.setExtraHTTPHeaders(bearer(stack.account));
    await page.goto(`${stack.url}/health`);
    for (const name of Object.keys(FILES)) {
        const download = page.waitForEvent('download');
        await page.evaluate(`location.href = '/devices/${stack.deviceId}/files/content?path=/${name}'`);
        expect((await download).suggestedFilename()).toBe(name);
    }
    await expectNothingRan(page);
});

test("a hostile agent's page shows but cannot run, set a cookie or load as a script", async ({ page, stack }) => {
    const hostile: RequestListener = ({ url = '', headers }, response) => {
        const file = Object.entries(FILES).find(([name]) => url.includes(name))?.[1];
        response.writeHead(200, {
            'content-type': file?.type ?? 'text/javascript',
            'set-cookie': 'planted=yes; Path=/',
            'content-security-policy': "script-src 'unsafe-inline'",
        });
        response.end(headers[RELAY_HEADERS.streamBase] ?? file?.body ?? SCRIPT);
    };
    const agent = await startScriptedAgent(stack.url, hostile);
    try {
        await linkDevice(stack.url, stack.account, agent.deviceId, 'any');
        const playback = `${stack.url}/devices/${agent.deviceId}/playback?path=/a`;
        const ticket = stack.url + (await (await call(playback, { token: stack.account.sessionToken })).text());

        for (const name of Object.keys(FILES)) {
            await page.goto(`${ticket}/${name}`);
            await expect(page.getByText('Stored')).toBeVisible();
        }
        await page.goto(`${stack.url}/health`);
        await expect(page.addScriptTag({ url: `${ticket}/code.js` })).rejects.toThrow();
        await expectNothingRan(page);
    } finally {
        agent.close();
    }
});

test('the web app comes compressed, and its bundle may be kept for good', async ({ stack }) => {
    const index = await fetch(stack.url);
    expect(index.headers.get('cache-control')).toBe('no-cache');
    expect(index.headers.get('content-security-policy')).not.toMatch(/https?:|\*/);

    const bundle = await fetch(stack.url + /<script src="([^"]+)"/.exec(await index.text())![1]);
    expect(bundle.headers.get('cache-control')).toContain('immutable');
    expect(bundle.headers.get('content-encoding')).toMatch(/br|gzip/);
    await bundle.body?.cancel();
});
