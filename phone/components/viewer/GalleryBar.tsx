import type { FileEntry } from '@nfa/common';
import { useState, type ReactElement } from 'react';
import { changeActions, copyActions } from '@/components/files/entryActions';
import type { MenuAction } from '@/components/ui/ContextMenu';
import { IconButton } from '@/components/ui/IconButton';
import { MenuButton } from '@/components/ui/MenuButton';
import { useNetwork } from '@/hooks/useNetwork';
import { formatDateTime, formatSize, joinDetails } from '@/lib/format';
import { formatTakenAt } from '@/lib/services/photos/calendar';
import { InfoSheet } from './InfoSheet';
import type { CurrentPicture } from './useCurrentPicture';
import { ViewerBar } from './ViewerBar';

interface GalleryBarProps {
    entry: FileEntry;
    picture: CurrentPicture;
    canChange: boolean;
    onClose: () => void;
}

export function GalleryBar({ entry, picture, canChange, onClose }: GalleryBarProps): ReactElement {
    const [hasInfo, setHasInfo] = useState(false);
    const isOffline = useNetwork() === 'offline';
    const isOutOfReach = isOffline && !picture.isOriginalOnPhone;
    const loadOriginal: MenuAction = {
        title: `Load original (${formatSize(entry.size)})`,
        icon: 'photo',
        disabled: isOutOfReach,
        onPress: picture.askForOriginal,
    };
    const actions = [
        ...(picture.canLoadOriginal ? [loadOriginal] : []),
        ...copyActions(entry, isOutOfReach),
        ...(canChange ? changeActions(entry, isOffline, onClose) : []),
    ];
    const time = entry.takenAt ? formatTakenAt(entry.takenAt) : formatDateTime(entry.modifiedAt);

    return (
        <>
            <ViewerBar
                title={entry.name}
                subtitle={joinDetails(time, picture.original.uri && 'Original')}
                onClose={onClose}
            >
                <IconButton icon="info" label="Info" kind="round" onPress={() => setHasInfo(true)} />
                <MenuButton label="More" kind="round" actions={actions} />
            </ViewerBar>
            {hasInfo && <InfoSheet entry={entry} onClose={() => setHasInfo(false)} />}
        </>
    );
}
