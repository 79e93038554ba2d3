export interface Palette {
    page: string;
    sheet: string;
    tile: string;
    text: string;
    muted: string;
    accent: string;
    onAccent: string;
    divider: string;
    outline: string;
    success: string;
    warning: string;
    danger: string;
    /** Dims whatever lies behind a dialog, or behind controls over a picture. */
    scrim: string;
}

export type Tone = keyof Palette;

type Pairs = Record<Tone, [light: string, dark: string]>;

function split(pairs: Pairs): { light: Palette; dark: Palette } {
    const side = (index: 0 | 1): Palette =>
        Object.fromEntries(Object.entries(pairs).map(([tone, pair]) => [tone, pair[index]])) as Record<Tone, string>;
    return { light: side(0), dark: side(1) };
}

export const STANDARD_PALETTES = split({
    page: ['#FFFFFF', '#000000'],
    sheet: ['#F2F2F7', '#1C1C1E'],
    tile: ['#E4E4E6', '#2C2C2E'],
    text: ['#000000', '#FFFFFF'],
    muted: ['#636366', '#B8B8BD'],
    accent: ['#D60039', '#FF5C7A'],
    onAccent: ['#FFFFFF', '#000000'],
    divider: ['#C6C6C8', '#3A3A3C'],
    outline: ['#8A8A8E', '#747478'],
    success: ['#1B7A35', '#4CD964'],
    warning: ['#A35200', '#FFB340'],
    danger: ['#C4160C', '#FF6961'],
    scrim: ['#00000066', '#00000099'],
});

export const MATERIAL_PALETTES = split({
    page: ['#FFF8F7', '#1A1110'],
    sheet: ['#FCEAE7', '#271D1C'],
    tile: ['#FFDAD5', '#5D3F3B'],
    text: ['#231918', '#F1DEDC'],
    muted: ['#534341', '#D8C2BE'],
    accent: ['#904A41', '#FFB4A9'],
    onAccent: ['#FFFFFF', '#561E18'],
    divider: ['#D8C2BE', '#534341'],
    outline: ['#857371', '#A08C8A'],
    success: ['#2E6B34', '#9BD59A'],
    warning: ['#8A5100', '#FFB86E'],
    danger: ['#BA1A1A', '#FFB4AB'],
    scrim: ['#00000066', '#00000099'],
});

export const VIEWER_PAGE = '#000000';
