import { pickPicture } from '@/lib/platform/backgroundPicker';
import { localFiles, type LocalPath } from '@/lib/platform/localFiles';
import { randomId } from '@/lib/platform/randomId';
import { showToast } from '@/lib/platform/toast';
import { changeSettings, settingsStore } from './settings';

function setBackground(path: LocalPath | null): void {
    const previous = settingsStore.getState().tabletBackgroundUri as LocalPath | null;
    changeSettings({ tabletBackgroundUri: path });
    if (previous) localFiles.remove(previous).catch(() => undefined);
}

export async function chooseBackground(): Promise<void> {
    try {
        const picked = await pickPicture();
        if (!picked) return;
        // A new name each time, since pictures are cached by their address.
        const path: LocalPath = `kept/background/${randomId()}`;
        await localFiles.copyIn(picked, path);
        setBackground(path);
    } catch {
        showToast('This picture could not be used. Choose another.', 'error');
    }
}

export function removeBackground(): void {
    setBackground(null);
}
