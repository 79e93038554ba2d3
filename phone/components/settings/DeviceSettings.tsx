import type { ReactElement } from 'react';
import { FormGroup } from '@/components/ui/FormGroup';
import { FormRow } from '@/components/ui/FormRow';
import { useDeviceTools } from '@/hooks/useDeviceTools';

export function DeviceSettings({ deviceId, name = 'Device' }: { deviceId: string; name?: string }): ReactElement {
    const tools = useDeviceTools(deviceId);
    return (
        <FormGroup title={name}>
            {tools.map(({ title, icon, onPress }) => (
                <FormRow key={title} label={title} icon={icon} onPress={onPress} />
            ))}
        </FormGroup>
    );
}
