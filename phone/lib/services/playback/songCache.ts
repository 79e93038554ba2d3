import { MIB, type FileEntry } from '@nfa/common';
import { fetchToCache } from '../cache/streamCache';
import { connectionStore } from '../connection';
import { settingsStore } from '../settings';
import { wantedQuality } from './quality';
import { findSource } from './sourceFinder';

/** One audiobook must not push everything else out. */
const LARGEST_SHARE_OF_CACHE = 1 / 4;

/**
 * Copies songs into the streaming cache, one after another. Players cannot hand over what they fetch, so this is a
 * second download: it is made only on Wi-Fi, and only of files that would be streamed unconverted anyway.
 */
export async function cacheSongs(songs: (FileEntry | undefined)[], signal: AbortSignal): Promise<void> {
    for (const song of songs) {
        const largestSize = settingsStore.getState().cacheLimitMb * MIB * LARGEST_SHARE_OF_CACHE;
        if (!song || song.size > largestSize || connectionStore.getState().network !== 'wifi') continue;
        try {
            const { playback } = await findSource(song, { quality: wantedQuality(), approach: 'nearest', signal });
            if (playback?.kind === 'file' && !playback.notConverted)
                await fetchToCache(song, { signal, wifiOnly: true });
        } catch {
            // The song is streamed again next time.
        }
    }
}
