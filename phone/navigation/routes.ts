import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { AddDeviceParams } from '@/screens/AddDeviceScreen';
import type { AlbumParams } from '@/screens/AlbumScreen';
import type { ArtistParams } from '@/screens/ArtistScreen';
import type { DevicesParams } from '@/screens/DevicesScreen';
import type { DocumentParams } from '@/screens/DocumentScreen';
import type { FilesParams } from '@/screens/FilesScreen';
import type { LegalParams } from '@/screens/LegalScreen';
import type { PhotoViewerParams } from '@/screens/PhotoViewerScreen';
import type { RegisterParams } from '@/screens/RegisterScreen';
import type { SearchParams } from '@/screens/SearchScreen';
import type { SlideshowParams } from '@/screens/SlideshowScreen';
import type { UploadParams } from '@/screens/UploadScreen';
import type { VideoPlayerParams } from '@/screens/VideoPlayerScreen';

/** Each of the five tabs is a stack of these. */
export type TabStackRoutes = {
    Files: FilesParams;
    Photos: undefined;
    Media: undefined;
    Saved: undefined;
    Settings: undefined;
    Search: SearchParams;
    Document: DocumentParams;
    Artist: ArtistParams;
    Album: AlbumParams;
    Upload: UploadParams;
    Backup: undefined;
    Status: undefined;
    Legal: LegalParams;
};

export type TabName = 'Files' | 'Photos' | 'Media' | 'Saved' | 'Settings';
export type TabRoutes = Record<`${TabName}Tab`, NavigatorScreenParams<TabStackRoutes> | undefined>;

export type RootRoutes = Pick<TabStackRoutes, 'Settings' | 'Legal'> & {
    SignIn: undefined;
    Register: RegisterParams;
    Devices: DevicesParams;
    AddDevice: AddDeviceParams;
    Device: { deviceId: string } & Partial<NavigatorScreenParams<TabRoutes>>;
    PhotoViewer: PhotoViewerParams;
    Slideshow: SlideshowParams;
    VideoPlayer: VideoPlayerParams;
    AudioPlayer: undefined;
};

/** A screen names any of these directly: what its own stack lacks goes up to the root. */
export type Routes = RootRoutes & TabRoutes & TabStackRoutes;

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

declare global {
    // eslint-disable-next-line @typescript-eslint/no-namespace -- how React Navigation types `useNavigation`
    namespace ReactNavigation {
        // eslint-disable-next-line @typescript-eslint/no-empty-object-type
        interface RootParamList extends Routes {}
    }
}
