import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { TOUCH_TARGET } from '@/constants/layout';
import { useStack } from '@/hooks/useStack';

export function BackToDevices(): ReactElement {
    const stack = useStack();
    return (
        <Touchable aria-label="Devices" onPress={() => stack.popTo('Devices')} style={styles.button}>
            <Icon name="chevronLeft" tone="accent" />
            <AppText tone="accent" maxFontSizeMultiplier={1.3}>
                Devices
            </AppText>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    button: { minHeight: TOUCH_TARGET, flexDirection: 'row', alignItems: 'center', paddingHorizontal: 10 },
});
