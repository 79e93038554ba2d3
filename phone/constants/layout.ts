import { PixelRatio } from 'react-native';

/** One pixel of the screen. On the web, StyleSheet's own hairline is a whole dp. */
export const HAIRLINE = 1 / PixelRatio.get();
export const GUTTER = 16;
export const TOUCH_TARGET = 44;
export const NARROW_FORM_WIDTH = 450;
export const FORM_WIDTH = 680;
export const TABLET_SHORTEST_SIDE = 600;
