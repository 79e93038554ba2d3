import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { TOUCH_TARGET } from '@/constants/layout';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** For a header. `to` names the screen that it leads to, where that is not plain. */
export function BackButton({ to, onPress }: { to?: string; onPress: () => void }): ReactElement {
    return (
        <Touchable aria-label={to ?? 'Back'} onPress={onPress} style={styles.button}>
            <Icon name="back" size={20} tone="accent" />
            {to ? (
                <AppText tone="accent" maxFontSizeMultiplier={1.3}>
                    {to}
                </AppText>
            ) : null}
        </Touchable>
    );
}

const styles = StyleSheet.create({
    button: {
        minHeight: TOUCH_TARGET,
        minWidth: TOUCH_TARGET,
        flexDirection: 'row',
        alignItems: 'center',
        gap: 2,
        paddingHorizontal: 10,
    },
});
