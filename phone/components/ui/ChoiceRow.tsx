import type { ReactElement } from 'react';
import type { ChoiceProps } from './choice';
import { ContextMenu } from './ContextMenu';
import { FormRow, type RowLabel } from './FormRow';
import { Icon } from './Icon';

export function ChoiceRow<Value>({
    options,
    value,
    onChange,
    ...row
}: ChoiceProps<Value> & Omit<RowLabel, 'disabled'>): ReactElement {
    const chosen = options.find((option) => option.value === value);
    const actions = options.map((option) => ({
        title: option.label,
        isSelected: option === chosen,
        onPress: () => onChange(option.value),
    }));
    return (
        <ContextMenu label={chosen ? `${row.label}, ${chosen.label}` : row.label} actions={actions}>
            <FormRow {...row} value={chosen?.label}>
                <Icon name="choose" size={20} tone="muted" />
            </FormRow>
        </ContextMenu>
    );
}
