import { formatCount, formatNumber } from '@/lib/format';
import type { LibraryAccess } from '@/lib/platform/photoLibrary';
import { countLeft, describeWait, type QueueSummary } from '../uploads/queueSummary';
import type { BackupConfig } from './backupConfig';

export interface BackupState {
    config: BackupConfig;
    /** A scan is due or running, so the library may hold photos that the numbers do not count yet. */
    isLooking: boolean;
    /** As the last scan found it. Null before the first, when the numbers below mean nothing yet. */
    access: LibraryAccess | null;
    /** Photos and videos in the chosen albums. */
    total: number;
    backedUp: number;
    /** Backed up once, then found gone from the device. They are not among `backedUp`. */
    missing: number;
    /** Why the library, or a part of it, could not be read. */
    problem: string | null;
}

export type BackupPhase = 'off' | 'blocked' | 'looking' | 'empty' | 'waiting' | 'sending' | 'incomplete' | 'complete';

export interface BackupStatus {
    phase: BackupPhase;
    line: string;
}

export function canRead(access: LibraryAccess | null): boolean {
    return access === 'all' || access === 'limited';
}

export function countUnsent({ total, backedUp, missing }: BackupState): number {
    return total - backedUp - missing;
}

/** For a run that has ended. Null when it left nothing out. */
export function describeLeftOut(state: BackupState): string | null {
    return countUnsent(state) > 0 ? `${formatCount(countUnsent(state), 'item')} could not be sent` : null;
}

export function describeProgress({ backedUp, total }: BackupState): string {
    return `${formatNumber(backedUp)} of ${formatNumber(total)} backed up`;
}

/** `complete` is what people delete photos on, so it is what remains when every doubt has been ruled out. */
export function statusOf(state: BackupState, queue: QueueSummary): BackupStatus {
    const { config, access, total, backedUp, problem } = state;
    if (!config.enabled) return { phase: 'off', line: 'Backup is off' };
    const isUnsure = (access === null && !problem) || (state.isLooking && countLeft(queue) === 0);
    if (isUnsure) return { phase: 'looking', line: 'Looking for new photos…' };
    if (problem && total === 0) return { phase: 'blocked', line: 'Backup could not run' };
    if (!canRead(access)) return { phase: 'blocked', line: 'No access to your photos' };
    if (total === 0) return { phase: 'empty', line: 'No photos to back up' };
    const wait = describeWait(queue);
    if (wait) return { phase: 'waiting', line: wait };
    const line = describeProgress(state);
    if (countLeft(queue) > 0) return { phase: 'sending', line };
    return { phase: backedUp === total && !problem && access === 'all' ? 'complete' : 'incomplete', line };
}
