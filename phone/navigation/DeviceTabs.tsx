import { BottomTabBar, createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MiniPlayer } from '@/components/player/MiniPlayer';
import { Icon } from '@/components/ui/Icon';
import type { IconName } from '@/constants/icons';
import { DeviceIdContext } from '@/hooks/useDeviceId';
import { useIsShort } from '@/hooks/useIsShort';
import { useTheme } from '@/hooks/useTheme';
import type { ScreenProps, TabName, TabRoutes } from './routes';
import { TabStack } from './TabStack';

const TAB_BAR_HEIGHT = 56;
const SHORT_TAB_BAR_HEIGHT = 46;
const TABS: [TabName, IconName][] = [
    ['Files', 'folder'],
    ['Photos', 'photos'],
    ['Media', 'media'],
    ['Saved', 'saved'],
    ['Settings', 'settings'],
];

const Tabs = createBottomTabNavigator<TabRoutes>();

function renderTabBar(bar: BottomTabBarProps): ReactElement {
    return (
        <>
            <MiniPlayer />
            <BottomTabBar {...bar} />
        </>
    );
}

export function DeviceTabs({ route }: ScreenProps<'Device'>): ReactElement {
    const { colors } = useTheme();
    const insets = useSafeAreaInsets();
    const height = useIsShort() ? SHORT_TAB_BAR_HEIGHT : TAB_BAR_HEIGHT;
    return (
        <DeviceIdContext value={route.params.deviceId}>
            <Tabs.Navigator
                tabBar={renderTabBar}
                screenOptions={{
                    headerShown: false,
                    tabBarInactiveTintColor: colors.muted,
                    tabBarLabelStyle: { fontSize: 12, lineHeight: 16 },
                    tabBarStyle: { height: height + insets.bottom },
                }}
            >
                {TABS.map(([name, icon]) => (
                    <Tabs.Screen
                        key={name}
                        name={`${name}Tab`}
                        options={{
                            title: name,
                            tabBarButtonTestID: `tab-${name}`,
                            tabBarIcon: ({ focused }) => (
                                <Icon name={icon} size={26} tone={focused ? 'accent' : 'muted'} />
                            ),
                        }}
                    >
                        {() => <TabStack first={name} />}
                    </Tabs.Screen>
                ))}
            </Tabs.Navigator>
        </DeviceIdContext>
    );
}
