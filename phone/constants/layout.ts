export const GUTTER = 16;
export const TOUCH_TARGET = 44;
export const NARROW_FORM_WIDTH = 450;
export const FORM_WIDTH = 680;
export const TABLET_SHORTEST_SIDE = 600;
