import { kindOf, type FileEntry } from '@nfa/common';
import { useState, type ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { GUTTER } from '@/constants/layout';
import { useKeys } from '@/hooks/useKeys';
import { useStack } from '@/hooks/useStack';
import { GalleryBar } from './GalleryBar';
import { LiveMotion } from './LiveMotion';
import { Pager, type Direction, type Pages } from './Pager';
import { PicturePage } from './PicturePage';
import { PictureStatus } from './PictureStatus';
import { useCurrentPicture } from './useCurrentPicture';

interface GalleryProps extends Omit<Pages, 'position'> {
    /** Off for a saved copy, where Delete would be taken for removing that copy. */
    canChange?: boolean;
    onMove?: (entry: FileEntry, direction: Direction) => void;
}

export function Gallery({ previous, current, next, canChange = false, onMove }: GalleryProps): ReactElement {
    const stack = useStack();
    const { bottom } = useSafeAreaInsets();
    const picture = useCurrentPicture(current);
    const [position, setPosition] = useState(0);
    const [hasControls, setHasControls] = useState(true);
    const [isInMotion, setIsInMotion] = useState(false);

    const close = (): void => {
        if (stack.isFocused()) stack.goBack();
    };
    const step = (direction: Direction): void => {
        const entry = direction === 1 ? next : previous;
        if (!entry) return;
        setPosition(position + direction);
        setIsInMotion(false);
        onMove?.(entry, direction);
    };
    useKeys({ ArrowLeft: () => step(-1), ArrowRight: () => step(1), Escape: close });

    // Neighbours load only once the connection is done with the current picture.
    const isSettled = Boolean(picture.screen.uri ?? picture.screen.failure);
    const renderPage = (entry: FileEntry): ReactElement => (
        <>
            <PicturePage
                entry={entry}
                isWanted={entry === current ? !picture.screen.failure : isSettled}
                originalUri={entry === current ? picture.original.uri : undefined}
            />
            {entry === current && isInMotion && entry.liveVideoPath && (
                <LiveMotion photo={entry} path={entry.liveVideoPath} onEnd={() => setIsInMotion(false)} />
            )}
        </>
    );

    return (
        <View style={styles.fill}>
            <Pager
                pages={{ position, previous, current, next }}
                renderPage={renderPage}
                onStep={step}
                onTap={() => setHasControls(!hasControls)}
                onZoomIn={picture.noteZoom}
                onClose={close}
            />
            <View style={styles.middle}>
                {kindOf(current) === 'video' && (
                    <IconButton
                        icon="play"
                        label="Play"
                        kind="round"
                        size={72}
                        onPress={() => stack.navigate('VideoPlayer', { entry: current })}
                    />
                )}
                {Platform.OS === 'web' && hasControls && previous && (
                    <IconButton
                        icon="chevronLeft"
                        label="Previous"
                        kind="round"
                        onPress={() => step(-1)}
                        style={styles.previous}
                    />
                )}
                {Platform.OS === 'web' && hasControls && next && (
                    <IconButton
                        icon="chevronRight"
                        label="Next"
                        kind="round"
                        onPress={() => step(1)}
                        style={styles.next}
                    />
                )}
            </View>
            <View style={[styles.foot, { bottom: bottom + GUTTER }]}>
                <PictureStatus entry={current} picture={picture} />
                {hasControls && current.liveVideoPath && (
                    <Button
                        kind="tonal"
                        icon={isInMotion ? 'pause' : 'livePhoto'}
                        label="Live"
                        onPress={() => setIsInMotion(!isInMotion)}
                        style={styles.live}
                    />
                )}
            </View>
            {hasControls && <GalleryBar entry={current} picture={picture} canChange={canChange} onClose={close} />}
        </View>
    );
}

const styles = StyleSheet.create({
    fill: { flex: 1 },
    middle: {
        position: 'absolute',
        inset: 0,
        alignItems: 'center',
        justifyContent: 'center',
        pointerEvents: 'box-none',
    },
    previous: { position: 'absolute', left: 12 },
    next: { position: 'absolute', right: 12 },
    foot: { position: 'absolute', left: GUTTER, right: GUTTER, gap: 12, pointerEvents: 'box-none' },
    live: { alignSelf: 'center' },
});
