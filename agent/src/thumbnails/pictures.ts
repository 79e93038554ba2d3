import { availableParallelism } from 'node:os';
import { ApiError, type ThumbnailSize } from '@nfa/common';
import { damagedMedia } from '../ffmpeg/refusals.ts';
import { DecoderProcess } from './decoderProcess.ts';
import type { IsWanted } from './newestFirst.ts';
import type { Picture, ShrinkOutcome } from './shrink.ts';

/** sharp works on Node's pool of four threads. One more than the cores keeps them busy between jobs. */
const PICTURES_AT_ONCE = Math.min(4, availableParallelism() + 1);

function thumbnailOf(outcome: ShrinkOutcome): Buffer {
    if (Buffer.isBuffer(outcome)) return outcome;
    if (outcome.refusal !== 'too_large') throw damagedMedia();
    throw new ApiError('too_large', `A picture of over ${outcome.megapixelLimit} megapixels has no preview`);
}

/** Shrinks still pictures, in two lanes so that a slow decode never holds up the quick ones. */
export class PictureRenderer {
    readonly #quick = new DecoderProcess({ atOnce: PICTURES_AT_ONCE, lingerMs: 30_000 });
    readonly #heavy = new DecoderProcess({ atOnce: 1, lingerMs: 1000 });

    async render(picture: Picture, size: ThumbnailSize, isWanted: IsWanted): Promise<Buffer> {
        // The quick lane reads only the thumbnail that a HEIC embeds.
        if (!picture.isHeic || size === 'grid') {
            const outcome = await this.#quick.shrink({ ...picture, size, lane: 'quick' }, isWanted);
            if (Buffer.isBuffer(outcome) || (outcome.refusal !== 'heavy' && !picture.isHeic))
                return thumbnailOf(outcome);
        }
        return thumbnailOf(await this.#heavy.shrink({ ...picture, size, lane: 'heavy' }, isWanted));
    }

    close(): void {
        this.#quick.stop();
        this.#heavy.stop();
    }
}
