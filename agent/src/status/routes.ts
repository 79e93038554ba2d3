import { statfs } from 'node:fs/promises';
import { uptime } from 'node:os';
import { basename } from 'node:path';
import { ROOT_PATH, type DiskStatus, type Volume } from '@nfa/common';
import { Router } from 'express';
import type { AgentContext, Feature } from '../feature.ts';
import type { Located, Share } from '../share/share.ts';
import { mountsOfShare, type Mount } from './mounts.ts';
import { programOutput } from './programOutput.ts';
import { Sensors } from './sensors.ts';
import { worstHealth, type DiskReading } from './smart.ts';

interface Place {
    folder: Located;
    mount: Mount | undefined;
}

/** The share and each other file system mounted in it. The machine's other disks are none of the app's business. */
async function placesOf(share: Share): Promise<Place[]> {
    const { holder, inner } = mountsOfShare(await programOutput('mount'), share.root);
    const places: Place[] = [{ folder: await share.locateFolder(ROOT_PATH), mount: holder }];
    for (const mount of inner) {
        const folder = await share.locateFolder(share.pathOf(mount.point)).catch(() => undefined);
        if (folder && places.every((place) => place.folder.stats.dev !== folder.stats.dev))
            places.push({ folder, mount });
    }
    return places;
}

async function volumeAt({ path, realPath }: Located, disks: DiskReading[]): Promise<Volume> {
    const { blocks, bfree, bavail, bsize } = await statfs(realPath);
    return {
        name: path.slice(1) || basename(realPath) || ROOT_PATH,
        usedBytes: (blocks - bfree) * bsize,
        totalBytes: blocks * bsize,
        freeBytes: bavail * bsize,
        health: worstHealth(disks),
    };
}

export function statusFeature({ device, share }: AgentContext): Feature {
    const sensors = new Sensors();
    const router = Router();

    router.get('/status', async (_request, response) => {
        // Under a bare mount point lies the system's disk, whose figures would mislead.
        await share.assertAvailable();
        const readings = await Promise.all(
            (await placesOf(share)).map(async ({ folder, mount }) => {
                const disks = mount ? await sensors.disksOf(mount) : [];
                return { disks, volume: await volumeAt(folder, disks) };
            }),
        );
        response.json({
            deviceId: device.id,
            volumes: readings.map(({ volume }) => volume),
            temperatureC: await sensors.temperatureC(readings.flatMap(({ disks }) => disks)),
            uptimeSec: Math.floor(uptime()),
            firmware: device.firmware,
            fetchedAt: new Date().toISOString(),
        } satisfies DiskStatus);
    });

    return { router };
}
