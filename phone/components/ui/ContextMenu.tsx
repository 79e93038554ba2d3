import type { ReactElement, ReactNode } from 'react';
import { Platform, View, type AccessibilityActionEvent, type ViewProps } from 'react-native';
import NativeMenu, { type ContextMenuAction } from 'react-native-context-menu-view';
import { ICONS, type IconName } from '@/constants/icons';
import { useTheme } from '@/hooks/useTheme';
import { Touchable } from './Touchable';

export interface MenuAction {
    title: string;
    icon?: IconName;
    onPress: () => void;
    isDestructive?: boolean;
    isSelected?: boolean;
    disabled?: boolean;
}

export interface ContextMenuProps extends Pick<ViewProps, 'style' | 'testID'> {
    label: string;
    actions: readonly MenuAction[];
    /** With this, a long press opens the menu. Without it, a tap does. */
    onPress?: () => void;
    children: ReactNode;
}

function toNative({
    title,
    icon,
    isDestructive = false,
    isSelected = false,
    disabled = false,
}: MenuAction): ContextMenuAction {
    return {
        // Android's menu draws no mark of its own.
        title: isSelected && Platform.OS === 'android' ? `${title}  ✓` : title,
        systemIcon: icon && ICONS[icon][0],
        destructive: isDestructive,
        selected: isSelected,
        disabled,
    };
}

export function ContextMenu({ label, actions, onPress, style, testID, children }: ContextMenuProps): ReactElement {
    const { colors } = useTheme();
    const enabled = actions.filter(({ disabled }) => !disabled);
    const control = {
        testID,
        'aria-label': label,
        accessibilityActions: enabled.map(({ title }) => ({ name: title, label: title })),
        onAccessibilityAction: ({ nativeEvent }: AccessibilityActionEvent) =>
            enabled.find(({ title }) => title === nativeEvent.actionName)?.onPress(),
    };
    return (
        <NativeMenu
            actions={actions.map(toNative)}
            onPress={({ nativeEvent }) => actions[nativeEvent.index]?.onPress()}
            onPreviewPress={onPress}
            dropdownMenuMode={!onPress}
            disabled={actions.length === 0}
            previewBackgroundColor={colors.page}
            style={style}
        >
            {onPress ? (
                // Without a long-press handler, Android also takes the long press for a tap.
                <Touchable
                    {...control}
                    onPress={onPress}
                    onLongPress={() => undefined}
                    delayLongPress={300}
                    style={{ flexGrow: 1 }}
                >
                    {children}
                </Touchable>
            ) : (
                <View {...control} accessible role="button">
                    {children}
                </View>
            )}
        </NativeMenu>
    );
}
