import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { describeSent } from '@/components/uploads/queueWording';
import { StayAwake } from '@/components/uploads/StayAwake';
import { useQueueSummary } from '@/hooks/useQueueSummary';
import { useTheme } from '@/hooks/useTheme';
import { joinDetails } from '@/lib/format';
import { describeProgress, statusOf } from '@/lib/services/backup/backupState';
import type { DeviceBackup } from '@/lib/services/backup/deviceBackup';
import { lookOf } from './statusLook';

export function StatusCard({ backup }: { backup: DeviceBackup }): ReactElement {
    const { colors } = useTheme();
    const state = useStore(backup.store);
    const queue = useQueueSummary(backup.lane);
    const { tasks } = backup.lane;
    const current = useStore(tasks.store, () => tasks.first('uploading'));
    const failed = useStore(tasks.store, () => tasks.first('failed'));
    const { phase, line } = statusOf(state, queue);
    const { icon, tone, advice, action } = lookOf(phase, state, queue, backup);

    return (
        <View style={styles.card}>
            <StayAwake queue={queue} />
            <View style={styles.disc}>
                <View style={[styles.tint, { backgroundColor: colors[tone] }]} />
                <Icon name={icon} size={40} tone={tone} />
            </View>
            <AppText role="heading" variant="large" centered>
                {line}
            </AppText>
            {advice ? (
                <AppText tone="muted" centered>
                    {advice}
                </AppText>
            ) : null}
            {state.backedUp < state.total && (
                <View style={styles.progress}>
                    <ProgressBar label="Backup progress" fraction={state.backedUp / state.total} tone={tone} />
                    <AppText
                        variant="caption"
                        tone="muted"
                        centered
                        numberOfLines={1}
                        ellipsizeMode="middle"
                        style={phase === 'sending' && styles.caption}
                    >
                        {phase === 'waiting'
                            ? describeProgress(state)
                            : current && joinDetails(current.fileName, describeSent(current))}
                    </AppText>
                </View>
            )}
            {failed && (
                <AppText variant="detail" tone="danger" centered>
                    {`${failed.fileName}: ${failed.error}`}
                </AppText>
            )}
            {action && <Button {...action} style={styles.action} />}
        </View>
    );
}

const styles = StyleSheet.create({
    card: { alignSelf: 'center', alignItems: 'center', width: '100%', maxWidth: 400, gap: 4, paddingHorizontal: 8 },
    disc: { width: 76, height: 76, marginBottom: 8, alignItems: 'center', justifyContent: 'center' },
    tint: { position: 'absolute', inset: 0, borderRadius: 38, opacity: 0.13 },
    progress: { alignSelf: 'stretch', marginTop: 8 },
    // Keeps its height between two files, so that the rows below stay still.
    caption: { minHeight: 18 },
    action: { marginTop: 12, minWidth: 132 },
});
