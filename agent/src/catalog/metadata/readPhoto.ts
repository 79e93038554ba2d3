import { KIB, MIB } from '@nfa/common';
import ExifReader, { type ExpandedTags, type IncludeTagsOptions } from 'exifreader';
import { displayedSize, validTime, type Metadata, type OpenFile } from './metadata.ts';

const USUAL_HEADER = 128 * KIB;
const LARGEST_WHOLE_READ = 24 * MIB;

/** Formats that may keep their tags behind the picture. */
const TAGS_ANYWHERE = ['png', 'webp', 'tiff'];

const WANTED_TAGS: IncludeTagsOptions = {
    exif: [
        ...['DateTimeOriginal', 'OffsetTimeOriginal', 'DateTimeDigitized', 'OffsetTimeDigitized'],
        ...['Orientation', 'ImageWidth', 'ImageLength', 'MakerNote'],
    ],
    file: true,
    png: ['Image Width', 'Image Height'],
    riff: true,
    gif: true,
};

const APPLE_NOTE = { signature: 'Apple iOS\0', tableAt: 14, rowBytes: 12, contentIdTag: 0x11 };

/** exifreader leaves Apple's maker note as bytes: a signature, then a big-endian TIFF table. */
function appleContentId(makerNote: unknown): string | undefined {
    const { signature, tableAt, rowBytes, contentIdTag } = APPLE_NOTE;
    const note = Buffer.from(Array.isArray(makerNote) ? makerNote : []);
    if (note.length < tableAt + 2 || note.toString('latin1', 0, signature.length) !== signature) return undefined;

    const tableEnd = Math.min(note.length, tableAt + 2 + note.readUInt16BE(tableAt) * rowBytes);
    for (let row = tableAt + 2; row + rowBytes <= tableEnd; row += rowBytes) {
        if (note.readUInt16BE(row) !== contentIdTag) continue;
        const start = note.readUInt32BE(row + 8);
        return note.toString('latin1', start, start + note.readUInt32BE(row + 4)).split('\0')[0] || undefined;
    }
    return undefined;
}

async function loadTags({ realPath, size, bytesAt }: OpenFile, includeTags: IncludeTagsOptions): Promise<ExpandedTags> {
    const options = { expanded: true, includeOffsets: true, includeTags } as const;
    const inFirst = (length: number): ExpandedTags => ExifReader.load(bytesAt(0, Math.min(size, length)), options);
    const tags = inFirst(USUAL_HEADER);
    if (size <= USUAL_HEADER || tags.metadataRange?.complete) return tags;
    if (!TAGS_ANYWHERE.includes(tags.file?.FileType?.value ?? ''))
        return ExifReader.load(realPath, { ...options, length: 'auto' });
    return size <= LARGEST_WHOLE_READ ? inFirst(size) : tags;
}

function withOffset(time?: { description: string }, offset?: { description: string }): string | undefined {
    return time && (validTime(time.description + (offset?.description ?? '')) ?? validTime(time.description));
}

/** XMP is slow to parse, so it is asked last. Its CreateDate is left out: editors write their own day there. */
async function timeInXmp(photo: OpenFile): Promise<string | undefined> {
    const { xmp } = await loadTags(photo, { file: true, xmp: ['DateTimeOriginal', 'DateCreated'] });
    return withOffset(xmp?.DateTimeOriginal) ?? withOffset(xmp?.DateCreated);
}

export async function read(photo: OpenFile): Promise<Metadata> {
    const { exif, file, png, riff, gif, metadataRange } = await loadTags(photo, WANTED_TAGS);
    const header = png ?? gif ?? file;
    // HEIF and AVIF are turned by their own box, whatever their EXIF says.
    const isOnItsSide = file?.Rotation ? file.Rotation.value % 180 !== 0 : Number(exif?.Orientation?.value) >= 5;
    const hasXmp = metadataRange?.blocks.some(({ type }) => type === 'xmp');
    return {
        cameraTime:
            withOffset(exif?.DateTimeOriginal, exif?.OffsetTimeOriginal) ??
            withOffset(exif?.DateTimeDigitized, exif?.OffsetTimeDigitized) ??
            (hasXmp ? await timeInXmp(photo) : undefined),
        contentId: appleContentId((exif?.MakerNote as { value: unknown } | undefined)?.value),
        ...displayedSize(
            (header?.['Image Width'] ?? riff?.ImageWidth ?? exif?.ImageWidth)?.value,
            (header?.['Image Height'] ?? riff?.ImageHeight ?? exif?.ImageLength)?.value,
            isOnItsSide,
        ),
    };
}
