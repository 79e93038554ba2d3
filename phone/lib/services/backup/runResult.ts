import { formatCount } from '@/lib/format';
import type { WaitReason } from '../transfers/waitReason';
import type { QueueSummary } from '../uploads/queueSummary';
import type { BackupConfig } from './backupConfig';
import { describeLeftOut, statusOf, type BackupState } from './backupState';

export interface RunResult {
    changes: Partial<BackupConfig>;
    notice?: { title: string; body: string };
}

/** These do not pass by themselves. */
const NEEDS_THE_OWNER: (WaitReason | null)[] = ['device_full', 'share_unavailable'];

/** What to record and what to tell the user when a run has done all that it can. Null while it only pauses. */
export function resultOf(state: BackupState, queue: QueueSummary, newlySent: number): RunResult | null {
    const { phase, line } = statusOf(state, queue);
    const troubled = (lastTrouble: string, title: string, body: string, times?: Partial<BackupConfig>): RunResult => ({
        changes: { ...times, lastTrouble },
        notice: lastTrouble === state.config.lastTrouble ? undefined : { title, body },
    });

    if (phase === 'blocked') return troubled(line, 'Backup has stopped', state.problem ?? line);
    if (phase === 'waiting' && NEEDS_THE_OWNER.includes(queue.waitReason)) {
        return troubled(String(queue.waitReason), 'Backup has stopped', line);
    }
    if (phase !== 'complete' && phase !== 'incomplete') return null;

    const now = new Date().toISOString();
    const trouble = describeLeftOut(state) ?? state.problem;
    if (trouble) return troubled(trouble, 'Backup is incomplete', `${trouble}. ${line}.`, { lastRunAt: now });
    const scope = state.access === 'limited' ? ' Only the photos that you selected are included.' : '';
    return {
        changes: { lastRunAt: now, lastSuccessAt: now, lastTrouble: null },
        notice:
            newlySent > 0
                ? { title: 'Backup finished', body: `${formatCount(newlySent, 'new item')} sent. ${line}.${scope}` }
                : undefined,
    };
}
