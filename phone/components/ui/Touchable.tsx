import type { ComponentProps, ReactElement } from 'react';
import { Pressable, StyleSheet, type ViewProps } from 'react-native';

export type TouchableProps = Omit<ComponentProps<typeof Pressable>, 'style'> & Pick<ViewProps, 'style'>;

/** Anything that can be tapped. It dims while pressed. */
export function Touchable({ style, ...pressable }: TouchableProps): ReactElement {
    return (
        <Pressable
            role="button"
            {...pressable}
            style={({ pressed }) => [style, pressed && styles.pressed, pressable.disabled && styles.disabled]}
        />
    );
}

const styles = StyleSheet.create({
    pressed: { opacity: 0.6 },
    disabled: { opacity: 0.45 },
});
