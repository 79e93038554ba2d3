import { useState, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { useStore } from 'zustand';
import { FormGroup } from '@/components/ui/FormGroup';
import { FormRow } from '@/components/ui/FormRow';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { toastFailure } from '@/components/ui/toastFailure';
import { AlbumSheet } from '@/components/uploads/AlbumSheet';
import { TargetFolderRow } from '@/components/uploads/TargetFolderRow';
import type { SendingProps } from '@/components/uploads/WithSending';
import { formatCount } from '@/lib/format';
import { notifications } from '@/lib/platform/notifications';
import type { BackupChoices } from '@/lib/services/backup/backupConfig';

const WIFI_NOTE = `“Wi-Fi only” also applies to uploads. ${
    Platform.OS === 'ios'
        ? 'iOS reports another phone’s hotspot as Wi-Fi, so switch backup off before you join one.'
        : 'Wi-Fi that is marked as metered counts as mobile data.'
}`;

export function BackupSettings({ backup, ensureAccess }: SendingProps): ReactElement {
    const { enabled, albumIds, targetFolder, wifiOnly } = useStore(backup.store, ({ config }) => config);
    const [isChoosingAlbums, setIsChoosingAlbums] = useState(false);
    const choose = (changes: Partial<BackupChoices>): void => toastFailure(backup.configure(changes));
    const switchOn = async (): Promise<void> => {
        if (await ensureAccess())
            await Promise.all([backup.configure({ enabled: true }), notifications.askPermission()]);
    };

    return (
        <FormGroup footnote={WIFI_NOTE}>
            <SwitchRow
                icon="backup"
                label="Back up photos and videos"
                value={enabled}
                onChange={(isOn) => (isOn ? toastFailure(switchOn()) : choose({ enabled: false }))}
            />
            <FormRow
                icon="photos"
                label="Albums"
                value={albumIds.length > 0 ? formatCount(albumIds.length, 'album') : 'All photos'}
                onPress={() => toastFailure(ensureAccess().then(setIsChoosingAlbums))}
            />
            <TargetFolderRow path={targetFolder} onPick={(path) => choose({ targetFolder: path })} />
            <SwitchRow
                icon="wifi"
                label="Wi-Fi only"
                value={wifiOnly}
                onChange={(isOn) => choose({ wifiOnly: isOn })}
            />
            {isChoosingAlbums && (
                <AlbumSheet
                    initialIds={albumIds}
                    confirmLabel="Done"
                    onConfirm={(ids) => choose({ albumIds: ids })}
                    onClose={() => setIsChoosingAlbums(false)}
                />
            )}
        </FormGroup>
    );
}
