import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import sharp from 'sharp';
import { makeTempFolder, removeFolder } from '../../../e2e/support/folders.ts';
import { generateVideo } from '../../../e2e/support/generateMedia.ts';

const PLAIN_JPEG = await sharp({ create: { width: 16, height: 8, channels: 3, background: 'teal' } })
    .jpeg()
    .toBuffer();

const TYPES = { text: 2, long: 4, bytes: 7 };
type Field = [tag: number, type: keyof typeof TYPES, value: Buffer];

function bigEndian(value: number, bytes: number) {
    const buffer = Buffer.alloc(bytes);
    buffer.writeUIntBE(value, 0, bytes);
    return buffer;
}

/** `lead`, then a TIFF table whose offsets count from the start of `lead`. */
function withTable(lead: Buffer, fields: Field[]) {
    let valueAt = lead.length + 2 + fields.length * 12 + 4;
    const rows = fields.flatMap(([tag, type, value]) => {
        const rest = type === 'long' ? [bigEndian(1, 4), value] : [bigEndian(value.length, 4), bigEndian(valueAt, 4)];
        valueAt += value.length;
        return [bigEndian(tag, 2), bigEndian(TYPES[type], 2), ...rest];
    });
    return Buffer.concat([
        lead,
        bigEndian(fields.length, 2),
        ...rows,
        Buffer.alloc(4),
        ...fields.map((field) => field[2]),
    ]);
}

/** A 16×8 JPEG. `time` is spelled as EXIF does: 2024:01:12 19:01:14. */
export function photo({ time, offset, contentId }: { time?: string; offset?: string; contentId?: string } = {}) {
    const text = (tag: number, value?: string): Field[] => (value ? [[tag, 'text', Buffer.from(`${value}\0`)]] : []);
    const fields = [...text(0x9003, time), ...text(0x9011, offset)];
    if (contentId) fields.push([0x927c, 'bytes', withTable(Buffer.from('Apple iOS\0\0\x01MM'), text(0x11, contentId))]);
    if (fields.length === 0) return PLAIN_JPEG;

    const firstTable = withTable(Buffer.from('MM\0*\0\0\0\x08'), [[0x8769, 'long', bigEndian(30, 4)]]);
    const exif = Buffer.concat([Buffer.from('Exif\0\0'), withTable(firstTable, fields)]);
    return Buffer.concat([bigEndian(0xffd8ffe1, 4), bigEndian(exif.length + 2, 2), exif, PLAIN_JPEG.subarray(2)]);
}

/** A moment of video, with tags by ffmpeg's names. */
export async function video(tags: Record<string, string> = {}) {
    const folder = await makeTempFolder();
    const args = Object.entries(tags).flatMap(([tag, value]) => ['-metadata', `${tag}=${value}`]);
    const options = { seconds: 0.2, width: 32, height: 16, sound: false as const };
    const file = await generateVideo(join(folder, 'clip.mov'), {
        ...options,
        args: [...args, '-movflags', 'use_metadata_tags'],
    });
    return readFile(file).finally(() => removeFolder(folder));
}

const ID3_FRAMES = {
    title: 'TIT2',
    artist: 'TPE1',
    albumArtist: 'TPE2',
    album: 'TALB',
    disc: 'TPOS',
    track: 'TRCK',
    compilation: 'TCMP',
};

/** One 24 ms frame of silence: MPEG-1 layer 3, 32 kbit/s, 48 kHz, mono. */
const SILENCE = Buffer.concat([bigEndian(0xfffb14c0, 4)], 96);

/** A silent MP3 with ID3v2.4 tags. */
export function song(tags: Partial<Record<keyof typeof ID3_FRAMES, string | number>> = {}) {
    const sevenBitSize = ({ length }: Buffer) => Buffer.from([0, 0, length >> 7, length & 0x7f]);
    const frames = Buffer.concat(
        Object.entries(tags).flatMap(([tag, value]) => {
            const utf8Text = Buffer.from(`\x03${value}`);
            return [
                Buffer.from(ID3_FRAMES[tag as keyof typeof tags]),
                sevenBitSize(utf8Text),
                Buffer.alloc(2),
                utf8Text,
            ];
        }),
    );
    return Buffer.concat([Buffer.from('ID3\x04\0\0'), sevenBitSize(frames), frames, ...Array(10).fill(SILENCE)]);
}
