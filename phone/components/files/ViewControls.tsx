import type { FileSort, SortOrder } from '@nfa/common';
import type { ReactElement } from 'react';
import { IconButton } from '@/components/ui/IconButton';
import { MenuButton } from '@/components/ui/MenuButton';
import { useSetting } from '@/hooks/useSetting';
import { changeSettings } from '@/lib/services/settings';

const ORDERS: [title: string, FileSort, SortOrder][] = [
    ['Name, A to Z', 'name', 'asc'],
    ['Name, Z to A', 'name', 'desc'],
    ['Newest first', 'modified', 'desc'],
    ['Oldest first', 'modified', 'asc'],
    ['Largest first', 'size', 'desc'],
    ['Smallest first', 'size', 'asc'],
];

/** How every folder is shown. The device does the sorting, so that needs a connection. */
export function ViewControls({ canSort }: { canSort: boolean }): ReactElement {
    const sort = useSetting('fileSort');
    const order = useSetting('fileOrder');
    const otherLayout = useSetting('fileLayout') === 'list' ? 'grid' : 'list';
    return (
        <>
            <MenuButton
                icon="sort"
                label="Sort"
                actions={ORDERS.map(([title, fileSort, fileOrder]) => ({
                    title,
                    isSelected: fileSort === sort && fileOrder === order,
                    disabled: !canSort,
                    onPress: () => changeSettings({ fileSort, fileOrder }),
                }))}
            />
            <IconButton
                icon={otherLayout}
                label={`Show as ${otherLayout}`}
                onPress={() => changeSettings({ fileLayout: otherLayout })}
            />
        </>
    );
}
