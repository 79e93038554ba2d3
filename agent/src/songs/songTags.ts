import { type IFormat, parseFile } from 'music-metadata';
import type { Located } from '../share/share.ts';
import { tagText } from './tagText.ts';

export interface SongTags {
    title?: string;
    artist?: string;
    album?: string;
    cover?: Uint8Array;
    format?: IFormat;
}

/** A song with broken tags may still play, so it counts as untagged. */
export async function readSongTags({ realPath }: Located): Promise<SongTags> {
    const parsed = await parseFile(realPath).catch(() => undefined);
    const { title, artist, album, picture = [] } = parsed?.common ?? {};
    const front = picture.find(({ type }) => type === 'Cover (front)') ?? picture[0];
    return {
        title: tagText(title),
        artist: tagText(artist),
        album: tagText(album),
        cover: front?.data,
        format: parsed?.format,
    };
}
