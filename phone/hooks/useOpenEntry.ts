import { kindOf, type FileEntry } from '@nfa/common';
import { useCallback } from 'react';
import type { Endpoint } from '@/lib/services/api/client';
import { folderListing } from '@/lib/services/files/folderListing';
import { playFromFolder } from '@/lib/services/playback/audioQueue';
import { prefetch } from '@/lib/services/remote/resources';
import { useStack } from './useStack';

/** Opens an entry in the screen for its kind. With `list`, the photo viewer swipes through that list's pictures. */
export function useOpenEntry(list?: Endpoint): (entry: FileEntry) => void {
    const stack = useStack();
    return useCallback(
        (entry) => {
            switch (kindOf(entry)) {
                case 'folder':
                    prefetch(folderListing(entry.deviceId, entry.path));
                    // A second tap may arrive while the folder slides in.
                    return stack.isFocused() && stack.push('Files', { path: entry.path });
                case 'photo':
                    return stack.navigate('PhotoViewer', { entry, list });
                case 'video':
                    return stack.navigate('VideoPlayer', { entry });
                case 'audio':
                    playFromFolder(entry);
                    return stack.navigate('AudioPlayer');
                default:
                    return stack.navigate('Document', { entry });
            }
        },
        [stack, list],
    );
}
