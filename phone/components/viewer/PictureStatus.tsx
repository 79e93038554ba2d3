import { kindOf, type FileEntry } from '@nfa/common';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { Banner } from '@/components/ui/Banner';
import { useTheme } from '@/hooks/useTheme';
import { openIn } from '@/lib/services/openIn';
import type { CurrentPicture } from './useCurrentPicture';

/** Says why the picture is not yet as sharp as it should be. */
export function PictureStatus({ entry, picture }: { entry: FileEntry; picture: CurrentPicture }): ReactElement | null {
    const { colors } = useTheme();
    const { uri, failure, retry } = picture.isOriginalWanted ? picture.original : picture.screen;
    if (uri || kindOf(entry) === 'video') return null;
    if (!failure) return <ActivityIndicator aria-label="Loading" color={colors.text} />;

    const hasNoPreview = failure.code === 'unsupported_type' || failure.code === 'too_large';
    return (
        <Banner
            icon={failure.outage ? 'offline' : 'error'}
            message={failure.message}
            action={
                hasNoPreview
                    ? { label: 'Open in', onPress: () => void openIn(entry) }
                    : { label: 'Retry', onPress: retry }
            }
        />
    );
}
