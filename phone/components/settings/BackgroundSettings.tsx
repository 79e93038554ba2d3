import type { ReactElement } from 'react';
import { FormGroup } from '@/components/ui/FormGroup';
import { FormRow } from '@/components/ui/FormRow';
import { useSetting } from '@/hooks/useSetting';
import { chooseBackground, removeBackground } from '@/lib/services/tabletBackground';

export function BackgroundSettings(): ReactElement {
    const hasPicture = useSetting('tabletBackgroundUri') !== null;
    return (
        <FormGroup title="Background picture">
            <FormRow
                label={hasPicture ? 'Change picture' : 'Choose picture'}
                tone="accent"
                onPress={() => void chooseBackground()}
            />
            {hasPicture && <FormRow label="Remove picture" tone="danger" onPress={removeBackground} />}
        </FormGroup>
    );
}
