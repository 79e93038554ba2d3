import { LRUCache } from 'lru-cache';
import { disksUnder, LSBLK_ARGS } from './disks.ts';
import type { Mount } from './mounts.ts';
import { programOutput } from './programOutput.ts';
import { readDiskutil, readSmartctl, SMARTCTL_ARGS, type DiskReading } from './smart.ts';

const FRESH_MS = 30_000;

/** Asks the hardware only when someone wants to know, and then at most twice a minute. */
export class Sensors {
    readonly #lastTrouble = new Map<string, DiskReading['health']>();
    readonly #readings = new LRUCache<string, Promise<DiskReading[]>, Mount>({
        max: 256,
        ttl: FRESH_MS,
        memoMethod: (_source, _stale, { context }) => this.#readDisks(context),
    });

    disksOf(mount: Mount): Promise<DiskReading[]> {
        return this.#readings.memo(mount.source, { context: mount });
    }

    /** Of the warmest disk, or else of the processor. */
    async temperatureC(disks: DiskReading[]): Promise<number | null> {
        const known = disks.flatMap(({ temperatureC }) => temperatureC ?? []);
        if (known.length > 0) return Math.round(Math.max(...known));
        // Loaded late, since it adds a tenth of a second to the start.
        const { main } = await (await import('systeminformation')).cpuTemperature();
        return main ? Math.round(main) : null;
    }

    async #readDisks(mount: Mount): Promise<DiskReading[]> {
        if (process.platform === 'darwin')
            return [readDiskutil(await programOutput('diskutil', ['info', mount.point]))];
        const disks = disksUnder(mount, await programOutput('lsblk', LSBLK_ARGS));
        return Promise.all(disks.map((disk) => this.#readDisk(disk)));
    }

    async #readDisk(disk: string): Promise<DiskReading> {
        const reading = readSmartctl(await programOutput('smartctl', [...SMARTCTL_ARGS, disk]));
        // A warning must not vanish because the disk fell asleep or stopped answering.
        if (reading.health) this.#lastTrouble.set(disk, reading.health === 'good' ? null : reading.health);
        return { ...reading, health: reading.health ?? this.#lastTrouble.get(disk) ?? null };
    }
}
