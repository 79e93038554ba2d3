import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { confirm } from '@/components/ui/dialogs';
import { MenuButton } from '@/components/ui/MenuButton';
import { useQueueSummary } from '@/hooks/useQueueSummary';
import { countLeft, describeLeft, describeWait } from '@/lib/services/uploads/queueSummary';
import type { UploadLane } from '@/lib/services/uploads/uploadLane';
import { isFinished } from '@/lib/services/uploads/uploadTask';
import { describeCounts, remedyFor, WAITS } from './queueWording';
import { StayAwake } from './StayAwake';

/** What stands over the manual uploads: how they are doing, why they wait, and what can be done to all of them. */
export function QueueHeading({ lane }: { lane: UploadLane }): ReactElement | null {
    const queue = useQueueSummary(lane);
    const { counts, waitReason } = queue;
    const summary = describeCounts(counts);
    const wait = describeWait(queue);
    if (!summary) return null;

    const cancelAll = async (): Promise<void> => {
        const question = { title: 'Cancel all uploads?', message: 'What has arrived stays on the device.' };
        if (await confirm({ ...question, confirmLabel: 'Stop sending', isDestructive: true })) {
            lane.remove(lane.tasks.all().filter((task) => !isFinished(task)));
        }
    };
    const allowMobileData = async (): Promise<void> => {
        const title = `Send ${describeLeft(queue)} over mobile data?`;
        if (await confirm({ title, message: 'Backup still waits for Wi-Fi.', confirmLabel: 'Send' })) lane.sendNow();
    };

    return (
        <View style={styles.heading}>
            <StayAwake queue={queue} />
            <View style={styles.line}>
                <View style={styles.texts}>
                    <AppText role="heading" variant="heading">
                        Queue
                    </AppText>
                    <AppText variant="detail" tone="muted">
                        {summary}
                    </AppText>
                </View>
                <MenuButton
                    label="Queue actions"
                    kind="round"
                    actions={[
                        {
                            title: 'Retry failed',
                            icon: 'retry',
                            disabled: counts.failed === 0,
                            onPress: () => lane.retry(lane.tasks.all()),
                        },
                        {
                            title: 'Clear finished',
                            icon: 'check',
                            disabled: counts.done + counts.skipped === 0,
                            onPress: () => lane.remove(lane.tasks.all().filter(isFinished)),
                        },
                        {
                            title: 'Cancel all',
                            icon: 'close',
                            isDestructive: true,
                            disabled: countLeft(queue) + counts.failed === 0,
                            onPress: () => void cancelAll(),
                        },
                    ]}
                />
            </View>
            {wait && waitReason && (
                <Banner
                    tone="warning"
                    icon={WAITS[waitReason].icon}
                    message={wait}
                    detail={WAITS[waitReason].advice}
                    action={
                        waitReason === 'wifi'
                            ? { label: 'Use mobile data', onPress: () => void allowMobileData() }
                            : remedyFor(waitReason, lane)
                    }
                />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    heading: { gap: 12 },
    line: { flexDirection: 'row', alignItems: 'center', gap: 12 },
    texts: { flex: 1 },
});
