import { join } from 'node:path';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { clockPicture, type DecodedTrack, inspect, readClock, risingTone, toneError } from '../support/decodeMedia.ts';
import { IS_FULL_RUN } from '../support/fullRun.ts';
import {
    generateSong,
    generateVideo,
    SONG_FORMATS,
    type SongFormat,
    type SongOptions,
    type VideoOptions,
} from '../support/generateMedia.ts';
import { openHls } from '../support/hls.ts';
import { type Stack, startStack } from '../support/stack.ts';

let stack: Stack;
beforeAll(async () => void (stack = await startStack()));
afterAll(() => stack.close());

/** The difference between the longest and the shortest step from one frame to the next. */
function unevenness({ times }: DecodedTrack): number {
    const steps = times.slice(1).map((time, at) => time - times[at]!);
    return Math.max(...steps) - Math.min(...steps);
}

async function convertWithASeekPerSegment(name: string, quality: string) {
    const hls = await openHls(stack, `/${name}`, { quality, startSec: 9999 });
    const stream = await hls.readAll('backwards');
    const tracks = await inspect(stream);
    expect(tracks.complaints).toBe('');
    for (const track of [tracks.video, tracks.audio]) {
        if (!track) continue;
        expect(unevenness(track)).toBeLessThan(0.0001);
        expect(Math.abs(track.times.at(-1)! - track.times[0]! - hls.lengthSec)).toBeLessThan(0.15);
    }
    return { hls, stream, ...tracks };
}

const SONGS: [string, SongOptions][] = [
    ...Object.entries(SONG_FORMATS).map(([format, { name }]): [string, SongOptions] => [
        name,
        { format: format as SongFormat },
    ]),
    ['with a cover.mp3', { cover: 'red' }],
    ['variable rate and no header.mp3', { args: ['-q:a', '4', '-write_xing', '0'] }],
];
if (IS_FULL_RUN) SONGS.push(['bare.aac', { format: 'aac' }], ['96 kHz.aiff', { args: ['-ar', '96000'] }]);

test.each(SONGS)('S1: every part of the song %s joins the next with no gap or drift', async (name, options) => {
    await generateSong(join(stack.share, name), { seconds: 14, sound: risingTone(44100), ...options });
    const { hls, stream, video, audio } = await convertWithASeekPerSegment(name, 'low');

    expect(hls.segments).toHaveLength(3);
    expect(Math.abs(hls.lengthSec - 14)).toBeLessThan(0.15);
    expect(video).toBeUndefined();
    const tone = await toneError(stream, Number(audio!.sample_rate), 13.7);
    // WMA keeps its times in whole milliseconds, and one millisecond of this tone is up to 0.28.
    expect(tone.error).toBeLessThan(name === 'wma.wma' ? 0.3 : 0.15);
});

const FILMS: [string, VideoOptions, { frameSec?: number; pictureSec?: number; soundSec?: number }?][] = [
    ['NTSC with B-frames.mp4', { picture: clockPicture('30000/1001'), args: ['-bf', '3'] }],
    ['60 frames a second.mkv', { picture: clockPicture(60) }],
    ['no sound.webm', { sound: false }],
    ['PAL.avi', { sound: risingTone(44100) }],
    ['starts late.mts', { args: ['-output_ts_offset', '600', '-f', 'mpegts'] }],
    [
        'variable frame rate.mp4',
        { picture: `${clockPicture(30)},select='lt(t,3)+gt(t,7)+not(mod(n,7))'`, args: ['-fps_mode', 'vfr'] },
        { frameSec: 7 / 30 },
    ],
    ['sound ends early.mkv', { sound: `${risingTone(48000)},atrim=0:3` }, { soundSec: 2.8 }],
];
if (IS_FULL_RUN) {
    FILMS.push(
        ['windows.wmv', {}],
        ['DVD.mpg', { args: ['-g', '15', '-flags', '+ildct+ilme'] }],
        ['starts late.mkv', { args: ['-output_ts_offset', '30'] }],
        ['starts late.mp4', { args: ['-output_ts_offset', '30'] }],
        ['no length in the header.mkv', { args: ['-live', '1'] }],
        ['picture ends early.mp4', { picture: `${clockPicture(25)},trim=0:3` }, { pictureSec: 2.96 }],
    );
}

test.each(FILMS)('S1: every part of the film %s shows its own moment, in step with the sound', async (...film) => {
    const [name, options, { frameSec = 0.04, pictureSec = 8.5, soundSec = 8.2 } = {}] = film;
    const sources = { seconds: 8.5, fps: 25, picture: clockPicture(25), sound: risingTone(48000) };
    await generateVideo(join(stack.share, name), { ...sources, ...options });
    const { hls, stream, video, audio } = await convertWithASeekPerSegment(name, 'medium');

    expect(Math.abs(hls.lengthSec - 8.5)).toBeLessThan(0.15);
    const shown = await readClock(stream);
    expect(shown).toHaveLength(video!.times.length);
    const lags = shown.map((time, at) => Math.min(video!.times[at]! - video!.times[0]!, pictureSec) - time);
    expect(Math.max(...lags.map(Math.abs))).toBeLessThan(frameSec + 0.045);

    expect(!!audio).toBe(options.sound !== false);
    if (!audio) return;
    const tone = await toneError(stream, Number(audio.sample_rate), soundSec);
    expect(tone.error).toBeLessThan(0.15);
    expect(Math.abs(audio.times[0]! + tone.delaySec - video!.times[0]! - lags[20]!)).toBeLessThan(0.06);
});
