import { createElementPlayer } from './elementPlayer';
import type { SongListener, SongPlayer } from './player';

export function createSongPlayer({ onReport, onNext, onPrevious }: SongListener): SongPlayer {
    // One element for the whole queue, since Safari lets only an element that a tap started go on by itself.
    const element = document.body.appendChild(new Audio());
    const player = createElementPlayer(element, onReport);
    const { mediaSession } = navigator;
    mediaSession.setActionHandler('nexttrack', onNext);
    mediaSession.setActionHandler('previoustrack', onPrevious);

    return {
        ...player,
        showOnLockScreen({ coverUri, ...label }) {
            mediaSession.metadata = new MediaMetadata({ ...label, artwork: coverUri ? [{ src: coverUri }] : [] });
        },
        release() {
            player.release();
            element.remove();
            mediaSession.metadata = null;
            mediaSession.setActionHandler('nexttrack', null);
            mediaSession.setActionHandler('previoustrack', null);
        },
    };
}
