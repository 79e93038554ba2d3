import {
    NavigationContainer,
    useNavigationContainerRef,
    type Theme as NavigationTheme,
} from '@react-navigation/native';
import { useMemo, useState, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { VIEWER_PAGE } from '@/constants/colors';
import { useAccount } from '@/hooks/useAccount';
import { useTheme, type Theme } from '@/hooks/useTheme';
import AddDeviceScreen from '@/screens/AddDeviceScreen';
import AudioPlayerScreen from '@/screens/AudioPlayerScreen';
import DevicesScreen from '@/screens/DevicesScreen';
import LegalScreen from '@/screens/LegalScreen';
import PhotoViewerScreen from '@/screens/PhotoViewerScreen';
import RegisterScreen from '@/screens/RegisterScreen';
import SettingsScreen from '@/screens/SettingsScreen';
import SignInScreen from '@/screens/SignInScreen';
import SlideshowScreen from '@/screens/SlideshowScreen';
import VideoPlayerScreen from '@/screens/VideoPlayerScreen';
import { BROWSER_HISTORY } from './browserHistory';
import { DeviceTabs } from './DeviceTabs';
import { pageLayout, viewerLayout } from './layouts';
import type { Routes } from './routes';
import { Stack, stackOptions } from './Stack';
import { useLauncherLinks } from './useLauncherLinks';

const DOCUMENT_TITLE = { formatter: () => 'Nas File Access' };

const fontFamily = Platform.OS === 'android' ? 'sans-serif' : 'System';
const FONTS: NavigationTheme['fonts'] = {
    regular: { fontFamily, fontWeight: '400' },
    medium: { fontFamily, fontWeight: '500' },
    bold: { fontFamily, fontWeight: '600' },
    heavy: { fontFamily, fontWeight: '700' },
};

function navigationThemeOf({ colors, isDark }: Theme): NavigationTheme {
    const { accent, page, text, divider, danger } = colors;
    return {
        dark: isDark,
        fonts: FONTS,
        colors: { primary: accent, background: page, card: page, text, border: divider, notification: danger },
    };
}

export function RootNavigator(): ReactElement {
    const theme = useTheme();
    const navigationTheme = useMemo(() => navigationThemeOf(theme), [theme]);
    const account = useAccount();
    const container = useNavigationContainerRef<Routes>();
    const [readyFor, setReadyFor] = useState<string>();
    useLauncherLinks(container, account !== null && account.id === readyFor);

    // Each account gets a container of its own, so that Back never leads to the screens of the one before.
    return (
        <NavigationContainer
            key={account?.id}
            ref={container}
            theme={navigationTheme}
            linking={BROWSER_HISTORY}
            documentTitle={DOCUMENT_TITLE}
            onReady={() => setReadyFor(account?.id)}
        >
            <Stack.Navigator screenOptions={stackOptions}>
                {account ? (
                    <>
                        <Stack.Group screenLayout={pageLayout}>
                            <Stack.Screen name="Devices" component={DevicesScreen} options={{ headerShown: false }} />
                            <Stack.Screen
                                name="AddDevice"
                                component={AddDeviceScreen}
                                options={{ title: 'Add device' }}
                            />
                            <Stack.Screen name="Settings" component={SettingsScreen} />
                        </Stack.Group>
                        <Stack.Screen name="Device" component={DeviceTabs} options={{ headerShown: false }} />
                        <Stack.Screen
                            name="AudioPlayer"
                            component={AudioPlayerScreen}
                            options={{ headerShown: false, animation: 'slide_from_bottom', gestureEnabled: false }}
                        />
                        <Stack.Group
                            screenLayout={viewerLayout}
                            screenOptions={{
                                headerShown: false,
                                animation: 'fade',
                                // A sideways swipe turns the page or seeks.
                                gestureEnabled: false,
                                contentStyle: { backgroundColor: VIEWER_PAGE },
                            }}
                        >
                            <Stack.Screen name="PhotoViewer" component={PhotoViewerScreen} />
                            <Stack.Screen name="Slideshow" component={SlideshowScreen} />
                            <Stack.Screen name="VideoPlayer" component={VideoPlayerScreen} />
                        </Stack.Group>
                    </>
                ) : (
                    <>
                        <Stack.Screen
                            name="SignIn"
                            component={SignInScreen}
                            options={{ title: 'Sign in', headerShown: false }}
                        />
                        <Stack.Screen name="Register" component={RegisterScreen} />
                    </>
                )}
                <Stack.Screen name="Legal" component={LegalScreen} layout={pageLayout} />
            </Stack.Navigator>
        </NavigationContainer>
    );
}
