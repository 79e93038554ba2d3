import type { ReactElement } from 'react';
import { QUALITY_OPTIONS } from '@/components/player/qualityOptions';
import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { FormGroup } from '@/components/ui/FormGroup';
import { useSetting } from '@/hooks/useSetting';
import { changeSettings } from '@/lib/services/settings';

export function StreamingSettings(): ReactElement {
    const chosen = useSetting('streamQuality');
    return (
        <FormGroup title="Music and video" footnote={QUALITY_OPTIONS.find(({ value }) => value === chosen)?.detail}>
            <ChoiceRow
                label="Streaming quality"
                options={QUALITY_OPTIONS}
                value={chosen}
                onChange={(streamQuality) => changeSettings({ streamQuality })}
            />
        </FormGroup>
    );
}
