import { createNativeStackNavigator, type NativeStackNavigationOptions } from '@react-navigation/native-stack';
import { Platform } from 'react-native';
import { BackButton } from '@/components/ui/BackButton';
import type { Routes } from './routes';

export const Stack = createNativeStackNavigator<Routes>();

export function stackOptions({ navigation }: { navigation: { goBack: () => void } }): NativeStackNavigationOptions {
    return {
        headerShadowVisible: false,
        headerBackButtonDisplayMode: 'minimal',
        ...(Platform.OS === 'web' && {
            headerTitleAlign: 'center',
            headerTitleStyle: { fontWeight: '600' },
            // Makes a long title leave room for the buttons beside it.
            headerBackButtonDisplayMode: 'default',
            // The web's stock back button is smaller than a thumb.
            headerLeft: ({ canGoBack }) => canGoBack && <BackButton onPress={navigation.goBack} />,
        }),
    };
}
