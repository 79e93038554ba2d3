import type { FileEntry } from '@nfa/common';
import type { Endpoint } from '@/lib/services/api/client';

export type PhotoViewerParams = { entry: FileEntry; list?: Endpoint };

export default function PhotoViewerScreen(): null {
    return null;
}
