import { useNavigation } from '@react-navigation/native';
import { use } from 'react';
import type { MenuAction } from '@/components/ui/ContextMenu';
import { DeviceIdContext } from './useDeviceId';

const TOOLS = [
    ['Backup', 'backup'],
    ['Upload', 'upload'],
    ['Status', 'status'],
] as const;

/** The ways to a device's Backup, Upload and Status, from inside its tabs or outside them. */
export function useDeviceTools(deviceId: string): MenuAction[] {
    const navigation = useNavigation();
    const isInside = use(DeviceIdContext) === deviceId;
    return TOOLS.map(([screen, icon]) => ({
        title: screen,
        icon,
        onPress: () =>
            isInside
                ? navigation.navigate(screen)
                : navigation.navigate('Device', {
                      deviceId,
                      screen: 'SettingsTab',
                      params: { screen, initial: false },
                  }),
    }));
}
