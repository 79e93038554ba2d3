import { MIB } from '@nfa/common';
import { parseFromTokenizer } from 'music-metadata';
import { AbstractRandomAccessTokenizer, EndOfStreamError, type INormalizedReadChunkOptions } from 'strtok3';
import { tagText } from '../../songs/tagText.ts';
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

export async function read(song: OpenFile): Promise<Metadata> {
    const options = { skipCovers: true, duration: song.size <= LARGEST_WHOLE_READ };
    const { common, format } = await parseFromTokenizer(new OpenFileTokenizer(song), options);
    return {
        title: tagText(common.title),
        artist: tagText(common.artist),
        albumArtist: tagText(common.albumartist) ?? (common.compilation ? 'Various Artists' : undefined),
        album: tagText(common.album),
        disc: positiveInteger(common.disk.no),
        track: positiveInteger(common.track.no),
        durationSec: format.duration,
    };
}
