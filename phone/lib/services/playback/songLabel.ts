import { splitExtension, type FileEntry, type Playback, type Track } from '@nfa/common';
import type { SongLabel } from '@/lib/platform/players/player';

/** From the song's tags where the media library or the device has told them, else from its file name. */
export function labelOf(song: FileEntry & Partial<Track>, playback?: Playback): SongLabel {
    return {
        title: song.title ?? playback?.title ?? splitExtension(song.name).stem,
        artist: song.artist ?? playback?.artist,
        album: song.album ?? playback?.album,
    };
}
