import { useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { Thumbnail } from '@/components/files/Thumbnail';
import { AppText } from '@/components/ui/AppText';
import { ContextMenu, type MenuAction } from '@/components/ui/ContextMenu';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Touchable } from '@/components/ui/Touchable';
import { useOpenEntry } from '@/hooks/useOpenEntry';
import { useTheme } from '@/hooks/useTheme';
import { formatDate, formatSize, joinDetails } from '@/lib/format';
import { openIn } from '@/lib/services/openIn';
import { entryOfSaved, type OfflineFile } from '@/lib/services/saved/savedFiles';
import { removeSaved, saveOffline } from '@/lib/services/saved/saveOffline';

function detailsOf({ state, size, progress, savedAt, error }: OfflineFile): string {
    if (state === 'downloading') return `${formatSize(size * progress)} of ${formatSize(size)}`;
    if (state === 'failed') return joinDetails(error, 'Tap to retry');
    return joinDetails(formatSize(size), state === 'done' ? `Saved ${formatDate(savedAt)}` : 'Queued');
}

export function SavedRow({ file }: { file: OfflineFile }): ReactElement {
    const { colors } = useTheme();
    const open = useOpenEntry();
    // In a browser, the end of a drag also counts as a click on the row.
    const swipedId = useRef<string>(null);
    const entry = entryOfSaved(file);
    const details = detailsOf(file);
    const remove = (): void => void removeSaved(file.id);
    const actions: MenuAction[] = [
        { title: 'Open in', icon: 'openIn', disabled: file.state !== 'done', onPress: () => void openIn(entry) },
        { title: 'Delete from phone', icon: 'delete', isDestructive: true, onPress: remove },
    ];
    const press = (): void => {
        if (swipedId.current === file.id) return;
        if (file.state === 'done') open(entry);
        if (file.state === 'failed') void saveOffline(entry);
    };
    const deleteButton = (): ReactElement => (
        <Touchable
            aria-label={`Delete ${entry.name} from phone`}
            onPress={remove}
            style={[styles.delete, { backgroundColor: colors.danger }]}
        >
            <AppText tone="page" weight="semibold">
                Delete
            </AppText>
        </Touchable>
    );

    return (
        // The list reuses rows, and the key keeps one file's open swipe from passing to another.
        <Swipeable
            key={file.id}
            renderRightActions={deleteButton}
            overshootRight={false}
            onSwipeableOpenStartDrag={() => (swipedId.current = file.id)}
            onSwipeableClose={() => (swipedId.current = null)}
        >
            <View style={{ backgroundColor: colors.page }}>
                <ContextMenu label={`${entry.name}, ${details}`} actions={actions} onPress={press}>
                    <ListRow
                        title={entry.name}
                        details={details}
                        leading={<Thumbnail entry={entry} size={40} radius={6} />}
                        trailing={file.state === 'failed' && <Icon name="retry" tone="danger" />}
                    >
                        {file.state === 'downloading' && (
                            <ProgressBar label={`Saving ${entry.name}`} fraction={file.progress} />
                        )}
                    </ListRow>
                </ContextMenu>
            </View>
        </Swipeable>
    );
}

const styles = StyleSheet.create({
    delete: { minWidth: 88, paddingHorizontal: 16, alignItems: 'center', justifyContent: 'center' },
});
