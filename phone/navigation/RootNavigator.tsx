import {
    DefaultTheme,
    NavigationContainer,
    useNavigationContainerRef,
    type Theme as NavigationTheme,
} from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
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
import { DeviceTabs } from './DeviceTabs';
import { pageLayout, viewerLayout } from './layouts';
import type { Routes } from './routes';
import { Stack, stackOptions } from './Stack';
import { useLauncherLinks } from './useLauncherLinks';

const DOCUMENT_TITLE = { formatter: () => 'Nas File Access' };

function navigationThemeOf({ colors, isDark }: Theme): NavigationTheme {
    const { accent, page, text, divider, danger } = colors;
    return {
        dark: isDark,
        fonts: { ...DefaultTheme.fonts, medium: DefaultTheme.fonts.bold },
        colors: { primary: accent, background: page, card: page, text, border: divider, notification: danger },
    };
}

export function RootNavigator(): ReactElement {
    const theme = useTheme();
    const navigationTheme = useMemo(() => navigationThemeOf(theme), [theme]);
    const account = useAccount();
    const container = useNavigationContainerRef<Routes>();
    useLauncherLinks(container, account !== null);

    return (
        <NavigationContainer ref={container} theme={navigationTheme} documentTitle={DOCUMENT_TITLE}>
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
                <Stack.Screen
                    name="Legal"
                    navigationKey={account?.id ?? 'signedOut'}
                    component={LegalScreen}
                    layout={pageLayout}
                />
            </Stack.Navigator>
        </NavigationContainer>
    );
}
