import type { KeyboardEvent, ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { GUTTER, TOUCH_TARGET } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';
import { AppText } from './AppText';
import type { MenuAction } from './ContextMenu';
import { Icon } from './Icon';
import { Overlay } from './Overlay';
import { Touchable } from './Touchable';

const WIDTH = 240;
const PADDING = 6;
const EDGE = 8;
const ARROW_STEPS: Partial<Record<string, number>> = { ArrowDown: 1, ArrowUp: -1 };

export interface Point {
    x: number;
    y: number;
}

interface PopupMenuProps {
    label: string;
    actions: readonly MenuAction[];
    anchor: Point;
    onClose: () => void;
}

function moveFocus(event: KeyboardEvent<HTMLElement>): void {
    const step = ARROW_STEPS[event.key];
    if (!step) return;
    event.preventDefault();
    const items = [...event.currentTarget.querySelectorAll<HTMLElement>('[role^=menuitem]:not([aria-disabled])')];
    items.at((items.indexOf(event.target as HTMLElement) + step) % items.length)?.focus();
}

/** The web's menu. Phones show the system's own. */
export function PopupMenu({ label, actions, anchor, onClose }: PopupMenuProps): ReactElement {
    const { colors } = useTheme();
    const window = useWindowDimensions();
    const height = actions.length * TOUCH_TARGET + 2 * (PADDING + StyleSheet.hairlineWidth);
    const top = Math.max(EDGE, Math.min(anchor.y, window.height - height - EDGE));
    const left = Math.max(EDGE, anchor.x + WIDTH + EDGE > window.width ? anchor.x - WIDTH : anchor.x);
    const look = {
        backgroundColor: colors.sheet,
        borderColor: colors.divider,
        boxShadow: `0 10px 36px -8px ${colors.scrim}`,
    };

    return (
        <Overlay label={label} isClear onClose={onClose}>
            <div
                role="menu"
                aria-label={label}
                onKeyDown={moveFocus}
                onContextMenu={(event) => event.preventDefault()}
                style={{ position: 'absolute', top, left }}
            >
                <ScrollView style={[styles.menu, look, { maxHeight: window.height - top - EDGE }]}>
                    {actions.map(({ title, icon, onPress, isDestructive, isSelected, disabled }) => {
                        const tone = isDestructive ? 'danger' : 'text';
                        return (
                            <Touchable
                                key={title}
                                role="menuitem"
                                aria-current={isSelected}
                                disabled={disabled}
                                onPress={() => {
                                    onClose();
                                    onPress();
                                }}
                                style={styles.item}
                            >
                                <AppText tone={tone} style={styles.title}>
                                    {title}
                                </AppText>
                                {isSelected ? (
                                    <Icon name="check" size={20} tone="accent" />
                                ) : (
                                    icon && <Icon name={icon} size={20} tone={tone} />
                                )}
                            </Touchable>
                        );
                    })}
                </ScrollView>
            </div>
        </Overlay>
    );
}

const styles = StyleSheet.create({
    menu: { width: WIDTH, padding: PADDING, borderRadius: 18, borderWidth: StyleSheet.hairlineWidth },
    item: {
        minHeight: TOUCH_TARGET,
        flexDirection: 'row',
        alignItems: 'center',
        gap: 8,
        paddingHorizontal: GUTTER - PADDING,
        borderRadius: 12,
    },
    title: { flex: 1 },
});
