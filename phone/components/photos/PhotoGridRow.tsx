import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { GUTTER } from '@/constants/layout';
import { formatNumber } from '@/lib/format';
import { formatDay } from '@/lib/services/photos/calendar';
import type { GridRow } from '@/lib/services/photos/gridLayout';
import type { Timeline } from '@/lib/services/photos/timeline';
import { PhotoTile } from './PhotoTile';

export const TILE_GAP = 1;

interface PhotoGridRowProps {
    row: GridRow;
    timeline: Timeline;
    columns: number;
    isOffScreen: boolean;
}

export const PhotoGridRow = memo(function PhotoGridRow({
    row: { group, indexInDay, length: height },
    timeline,
    columns,
    isOffScreen,
}: PhotoGridRowProps): ReactElement {
    if (indexInDay === null) {
        return (
            <View style={[styles.heading, { height }]}>
                <AppText role="heading" weight="semibold" numberOfLines={1} adjustsFontSizeToFit style={styles.day}>
                    {formatDay(group.day)}
                </AppText>
                <AppText variant="detail" tone="muted">
                    {formatNumber(group.count)}
                </AppText>
            </View>
        );
    }
    return (
        <View style={[styles.tiles, { height }]}>
            {Array.from({ length: Math.min(columns, group.count - indexInDay) }, (_, column) => {
                const slot = timeline.slotAt(group.start + indexInDay + column);
                return (
                    slot && <PhotoTile key={column} slot={slot} size={height - TILE_GAP} isOffScreen={isOffScreen} />
                );
            })}
        </View>
    );
});

const styles = StyleSheet.create({
    heading: { flexDirection: 'row', alignItems: 'center', gap: 8, paddingHorizontal: GUTTER, paddingTop: 6 },
    day: { flex: 1 },
    tiles: { flexDirection: 'row', gap: TILE_GAP, overflow: 'hidden' },
});
