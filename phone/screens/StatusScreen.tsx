import type { DiskStatus } from '@nfa/common';
import type { ReactElement } from 'react';
import { formatUptime, NOT_REPORTED } from '@/components/status/statusWording';
import { VolumeCard } from '@/components/status/VolumeCard';
import { Banner } from '@/components/ui/Banner';
import { FormGroup } from '@/components/ui/FormGroup';
import { FormPage } from '@/components/ui/FormPage';
import { FormRow } from '@/components/ui/FormRow';
import { PullToRefresh } from '@/components/ui/PullToRefresh';
import { RemoteView } from '@/components/ui/RemoteView';
import { useDeviceId } from '@/hooks/useDeviceId';
import { useDevice } from '@/hooks/useDevices';
import { useRemote } from '@/hooks/useRemote';
import { formatDateTime } from '@/lib/format';

export default function StatusScreen(): ReactElement {
    const deviceId = useDeviceId();
    const device = useDevice();
    const status = useRemote<DiskStatus>({ deviceId, route: '/status' });

    return (
        <RemoteView remote={status} cachedNote="Offline, showing the last known status">
            {({ volumes, temperatureC, firmware, uptimeSec, fetchedAt }) => (
                <FormPage refreshControl={<PullToRefresh reload={status.reload} />}>
                    {volumes.some(({ health }) => health === 'failed') && (
                        <Banner
                            tone="danger"
                            message="A disk has failed"
                            detail="Copy your files to another place now, then replace the disk."
                        />
                    )}
                    {volumes.map((volume, position) => (
                        <VolumeCard key={position} volume={volume} />
                    ))}
                    <FormGroup title={device?.name ?? 'Device'}>
                        <FormRow
                            label="Temperature"
                            value={temperatureC === null ? NOT_REPORTED : `${temperatureC} °C`}
                        />
                        <FormRow label="Uptime" value={formatUptime(uptimeSec)} />
                        <FormRow label="Firmware" value={firmware} />
                        {device && <FormRow label="Model" value={device.model} />}
                        <FormRow label="Device id" value={deviceId} />
                    </FormGroup>
                    <FormGroup footnote={`Checked ${formatDateTime(fetchedAt)}`}>
                        <FormRow label="Check again" tone="accent" onPress={() => void status.reload()} />
                    </FormGroup>
                </FormPage>
            )}
        </RemoteView>
    );
}
