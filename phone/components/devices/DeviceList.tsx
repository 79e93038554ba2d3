import type { Device } from '@nfa/common';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Button, type Action } from '@/components/ui/Button';
import { PullToRefresh } from '@/components/ui/PullToRefresh';
import { DeviceRow } from './DeviceRow';

const COLUMN_WIDTH = 300;
const MOST_COLUMNS = 3;

interface DeviceListProps {
    devices: Device[];
    isStale: boolean;
    add: Action;
    reload: () => Promise<void>;
}

export function DeviceList({ devices, isStale, add, reload }: DeviceListProps): ReactElement {
    const columns = Math.min(Math.floor(useWindowDimensions().width / COLUMN_WIDTH) || 1, MOST_COLUMNS, devices.length);
    return (
        <ScrollView refreshControl={<PullToRefresh reload={reload} />}>
            <View style={styles.grid}>
                {devices.map((device) => (
                    <View key={device.id} style={{ width: `${100 / columns}%` }}>
                        <DeviceRow device={device} isStale={isStale} />
                    </View>
                ))}
            </View>
            <Button kind="tonal" icon="add" {...add} style={styles.add} />
        </ScrollView>
    );
}

const styles = StyleSheet.create({
    grid: { flexDirection: 'row', flexWrap: 'wrap' },
    add: { alignSelf: 'center', margin: 24 },
});
