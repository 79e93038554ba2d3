import { availableParallelism } from 'node:os';
import type { ThumbnailSize } from '@nfa/common';
import { damagedMedia } from '../ffmpeg/refusals.ts';
import { DecoderProcess } from './decoderProcess.ts';
import { encodeThumbnail, openPicture, type PictureSource } from './encode.ts';
import { type IsWanted, NewestFirst } from './newestFirst.ts';
import { maxPixels, tooManyPixels } from './pixelLimits.ts';

/** sharp shares Node's four pool threads with every file read and query, so one always stays free. */
const PICTURES_AT_ONCE = Math.min(3, availableParallelism());

export interface Picture {
    source: PictureSource;
    isHeic: boolean;
}

function refuseAsDamaged(): never {
    throw damagedMedia();
}

/** Undefined for a picture that would take too much of the agent's own memory. */
async function renderIfLight(source: PictureSource, size: ThumbnailSize): Promise<Buffer | undefined> {
    const picture = openPicture(source);
    const header = await picture.metadata().catch(refuseAsDamaged);
    const isHeldWhole = header.isProgressive || !['jpeg', 'png'].includes(header.format);
    const limit = isHeldWhole ? 'heldWhole' : 'streamed';
    const pixels = header.width * header.height;
    if (pixels > maxPixels(limit)) throw tooManyPixels(limit);
    if (header.format === 'heif' || (isHeldWhole && pixels > maxPixels('heldByTheAgent'))) return undefined;
    return encodeThumbnail(picture, size).catch(refuseAsDamaged);
}

/** Shrinks still pictures, in three lanes so that a slow decode never holds up the quick ones. */
export class PictureRenderer {
    readonly #inAgent = new NewestFirst(PICTURES_AT_ONCE);
    readonly #embedded = new DecoderProcess(5000);
    readonly #heavy = new DecoderProcess(1000);

    async render({ source, isHeic }: Picture, size: ThumbnailSize, isWanted: IsWanted): Promise<Buffer> {
        const job = { source, size, maxPixels: maxPixels('heldWhole') };
        let thumbnail: Buffer | undefined;
        if (!isHeic) thumbnail = await this.#inAgent.run(isWanted, () => renderIfLight(source, size));
        else if (size === 'grid') thumbnail = await this.#embedded.decode({ ...job, heic: 'embedded' }, isWanted);
        thumbnail ??= await this.#heavy.decode({ ...job, heic: isHeic ? 'whole' : undefined }, isWanted);
        return thumbnail ?? refuseAsDamaged();
    }

    close(): void {
        this.#embedded.stop();
        this.#heavy.stop();
    }
}
