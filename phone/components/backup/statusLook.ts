import { Platform } from 'react-native';
import type { Action } from '@/components/ui/Button';
import { toastFailure } from '@/components/ui/toastFailure';
import { remedyFor, WAITS } from '@/components/uploads/queueWording';
import type { Tone } from '@/constants/colors';
import type { IconName } from '@/constants/icons';
import { formatCount } from '@/lib/format';
import { photoLibrary } from '@/lib/platform/photoLibrary';
import { describeLeftOut, type BackupPhase, type BackupState } from '@/lib/services/backup/backupState';
import type { DeviceBackup } from '@/lib/services/backup/deviceBackup';
import { describeLeft, type QueueSummary } from '@/lib/services/uploads/queueSummary';

export interface StatusLook {
    icon: IconName;
    tone: Tone;
    advice?: string;
    action?: Action;
}

// expo-media-library has no way to reach these.
const UNSEEN =
    Platform.OS === 'ios'
        ? ' Hidden photos, the unpicked shots of a burst and the second file of a RAW+JPEG pair are not included.'
        : '';

function emptyLook(backup: DeviceBackup): StatusLook {
    const { folders } = photoLibrary;
    if (!folders)
        return { icon: 'photos', tone: 'muted', advice: 'New photos and videos are backed up as you take them.' };
    const addFolder = async (): Promise<void> => {
        const album = await folders.add();
        const { albumIds } = backup.config;
        if (album)
            await backup.configure({ albumIds: albumIds.length > 0 ? [...new Set([...albumIds, album.id])] : [] });
    };
    return {
        icon: 'folder',
        tone: 'muted',
        advice: 'A browser reads a folder only after you pick it, each time that you open this page. Nothing is sent twice.',
        action: { label: 'Add a folder', onPress: () => toastFailure(addFolder()) },
    };
}

function troubledLook(state: BackupState, backup: DeviceBackup): StatusLook {
    const look = { icon: 'warning', tone: 'warning' } as const;
    const trouble = state.problem ?? describeLeftOut(state);
    if (trouble)
        return { ...look, advice: trouble, action: { label: 'Retry', onPress: () => toastFailure(backup.run()) } };
    if (state.missing === 0) return look;
    return {
        ...look,
        advice: `The device no longer holds ${formatCount(state.missing, 'item')} that this phone still has.`,
        action: { label: 'Resend missing', onPress: () => toastFailure(backup.resendMissing()) },
    };
}

/** What goes with the status line: a picture, what it means, and the one thing to do about it. */
export function lookOf(phase: BackupPhase, state: BackupState, queue: QueueSummary, backup: DeviceBackup): StatusLook {
    const { waitReason } = queue;
    if (phase === 'waiting' && waitReason)
        return { ...WAITS[waitReason], tone: 'warning', action: remedyFor(waitReason, backup.lane) };
    switch (phase) {
        case 'off':
            return {
                icon: 'backup',
                tone: 'muted',
                advice: 'Switch it on to keep a full-quality copy of every photo and video on your storage device.',
            };
        case 'looking':
            return { icon: 'search', tone: 'accent' };
        case 'empty':
            return emptyLook(backup);
        case 'sending':
            return { icon: 'backup', tone: 'accent', advice: `${describeLeft(queue)} to go` };
        case 'complete': {
            const scope = state.config.albumIds.length > 0 || photoLibrary.folders ? ' in the chosen albums' : '';
            return { icon: 'done', tone: 'success', advice: `Every photo and video${scope} arrived intact.${UNSEEN}` };
        }
        default:
            return troubledLook(state, backup);
    }
}
