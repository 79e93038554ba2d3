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

// These are local files already, and zooming needs all of their pixels.
const LAYER = {
    contentFit: 'contain',
    cachePolicy: 'none',
    allowDownscaling: false,
    draggable: false,
    loading: 'eager',
    style: StyleSheet.absoluteFill,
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
                <Image {...LAYER} accessible source={screenUri} accessibilityLabel={entry.name} onLoad={noteSharp} />
            )}
            {originalUri && (
                <Image
                    {...LAYER}
                    accessible
                    source={originalUri}
                    accessibilityLabel={`${entry.name}, original`}
                    onLoad={noteSharp}
                />
            )}
        </>
    );
}
