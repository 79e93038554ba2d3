import Constants from 'expo-constants';
import { use, type ReactElement } from 'react';
import { AccountSettings } from '@/components/settings/AccountSettings';
import { BackgroundSettings } from '@/components/settings/BackgroundSettings';
import { DeviceSettings } from '@/components/settings/DeviceSettings';
import { StorageSettings } from '@/components/settings/StorageSettings';
import { StreamingSettings } from '@/components/settings/StreamingSettings';
import { FormGroup } from '@/components/ui/FormGroup';
import { FormPage } from '@/components/ui/FormPage';
import { FormRow } from '@/components/ui/FormRow';
import { DeviceIdContext } from '@/hooks/useDeviceId';
import { useDevices } from '@/hooks/useDevices';
import { useIsTablet } from '@/hooks/useIsTablet';
import type { ScreenProps } from '@/navigation/routes';

export default function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactElement {
    const openDeviceId = use(DeviceIdContext);
    const devices = useDevices().data ?? [];
    const isTablet = useIsTablet();
    const deviceIds = openDeviceId ? [openDeviceId] : devices.map(({ id }) => id);

    return (
        <FormPage>
            {deviceIds.map((deviceId) => (
                <DeviceSettings
                    key={deviceId}
                    deviceId={deviceId}
                    name={devices.find(({ id }) => id === deviceId)?.name}
                />
            ))}
            <StreamingSettings />
            <StorageSettings />
            {isTablet && <BackgroundSettings />}
            <AccountSettings />
            <FormGroup title="About">
                <FormRow
                    label="Legal"
                    detail="Privacy policy and terms of service"
                    onPress={() => navigation.navigate('Legal')}
                />
                <FormRow label="Version" value={Constants.expoConfig?.version} />
            </FormGroup>
        </FormPage>
    );
}
