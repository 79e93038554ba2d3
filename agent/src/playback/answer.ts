import { extensionOf, kindOf, type Playback, type PlaybackQuery } from '@nfa/common';
import { probe } from '../ffmpeg/probe.ts';
import { isRefusal } from '../ffmpeg/refusals.ts';
import { versionKey } from '../ffmpeg/versionKey.ts';
import type { Located, Share } from '../share/share.ts';
import { folderCoverOf } from '../thumbnails/folderCover.ts';
import { readSongTags } from '../thumbnails/songTags.ts';
import { planConversion, segmentAt } from './conversion.ts';
import type { Converter } from './converter.ts';
import { fitsRate, guessOriginal, isPlayable, originalOf } from './original.ts';

async function songDetails(share: Share, file: Located): Promise<Partial<Playback>> {
    if (kindOf({ name: file.path }) !== 'audio') return {};
    const { title, artist, album, cover } = await readSongTags(file);
    const hasCover = !!(cover ?? (await folderCoverOf(share, file)));
    return { title, artist, album, hasCover };
}

/** The version keeps a player's cache from serving an older file. Apple's player goes by the extension. */
function originalUrl(file: Located, base: string): string {
    return `${base}/original/${versionKey(file)}.${extensionOf(file.path).replace(/\W/g, '') || 'bin'}`;
}

/** Chooses between the file itself and a conversion. `base` is the public prefix that holds the file's ticket. */
export async function answerPlayback(
    share: Share,
    converter: Converter,
    { path, quality, accept, startSec }: PlaybackQuery,
    base: string,
): Promise<Playback> {
    const file = await share.locateFile(path);
    const [facts, song] = await Promise.all([
        probe(file).catch((error: Error) => (isRefusal(error, 'ffmpeg_missing') ? undefined : Promise.reject(error))),
        songDetails(share, file),
    ]);
    const original = facts ? originalOf(file, facts) : await guessOriginal(file);
    const asItIs: Playback = {
        url: originalUrl(file, base),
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
        kind: 'hls',
        quality: conversion.quality,
        statusUrl: `${folder}/status`,
    };
}
