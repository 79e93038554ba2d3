import { execFile } from 'node:child_process';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { dirname, extname, join } from 'node:path';
import { promisify } from 'node:util';

async function ffmpegTo(file: string, args: string[]): Promise<string> {
    await mkdir(dirname(file), { recursive: true });
    await promisify(execFile)('ffmpeg', ['-v', 'error', '-nostdin', '-y', ...args, `file:${file}`]);
    return file;
}

const source = (graph: string): string[] => ['-f', 'lavfi', '-i', graph];

export const SONG_FORMATS = {
    mp3: { name: 'mp3.mp3', args: ['-c:a', 'libmp3lame', '-b:a', '320k'] },
    aac: { name: 'aac.m4a', args: ['-c:a', 'aac', '-aac_coder', 'fast', '-b:a', '256k'] },
    alac: { name: 'alac.m4a', args: ['-c:a', 'alac'] },
    flac: { name: 'flac.flac', args: ['-c:a', 'flac'] },
    ogg: { name: 'ogg.ogg', args: ['-c:a', 'libvorbis'] },
    opus: { name: 'opus.opus', args: ['-c:a', 'libopus', '-compression_level', '0'] },
    wav: { name: 'wav.wav', args: ['-c:a', 'pcm_s16le'] },
    wma: { name: 'wma.wma', args: ['-c:a', 'wmav2', '-b:a', '128k'] },
};

export type SongFormat = keyof typeof SONG_FORMATS;

export interface SongOptions {
    /** By default, the first format with the file's extension. */
    format?: SongFormat;
    seconds?: number;
    /** By ffmpeg's names: title, artist, album, album_artist, track, disc. */
    tags?: Record<string, string>;
    /** The colour of an embedded cover, for MP3, M4A and FLAC. */
    cover?: string;
    /** An ffmpeg source graph in place of the plain tone. */
    sound?: string;
    /** Further output options, which win over the format's own. */
    args?: string[];
}

/** Writes a stereo tone, and returns `file`. */
export function generateSong(file: string, options: SongOptions = {}): Promise<string> {
    const { format, seconds = 20, tags = {}, cover, sound = 'sine=440:r=44100', args = [] } = options;
    const encoding = format
        ? SONG_FORMATS[format]
        : Object.values(SONG_FORMATS).find(({ name }) => extname(name) === extname(file).toLowerCase());
    const coverArgs = ['-map', '0', '-map', '1', '-c:v', 'mjpeg', '-disposition:v', 'attached_pic'];
    return ffmpegTo(file, [
        ...source(`${sound},atrim=0:${seconds}`),
        ...(cover ? [...source(`color=${cover}:s=600x600:r=1:d=1`), ...coverArgs] : []),
        ...Object.entries(tags).flatMap(([tag, value]) => ['-metadata', `${tag}=${value}`]),
        ...['-ac', '2', ...(encoding?.args ?? []), ...args],
    ]);
}

/** Writes one song of each of `SONG_FORMATS`, and returns their names. */
export async function generateSongs(folder: string, options: SongOptions = {}): Promise<string[]> {
    for (const [format, { name }] of Object.entries(SONG_FORMATS)) {
        await generateSong(join(folder, name), { ...options, format: format as SongFormat });
    }
    return Object.values(SONG_FORMATS).map(({ name }) => name);
}

const H264_AND_AAC = ['-c:v', 'libx264', '-preset', 'ultrafast', '-c:a', 'aac', '-aac_coder', 'fast'];
const VIDEO_ENCODINGS: Record<string, string[]> = {
    '.mp4': [...H264_AND_AAC, '-movflags', '+faststart'],
    '.mov': [...H264_AND_AAC, '-movflags', '+faststart'],
    '.avi': ['-c:v', 'mpeg4', '-c:a', 'libmp3lame'],
    '.webm': ['-c:v', 'libvpx', '-deadline', 'realtime', '-cpu-used', '8', '-c:a', 'libopus'],
    '.wmv': ['-c:v', 'wmv2', '-c:a', 'wmav2'],
    '.mpg': ['-c:v', 'mpeg2video', '-c:a', 'mp2'],
};

export interface VideoOptions {
    seconds?: number;
    width?: number;
    height?: number;
    fps?: number;
    /** Holds H.264 at exactly this rate, so that a small picture can make a large file. */
    kbitPerSec?: number;
    /** An ffmpeg source graph in place of the test pattern. */
    picture?: string;
    /** An ffmpeg source graph in place of the tone, or false for no audio track. */
    sound?: string | false;
    /** Marks an MP4 or MOV to be shown turned a quarter clockwise, as a phone held upright does. */
    portrait?: boolean;
    /** Further output options, which win over the container's own. */
    args?: string[];
}

/** Writes a moving test pattern in the usual codecs of the file's extension, and returns `file`. */
export async function generateVideo(file: string, options: VideoOptions = {}): Promise<string> {
    const { seconds = 10, width = 320, height = 180, fps = 30, kbitPerSec, args = [] } = options;
    const { picture = `testsrc2=s=${width}x${height}:r=${fps}`, sound = 'sine=440:r=48000' } = options;
    const constantRate = ['-b:v', '-minrate', '-maxrate', '-bufsize'].flatMap((flag) => [flag, `${kbitPerSec}k`]);
    await ffmpegTo(file, [
        ...source(picture),
        ...(sound ? source(sound) : []),
        ...['-t', `${seconds}`, '-pix_fmt', 'yuv420p', '-g', `${Math.round(fps * 3)}`],
        ...(VIDEO_ENCODINGS[extname(file).toLowerCase()] ?? H264_AND_AAC),
        ...(kbitPerSec ? [...constantRate, '-x264-params', 'nal-hrd=cbr'] : []),
        ...args,
    ]);
    if (options.portrait) await markPortrait(file);
    return file;
}

/** Writes the first track's display matrix, for which ffmpeg 5 and 9 have no option in common. */
async function markPortrait(file: string): Promise<void> {
    const bytes = await readFile(file);
    const matrixAt = bytes.indexOf('tkhd') + 44;
    [0, 1, 0, -1, 0].forEach((value, cell) => bytes.writeInt32BE(value * 0x10000, matrixAt + cell * 4));
    await writeFile(file, bytes);
}

/** The sRGB colour that a correct player shows, near enough, for `generateHdrVideo`. */
export const HDR_COLOUR = [180, 60, 40];

/** Writes 10-bit BT.2020 video of one orange. Shown without tone mapping it is a pale brown. */
export function generateHdrVideo(file: string, transfer: 'smpte2084' | 'arib-std-b67'): Promise<string> {
    // `HDR_COLOUR` as the zimg library encodes it, with white at 203 nits.
    const signal = { smpte2084: '0x74503c', 'arib-std-b67': '0x8f4227' }[transfer];
    return generateVideo(file, {
        seconds: 5,
        picture: `color=${signal}:s=320x180,format=rgb24,scale=out_color_matrix=bt2020,format=yuv420p10le`,
        args: [
            '-pix_fmt',
            'yuv420p10le',
            '-colorspace',
            'bt2020nc',
            '-vf',
            `setparams=color_primaries=bt2020:color_trc=${transfer}`,
        ],
    });
}
