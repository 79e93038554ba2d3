import { deviceIdSchema } from '@nfa/common';
import type { NavigationContainerRef } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { watchLauncher } from '@/lib/platform/launcher';
import { showToast } from '@/lib/platform/toast';
import { isKnownToBeUnlinked } from '@/lib/services/devices';
import { sessionStore } from '@/lib/services/session';
import type { Routes } from './routes';

/** Opens the Files of the device that a launcher link names, at once or as soon as someone has signed in. */
export function useLauncherLinks(container: NavigationContainerRef<Routes>, isSignedIn: boolean): void {
    const [link, setLink] = useState<{ deviceId: string } | null>(null);

    useEffect(
        () =>
            watchLauncher((text) => {
                const { data: deviceId } = deviceIdSchema.safeParse(text);
                if (deviceId) setLink({ deviceId });
                else showToast('This link does not hold a device id', 'error');
            }),
        [],
    );

    useEffect(() => {
        if (!link || !isSignedIn) return;
        let isCurrent = true;
        // The device opens before the server is asked, so that the link also works on a weak signal or none.
        container.reset({ index: 1, routes: [{ name: 'Devices' }, { name: 'Device', params: link }] });
        void isKnownToBeUnlinked(link.deviceId).then((isUnlinked) => {
            // If the sign-in turned out to have expired, the link waits for the next one.
            if (!isCurrent || !sessionStore.getState().account) return;
            setLink(null);
            if (isUnlinked) container.reset({ routes: [{ name: 'Devices', params: { unlinkedId: link.deviceId } }] });
        });
        return () => {
            isCurrent = false;
        };
    }, [container, link, isSignedIn]);
}
