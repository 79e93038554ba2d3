import { useCallback, useEffect, useMemo, type ReactElement } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Divider } from '@/components/ui/Divider';
import { PullToRefresh } from '@/components/ui/PullToRefresh';
import { useMeasuredSize } from '@/hooks/useMeasuredSize';
import { gridColumns } from '@/lib/gridColumns';
import { GridLayout } from '@/lib/services/photos/gridLayout';
import type { Timeline } from '@/lib/services/photos/timeline';
import { prefetch } from '@/lib/services/remote/resources';
import { CalendarStrip } from './CalendarStrip';
import { PhotoGridRow, TILE_GAP } from './PhotoGridRow';
import { useGridScroll } from './useGridScroll';

interface PhotoGridProps {
    timeline: Timeline;
    reload: () => Promise<void>;
    onDayChange: (day: string | undefined) => void;
}

/** Every photo by day, under a calendar that follows the scroll and jumps to any day. */
export function PhotoGrid({ timeline, reload, onDayChange }: PhotoGridProps): ReactElement {
    const [{ width, height }, onLayout] = useMeasuredSize();
    const columns = gridColumns(width);
    const rowHeight = Math.ceil((width + TILE_GAP) / columns);
    const headingHeight = Math.ceil(24 + 24 * useWindowDimensions().fontScale);
    const layout = useMemo(
        () => new GridLayout(timeline, { columns, rowHeight, headingHeight }),
        [timeline, columns, rowHeight, headingHeight],
    );
    const { list, topRow, jumpTo, onScroll } = useGridScroll(layout);
    const day = topRow?.group.day;
    useEffect(() => onDayChange(day), [day, onDayChange]);

    const goToDay = useCallback(
        (picked: string) => {
            const slot = timeline.slotAt(timeline.groupNear(picked)?.start ?? 0);
            if (slot) prefetch(slot.batch);
            jumpTo(picked);
        },
        [timeline, jumpTo],
    );

    const top = topRow?.offset ?? 0;
    const lastDayHeight = layout.height - layout.offsetOf(timeline.groups.at(-1)?.day ?? '');
    return (
        <>
            {day && <CalendarStrip timeline={timeline} day={day} onPick={goToDay} />}
            <Divider />
            <View style={styles.fill} onLayout={onLayout}>
                {/* FlashList only estimates rows that it has not drawn; this list takes their exact offsets. */}
                <FlatList
                    ref={list}
                    testID="photo-grid"
                    data={layout.rows}
                    keyExtractor={({ group, indexInDay }) => `${group.day} ${indexInDay}`}
                    getItemLayout={(_, index) => ({ offset: 0, length: 0, ...layout.rows[index], index })}
                    renderItem={({ item }) => (
                        <PhotoGridRow
                            row={item}
                            timeline={timeline}
                            columns={columns}
                            isOffScreen={item.offset < top || item.offset > top + (topRow?.length ?? 0) + height}
                        />
                    )}
                    initialNumToRender={6}
                    windowSize={3}
                    scrollEventThrottle={16}
                    onScroll={onScroll}
                    // Leaves room for the last day to come to the top.
                    contentContainerStyle={{ paddingBottom: Math.max(0, height - lastDayHeight) }}
                    refreshControl={<PullToRefresh reload={reload} />}
                />
            </View>
        </>
    );
}

const styles = StyleSheet.create({
    fill: { flex: 1 },
});
