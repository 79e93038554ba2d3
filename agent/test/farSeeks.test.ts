import { execFileSync } from 'node:child_process';
import { stat } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { makeTempFolder, removeFolder } from '../../e2e/support/folders.ts';
import { probeWithLength } from '../src/ffmpeg/probe.ts';
import { planConversion, segmentAt } from '../src/playback/conversion.ts';
import { ffmpegSegments } from '../src/playback/ffmpegSegments.ts';

const SOUND_FROM_45_S = ['-f', 'lavfi', '-i', 'sine=duration=15,adelay=45000'];
const PICTURE = ['-f', 'lavfi', '-i', 'testsrc2=size=64x48:rate=25:duration=60'];
const ffmpeg = (args, input?) => execFileSync('ffmpeg', ['-v', 'error', ...args], { input });

test.each(['song.ogg', 'song.opus', 'song.mp3', 'film.mts', 'film.mpg', 'film.flv', 'film.avi', 'film.mkv'])(
    'S1: a first request far into %s starts there and runs to the end',
    async (name) => {
        const folder = await makeTempFolder();
        onTestFinished(() => removeFolder(folder));
        const realPath = join(folder, name);
        ffmpeg([...SOUND_FROM_45_S, ...(name.startsWith('film') ? PICTURE : []), realPath]);
        const file = { path: `/${name}`, realPath, stats: await stat(realPath) };
        const conversion = planConversion(file, await probeWithLength(file), 'low');
        const first = segmentAt(conversion, 51);

        const segments = await Array.fromAsync(ffmpegSegments(conversion, first, new AbortController().signal));
        expect(segments).toHaveLength(conversion.segmentCount - first);
        const samples = ffmpeg(['-i', 'pipe:0', '-ac', '1', '-ar', '8000', '-f', 'u8', 'pipe:1'], segments[0]);
        expect(Math.max(...samples) - Math.min(...samples)).toBeGreaterThan(20);
    },
);
