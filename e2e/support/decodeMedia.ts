import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

async function run(program: string, args: string[], input: Uint8Array): Promise<{ stdout: Buffer; stderr: Buffer }> {
    const running = promisify(execFile)(program, ['-v', 'warning', '-i', 'pipe:0', ...args], {
        encoding: 'buffer',
        maxBuffer: Infinity,
    });
    running.child.stdin!.on('error', () => {}).end(input);
    return running;
}

export interface DecodedTrack {
    codec_name: string;
    width: number;
    height: number;
    pix_fmt: string;
    color_transfer?: string;
    channels: number;
    sample_rate: string;
    /** When each frame is shown, in seconds, in order. */
    times: number[];
}

/** The tracks of a stream, and whatever ffprobe had to complain of while reading it all. */
export async function inspect(stream: Uint8Array) {
    const args = ['-of', 'json', '-show_streams', '-show_entries', 'packet=stream_index,pts_time'];
    const { stdout, stderr } = await run('ffprobe', args, stream);
    const { streams, packets } = JSON.parse(stdout.toString()) as {
        streams: (DecodedTrack & { index: number; codec_type: string })[];
        packets: { stream_index: number; pts_time: string }[];
    };
    const track = (type: string): DecodedTrack | undefined => {
        const found = streams.find(({ codec_type }) => codec_type === type);
        const own = packets.filter(({ stream_index }) => stream_index === found?.index);
        return found && { ...found, times: own.map(({ pts_time }) => Number(pts_time)).sort((a, b) => a - b) };
    };
    return { video: track('video'), audio: track('audio'), complaints: stderr.toString() };
}

/** Every frame, shrunk to so many pixels, as RGB bytes. */
export async function decodeFrames(stream: Uint8Array, width: number, height: number): Promise<Buffer[]> {
    const args = ['-vf', `format=rgb24,scale=${width}:${height}:flags=area`, '-fps_mode', 'passthrough'];
    const { stdout } = await run('ffmpeg', [...args, '-f', 'rawvideo', 'pipe:1'], stream);
    const size = width * height * 3;
    return Array.from({ length: stdout.length / size }, (_, at) => stdout.subarray(at * size, (at + 1) * size));
}

/** A source graph whose frames show their own time in milliseconds, as 16 black or white bars. */
export function clockPicture(fps: string | number): string {
    const bars = "geq=lum='16+219*mod(floor(round(T*1000)/pow(2,X)),2)':cb=128:cr=128";
    return `color=s=16x2:r=${fps},format=yuv420p,${bars},scale=256:64:flags=neighbor,setsar=1`;
}

/** The times, in seconds, that the frames of a `clockPicture` show. */
export async function readClock(stream: Uint8Array): Promise<number[]> {
    const bit = (frame: Buffer, bar: number) => (frame[bar * 3]! > 127 ? 2 ** bar : 0);
    const frames = await decodeFrames(stream, 16, 1);
    return frames.map((frame) => [...Array(16).keys()].reduce((sum, bar) => sum + bit(frame, bar), 0) / 1000);
}

/** A source graph of a rising tone. No two moments of it are alike, so a shifted or missing sample shows. */
export function risingTone(sampleRate: number): string {
    return `aevalsrc='0.5*sin(2*PI*(60*t+t*t))':s=${sampleRate}:c=stereo`;
}

/** How far the sound strays from `risingTone`, at worst, up to `untilSec`. A hole would give 0.5. */
export async function toneError(stream: Uint8Array, sampleRate: number, untilSec: number) {
    const { stdout } = await run('ffmpeg', ['-vn', '-af', 'pan=mono|c0=c0', '-f', 'f32le', 'pipe:1'], stream);
    const worst = (delay: number, fromSec: number, toSec: number, step: number) => {
        let error = 0;
        for (let at = Math.round(fromSec * sampleRate); at < toSec * sampleRate; at += step) {
            const time = at / sampleRate;
            const expected = 0.5 * Math.sin(2 * Math.PI * (60 * time + time * time));
            error = Math.max(error, Math.abs(stdout.readFloatLE(4 * (at + delay)) - expected));
        }
        return error;
    };
    // Encoders put a fixed lead before the sound. It is found in the first two seconds, and must then hold throughout.
    const fits = Array.from({ length: 8000 }, (_, at) => ({ delay: at - 3000, error: worst(at - 3000, 0.2, 1.8, 61) }));
    const { delay } = fits.reduce((best, fit) => (fit.error < best.error ? fit : best));
    return { error: worst(delay, 0.2, untilSec, 1), delaySec: delay / sampleRate };
}
