export interface Dimensions {
    width: number;
    height: number;
}

/** Limits on a picture's sides, whichever way up it is. */
export interface Bounds {
    shortSide: number;
    longSide: number;
}

/** The largest size of the same shape within the bounds. It never enlarges. */
export function fitWithin({ width, height }: Dimensions, { shortSide, longSide }: Bounds): Dimensions {
    const scale = Math.min(1, shortSide / Math.min(width, height), longSide / Math.max(width, height));
    return { width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale)) };
}
