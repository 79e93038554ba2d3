import type { Device } from '@nfa/common';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { ContextMenu, type MenuAction } from '@/components/ui/ContextMenu';
import { confirm } from '@/components/ui/dialogs';
import { ListRow } from '@/components/ui/ListRow';
import { MenuButton } from '@/components/ui/MenuButton';
import { toastFailure } from '@/components/ui/toastFailure';
import { TOUCH_TARGET } from '@/constants/layout';
import { useDeviceTools } from '@/hooks/useDeviceTools';
import { formatDateTime, joinDetails } from '@/lib/format';
import { unlinkDevice } from '@/lib/services/devices';
import { refreshWatched } from '@/lib/services/remote/resources';
import { DevicePicture } from './DevicePicture';

interface DeviceRowProps {
    device: Device;
    /** The row comes from the cache, so whether the device is online now is not known. */
    isStale: boolean;
}

async function askToUnlink({ id, name }: Device): Promise<void> {
    const message =
        'Its files stay on it, and backup to it stops. To link it again you need its id and admin password.';
    if (!(await confirm({ title: `Unlink ${name}?`, message, confirmLabel: 'Unlink', isDestructive: true }))) return;
    toastFailure(unlinkDevice(id).then(refreshWatched));
}

export function DeviceRow({ device, isStale }: DeviceRowProps): ReactElement {
    const navigation = useNavigation();
    const isOnline = device.online && !isStale;
    const details = joinDetails(device.model, `Firmware ${device.firmware}`);
    const state = isOnline
        ? 'Online'
        : joinDetails(!isStale && 'Offline', `Last seen ${formatDateTime(device.lastSeen)}`);
    const actions: MenuAction[] = [
        ...useDeviceTools(device.id),
        {
            title: 'Unlink',
            icon: 'unlink',
            isDestructive: true,
            disabled: isStale,
            onPress: () => void askToUnlink(device),
        },
    ];

    return (
        <View style={styles.row}>
            <ContextMenu
                label={`${device.name}, ${details}, ${state}`}
                testID={`device-${device.id}`}
                actions={actions}
                onPress={() => navigation.navigate('Device', { deviceId: device.id })}
            >
                <ListRow
                    title={device.name}
                    details={details}
                    leading={<DevicePicture size={50} isOnline={isOnline} />}
                    trailing={<View style={styles.roomForMenu} />}
                >
                    <AppText variant="detail" tone={isOnline ? 'success' : 'muted'}>
                        {state}
                    </AppText>
                </ListRow>
            </ContextMenu>
            <View style={styles.menu}>
                <MenuButton label={`Options for ${device.name}`} tone="muted" actions={actions} />
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    row: { justifyContent: 'center' },
    roomForMenu: { width: TOUCH_TARGET / 2 },
    menu: { position: 'absolute', right: 6 },
});
