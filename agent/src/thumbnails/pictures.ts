import { availableParallelism } from 'node:os';
import { ApiError, type ThumbnailSize } from '@nfa/common';
import type { Metadata } from 'sharp';
import { damagedMedia } from '../ffmpeg/refusals.ts';
import type { DecodeJob } from './decode.worker.ts';
import { DecoderProcess } from './decoderProcess.ts';
import { encodeThumbnail, openPicture, type PictureSource } from './encode.ts';
import { type IsWanted, NewestFirst } from './newestFirst.ts';

const MEGAPIXEL_LIMITS = {
    /** Formats that are read a few rows at a time. Phone cameras reach 200. */
    streamed: 250,
    /** Formats that have to be held whole. */
    heldWhole: 110,
    /** Above this, a picture that is held whole is decoded outside the agent's own process. */
    heldByTheAgent: 13,
};

/** sharp shares Node's four pool threads with every file read and query, so one always stays free. */
const PICTURES_AT_ONCE = Math.min(3, availableParallelism());

function isHeldWhole({ format, isProgressive }: Metadata): boolean {
    return isProgressive || (format !== 'jpeg' && format !== 'png');
}

function megapixelsOf({ width, height }: Metadata): number {
    return (width * height) / 1e6;
}

function assertWithinLimit(header: Metadata): void {
    const limit = MEGAPIXEL_LIMITS[isHeldWhole(header) ? 'heldWhole' : 'streamed'];
    if (megapixelsOf(header) <= limit) return;
    throw new ApiError('too_large', `This picture has over ${limit} megapixels, too many for a preview`);
}

function refuseAsDamaged(): never {
    throw damagedMedia();
}

/** Shrinks still pictures, in three lanes so that a slow decode never holds up the quick ones. */
export class PictureRenderer {
    readonly #inAgent = new NewestFirst(PICTURES_AT_ONCE);
    readonly #embedded = { turns: new NewestFirst(1), decoder: new DecoderProcess(5000) };
    readonly #heavy = { turns: new NewestFirst(1), decoder: new DecoderProcess(1000) };

    async render(source: PictureSource, size: ThumbnailSize, isWanted: IsWanted): Promise<Buffer> {
        const outcome = await this.#inAgent.run(isWanted, () => this.#renderIfLight(source, size));
        if (Buffer.isBuffer(outcome)) return outcome;

        const job = (part: 'whole' | 'embedded'): DecodeJob => ({
            source,
            size,
            heic: outcome.compression === 'hevc' ? { part, colourProfile: outcome.icc } : undefined,
        });
        if (outcome.compression === 'hevc' && size === 'grid') {
            const small = await this.#embedded.turns.run(isWanted, () =>
                this.#embedded.decoder.decode(job('embedded')),
            );
            if (small) return small;
        }
        const whole = await this.#heavy.turns.run(isWanted, () => this.#heavy.decoder.decode(job('whole')));
        return whole ?? refuseAsDamaged();
    }

    close(): void {
        this.#embedded.decoder.stop();
        this.#heavy.decoder.stop();
    }

    /** Gives the thumbnail, or the header of a picture that needs a decoder process. */
    async #renderIfLight(source: PictureSource, size: ThumbnailSize): Promise<Buffer | Metadata> {
        const picture = openPicture(source);
        const header = await picture.metadata().catch(refuseAsDamaged);
        assertWithinLimit(header);
        const isHeavy = isHeldWhole(header) && megapixelsOf(header) > MEGAPIXEL_LIMITS.heldByTheAgent;
        return isHeavy || header.format === 'heif' ? header : encodeThumbnail(picture, size).catch(refuseAsDamaged);
    }
}
