import { useFocusEffect } from '@react-navigation/native';
import { Image } from 'expo-image';
import { useCallback, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { FormGroup } from '@/components/ui/FormGroup';
import { FormRow } from '@/components/ui/FormRow';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useSetting } from '@/hooks/useSetting';
import { formatSize } from '@/lib/format';
import { showToast } from '@/lib/platform/toast';
import { cacheStore, clearCache, trimCache } from '@/lib/services/cache/cachedFiles';
import { changeSettings } from '@/lib/services/settings';

const CACHE_LIMITS = [256, 512, 1024, 2048, 4096, 8192].map((value) => ({
    value,
    label: value < 1024 ? `${value} MB` : `${value / 1024} GB`,
}));

function clear(): void {
    Promise.all([clearCache(), Image.clearDiskCache()]).catch(() =>
        showToast('The cache could not be cleared', 'error'),
    );
}

export function StorageSettings(): ReactElement {
    const usedBytes = useStore(cacheStore, (cache) => cache.usedBytes);
    useFocusEffect(useCallback(() => void trimCache(), []));
    return (
        <FormGroup
            title="Downloads and cache"
            footnote="The cache holds songs, pictures and documents that you opened; the oldest go first. Saved files stay until you delete them."
        >
            <SwitchRow
                label="Wi-Fi-only downloads"
                value={useSetting('wifiOnlyDownloads')}
                onChange={(wifiOnlyDownloads) => changeSettings({ wifiOnlyDownloads })}
            />
            <ChoiceRow
                label="Cache limit"
                options={CACHE_LIMITS}
                value={useSetting('cacheLimitMb')}
                onChange={(cacheLimitMb) => changeSettings({ cacheLimitMb })}
            />
            <FormRow
                label="Clear cache"
                tone="accent"
                value={usedBytes === null ? undefined : formatSize(usedBytes)}
                onPress={clear}
            />
        </FormGroup>
    );
}
