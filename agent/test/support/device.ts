import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import type { FileEntry, Page } from '@nfa/common';
import { createLog } from '@nfa/common/server/log';
import { Router } from 'express';
import { expect, onTestFinished } from 'vitest';
import { bodyOf, call, type CallOptions } from '../../../e2e/support/client.ts';
import { makeTempFolder, removeFolder, writeTree, type FileTree } from '../../../e2e/support/folders.ts';
import { listenOnLoopback } from '../../../e2e/support/listen.ts';
import { Catalog } from '../../src/catalog/catalog.ts';
import { catalogFeature } from '../../src/catalog/routes.ts';
import { filesFeature } from '../../src/files/routes.ts';
import { createAgentServer } from '../../src/server.ts';
import { translateFileErrors } from '../../src/share/fileErrors.ts';
import { Share } from '../../src/share/share.ts';

type Params = CallOptions['params'];

/** The agent's file and list routes in this process, on folders that are removed when the test ends. */
export class TestDevice {
    readonly home: string;
    shareDir: string;
    dataDir: string;
    firmware = '0.1.0';
    share!: Share;
    catalog!: Catalog;
    url = '';
    stop = async () => {};

    private constructor(home: string) {
        this.home = home;
        this.shareDir = join(home, 'share');
        this.dataDir = join(home, 'data');
    }

    static async prepare(files: FileTree = {}) {
        const device = new TestDevice(await makeTempFolder());
        onTestFinished(() => device.stop().then(() => removeFolder(device.home)));
        await device.write(files);
        return device;
    }

    static async indexed(files: FileTree = {}) {
        return (await TestDevice.prepare(files)).startIndexed();
    }

    async start() {
        await this.stop();
        await mkdir(this.dataDir, { recursive: true });
        const share = (this.share = await Share.open(this.shareDir, this.dataDir));
        const catalog = (this.catalog = await Catalog.open(share, this.dataDir, 'DEVICE'));
        const device = { id: 'DEVICE', model: 'linux-x64', firmware: this.firmware };
        const context = { device, dataDir: this.dataDir, share, catalog };
        const routes = [(await filesFeature(context)).router, catalogFeature(context).router];
        const server = createAgentServer(Router().use(...routes, translateFileErrors), createLog('test'));
        this.url = await listenOnLoopback(server);
        this.stop = async () => {
            this.stop = async () => {};
            server.close().closeAllConnections();
            await catalog.close();
        };
        return this;
    }

    async startIndexed() {
        await this.start();
        await this.untilIndexed();
        return this;
    }

    untilIndexed() {
        return expect.poll(async () => (await this.page('/photos')).indexing, { interval: 20 }).toBe(false);
    }

    onDisk(path: string) {
        return join(this.shareDir, path);
    }

    write(files: FileTree) {
        return writeTree(this.shareDir, files);
    }

    request(route: string, options?: CallOptions) {
        return call(this.url + route, options);
    }

    page<Entry = FileEntry>(route: string, params?: Params) {
        return bodyOf<Page<Entry>>(this.request(route, { params }));
    }

    async all<Entry = FileEntry>(route: string, params?: Params, betweenPages?: () => unknown) {
        const entries: Entry[] = [];
        for (let cursor: string | null | undefined; cursor !== null; await betweenPages?.()) {
            const page: Page<Entry> = await this.page(route, { ...params, cursor });
            entries.push(...page.entries);
            cursor = page.nextCursor;
        }
        return entries;
    }

    async names(route: string, params?: Params) {
        return (await this.all(route, params)).map(({ name }) => name);
    }

    list(path = '/', params?: Params) {
        return this.names('/files', { path, ...params });
    }

    async find(q: string, params?: Params) {
        return (await this.all('/files', { q, ...params })).map(({ path }) => path);
    }

    read(path: string, options?: CallOptions) {
        return this.request('/files/content', { params: { path }, ...options });
    }

    async text(path: string) {
        return (await this.read(path)).text();
    }

    rename(path: string, name: string, headers?: Record<string, string>) {
        return this.request('/files', { method: 'PATCH', params: { path }, json: { name }, headers });
    }

    delete(path: string, headers?: Record<string, string>) {
        return this.request('/files', { method: 'DELETE', params: { path }, headers });
    }

    makeFolder(path: string) {
        return this.request('/folders', { method: 'POST', params: { path } });
    }
}
