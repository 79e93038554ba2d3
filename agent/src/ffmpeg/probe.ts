import { access, constants } from 'node:fs/promises';
import { ApiError, kindOf } from '@nfa/common';
import { LRUCache } from 'lru-cache';
import PQueue from 'p-queue';
import type { Located } from '../share/share.ts';
import { versionKey } from '../share/versions.ts';
import { factsFromReport, type MediaFacts, REPORT_ENTRIES } from './mediaFacts.ts';
import { inputArgs, runProgram } from './programs.ts';
import { damagedMedia } from './refusals.ts';

/** 8K video has 33 million. */
const MAX_FRAME_PIXELS = 40_000_000;

const probes = new PQueue({ concurrency: 4 });
const known = new LRUCache<string, MediaFacts>({ max: 500 });

/** Reads every packet without decoding, for files whose header has no true length. */
async function measureDuration(realPath: string, { video, audio }: MediaFacts): Promise<number> {
    const tracks = [video, audio].flatMap((track) => (track ? ['-map', `0:${track.index}`] : []));
    const { output } = await runProgram('ffmpeg', {
        args: [...inputArgs(realPath), ...tracks, '-c', 'copy', '-progress', 'pipe:1', '-f', 'null', '-'],
    });
    return Number([...output.toString().matchAll(/out_time_us=(\d+)/g)].at(-1)?.[1] ?? 0) / 1e6;
}

async function readFacts({ path, realPath }: Located): Promise<MediaFacts> {
    // ffprobe would report a file that it may not read as it does a damaged one.
    await access(realPath, constants.R_OK);
    const { output, messages } = await runProgram('ffprobe', {
        args: ['-of', 'json', '-show_entries', REPORT_ENTRIES, ...inputArgs(realPath)],
    });
    const facts = factsFromReport(output.toString());
    // Audiobooks keep their chapter pictures as a video track.
    if (facts.audio && kindOf({ name: path }) === 'audio') facts.video = undefined;
    if (!facts.video && !facts.audio) throw damagedMedia();
    if (facts.video && facts.video.width * facts.video.height > MAX_FRAME_PIXELS) {
        throw new ApiError('too_large', 'This video is larger than 8K. Save it to open it in another app.');
    }
    return messages.includes('Estimating duration from bitrate') ? { ...facts, durationSec: 0 } : facts;
}

async function remembered(key: string, find: () => Promise<MediaFacts>): Promise<MediaFacts> {
    const facts = known.get(key) ?? (await probes.add(find));
    known.set(key, facts);
    return facts;
}

/** What a song's or video's header says. Throws an `ApiError` whose reason is `damaged` or `ffmpeg_missing`. */
export function probe(file: Located): Promise<MediaFacts> {
    return remembered(versionKey(file), () => readFacts(file));
}

/** Like `probe`, but the length is always known, even if that takes reading the whole file. */
export async function probeWithLength(file: Located): Promise<MediaFacts> {
    const facts = await probe(file);
    if (facts.durationSec > 0) return facts;
    return remembered(`${versionKey(file)} measured`, async () => {
        const durationSec = await measureDuration(file.realPath, facts);
        if (durationSec === 0) throw damagedMedia();
        // Such a header's bit rate is a guess from the first frames too.
        return { ...facts, durationSec, audio: facts.audio && { ...facts.audio, bitRate: undefined } };
    });
}
