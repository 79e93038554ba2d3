import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { DeviceList } from '@/components/devices/DeviceList';
import { SavedShortcut } from '@/components/devices/SavedShortcut';
import { MiniPlayer } from '@/components/player/MiniPlayer';
import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { IconButton } from '@/components/ui/IconButton';
import { Placeholder } from '@/components/ui/Placeholder';
import { RemoteView } from '@/components/ui/RemoteView';
import { GUTTER } from '@/constants/layout';
import { useDevices } from '@/hooks/useDevices';
import { useKeepFresh } from '@/hooks/useKeepFresh';
import type { ScreenProps } from '@/navigation/routes';

/** Set when a launcher link names a device that this account does not have. */
export type DevicesParams = { unlinkedId: string } | undefined;

const ONLINE_CHECK_INTERVAL_MS = 5_000;

export default function DevicesScreen({ route, navigation }: ScreenProps<'Devices'>): ReactElement {
    const devices = useDevices();
    useKeepFresh(devices, ONLINE_CHECK_INTERVAL_MS);
    const unlinkedId = route.params?.unlinkedId;
    const add = { label: 'Add device', onPress: () => navigation.navigate('AddDevice') };

    return (
        <>
            <View style={styles.header}>
                <AppText role="heading" variant="title" style={styles.fill}>
                    Devices
                </AppText>
                <IconButton
                    icon="settings"
                    label="Settings"
                    kind="round"
                    onPress={() => navigation.navigate('Settings')}
                />
            </View>
            {unlinkedId ? (
                <Banner
                    tone="warning"
                    message={`Device ${unlinkedId} is not linked to this account`}
                    action={{
                        label: 'Link it',
                        onPress: () => navigation.navigate('AddDevice', { deviceId: unlinkedId }),
                    }}
                    style={styles.banner}
                />
            ) : null}
            <RemoteView remote={devices}>
                {(list) =>
                    list.length > 0 ? (
                        <DeviceList devices={list} isStale={devices.error !== null} add={add} reload={devices.reload} />
                    ) : (
                        <Placeholder
                            icon="device"
                            title="No devices linked yet"
                            message="Link your storage device to reach its files from anywhere."
                            action={add}
                        />
                    )
                }
            </RemoteView>
            {!devices.isLoading && !devices.data?.length && <SavedShortcut />}
            <MiniPlayer />
        </>
    );
}

const styles = StyleSheet.create({
    fill: { flex: 1 },
    header: { flexDirection: 'row', alignItems: 'center', padding: GUTTER, paddingTop: 24 },
    banner: { marginHorizontal: GUTTER, marginBottom: 8 },
});
