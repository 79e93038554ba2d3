import { toAllowedName, type FileEntry } from '@nfa/common';
import { handOff } from '@/lib/platform/handOff';
import { showToast } from '@/lib/platform/toast';
import { Failure } from './api/failure';
import { withRetries } from './api/retries';
import { bringToPhone, localCopyOf } from './cache/streamCache';
import { connectionStore } from './connection';
import { settingsStore } from './settings';
import { networkWait } from './transfers/waitReason';

/** Hands the file to another app under its real name, and says so itself when that fails. */
export async function openIn(entry: FileEntry): Promise<void> {
    try {
        if (!(await localCopyOf(entry))) {
            const wait = networkWait(connectionStore.getState().network, settingsStore.getState().wifiOnlyDownloads);
            if (wait === 'wifi') return showToast('Downloads are set to Wi-Fi only. You can change that in Settings.');
            showToast(`Downloading ${entry.name}…`);
        }
        const path = await withRetries(() => bringToPhone(entry));
        await handOff({ path, name: toAllowedName(entry.name), mimeType: entry.mimeType });
    } catch (error) {
        showToast(Failure.from(error).message, 'error');
    }
}
