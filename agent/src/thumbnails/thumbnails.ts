import { join } from 'node:path';
import { type ApiError, GIB } from '@nfa/common';
import { LRUCache } from 'lru-cache';
import { isRefusal } from '../ffmpeg/refusals.ts';
import { versionKey } from '../share/versions.ts';
import { DiskCache } from './diskCache.ts';
import type { IsWanted } from './newestFirst.ts';
import { ThumbnailRenderer, type ThumbnailRequest } from './renderer.ts';

const CACHE_BYTES = 2 * GIB;
/** Raise it when thumbnails are drawn differently, so that the cached ones age out. */
const FORMAT_VERSION = 1;

/** Both the name in the cache and the ETag. */
export function thumbnailKey({ file, folderCover, size }: ThumbnailRequest): string {
    return `${versionKey(file, ...(folderCover ? [folderCover] : []))}-${size}-${FORMAT_VERSION}`;
}

/** Draws each thumbnail once, however many ask for it. */
export class Thumbnails {
    readonly #cache: DiskCache;
    readonly #renderer = new ThumbnailRenderer();
    readonly #underWay = new Map<string, { askers: IsWanted[]; result: Promise<Buffer> }>();
    readonly #undecodable = new LRUCache<string, ApiError>({ max: 2000, ttl: 60_000 });

    constructor(dataDir: string) {
        this.#cache = new DiskCache(join(dataDir, 'thumbnails'), CACHE_BYTES);
    }

    get(request: ThumbnailRequest, isWanted: IsWanted): Promise<Buffer> {
        const key = thumbnailKey(request);
        const earlier = this.#underWay.get(key);
        earlier?.askers.push(isWanted);
        if (earlier) return earlier.result;

        const askers = [isWanted];
        const result = this.#load(key, request, () => askers.some((stillWaits) => stillWaits())).finally(() =>
            this.#underWay.delete(key),
        );
        this.#underWay.set(key, { askers, result });
        return result;
    }

    close(): void {
        this.#renderer.close();
    }

    async #load(key: string, request: ThumbnailRequest, isWanted: IsWanted): Promise<Buffer> {
        const refusal = this.#undecodable.get(key);
        if (refusal) throw refusal;
        const cached = await this.#cache.read(key);
        if (cached) return cached;

        try {
            const thumbnail = await this.#renderer.render(request, isWanted);
            await this.#cache.write(key, thumbnail);
            return thumbnail;
        } catch (error) {
            if (isRefusal(error, 'damaged')) this.#undecodable.set(key, error);
            throw error;
        }
    }
}
