import type { ReactElement } from 'react';
import { FormRow, type RowLabel } from './FormRow';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface CheckRowProps extends RowLabel {
    isChecked: boolean;
    onPress: () => void;
    role?: 'checkbox' | 'radio';
}

export function CheckRow({ isChecked, onPress, role = 'checkbox', disabled, ...row }: CheckRowProps): ReactElement {
    return (
        <Touchable
            role={role}
            aria-label={row.label}
            accessibilityHint={row.detail}
            aria-checked={isChecked}
            disabled={disabled}
            onPress={onPress}
        >
            <FormRow {...row}>
                {role === 'radio' ? (
                    isChecked && <Icon name="check" tone="accent" />
                ) : (
                    <Icon name={isChecked ? 'checked' : 'unchecked'} tone={isChecked ? 'accent' : 'muted'} />
                )}
            </FormRow>
        </Touchable>
    );
}
