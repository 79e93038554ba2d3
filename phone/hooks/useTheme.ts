import { createContext, use } from 'react';
import { Platform, useColorScheme } from 'react-native';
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

export function useTheme(): Theme {
    const scheme = useColorScheme();
    if (use(ViewerThemeContext)) return VIEWER;
    return scheme === 'dark' ? DARK : LIGHT;
}
