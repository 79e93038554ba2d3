import type { FileEntry } from '@nfa/common';

export type DocumentParams = { entry: FileEntry };

export default function DocumentScreen(): null {
    return null;
}
