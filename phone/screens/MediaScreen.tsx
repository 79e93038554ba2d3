import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ArtistList } from '@/components/media/ArtistList';
import { FirmwareNote } from '@/components/media/LibraryList';
import { VideoList } from '@/components/media/VideoList';
import { Segmented } from '@/components/ui/Segmented';
import { GUTTER, NARROW_FORM_WIDTH } from '@/constants/layout';
import { useDevice } from '@/hooks/useDevices';

const SHELVES = [
    { value: 'music', label: 'Music' },
    { value: 'videos', label: 'Videos' },
];

export default function MediaScreen(): ReactElement {
    const [shelf, setShelf] = useState('music');
    if (useDevice()?.mediaLibrarySupported === false) return <FirmwareNote />;
    return (
        <>
            <View style={styles.shelves}>
                <Segmented label="Library" options={SHELVES} value={shelf} onChange={setShelf} />
            </View>
            {shelf === 'music' ? <ArtistList /> : <VideoList />}
        </>
    );
}

const styles = StyleSheet.create({
    shelves: {
        alignSelf: 'center',
        width: '100%',
        maxWidth: NARROW_FORM_WIDTH,
        paddingHorizontal: GUTTER,
        paddingVertical: 8,
    },
});
