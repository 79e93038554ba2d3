import { once } from 'node:events';
import { stat } from 'node:fs/promises';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { MIB, splitExtension } from '@nfa/common';
import * as fc from 'fast-check';
import { expect, onTestFinished, test } from 'vitest';
import { makeAsset } from '../nodePhone/assets.ts';
import type { Asset } from '../nodePhone/messages.ts';
import { startCuttableLink, type CuttableLink } from '../support/cuttableLink.ts';
import { IS_FULL_RUN } from '../support/fullRun.ts';
import { sha256OfFile } from '../support/hashes.ts';
import { storedFiles } from '../support/uploads.ts';
import { startBackupRig } from './backupRig.ts';

const [ASSETS, FAULTS] = IS_FULL_RUN ? [500, 200] : [50, 16];
const BACKLOG = 12;

const shots = fc.record({
    // Few names, as when a camera's counter wraps.
    stem: fc.tuple(fc.constantFrom('IMG', 'img'), fc.nat(ASSETS / 2)).map((parts) => parts.join('-')),
    kind: fc.constantFrom(...Array(14).fill('photo'), 'live', 'live', 'live', 'video', 'video', 'copy'),
    size: fc.integer({ min: 1_000, max: 2 * MIB }),
});

/** `NFA_TEST_SEED` chooses the library and the order of faults. */
function draw<Value>(from: fc.Arbitrary<Value>, count: number): Promise<Value[]> {
    return fc.sample(fc.noBias(from), { numRuns: count });
}

async function makeLibrary(folder: string): Promise<Asset[]> {
    const assets: Asset[] = [];
    for (const [index, { stem, kind, size }] of (await draw(shots, ASSETS)).entries()) {
        const asset = await makeAsset(folder, index, {
            ...(kind === 'video' ? { [`${stem}.MOV`]: 8 * MIB + 10 * size } : { [`${stem}.JPG`]: size }),
            ...(kind === 'live' && { [`${stem}.MOV`]: 5 * size }),
        });
        const original =
            kind === 'copy' && assets.findLast(({ files, kind }) => kind === 'photo' && files.length === 1);
        assets.push(original ? { ...asset, files: [{ ...original.files[0]!, name: asset.name }] } : asset);
    }
    return assets;
}

/** Reads the two disks, and takes no word from the app or the agent. */
async function compare(assets: Asset[], share: string) {
    const paths = await storedFiles(share);
    const pathsByHash = new Map<string, string[]>();
    for (const path of paths) {
        const hash = await sha256OfFile(join(share, path));
        pathsByHash.set(hash, [...(pathsByHash.get(hash) ?? []), path]);
    }
    const problems = {
        lost: [] as string[],
        duplicated: [...pathsByHash.values()].filter((copies) => copies.length > 1),
        corruptOrPartial: new Set(paths),
        caseTwins: [...Map.groupBy(paths, (path) => path.toLowerCase()).values()].filter((twins) => twins.length > 1),
        partedLivePhotos: [] as string[][],
        misdated: new Set(paths),
    };
    for (const { files, createdAt } of assets) {
        const found: string[] = [];
        for (const { uri } of files) {
            const copies = pathsByHash.get(await sha256OfFile(uri));
            if (copies) found.push(...copies);
            else problems.lost.push(uri);
        }
        for (const path of found) {
            problems.corruptOrPartial.delete(path);
            if ((await stat(join(share, path))).mtimeMs === createdAt) problems.misdated.delete(path);
        }
        if (new Set(found.map((path) => splitExtension(path).stem)).size > 1) problems.partedLivePhotos.push(found);
    }
    return Object.entries(problems).flatMap(([kind, cases]) => [...cases].map((which) => `${kind}: ${which}`));
}

test(`${ASSETS} assets arrive once and intact through ${FAULTS} faults`, { timeout: FAULTS * 20_000 }, async () => {
    let tunnel!: CuttableLink;
    const rig = await startBackupRig({ tunnelVia: async (url) => (tunnel = await startCuttableLink(url)).url });
    onTestFinished(() => tunnel.close());
    const { stack, proxy, phone, killAndRestart } = rig;
    const assets = await makeLibrary(stack.tempDir);

    async function leaveWifi(kind: 'metered' | 'offline', announceAfterMs: number): Promise<void> {
        phone.switchNetwork(kind, announceAfterMs);
        await sleep(500);
        phone.switchNetwork('wifi');
    }
    const faults = [
        ...Object.values(killAndRestart),
        () => proxy.cutAll(),
        () => tunnel.cut(),
        () => leaveWifi('metered', 0),
        () => leaveWifi('metered', 300),
        () => leaveWifi('offline', 0),
        () => (proxy.losesNextReply = true),
    ];
    // Each round has every kind once. A fault strikes as a file sets out, or as the agent is about to publish one.
    const rounds = (await draw(fc.shuffledSubarray(faults, { minLength: faults.length }), FAULTS)).flat();
    const moments = await draw(fc.tuple(fc.constantFrom('begun', 'sent'), fc.nat(30)), FAULTS);

    // Stands for a user who keeps opening the app, which spares the test the queue's long waits.
    const runs = setInterval(() => phone.startRun(), 500);
    onTestFinished(() => clearInterval(runs));

    /** However busy the machine is, only a standstill counts as failure. */
    async function untilBackedUp(count: number): Promise<void> {
        const backedUp = () => phone.report?.backedUp ?? 0;
        while (backedUp() < count)
            await expect.poll(backedUp, { timeout: 90_000, interval: 5 }).toBeGreaterThan(backedUp());
    }
    let struckMidway = 0;
    for (const [index, [moment, delayMs]] of moments.entries()) {
        // Faults keep pace with the backup and the library stays ahead of it, so that they meet uploads all the way.
        const due = Math.floor(((ASSETS - BACKLOG) * (index + 1)) / FAULTS);
        await untilBackedUp(index === 0 ? 0 : due);
        const underWay = once(proxy, moment);
        await phone.setLibrary(assets.slice(0, due + BACKLOG));
        if (await Promise.race([underWay, sleep(10_000)])) struckMidway++;
        await sleep(delayMs);
        await rounds[index]!();
    }
    await untilBackedUp(ASSETS);
    await phone.untilComplete();

    console.log(
        `${struckMidway} of ${FAULTS} faults met an upload; ${Math.round(proxy.mediaBytes / 1e6)} MB were sent`,
    );
    expect(struckMidway).toBeGreaterThan(FAULTS / 2);
    expect(await compare(assets, stack.share)).toEqual([]);
    expect(proxy.begunOffWifi).toBe(0);
});
