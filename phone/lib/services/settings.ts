import type { FileSort, PhotoOrder, SortOrder, StreamQuality } from '@nfa/common';
import { createStore } from 'zustand/vanilla';
import { showToast } from '@/lib/platform/toast';
import { records } from './storage/records';

const SETTINGS_KEY = 'settings';

export interface Settings {
    /** Null leaves the choice to the network: see `wantedQuality`. */
    streamQuality: StreamQuality | null;
    wifiOnlyDownloads: boolean;
    cacheLimitMb: number;
    slideshowIntervalSec: number;
    photoSort: PhotoOrder;
    /** Relative to the app's file area, which iOS moves at each update. */
    tabletBackgroundUri: string | null;
    fileLayout: 'list' | 'grid';
    fileSort: FileSort;
    fileOrder: SortOrder;
}

export const settingsStore = createStore<Settings>(() => ({
    streamQuality: null,
    wifiOnlyDownloads: false,
    cacheLimitMb: 2048,
    slideshowIntervalSec: 4,
    photoSort: 'newest',
    tabletBackgroundUri: null,
    fileLayout: 'list',
    fileSort: 'name',
    fileOrder: 'asc',
}));

export async function restoreSettings(): Promise<void> {
    settingsStore.setState((await records.read<Partial<Settings>>(SETTINGS_KEY)) ?? {});
}

export function changeSettings(changes: Partial<Settings>): void {
    settingsStore.setState(changes);
    records
        .write({ [SETTINGS_KEY]: settingsStore.getState() })
        .catch(() => showToast('The setting could not be saved on this phone', 'error'));
}
