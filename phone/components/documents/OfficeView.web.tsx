import type { CSSProperties, ReactElement } from 'react';
import type { OfficeViewProps } from './OfficeView';

export function OfficeView({ title, source }: OfficeViewProps): ReactElement {
    return <iframe title={title} sandbox="" srcDoc={'html' in source ? source.html : undefined} style={FRAME} />;
}

const FRAME: CSSProperties = { flex: 1, border: 0 };
