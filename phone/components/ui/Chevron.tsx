import type { ReactElement } from 'react';
import { Icon } from './Icon';

/** Ends a row that leads somewhere. */
export function Chevron(): ReactElement {
    return <Icon name="chevronRight" size={20} tone="muted" />;
}
