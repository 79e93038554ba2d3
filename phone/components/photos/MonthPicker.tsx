import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { Sheet } from '@/components/ui/Sheet';
import { Touchable } from '@/components/ui/Touchable';
import { GUTTER } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';
import { formatCount } from '@/lib/format';
import { formatWallClock, monthsOfYear, yearOf } from '@/lib/services/photos/calendar';
import type { Timeline } from '@/lib/services/photos/timeline';

interface MonthPickerProps {
    timeline: Timeline;
    month: string;
    onPick: (month: string) => void;
    onClose: () => void;
}

export function MonthPicker({ timeline, month: shownMonth, onPick, onClose }: MonthPickerProps): ReactElement {
    const { colors } = useTheme();
    const [year, setYear] = useState(yearOf(shownMonth));
    const years = [...new Set(timeline.months.map(yearOf))];
    const [earlier, later] = [years[years.indexOf(year) - 1], years[years.indexOf(year) + 1]];

    return (
        <Sheet title="Go to month" isOpen isCompact onClose={onClose}>
            <ScrollView contentContainerStyle={styles.content}>
                <View style={styles.years}>
                    <IconButton
                        icon="chevronLeft"
                        label="Earlier year"
                        disabled={!earlier}
                        onPress={() => setYear(earlier ?? year)}
                    />
                    <AppText variant="large" aria-live="polite">
                        {year}
                    </AppText>
                    <IconButton
                        icon="chevronRight"
                        label="Later year"
                        disabled={!later}
                        onPress={() => setYear(later ?? year)}
                    />
                </View>
                <View style={styles.months}>
                    {monthsOfYear(year).map((month) => {
                        const count = timeline.groupsIn(month).reduce((sum, group) => sum + group.count, 0);
                        const [name, photos] = [formatWallClock(month, 'MMM'), formatCount(count, 'photo')];
                        const isShown = month === shownMonth;
                        return (
                            <Touchable
                                key={month}
                                aria-label={`${name}, ${photos}`}
                                disabled={count === 0}
                                onPress={() => onPick(month)}
                                style={[styles.month, { backgroundColor: isShown ? colors.accent : colors.sheet }]}
                            >
                                <AppText weight="semibold" tone={isShown ? 'onAccent' : 'text'}>
                                    {name}
                                </AppText>
                                <AppText variant="caption" tone={isShown ? 'onAccent' : 'muted'} centered>
                                    {count > 0 ? photos : '–'}
                                </AppText>
                            </Touchable>
                        );
                    })}
                </View>
            </ScrollView>
        </Sheet>
    );
}

const styles = StyleSheet.create({
    content: { padding: GUTTER, paddingTop: 8, gap: 8 },
    years: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
    months: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
    month: { flexBasis: '30%', flexGrow: 1, alignItems: 'center', paddingVertical: 10, borderRadius: 16 },
});
