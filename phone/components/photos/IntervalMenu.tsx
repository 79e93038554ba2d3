import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { ContextMenu } from '@/components/ui/ContextMenu';
import { Icon } from '@/components/ui/Icon';
import { TOUCH_TARGET } from '@/constants/layout';
import { useSetting } from '@/hooks/useSetting';
import { useTheme } from '@/hooks/useTheme';
import { changeSettings } from '@/lib/services/settings';

const INTERVALS_SEC = [2, 4, 6, 10, 20, 60];

export function IntervalMenu(): ReactElement {
    const { colors } = useTheme();
    const intervalSec = useSetting('slideshowIntervalSec');
    return (
        <ContextMenu
            label={`Interval, ${intervalSec} s`}
            actions={INTERVALS_SEC.map((slideshowIntervalSec) => ({
                title: `${slideshowIntervalSec} seconds`,
                isSelected: slideshowIntervalSec === intervalSec,
                onPress: () => changeSettings({ slideshowIntervalSec }),
            }))}
        >
            <View style={[styles.pill, { backgroundColor: colors.tile }]}>
                <Icon name="timer" size={20} />
                <AppText weight="semibold">{intervalSec} s</AppText>
            </View>
        </ContextMenu>
    );
}

const styles = StyleSheet.create({
    pill: {
        minHeight: TOUCH_TARGET,
        flexDirection: 'row',
        alignItems: 'center',
        gap: 6,
        paddingHorizontal: 14,
        borderRadius: 999,
    },
});
