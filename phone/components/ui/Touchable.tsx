import type { ComponentProps, KeyboardEvent, ReactElement } from 'react';
import { Platform, Pressable, StyleSheet, type ViewProps } from 'react-native';

export type TouchableProps = Omit<ComponentProps<typeof Pressable>, 'style'> & Pick<ViewProps, 'style'>;

// On the web, Pressable answers the space bar for buttons only, and not for switches, checkboxes or menu items.
const SPACE_BAR: object = {
    onKeyDown(event: KeyboardEvent<HTMLElement>): void {
        if (event.key !== ' ' || event.currentTarget.role === 'button') return;
        event.preventDefault();
        event.currentTarget.click();
    },
};

/** Anything that can be tapped. It dims while pressed. */
export function Touchable({ style, ...pressable }: TouchableProps): ReactElement {
    return (
        <Pressable
            role="button"
            {...(Platform.OS === 'web' && SPACE_BAR)}
            {...pressable}
            style={({ pressed }) => [
                style,
                pressed && styles.pressed,
                pressable.disabled && !pressable['aria-busy'] && styles.disabled,
            ]}
        />
    );
}

const styles = StyleSheet.create({
    pressed: { opacity: 0.6 },
    disabled: { opacity: 0.45 },
});
