import { useEffect, useRef, type ComponentRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import { useMeasuredSize } from '@/hooks/useMeasuredSize';
import { useTheme } from '@/hooks/useTheme';
import { formatCount } from '@/lib/format';
import { daysOfMonth, formatWallClock, monthOf } from '@/lib/services/photos/calendar';
import type { CalendarProps } from './CalendarStrip';

const DAY_WIDTH = 48;
const EDGE = 6;
/** Two digits still fit their disc. */
const LARGEST_FONT_SCALE = 1.4;

/** The days of one month, with a dot under those that have photos. */
export function DayStrip({ timeline, day: chosenDay, onPick }: CalendarProps): ReactElement {
    const { colors } = useTheme();
    const strip = useRef<ComponentRef<typeof ScrollView>>(null);
    const [size, onLayout] = useMeasuredSize();
    const days = daysOfMonth(monthOf(chosenDay));
    const groups = timeline.groupsIn(monthOf(chosenDay));

    const centre = EDGE + (days.indexOf(chosenDay) + 0.5) * DAY_WIDTH;
    useEffect(() => {
        strip.current?.scrollTo({ x: Math.max(0, centre - size.width / 2) });
    }, [centre, size]);

    return (
        <ScrollView
            ref={strip}
            horizontal
            showsHorizontalScrollIndicator={false}
            onLayout={onLayout}
            contentContainerStyle={styles.days}
        >
            {days.map((day, index) => {
                const count = groups.find((group) => group.day === day)?.count ?? 0;
                const isChosen = day === chosenDay;
                return (
                    <Touchable
                        key={index}
                        aria-label={`${formatWallClock(day, 'ddd D MMMM YYYY')}, ${formatCount(count, 'photo')}${isChosen ? ', shown' : ''}`}
                        disabled={count === 0}
                        onPress={() => onPick(day)}
                        style={styles.day}
                    >
                        <AppText variant="caption" tone="muted" maxFontSizeMultiplier={LARGEST_FONT_SCALE}>
                            {formatWallClock(day, 'ddd')}
                        </AppText>
                        <View style={[styles.disc, isChosen && { backgroundColor: colors.accent }]}>
                            <AppText
                                weight={count > 0 ? 'semibold' : undefined}
                                tone={isChosen ? 'onAccent' : 'text'}
                                maxFontSizeMultiplier={LARGEST_FONT_SCALE}
                            >
                                {index + 1}
                            </AppText>
                        </View>
                        <View style={[styles.dot, count > 0 && { backgroundColor: colors.accent }]} />
                    </Touchable>
                );
            })}
        </ScrollView>
    );
}

const styles = StyleSheet.create({
    days: { paddingHorizontal: EDGE },
    day: { width: DAY_WIDTH, alignItems: 'center', gap: 2, paddingBottom: 8 },
    disc: {
        width: 34,
        height: 34,
        borderRadius: 17,
        overflow: 'hidden',
        alignItems: 'center',
        justifyContent: 'center',
    },
    dot: { width: 5, height: 5, borderRadius: 2.5, marginTop: 1 },
});
