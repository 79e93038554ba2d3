import type { FileEntry } from '@nfa/common';

export type PhotoViewerParams = { entry: FileEntry };

export default function PhotoViewerScreen(): null {
    return null;
}
