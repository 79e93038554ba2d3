import { createContext, use } from 'react';
import { Appearance, Platform } from 'react-native';
import { create } from 'zustand';
import { MATERIAL_PALETTES, STANDARD_PALETTES, VIEWER_PAGE, type Palette } from '@/constants/colors';

export interface Theme {
    colors: Palette;
    isDark: boolean;
}

const PALETTES = Platform.OS === 'android' ? MATERIAL_PALETTES : STANDARD_PALETTES;
const LIGHT: Theme = { colors: PALETTES.light, isDark: false };
const DARK: Theme = { colors: PALETTES.dark, isDark: true };
const VIEWER: Theme = { colors: { ...PALETTES.dark, page: VIEWER_PAGE }, isDark: true };

/** True in viewers and over pictures, which are dark whatever the system's theme. */
export const ViewerThemeContext = createContext(false);

// One listener, and not useColorScheme in each component: that asks the browser at every render, and Chromium
// drops the change event when it is asked in the moment of the switch, which leaves a screen half light, half dark.
const useSystemTheme = create<Theme>(() => (Appearance.getColorScheme() === 'dark' ? DARK : LIGHT));
Appearance.addChangeListener(({ colorScheme }) => useSystemTheme.setState(colorScheme === 'dark' ? DARK : LIGHT, true));

export function useTheme(): Theme {
    const system = useSystemTheme();
    return use(ViewerThemeContext) ? VIEWER : system;
}
