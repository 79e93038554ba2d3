import { extensionOf } from '@nfa/common';
import mime from 'mime';

// Where the mime package has no type, or one that players do not know.
const CORRECTIONS = new Map([
    ['hif', 'image/heif'],
    ['jfif', 'image/jpeg'],
    ['alac', 'audio/mp4'],
    ['ape', 'audio/x-ape'],
    ['flac', 'audio/flac'],
    ['wv', 'audio/x-wavpack'],
]);

export function mimeTypeOf(name: string): string {
    const extension = extensionOf(name);
    return CORRECTIONS.get(extension) ?? mime.getType(extension) ?? 'application/octet-stream';
}
