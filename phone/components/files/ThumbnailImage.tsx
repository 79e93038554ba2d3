import { MIB } from '@nfa/common';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { authHeaders } from '@/lib/services/api/client';

// Unlimited on iOS unless told. On Android, Glide has the same disk limit built in.
if (Platform.OS === 'ios') Image.configureCache({ maxDiskSize: 250 * MIB, maxMemoryCost: 128 * MIB });

export interface ThumbnailImageProps {
    url: string;
    fit?: 'cover' | 'contain';
    onLoad?: () => void;
    onError?: () => void;
}

/** expo-image cancels the request when its view is removed or given another picture. */
export function ThumbnailImage({ url, fit = 'cover', onLoad, onError }: ThumbnailImageProps): ReactElement {
    return (
        <Image
            source={{ uri: url, headers: authHeaders() }}
            recyclingKey={url}
            cachePolicy="memory-disk"
            contentFit={fit}
            onLoad={onLoad}
            onError={onError}
            style={StyleSheet.absoluteFill}
        />
    );
}
