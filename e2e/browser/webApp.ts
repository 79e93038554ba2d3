import type { Page } from '@playwright/test';
import type { Stack } from '../support/stack.ts';

export type Network = 'wifi' | 'cellular' | 'unknown' | 'offline';
export type Tab = 'Files' | 'Photos' | 'Media' | 'Saved' | 'Settings';
type Server = Pick<Stack, 'url' | 'account' | 'deviceId'>;

/** Runs in the page. A desktop's `navigator.connection` has no type, where a phone's has. */
function reportNetwork(type: string) {
    Object.defineProperty(navigator.connection, 'type', { value: type, configurable: true });
    navigator.connection.dispatchEvent(new Event('change'));
}

/** The steps that most browser tests and benchmarks share. */
export class WebApp {
    readonly page: Page;

    constructor(page: Page) {
        this.page = page;
    }

    /** Holds across reloads. */
    async setNetwork(network: Network) {
        const type = network === 'offline' ? 'none' : network;
        await this.page.context().setOffline(network === 'offline');
        await this.page.addInitScript(reportNetwork, type);
        await this.page.evaluate(reportNetwork, type);
    }

    button(name: string | RegExp) {
        return this.page.getByRole('button', { name, exact: true });
    }

    field(label: string) {
        return this.page.getByRole('textbox', { name: label, exact: true });
    }

    /** Leaves out the screens that wait, hidden, under the present one and in other tabs. */
    text(text: string | RegExp) {
        return this.page.getByText(text, { exact: true }).and(this.page.locator(':visible:not([aria-hidden=true] *)'));
    }

    async fillIn(fields: Record<string, string>) {
        for (const [label, text] of Object.entries(fields)) await this.field(label).fill(text);
    }

    async signIn({ url, account }: Omit<Server, 'deviceId'>) {
        await this.page.goto(url);
        await this.fillIn({ 'E-mail': account.email, Password: account.password });
        await this.button('Sign in').click();
        await this.button('Sign in').waitFor({ state: 'detached' });
    }

    async openDevice(server: Server, tab?: Tab) {
        await this.signIn(server);
        await this.page.getByTestId(`device-${server.deviceId}`).click();
        if (tab) await this.goToTab(tab);
    }

    goToTab(tab: Tab) {
        return this.page.getByTestId(`tab-${tab}`).click();
    }
}
