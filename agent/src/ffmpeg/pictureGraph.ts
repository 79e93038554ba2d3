import type { Dimensions } from './dimensions.ts';
import type { VideoTrack } from './mediaFacts.ts';
import { TABLE_SIDE, toneMapTable } from './toneMap.ts';

export interface PictureOutput extends Dimensions {
    pixelFormat: 'rgb24' | 'yuv420p';
    /** Filters that choose frames. They go first, so that no work is spent on the frames they drop. */
    timing: string[];
}

export interface PictureGraph {
    /** For HDR: a second input, to follow the file's own, and the bytes that it reads. */
    table?: { inputArgs: string[]; stdin: Buffer };
    outputArgs: string[];
}

/** Gives the first input's picture in standard range at the wanted size. ffmpeg has already turned it upright. */
export function pictureGraph(video: VideoTrack, { width, height, pixelFormat, timing }: PictureOutput): PictureGraph {
    const scale = `scale=${width}:${height}:flags=bilinear:in_color_matrix=${video.matrix.replace(/nc$/, '')}`;
    const scaled = `[0:${video.index}]${[...(video.isInterlaced ? ['yadif'] : []), ...timing, scale].join()}`;
    const format = `${pixelFormat === 'yuv420p' ? ':out_range=tv' : ''},format=${pixelFormat},setsar=1`;
    const output = (graph: string): string[] => ['-filter_complex', `${graph}[picture]`, '-map', '[picture]'];
    if (!video.hdr) return { outputArgs: output(scaled + format) };

    // ffmpeg 5 passes through YUV even from RGB to RGB, so both matrices must be named.
    const fromFloats = 'scale=in_color_matrix=bt709:out_color_matrix=bt709';
    // Floats are the quickest here, and with planar integers haldclut swaps the channels.
    const toneMapped = `${scaled},format=gbrpf32le[hdr];[hdr][1:0]haldclut,${fromFloats}${format}`;
    const size = `${TABLE_SIDE}x${TABLE_SIDE}`;
    return {
        table: {
            inputArgs: ['-f', 'rawvideo', '-pixel_format', 'rgb24', '-video_size', size, '-i', 'pipe:0'],
            stdin: toneMapTable(video.hdr),
        },
        outputArgs: output(`${toneMapped},sidedata=delete,setparams=color_primaries=bt709:color_trc=bt709`),
    };
}
