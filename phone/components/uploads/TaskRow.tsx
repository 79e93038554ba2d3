import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { TOUCH_TARGET } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';
import { formatSize, joinDetails } from '@/lib/format';
import { photoLibrary } from '@/lib/platform/photoLibrary';
import { WAIT_MESSAGES, type WaitReason } from '@/lib/services/transfers/waitReason';
import type { UploadLane } from '@/lib/services/uploads/uploadLane';
import { isFinished, type UploadTask } from '@/lib/services/uploads/uploadTask';
import { describeSent } from './queueWording';

interface TaskRowProps {
    lane: UploadLane;
    id: string;
    canCancel: boolean;
}

function detailsOf(task: UploadTask, waitReason: WaitReason | null): string | undefined {
    const { state, size, note, error } = task;
    switch (state) {
        case 'queued':
            return joinDetails(
                'Queued',
                waitReason ? WAIT_MESSAGES[waitReason] : (note ?? (error && `Will try again: ${error}`)),
            );
        case 'uploading':
            return joinDetails('Uploading', describeSent(task));
        case 'done':
            return joinDetails('Done', formatSize(size), note);
        case 'skipped':
            return joinDetails('Skipped', note);
        case 'failed':
            return undefined;
    }
}

function Preview({ task: { localAssetId, kind }, isWaiting }: { task: UploadTask; isWaiting: boolean }): ReactElement {
    const { colors } = useTheme();
    // To draw a photo iOS may fetch it from iCloud, whatever the network.
    const uri = isWaiting && Platform.OS === 'ios' ? null : photoLibrary.previewUri(localAssetId);
    return (
        <View aria-hidden style={[styles.preview, { backgroundColor: colors.tile }]}>
            <Icon name={kind} size={20} tone="muted" />
            {uri && (
                <Image
                    source={{ uri }}
                    alt=""
                    recyclingKey={uri}
                    cachePolicy="memory"
                    style={StyleSheet.absoluteFill}
                />
            )}
        </View>
    );
}

export function TaskRow({ lane, id, canCancel }: TaskRowProps): ReactElement | null {
    const task = useStore(lane.tasks.store, () => lane.tasks.get(id));
    const waitReason = useStore(lane.tasks.store, (queue) => queue.waitReason);
    if (!task) return null;

    const { state, fileName, progress } = task;
    const trailing = (
        <View style={styles.trailing}>
            {state === 'failed' && (
                <Button
                    kind="plain"
                    label="Retry"
                    aria-label={`Retry ${fileName}`}
                    onPress={() => lane.retry([task])}
                />
            )}
            {isFinished(task) &&
                (progress === 1 ? <Icon name="done" tone="success" /> : <Icon name="warning" tone="warning" />)}
            {canCancel && !isFinished(task) && (
                <IconButton
                    icon="close"
                    tone="muted"
                    label={`Cancel ${fileName}`}
                    onPress={() => lane.remove([task])}
                />
            )}
        </View>
    );
    return (
        <ListRow
            title={fileName}
            details={detailsOf(task, waitReason)}
            leading={<Preview task={task} isWaiting={waitReason !== null} />}
            trailing={trailing}
        >
            {state === 'uploading' && <ProgressBar label={`Uploading ${fileName}`} fraction={progress} />}
            {state === 'failed' && (
                <AppText variant="detail" tone="danger">
                    {joinDetails('Failed', task.error)}
                </AppText>
            )}
        </ListRow>
    );
}

const styles = StyleSheet.create({
    preview: {
        width: 40,
        height: 40,
        borderRadius: 6,
        overflow: 'hidden',
        alignItems: 'center',
        justifyContent: 'center',
    },
    trailing: {
        minWidth: TOUCH_TARGET,
        marginRight: -10,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
    },
});
