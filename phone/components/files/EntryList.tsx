import type { FileEntry } from '@nfa/common';
import { memo, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { ContextMenu } from '@/components/ui/ContextMenu';
import { PullToRefresh } from '@/components/ui/PullToRefresh';
import { ScreenList } from '@/components/ui/ScreenList';
import { useMeasuredSize } from '@/hooks/useMeasuredSize';
import type { RemoteList } from '@/hooks/useRemote';
import { useTheme } from '@/hooks/useTheme';
import { formatCount, formatNumber } from '@/lib/format';
import { gridColumns } from '@/lib/gridColumns';
import { changeActions, copyActions } from './entryActions';
import { detailsOf, EntryRow } from './EntryRow';
import { EntryTile } from './EntryTile';

interface EntryListProps {
    list: RemoteList<FileEntry>;
    /** `results` is a list that shows where each entry is. */
    layout: 'list' | 'grid' | 'results';
    empty: ReactElement;
    onOpen: (entry: FileEntry) => void;
}

type EntryCellProps = Pick<EntryListProps, 'layout' | 'onOpen'> & { entry: FileEntry; isOffline: boolean };

const EntryCell = memo(function EntryCell({ entry, layout, isOffline, onOpen }: EntryCellProps): ReactElement {
    const details = layout === 'results' ? entry.path : detailsOf(entry);
    return (
        <ContextMenu
            label={`${entry.name}, ${details}${entry.isFolder ? ', folder' : ''}`}
            actions={[...changeActions(entry, isOffline), ...copyActions(entry, isOffline)]}
            onPress={() => onOpen(entry)}
        >
            {layout === 'grid' ? <EntryTile entry={entry} /> : <EntryRow entry={entry} details={details} />}
        </ContextMenu>
    );
});

/** A device's entries, with endless scroll, pull to refresh and each entry's menu. */
export function EntryList({ list, layout, empty, onOpen }: EntryListProps): ReactElement {
    const { colors } = useTheme();
    const [{ width }, onLayout] = useMeasuredSize();
    const { data: entries = [], total, hasMore, error } = list;
    const isOffline = Boolean(error?.outage);
    const count = formatCount(total, layout === 'results' ? 'result' : 'item');

    const footer = (
        <View style={styles.footer}>
            {hasMore && !error && <ActivityIndicator aria-label="Loading more" color={colors.muted} />}
            <AppText variant="detail" tone="muted" centered>
                {hasMore ? `${formatNumber(entries.length)} of ${count}` : count}
            </AppText>
        </View>
    );
    return (
        <View style={styles.fill} onLayout={onLayout}>
            <ScreenList
                key={layout}
                testID="entry-list"
                data={entries}
                numColumns={layout === 'grid' ? gridColumns(width) : 1}
                keyExtractor={({ path }) => path}
                renderItem={({ item }) => (
                    <EntryCell entry={item} layout={layout} isOffline={isOffline} onOpen={onOpen} />
                )}
                // A screenful at once, where by default it is measured two rows at a time.
                overrideProps={{ initialDrawBatchSize: 12 }}
                onEndReached={list.loadMore}
                onEndReachedThreshold={4}
                ListEmptyComponent={empty}
                ListFooterComponent={entries.length > 0 ? footer : null}
                contentContainerStyle={entries.length === 0 && styles.grow}
                // Otherwise an entry that arrives at the top would be hidden above the first one.
                maintainVisibleContentPosition={{ disabled: true }}
                keyboardDismissMode="on-drag"
                keyboardShouldPersistTaps="handled"
                refreshControl={<PullToRefresh reload={list.reload} />}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    fill: { flex: 1 },
    grow: { flexGrow: 1 },
    footer: { padding: 20, gap: 8 },
});
