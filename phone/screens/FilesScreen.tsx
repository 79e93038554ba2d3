import { baseName, type FileEntry } from '@nfa/common';
import { useLayoutEffect, useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Breadcrumb } from '@/components/files/Breadcrumb';
import { EntryList } from '@/components/files/EntryList';
import { FolderMenu } from '@/components/files/FolderMenu';
import { SearchBar } from '@/components/files/SearchBar';
import { ViewControls } from '@/components/files/ViewControls';
import { HeaderActions } from '@/components/ui/HeaderActions';
import { Placeholder } from '@/components/ui/Placeholder';
import { RemoteView } from '@/components/ui/RemoteView';
import { GUTTER } from '@/constants/layout';
import { useDeviceId } from '@/hooks/useDeviceId';
import { useDevice } from '@/hooks/useDevices';
import { useOpenEntry } from '@/hooks/useOpenEntry';
import { useRemoteList } from '@/hooks/useRemote';
import { useSetting } from '@/hooks/useSetting';
import { folderListing } from '@/lib/services/files/folderListing';
import type { ScreenProps } from '@/navigation/routes';

export type FilesParams = { path: string };

/** One folder. Each is a screen of its own, so going back goes up and finds the list where it was left. */
export default function FilesScreen({ route, navigation }: ScreenProps<'Files'>): ReactElement {
    const { path } = route.params;
    const deviceId = useDeviceId();
    const deviceName = useDevice()?.name;
    const layout = useSetting('fileLayout');
    const sort = useSetting('fileSort');
    const order = useSetting('fileOrder');
    const listing = useMemo(
        () => folderListing(deviceId, path, { fileSort: sort, fileOrder: order }),
        [deviceId, path, sort, order],
    );
    const list = useRemoteList<FileEntry>(listing);
    const open = useOpenEntry(listing);

    const { reload } = list;
    const hasFailed = list.error !== null;
    useLayoutEffect(() => {
        navigation.setOptions({
            title: baseName(path) || (deviceName ?? 'Files'),
            headerRight: () => (
                <HeaderActions>
                    <FolderMenu path={path} isReadOnly={hasFailed} onRefresh={reload} />
                </HeaderActions>
            ),
        });
    }, [navigation, path, deviceName, hasFailed, reload]);

    const goUpTo = (folder: string): void => {
        const { routes } = navigation.getState();
        const index = routes.findLastIndex(
            ({ name, params }) => name === 'Files' && (params as FilesParams).path === folder,
        );
        // A folder that was reached by searching has no screens for the folders above it.
        if (index < 0) navigation.replace('Files', { path: folder });
        else if (folder !== path) navigation.pop(routes.length - 1 - index);
    };

    const upload = { label: 'Upload photos', onPress: () => navigation.navigate('Upload', { targetFolder: path }) };
    const empty = <Placeholder icon="folder" title="This folder is empty" action={hasFailed ? undefined : upload} />;
    return (
        <>
            <View style={styles.toolbar}>
                <SearchBar path={path} />
                <ViewControls canSort={!hasFailed} />
            </View>
            <Breadcrumb path={path} onOpen={goUpTo} />
            <RemoteView remote={list}>
                {() => <EntryList key={sort + order} list={list} layout={layout} empty={empty} onOpen={open} />}
            </RemoteView>
        </>
    );
}

const styles = StyleSheet.create({
    toolbar: { flexDirection: 'row', alignItems: 'center', paddingLeft: GUTTER, paddingRight: 6, paddingTop: 4 },
});
