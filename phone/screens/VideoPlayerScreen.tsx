import type { FileEntry } from '@nfa/common';

export type VideoPlayerParams = { entry: FileEntry };

export default function VideoPlayerScreen(): null {
    return null;
}
