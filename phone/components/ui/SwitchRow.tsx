import type { ReactElement } from 'react';
import { FormRow, type RowLabel } from './FormRow';
import { Toggle } from './Toggle';
import { Touchable } from './Touchable';

interface SwitchRowProps extends RowLabel {
    value: boolean;
    onChange: (value: boolean) => void;
}

/** The whole row is the switch, since the control alone is too small for a thumb. */
export function SwitchRow({ value, onChange, disabled, ...row }: SwitchRowProps): ReactElement {
    return (
        <Touchable
            role="switch"
            aria-label={row.label}
            accessibilityHint={row.detail}
            aria-checked={value}
            disabled={disabled}
            onPress={() => onChange(!value)}
        >
            <FormRow {...row}>
                <Toggle value={value} onChange={onChange} disabled={disabled} />
            </FormRow>
        </Touchable>
    );
}
