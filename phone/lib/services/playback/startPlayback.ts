import { whileSignedIn } from '../session';
import { stopAudio } from './audioQueue';
import { restoreResumePoints } from './videoShowing';

export function startPlayback(): void {
    whileSignedIn((account, signedOut) => {
        void restoreResumePoints(account.id);
        signedOut.addEventListener('abort', stopAudio);
    });
}
