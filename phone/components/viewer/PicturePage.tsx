import type { FileEntry } from '@nfa/common';
import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ThumbnailImage } from '@/components/files/ThumbnailImage';
import { usePicture } from '@/hooks/usePicture';
import { thumbnailUrl } from '@/lib/services/files/thumbnails';

interface PicturePageProps {
    entry: FileEntry;
    isWanted: boolean;
    originalUri: string | undefined;
}

// These are local files already, so expo-image need keep no copy.
const LAYER = {
    contentFit: 'contain',
    cachePolicy: 'none',
    draggable: false,
    loading: 'eager',
} as const;

/** Each sharper version is laid over the one before, so that the picture never blinks. */
export function PicturePage({ entry, isWanted, originalUri }: PicturePageProps): ReactElement {
    const { uri: screenUri } = usePicture(entry, 'screen', isWanted);
    const [isSharp, setIsSharp] = useState(false);
    const noteSharp = (): void => setIsSharp(true);
    return (
        <>
            {!isSharp && <ThumbnailImage url={thumbnailUrl(entry)} fit="contain" />}
            {screenUri && (
                <Image
                    {...LAYER}
                    accessible
                    source={screenUri}
                    allowDownscaling={false}
                    style={StyleSheet.absoluteFill}
                    accessibilityLabel={entry.name}
                    onLoad={noteSharp}
                />
            )}
            {originalUri && (
                <Image
                    {...LAYER}
                    accessible
                    source={originalUri}
                    style={styles.original}
                    accessibilityLabel={`${entry.name}, original`}
                    onLoad={noteSharp}
                />
            )}
        </>
    );
}

const styles = StyleSheet.create({
    // A picture is decoded to its view's size. Four times the frame leaves detail to zoom into, where decoding
    // every pixel of a 50-megapixel photo would pass Android's limit for a bitmap and end the app.
    original: {
        position: 'absolute',
        top: '-150%',
        left: '-150%',
        width: '400%',
        height: '400%',
        transform: [{ scale: 0.25 }],
    },
});
