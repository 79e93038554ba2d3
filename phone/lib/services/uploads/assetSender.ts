import {
    MESSAGES,
    ROOT_PATH,
    splitExtension,
    takenAtOf,
    takenAtSchema,
    toAllowedName,
    withClashSuffix,
} from '@nfa/common';
import { photoLibrary, type OpenAsset } from '@/lib/platform/photoLibrary';
import { uploader } from '@/lib/platform/uploader';
import { Failure } from '../api/failure';
import { DeviceCheck } from './deviceCheck';
import { Gate, type Turn } from './gate';
import { place, type Placement, type PlacementRules } from './placement';
import { needsChunks, sendInChunks, sendWhole } from './sendFile';
import { Uplink, type Attempt } from './uplink';
import type { HashedFile, UploadTask } from './uploadTask';

export interface Order extends Attempt, PlacementRules {
    task: UploadTask;
    /** Hashes from the task's earlier attempts, so that waiting for a full device does not hash a film each time. */
    hashes: Map<string, string>;
}

/** Each file of the asset, and where the device holds it: nowhere, if it was sent before and deleted there. */
export type Delivery = (HashedFile & { storedAt: string | null })[];

/** A name that was free a moment ago is lost only to another phone, so this is ample. */
const MOST_LOST_NAMES = 5;

function turnOf({ priority, transfer }: Order): Turn {
    return { priority, signal: transfer.signal };
}

function sizeOf(files: HashedFile[]): number {
    return files.reduce((sum, { size }) => sum + size, 0);
}

function dateFieldOf({ createdAt }: UploadTask): { takenAt?: string } {
    const takenAt = createdAt === 0 ? undefined : takenAtSchema.safeParse(takenAtOf(new Date(createdAt))).data;
    return takenAt ? { takenAt } : {};
}

/** Takes assets from the library to the device. Many are under way at once, each step behind a gate of its own. */
export class AssetSender {
    readonly #signedOut: AbortSignal;
    readonly #fromCloud = new Gate(2);
    readonly #opening = new Gate(4);
    readonly #hashing = new Gate(3);
    /** Keeps apart the assets that want one name or hold the same bytes. */
    readonly #naming = new Gate(Infinity);
    /** A gate for each priority. Few at a time, so that a short run finishes some films instead of starting many. */
    readonly #films = new Map<number, Gate>();
    readonly #checks = new Map<string, DeviceCheck>();
    readonly #uplink = new Uplink();

    constructor(signedOut: AbortSignal) {
        this.#signedOut = signedOut;
    }

    /** Null when the asset has left the library. */
    async send(order: Order): Promise<Delivery | null> {
        if (!(await photoLibrary.isInCloud(order.task.localAssetId))) return this.#openAndSend(order);
        return this.#fromCloud.pass(turnOf(order), () => {
            order.report({ note: 'Fetching from iCloud' });
            return this.#openAndSend(order);
        });
    }

    async #openAndSend(order: Order): Promise<Delivery | null> {
        const asset = await this.#opening.pass(turnOf(order), () =>
            photoLibrary.open(order.task.localAssetId, order.task.fileName, () => order.transfer.confirmNetwork()),
        );
        if (!asset) return null;
        try {
            const files = await this.#hashing.pass(turnOf(order), () => this.#hash(asset, order.hashes));
            order.report({ size: sizeOf(files), note: undefined });
            const keys = files.flatMap(({ name, sha256 }) => [
                splitExtension(name).stem.normalize().toLowerCase(),
                sha256,
            ]);
            const storedAt = await this.#naming.pass({ ...turnOf(order), keys }, () => this.#store(order, files));
            if (asset.shortfall) throw new Failure('internal', asset.shortfall);
            return await Promise.all(
                files.map(async (file) => ({
                    ...file,
                    storedAt: storedAt.get(file) ?? (await this.#seek(order, file)),
                })),
            );
        } catch (error) {
            if (Failure.from(error).code === 'checksum_mismatch') order.hashes.clear();
            throw error;
        } finally {
            asset.close();
        }
    }

    async #hash(asset: OpenAsset, known: Order['hashes']): Promise<HashedFile[]> {
        const files: HashedFile[] = [];
        for (const file of asset.files) {
            const key = `${file.size}/${file.name}`;
            const sha256 = known.get(key) ?? (await uploader.sha256(file.uri).catch(() => null));
            if (sha256 === null) throw new Failure('internal', 'The file could not be read');
            known.set(key, sha256);
            if (files.every((other) => other.sha256 !== sha256))
                files.push({ ...file, name: toAllowedName(file.name), sha256 });
        }
        return files;
    }

    #checkOf(deviceId: string, folder: string): DeviceCheck {
        const check = this.#checks.get(deviceId + folder) ?? new DeviceCheck(deviceId, folder, this.#signedOut);
        this.#checks.set(deviceId + folder, check);
        return check;
    }

    /** For a file that was sent before and has left the target folder: it may only have been moved. */
    async #seek({ deviceId }: Order, { name, size, sha256 }: HashedFile): Promise<string | null> {
        const [finding] = await this.#checkOf(deviceId, ROOT_PATH).ask([{ name, size, sha256 }]);
        return finding?.storedAt ?? null;
    }

    async #store(order: Order, files: HashedFile[]): Promise<Placement['storedAt']> {
        const check = this.#checkOf(order.deviceId, order.task.targetFolder);
        for (let lowestSuffix = 0, lostNames = 0; ; lostNames++) {
            const placement = await place(files, check, order, lowestSuffix);
            try {
                await this.#ship(order, placement);
                return placement.storedAt;
            } catch (error) {
                if (Failure.from(error).code !== 'name_taken' || lostNames === MOST_LOST_NAMES) throw error;
                lowestSuffix = placement.suffix + 1;
            }
        }
    }

    async #ship(order: Order, { toSend, suffix, storedAt, freeBytes }: Placement): Promise<void> {
        // A chunked upload is refused when it starts, and may have part of its room already.
        const whole = toSend.filter((file) => !needsChunks(file));
        if (whole.length > 0 && sizeOf(whole) > freeBytes) throw new Failure('device_full', MESSAGES.deviceFull);

        const { task, priority } = order;
        const films = this.#films.get(priority) ?? new Gate(2);
        this.#films.set(priority, films);
        for (const [index, file] of toSend.entries()) {
            const name = withClashSuffix(file.name, suffix);
            const before = sizeOf(toSend.slice(0, index));
            const shipment = {
                file,
                fields: { targetFolder: task.targetFolder, name, sha256: file.sha256, ...dateFieldOf(task) },
                onSent: (bytes: number) => order.report({ progress: (before + bytes) / Math.max(sizeOf(toSend), 1) }),
            };
            const path = needsChunks(file)
                ? await films.pass(turnOf(order), () => sendInChunks(this.#uplink, order, shipment))
                : await sendWhole(this.#uplink, order, shipment);
            storedAt.set(file, path);
        }
    }
}
