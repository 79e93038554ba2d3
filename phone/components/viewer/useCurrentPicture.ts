import { kindOf, type FileEntry } from '@nfa/common';
import { useEffect, useState } from 'react';
import { useNetwork } from '@/hooks/useNetwork';
import { usePicture, type Picture } from '@/hooks/usePicture';
import { canShowOriginal } from '@/lib/platform/pictureFormats';
import { localCopyOf } from '@/lib/services/cache/streamCache';

export interface CurrentPicture {
    screen: Picture;
    original: Picture;
    isOriginalWanted: boolean;
    isOriginalOnPhone: boolean;
    canLoadOriginal: boolean;
    askForOriginal: () => void;
    noteZoom: () => void;
}

/** The screen-size picture comes first. The original is fetched only on request, or for a zoom on Wi-Fi. */
export function useCurrentPicture(entry: FileEntry): CurrentPicture {
    const [asked, setAsked] = useState<FileEntry>();
    const [zoomed, setZoomed] = useState<FileEntry>();
    const [onPhone, setOnPhone] = useState<FileEntry>();
    const isOriginalOnPhone = onPhone === entry;
    const isFreeOfCharge = useNetwork() === 'wifi' || isOriginalOnPhone;
    const isShowable = kindOf(entry) === 'photo' && canShowOriginal(entry.name);

    const screen = usePicture(entry, 'screen', true);
    const standsIn = isOriginalOnPhone && screen.failure !== undefined;
    const isOriginalWanted = isShowable && (asked === entry || (zoomed === entry && isFreeOfCharge) || standsIn);
    const original = usePicture(entry, 'original', isOriginalWanted);

    useEffect(() => {
        localCopyOf(entry).then(
            (uri) => uri && setOnPhone(entry),
            () => undefined,
        );
    }, [entry, original.uri]);

    return {
        screen,
        original,
        isOriginalWanted,
        isOriginalOnPhone,
        canLoadOriginal: isShowable && !isOriginalWanted,
        askForOriginal: () => setAsked(entry),
        noteZoom: () => setZoomed(entry),
    };
}
