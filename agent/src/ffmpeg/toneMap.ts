import type { HdrCurve } from './mediaFacts.ts';

type Rgb = readonly number[];

/** A Hald table of level 6 is a picture of 6³ by 6³ pixels that samples each channel at 6² steps. */
export const TABLE_SIDE = 216;
const STEPS = 36;

/** The brightness of white paper in HDR, from ITU-R BT.2408. */
const REFERENCE_WHITE_NITS = 203;
/** Light below this share of white is kept as it is. All above is eased into the range that is left. */
const KNEE = 0.5;
const DISPLAY_GAMMA = 2.4;

const BT2020_LUMINANCE = [0.2627, 0.678, 0.0593];
const BT2020_TO_BT709 = [
    [1.6605, -0.5876, -0.0728],
    [-0.1246, 1.1329, -0.0083],
    [-0.0182, -0.1006, 1.1187],
];

function weigh(weights: Rgb, colour: Rgb): number {
    return colour.reduce((sum, value, channel) => sum + value * (weights[channel] ?? 0), 0);
}

/** From signal to nits, by ITU-R BT.2100. HLG is taken as shown on a display of 1,000 nits. */
const TO_NITS: Record<HdrCurve, (signal: Rgb) => Rgb> = {
    pq: (signal) =>
        signal.map((value) => {
            const root = value ** (1 / 78.84375);
            return 10_000 * (Math.max(root - 0.8359375, 0) / (18.8515625 - 18.6875 * root)) ** (16384 / 2610);
        }),
    hlg: (signal) => {
        const scene = signal.map((value) =>
            value <= 0.5 ? value ** 2 / 3 : (Math.exp((value - 0.55991073) / 0.17883277) + 0.28466892) / 12,
        );
        const gain = 1000 * weigh(BT2020_LUMINANCE, scene) ** 0.2;
        return scene.map((value) => value * gain);
    },
};

function toStandardRange(nits: Rgb): Rgb {
    const light = BT2020_TO_BT709.map((row) => Math.max(0, weigh(row, nits)) / REFERENCE_WHITE_NITS);
    // One gain for the three channels keeps a highlight's hue.
    const peak = Math.max(...light);
    const excess = peak - KNEE;
    const gain = excess > 0 ? (KNEE + ((1 - KNEE) * excess) / (excess + 1 - KNEE)) / peak : 1;
    return light.map((value) => Math.round(255 * (value * gain) ** (1 / DISPLAY_GAMMA)));
}

function buildTable(curve: HdrCurve): Buffer {
    const table = Buffer.alloc(STEPS ** 3 * 3);
    for (let cell = 0; cell < STEPS ** 3; cell++) {
        const signal = [1, STEPS, STEPS ** 2].map((stride) => (Math.floor(cell / stride) % STEPS) / (STEPS - 1));
        table.set(toStandardRange(TO_NITS[curve](signal)), cell * 3);
    }
    return table;
}

const tables: Partial<Record<HdrCurve, Buffer>> = {};

/** RGB pixels for the `haldclut` filter, which every ffmpeg has. Its own tone mapping needs `zscale`, which many lack. */
export function toneMapTable(curve: HdrCurve): Buffer {
    return (tables[curve] ??= buildTable(curve));
}
