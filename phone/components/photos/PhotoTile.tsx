import { kindOf } from '@nfa/common';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Thumbnail } from '@/components/files/Thumbnail';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { useStack } from '@/hooks/useStack';
import { useTheme, ViewerThemeContext } from '@/hooks/useTheme';
import { usePhotoAt } from '@/hooks/useTimeline';
import { formatDuration, joinDetails } from '@/lib/format';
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
    const duration =
        kind === 'Video' && photo.durationSec !== undefined ? formatDuration(photo.durationSec) : undefined;
    return (
        <Touchable
            aria-label={joinDetails(`${kind} ${photo.name}`, duration)}
            onPress={() => stack.navigate('PhotoViewer', { entry: photo, slot })}
        >
            <Thumbnail entry={photo} size={size} radius={0} isOffScreen={isOffScreen} />
            {kind !== 'Photo' && (
                <ViewerThemeContext value>
                    <MotionBadge isLive={kind === 'Live Photo'} duration={duration} />
                </ViewerThemeContext>
            )}
        </Touchable>
    );
}

function MotionBadge({ isLive, duration }: { isLive: boolean; duration?: string }): ReactElement {
    const { colors } = useTheme();
    return (
        <View style={[styles.badge, { backgroundColor: colors.scrim }]}>
            <Icon name={isLive ? 'livePhoto' : 'play'} size={14} />
            {duration !== undefined && (
                <AppText variant="caption" weight="semibold" maxFontSizeMultiplier={1.5}>
                    {duration}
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
