import type { ReactElement } from 'react';
import { Banner } from '@/components/ui/Banner';
import { Placeholder } from '@/components/ui/Placeholder';
import { toastFailure } from '@/components/ui/toastFailure';
import { photoLibrary } from '@/lib/platform/photoLibrary';

const openSettings = (): void => toastFailure(photoLibrary.openSystemSettings());

export function AccessDenied(): ReactElement {
    return (
        <Placeholder
            icon="lock"
            title="No access to your photos"
            message="The app reads your photos and videos only to send them to your own device. Allow access in the phone’s settings."
            action={{ label: 'Open system settings', onPress: openSettings }}
        />
    );
}

export function AccessLimited({ consequence }: { consequence: string }): ReactElement {
    return (
        <Banner
            tone="warning"
            message="The app sees only the photos that you selected"
            detail={consequence}
            action={{ label: 'Allow all', onPress: openSettings }}
        />
    );
}
