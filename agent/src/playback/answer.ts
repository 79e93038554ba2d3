import { extensionOf, kindOf, type Playback, type PlaybackQuery } from '@nfa/common';
import type { MediaFacts } from '../ffmpeg/mediaFacts.ts';
import { probe, probeWithLength } from '../ffmpeg/probe.ts';
import { isRefusal } from '../ffmpeg/refusals.ts';
import type { Located, Share } from '../share/share.ts';
import { versionKey } from '../share/versions.ts';
import { folderCoverOf } from '../songs/folderCover.ts';
import { readSongTags } from '../songs/songTags.ts';
import { planConversion, segmentAt } from './conversion.ts';
import type { Converter } from './converter.ts';
import { fitsRate, guessOriginal, isPlayable, originalOf } from './original.ts';

async function songDetails(share: Share, file: Located): Promise<Partial<Playback>> {
    if (kindOf({ name: file.path }) !== 'audio') return {};
    const { title, artist, album, cover } = await readSongTags(file);
    const hasCover = !!(cover ?? (await folderCoverOf(share, file)));
    return { title, artist, album, hasCover };
}

/** Undefined where ffmpeg is missing. An original that plays as it is never waits for its length to be measured. */
async function factsFor(file: Located, { quality, accept }: PlaybackQuery): Promise<MediaFacts | undefined> {
    try {
        const facts = await probe(file);
        const playsAsItIs = quality === 'original' && isPlayable(originalOf(file, facts), accept);
        return playsAsItIs ? facts : await probeWithLength(file);
    } catch (error) {
        if (isRefusal(error, 'ffmpeg_missing')) return undefined;
        throw error;
    }
}

/** The version keeps a player's cache from serving an older file. Apple's player goes by the extension. */
function originalUrl(file: Located, base: string): string {
    return `${base}/original/${versionKey(file)}.${extensionOf(file.path).replace(/\W/g, '') || 'bin'}`;
}

/** Chooses between the file itself and a conversion. `base` is the public prefix that holds the file's ticket. */
export async function answerPlayback(
    share: Share,
    converter: Converter,
    query: PlaybackQuery,
    base: string,
): Promise<Playback> {
    const { path, quality, accept, startSec } = query;
    const file = await share.locateFile(path);
    const [facts, song] = await Promise.all([factsFor(file, query), songDetails(share, file)]);
    const original = facts ? originalOf(file, facts) : await guessOriginal(file);
    const asItIs: Playback = {
        url: originalUrl(file, base),
        soundUrl: facts?.demuxer === 'mp3' ? `${base}/sound/${versionKey(file)}.mp3` : undefined,
        kind: 'file',
        quality: 'original',
        size: file.stats.size,
        originalPlayable: isPlayable(original, accept),
        durationSec: original.durationSec,
        width: facts?.video?.width,
        height: facts?.video?.height,
        ...song,
    };
    if (asItIs.originalPlayable && fitsRate(original, quality)) return asItIs;
    if (!facts) return { ...asItIs, notConverted: 'ffmpeg_missing' };

    const conversion = planConversion(file, facts, quality === 'original' ? 'medium' : quality);
    const failure = converter.failureOf(conversion);
    if (isRefusal(failure, 'ffmpeg_missing')) return { ...asItIs, notConverted: 'ffmpeg_missing' };
    if (isRefusal(failure, 'damaged')) throw failure;
    // Where there is nothing else to offer, a slow conversion still plays after a wait.
    if (asItIs.originalPlayable && converter.isTooSlow(conversion)) return { ...asItIs, notConverted: 'too_slow' };

    converter.workAhead(conversion, segmentAt(conversion, startSec));
    const folder = `${base}/hls/${conversion.key}`;
    return {
        ...asItIs,
        url: `${folder}/index.m3u8`,
        soundUrl: undefined,
        kind: 'hls',
        quality: conversion.quality,
        statusUrl: `${folder}/status`,
    };
}
