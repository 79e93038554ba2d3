import { useState, type ReactElement } from 'react';
import type { GestureResponderEvent } from 'react-native';
import type { ContextMenuProps } from './ContextMenu';
import { PopupMenu, type Point } from './PopupMenu';
import { Touchable } from './Touchable';

export function ContextMenu({ label, actions, onPress, children, ...view }: ContextMenuProps): ReactElement {
    const [anchor, setAnchor] = useState<Point | null>(null);

    const openAtPointer = (event: GestureResponderEvent): void => {
        event.preventDefault();
        setAnchor({ x: event.nativeEvent.pageX, y: event.nativeEvent.pageY });
    };
    const openBelow = (event: GestureResponderEvent): void => {
        const { right, bottom } = (event.currentTarget as unknown as Element).getBoundingClientRect();
        setAnchor({ x: right, y: bottom });
    };
    // Browsers send `contextmenu` for a right click, the menu key and Shift+F10.
    const openers = onPress
        ? { onPress, onLongPress: openAtPointer, onContextMenu: openAtPointer }
        : { onPress: openBelow, 'aria-haspopup': 'menu' };

    return (
        <>
            <Touchable aria-label={label} {...view} {...openers}>
                {children}
            </Touchable>
            {anchor && actions.length > 0 && (
                <PopupMenu label={label} actions={actions} anchor={anchor} onClose={() => setAnchor(null)} />
            )}
        </>
    );
}
