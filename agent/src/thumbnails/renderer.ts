import { ApiError, kindOf, MIB, type ThumbnailSize } from '@nfa/common';
import { fileTypeFromBuffer, fileTypeFromFile, type FileTypeResult } from 'file-type';
import { damagedMedia } from '../ffmpeg/refusals.ts';
import type { Located } from '../share/share.ts';
import { readSongTags } from '../songs/songTags.ts';
import { type IsWanted, NewestFirst } from './newestFirst.ts';
import { PictureRenderer } from './pictures.ts';
import { grabFrame } from './videoFrame.ts';

/** Nothing else reaches sharp, which would also draw an SVG along with the files that it names. */
const PICTURE_TYPES = new Set(['jpg', 'png', 'apng', 'webp', 'gif', 'tif', 'avif', 'heic']);
const MAX_PICTURE_BYTES = 512 * MIB;

export interface ThumbnailRequest {
    file: Located;
    size: ThumbnailSize;
    /** For a song: what to show if it has no cover of its own. */
    folderCover?: Located;
}

function isPicture(type: FileTypeResult | undefined): boolean {
    return PICTURE_TYPES.has(type?.ext ?? '');
}

/** Finds a file's picture by what the file holds, whatever it is called. */
export class ThumbnailRenderer {
    readonly #pictures = new PictureRenderer();
    readonly #videos = new NewestFirst(2);
    readonly #songs = new NewestFirst(2);

    async render(request: ThumbnailRequest, isWanted: IsWanted): Promise<Buffer> {
        const { file, size } = request;
        const type = await fileTypeFromFile(file.realPath);
        const kind = kindOf({ name: file.path });
        if (isPicture(type)) {
            if (file.stats.size > MAX_PICTURE_BYTES) {
                throw new ApiError('too_large', `A picture of over ${MAX_PICTURE_BYTES / MIB} MB has no preview`);
            }
            return this.#pictures.render({ source: file.realPath, isHeic: type?.ext === 'heic' }, size, isWanted);
        }
        if (kind === 'audio') return this.#renderCover(request, isWanted);
        if (kind === 'video' || type?.mime.startsWith('video/')) {
            return this.#videos.run(isWanted, async () =>
                this.#pictures.render(await grabFrame(file, size), size, isWanted),
            );
        }
        if (kind === 'photo') throw damagedMedia();
        throw new ApiError('unsupported_type', 'This kind of file has no thumbnail');
    }

    close(): void {
        this.#pictures.close();
    }

    async #renderCover({ file, size, folderCover }: ThumbnailRequest, isWanted: IsWanted): Promise<Buffer> {
        const embedded = await this.#songs.run(isWanted, async () => {
            const { cover } = await readSongTags(file);
            const type = cover && (await fileTypeFromBuffer(cover));
            if (!cover || !isPicture(type)) return undefined;
            return this.#pictures.render({ source: cover, isHeic: type?.ext === 'heic' }, size, isWanted);
        });
        if (embedded) return embedded;
        if (folderCover) return this.render({ file: folderCover, size }, isWanted);
        throw new ApiError('unsupported_type', 'This song has no cover', { reason: 'no_cover' });
    }
}
