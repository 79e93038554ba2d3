import { ROOT_PATH } from '@nfa/common';
import type { ReactElement } from 'react';
import { BackButton } from '@/components/ui/BackButton';
import AlbumScreen from '@/screens/AlbumScreen';
import ArtistScreen from '@/screens/ArtistScreen';
import BackupScreen from '@/screens/BackupScreen';
import DocumentScreen from '@/screens/DocumentScreen';
import FilesScreen from '@/screens/FilesScreen';
import LegalScreen from '@/screens/LegalScreen';
import MediaScreen from '@/screens/MediaScreen';
import PhotosScreen from '@/screens/PhotosScreen';
import SavedScreen from '@/screens/SavedScreen';
import SearchScreen from '@/screens/SearchScreen';
import SettingsScreen from '@/screens/SettingsScreen';
import StatusScreen from '@/screens/StatusScreen';
import UploadScreen from '@/screens/UploadScreen';
import { pageLayout } from './layouts';
import type { TabName } from './routes';
import { Stack, stackOptions } from './Stack';

export function TabStack({ first }: { first: TabName }): ReactElement {
    return (
        <Stack.Navigator
            initialRouteName={first}
            screenLayout={pageLayout}
            screenOptions={({ navigation, route }) => ({
                ...stackOptions({ navigation }),
                ...(navigation.getState().routes[0]?.key === route.key && {
                    headerTitleAlign: 'center',
                    headerLeft: () => <BackButton to="Devices" onPress={() => navigation.popTo('Devices')} />,
                }),
            })}
        >
            <Stack.Screen name="Files" component={FilesScreen} initialParams={{ path: ROOT_PATH }} />
            <Stack.Screen name="Photos" component={PhotosScreen} />
            <Stack.Screen name="Media" component={MediaScreen} />
            <Stack.Screen name="Saved" component={SavedScreen} />
            <Stack.Screen name="Settings" component={SettingsScreen} />
            <Stack.Screen name="Search" component={SearchScreen} />
            <Stack.Screen name="Document" component={DocumentScreen} />
            <Stack.Screen name="Artist" component={ArtistScreen} />
            <Stack.Screen name="Album" component={AlbumScreen} />
            <Stack.Screen name="Upload" component={UploadScreen} />
            <Stack.Screen name="Backup" component={BackupScreen} />
            <Stack.Screen name="Status" component={StatusScreen} />
            <Stack.Screen name="Legal" component={LegalScreen} />
        </Stack.Navigator>
    );
}
