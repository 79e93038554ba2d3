import { extensionOf, kindOf, type FileEntry, type FileKind } from '@nfa/common';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import type { IconName } from '@/constants/icons';
import { useTheme } from '@/hooks/useTheme';
import { thumbnailUrl } from '@/lib/services/files/thumbnails';
import { ThumbnailImage } from './ThumbnailImage';
import { useThumbnailAttempts } from './useThumbnailAttempts';

const KINDS_WITH_PICTURES: FileKind[] = ['photo', 'video', 'audio'];
const SPREADSHEETS = ['xls', 'xlsx', 'ods', 'numbers', 'csv', 'tsv'];
const PRESENTATIONS = ['ppt', 'pptx', 'odp'];

interface ThumbnailProps {
    entry: FileEntry;
    size: number;
    radius?: number;
    /** Lets the pictures that are on screen load first. */
    isOffScreen?: boolean;
}

function iconOf({ name }: FileEntry, kind: FileKind): IconName {
    const extension = kind === 'document' ? extensionOf(name) : '';
    if (extension === 'pdf') return 'pdf';
    if (SPREADSHEETS.includes(extension)) return 'spreadsheet';
    if (PRESENTATIONS.includes(extension)) return 'presentation';
    return kind === 'other' ? 'file' : kind;
}

/** A square picture of a photo, a video or a song's cover, or else the icon of the file's kind. */
export function Thumbnail({ entry, size, radius = 6, isOffScreen = false }: ThumbnailProps): ReactElement {
    const { colors } = useTheme();
    const kind = kindOf(entry);
    const url = KINDS_WITH_PICTURES.includes(kind) ? thumbnailUrl(entry) : null;
    const { isRequested, isLoaded, hasFailed, ...events } = useThumbnailAttempts(url, isOffScreen);
    const isPictureExpected = (kind === 'photo' || kind === 'video') && !hasFailed;
    const ground = entry.isFolder ? undefined : colors[isPictureExpected ? 'tile' : 'sheet'];

    return (
        <View
            aria-hidden
            style={[styles.square, { width: size, height: size, borderRadius: radius, backgroundColor: ground }]}
        >
            {!isPictureExpected && !isLoaded && (
                <Icon
                    name={iconOf(entry, kind)}
                    size={Math.round(entry.isFolder ? size : 10 + size / 3)}
                    tone={entry.isFolder ? 'accent' : 'muted'}
                />
            )}
            {url && isRequested && <ThumbnailImage url={url} {...events} />}
        </View>
    );
}

const styles = StyleSheet.create({
    square: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
