import { LIMITS, MIB } from '@nfa/common';
import { parseFile } from 'music-metadata';
import { positiveInteger, type Metadata, type OpenFile } from './metadata.ts';

/** Where no header gives a song's length, finding it means reading all of the file. */
const LARGEST_WHOLE_READ = 32 * MIB;

function tidy(tag: string | undefined): string | undefined {
    return (
        tag
            ?.slice(0, LIMITS.nameBytes)
            .toWellFormed()
            .replace(/\p{Cc}/gu, ' ')
            .trim() || undefined
    );
}

export async function read({ realPath, size }: OpenFile): Promise<Metadata> {
    const { common, format } = await parseFile(realPath, { skipCovers: true, duration: size <= LARGEST_WHOLE_READ });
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
