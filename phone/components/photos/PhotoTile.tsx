import { kindOf, type Photo } from '@nfa/common';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Thumbnail } from '@/components/files/Thumbnail';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { useStack } from '@/hooks/useStack';
import { useTheme, ViewerThemeContext } from '@/hooks/useTheme';
import { usePhotoAt } from '@/hooks/useTimeline';
import { formatDuration } from '@/lib/format';
import type { PhotoSlot } from '@/lib/services/photos/timeline';

interface PhotoTileProps {
    slot: PhotoSlot;
    size: number;
    isOffScreen: boolean;
}

export function PhotoTile({ slot, size, isOffScreen }: PhotoTileProps): ReactElement {
    const { colors } = useTheme();
    const stack = useStack();
    const { data: photo, error } = usePhotoAt(slot);
    if (!photo) {
        return (
            <View style={[styles.blank, { width: size, height: size, backgroundColor: colors.tile }]}>
                {error && <Icon name={error.outage ? 'offline' : 'error'} tone="muted" />}
            </View>
        );
    }

    const kind = kindOf(photo) === 'video' ? 'Video' : photo.liveVideoPath ? 'Live Photo' : 'Photo';
    return (
        <Touchable
            aria-label={`${kind} ${photo.name}`}
            onPress={() => stack.navigate('PhotoViewer', { entry: photo, slot })}
        >
            <Thumbnail entry={photo} size={size} radius={0} isOffScreen={isOffScreen} />
            {kind !== 'Photo' && (
                <ViewerThemeContext value>
                    <MotionBadge photo={photo} />
                </ViewerThemeContext>
            )}
        </Touchable>
    );
}

function MotionBadge({ photo: { liveVideoPath, durationSec } }: { photo: Photo }): ReactElement {
    const { colors } = useTheme();
    return (
        <View style={[styles.badge, { backgroundColor: colors.scrim }]}>
            <Icon name={liveVideoPath ? 'livePhoto' : 'play'} size={14} />
            {!liveVideoPath && durationSec !== undefined && (
                <AppText variant="caption" weight="semibold" maxFontSizeMultiplier={1.5}>
                    {formatDuration(durationSec)}
                </AppText>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    blank: { alignItems: 'center', justifyContent: 'center' },
    badge: {
        position: 'absolute',
        right: 5,
        bottom: 5,
        minHeight: 22,
        flexDirection: 'row',
        alignItems: 'center',
        gap: 2,
        paddingHorizontal: 5,
        borderRadius: 11,
    },
});
