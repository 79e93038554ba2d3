import { isUtf8 } from 'node:buffer';
import { LIMITS, MIB } from '@nfa/common';
import { parseFromTokenizer } from 'music-metadata';
import { AbstractRandomAccessTokenizer, EndOfStreamError, type INormalizedReadChunkOptions } from 'strtok3';
import { positiveInteger, type Metadata, type OpenFile } from './metadata.ts';

/** Where no header gives a song's length, finding it means reading all of the file. */
const LARGEST_WHOLE_READ = 32 * MIB;

/** A song takes dozens of tiny reads, which are several times quicker when they skip the thread pool. */
class OpenFileTokenizer extends AbstractRandomAccessTokenizer {
    readonly fileInfo: { path: string; size: number };
    readonly #file: OpenFile;

    constructor(file: OpenFile) {
        super();
        this.fileInfo = { path: file.realPath, size: file.size };
        this.#file = file;
    }

    protected readAt(
        target: Uint8Array,
        { position, length, mayBeLess }: INormalizedReadChunkOptions,
    ): Promise<number> {
        const copied = this.#file.bytesAt(position, length).copy(target);
        return copied === length || mayBeLess ? Promise.resolve(copied) : Promise.reject(new EndOfStreamError());
    }
}

/** Many programs write UTF-8 into tags that are Latin-1 by their standard, which then read as "BjÃ¶rk". */
function mendEncoding(tag: string): string {
    const bytes = Buffer.from(tag, 'latin1');
    return bytes.toString('latin1') === tag && isUtf8(bytes) ? bytes.toString() : tag;
}

function tidy(tag = ''): string | undefined {
    const text = mendEncoding(tag).slice(0, LIMITS.nameBytes).toWellFormed();
    return text.replace(/\p{Cc}/gu, ' ').trim() || undefined;
}

export async function read(song: OpenFile): Promise<Metadata> {
    const options = { skipCovers: true, duration: song.size <= LARGEST_WHOLE_READ };
    const { common, format } = await parseFromTokenizer(new OpenFileTokenizer(song), options);
    return {
        title: tidy(common.title),
        artist: tidy(common.artist),
        albumArtist: tidy(common.albumartist) ?? (common.compilation ? 'Various Artists' : undefined),
        album: tidy(common.album),
        disc: positiveInteger(common.disk.no),
        track: positiveInteger(common.track.no),
        durationSec: format.duration,
    };
}
