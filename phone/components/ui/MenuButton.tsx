import type { ReactElement } from 'react';
import { ContextMenu, type MenuAction } from './ContextMenu';
import { IconDisc, type IconDiscProps } from './IconButton';

interface MenuButtonProps extends Partial<IconDiscProps> {
    label: string;
    actions: readonly MenuAction[];
}

export function MenuButton({ label, actions, icon = 'more', ...disc }: MenuButtonProps): ReactElement {
    return (
        <ContextMenu label={label} actions={actions}>
            <IconDisc icon={icon} {...disc} />
        </ContextMenu>
    );
}
