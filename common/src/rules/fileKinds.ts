import { splitExtension } from './names.ts';

export const SEARCHABLE_KINDS = ['folder', 'photo', 'video', 'audio', 'document'] as const;

export type SearchableKind = (typeof SEARCHABLE_KINDS)[number];
export type FileKind = SearchableKind | 'other';
export type DocumentFormat = 'pdf' | 'office' | 'text';

function byExtension<Value extends string>(groups: Record<Value, string>): ReadonlyMap<string, Value> {
    return new Map(
        (Object.keys(groups) as Value[]).flatMap((value) =>
            groups[value].split(' ').map((extension) => [extension, value] as const),
        ),
    );
}

const MEDIA_KINDS = byExtension({
    photo: 'jpg jpeg jpe jfif png gif webp heic heif hif avif tif tiff',
    video: 'mp4 m4v mov 3gp 3g2 avi mkv webm wmv flv mpg mpeg mts m2ts ogv vob',
    audio: 'mp3 m4a m4b aac alac flac ogg oga opus wav aif aiff aifc ape wma wv mka caf',
});

const DOCUMENT_FORMATS = byExtension<DocumentFormat>({
    pdf: 'pdf',
    office: 'doc docx xls xlsx ppt pptx odt ods odp rtf pages numbers',
    text: 'txt md csv tsv log json xml yaml yml ini srt nfo',
});

/** In lower case, without the dot. */
export function extensionOf(name: string): string {
    return splitExtension(name).extension.slice(1).toLowerCase();
}

export function documentFormatOf(name: string): DocumentFormat | undefined {
    return DOCUMENT_FORMATS.get(extensionOf(name));
}

export function kindOf({ name, isFolder = false }: { name: string; isFolder?: boolean }): FileKind {
    if (isFolder) return 'folder';
    return MEDIA_KINDS.get(extensionOf(name)) ?? (documentFormatOf(name) ? 'document' : 'other');
}
