import { memo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Touchable } from '@/components/ui/Touchable';
import { GUTTER, TOUCH_TARGET } from '@/constants/layout';
import { useIsShort } from '@/hooks/useIsShort';
import { formatMonth, monthOf } from '@/lib/services/photos/calendar';
import type { Timeline } from '@/lib/services/photos/timeline';
import { DayStrip } from './DayStrip';
import { MonthPicker } from './MonthPicker';

export interface CalendarProps {
    timeline: Timeline;
    day: string;
    onPick: (day: string) => void;
}

/** Its arrows pass over months that have no photos. */
export const CalendarStrip = memo(function CalendarStrip({ timeline, day, onPick }: CalendarProps): ReactElement {
    const [isPickingMonth, setIsPickingMonth] = useState(false);
    const isShort = useIsShort();
    const month = monthOf(day);
    const { months } = timeline;
    const [earlier, later] = [months[months.indexOf(month) - 1], months[months.indexOf(month) + 1]];

    const goToMonth = (chosen = month): void => {
        setIsPickingMonth(false);
        onPick(timeline.groupsIn(chosen)[0]?.day ?? day);
    };

    return (
        <View style={isShort && styles.oneLine}>
            <View style={[styles.months, isShort && styles.besideDays]}>
                <Touchable
                    aria-label={`${formatMonth(month)}, choose a month`}
                    onPress={() => setIsPickingMonth(true)}
                    style={styles.month}
                >
                    <AppText variant="heading" numberOfLines={1} adjustsFontSizeToFit style={styles.name}>
                        {formatMonth(month)}
                    </AppText>
                    <Icon name="chevronDown" size={22} tone="accent" />
                </Touchable>
                <IconButton
                    icon="chevronLeft"
                    label="Earlier month"
                    disabled={!earlier}
                    onPress={() => goToMonth(earlier)}
                />
                <IconButton
                    icon="chevronRight"
                    label="Later month"
                    disabled={!later}
                    onPress={() => goToMonth(later)}
                />
            </View>
            <DayStrip timeline={timeline} day={day} onPick={onPick} />
            {isPickingMonth && (
                <MonthPicker
                    timeline={timeline}
                    month={month}
                    onPick={goToMonth}
                    onClose={() => setIsPickingMonth(false)}
                />
            )}
        </View>
    );
});

const styles = StyleSheet.create({
    oneLine: { flexDirection: 'row' },
    besideDays: { width: 296 },
    months: { flexDirection: 'row', alignItems: 'center', paddingLeft: GUTTER, paddingRight: 6 },
    month: { flex: 1, minHeight: TOUCH_TARGET, flexDirection: 'row', alignItems: 'center', gap: 4 },
    name: { flexShrink: 1 },
});
