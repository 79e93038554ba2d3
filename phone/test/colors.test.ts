import { MATERIAL_PALETTES, STANDARD_PALETTES, type Tone } from '@/constants/colors';

// Both formulas are those of WCAG 2.
function luminance(color: string) {
    const [red, green, blue] = [1, 3, 5]
        .map((start) => parseInt(color.slice(start, start + 2), 16) / 255)
        .map((level) => (level <= 0.04045 ? level / 12.92 : ((level + 0.055) / 1.055) ** 2.4));
    return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(...colors: string[]) {
    const levels = colors.map((color) => luminance(color) + 0.05);
    return Math.max(...levels) / Math.min(...levels);
}

const TEXT_TONES: Tone[] = ['text', 'muted', 'accent', 'success', 'warning', 'danger'];
const NEEDS: [tones: Tone[], grounds: Tone[], least: number][] = [
    [TEXT_TONES, ['page', 'sheet'], 4.5],
    [['text', 'muted'], ['tile'], 4.5],
    [['onAccent'], ['accent', 'danger'], 4.5],
    [['outline'], ['page', 'sheet'], 3],
    [['accent', 'success', 'warning'], ['tile'], 3],
];

test.each([
    ['standard light', STANDARD_PALETTES.light],
    ['standard dark', STANDARD_PALETTES.dark],
    ['Material light', MATERIAL_PALETTES.light],
    ['Material dark', MATERIAL_PALETTES.dark],
])('the %s palette keeps a contrast of 4.5 for text, and 3 for borders and bars', (_name, palette) => {
    const tooFaint = NEEDS.flatMap(([tones, grounds, least]) =>
        grounds.flatMap((ground) =>
            tones
                .filter((tone) => contrast(palette[tone], palette[ground]) < least)
                .map((tone) => `${tone} on ${ground}`),
        ),
    );
    expect(tooFaint).toEqual([]);
});
