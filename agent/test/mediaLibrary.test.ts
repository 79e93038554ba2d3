import {
    albumSchema,
    artistSchema,
    MESSAGES,
    trackSchema,
    UNKNOWN_ALBUM,
    UNKNOWN_ARTIST,
    type Track,
} from '@nfa/common';
import { expect, test } from 'vitest';
import { outcome } from '../../e2e/support/client.ts';
import { photo, song } from './support/cameraFiles.ts';
import { TestDevice } from './support/device.ts';

const MUSIC = {
    'a.mp3': song({
        title: 'Second disc',
        artist: Buffer.from('Étude').toString('latin1'),
        album: 'Double',
        disc: 2,
        track: 1,
    }),
    'b.mp3': song({ title: 'Tenth', artist: 'ETUDE', album: 'double', disc: 1, track: '10/12' }),
    'c.mp3': song({ title: 'Second', artist: 'Étude', album: 'Double', track: 2 }),
    'd.mp3': song({ title: 'Own hit', artist: 'Étude', album: 'Hits' }),
    'Mix/1.mp3': song({ title: 'Guest', artist: 'Brass', albumArtist: 'Various Artists', album: 'Hits', track: 1 }),
    'Mix/2.mp3': song({ title: 'Flagged', artist: 'Choir', compilation: 1, album: 'Hits', track: 2 }),
    'take 10.mp3': song(),
    'take 9.ape': 'damaged',
};

test('music is grouped by album artist, whatever the case or accents', async () => {
    const device = await TestDevice.indexed(MUSIC);

    expect(
        artistSchema
            .strict()
            .array()
            .parse(await device.all('/media', { limit: 1 })),
    ).toEqual([
        { name: expect.stringMatching(/tude/i), albumCount: 2, trackCount: 4 },
        { name: UNKNOWN_ARTIST, albumCount: 1, trackCount: 2 },
        { name: 'Various Artists', albumCount: 1, trackCount: 2 },
    ]);
    const albums = albumSchema.array().parse(await device.all('/media', { view: 'albums', limit: 1 }));
    expect(albums.map(({ name, artist, trackCount, cover }) => [name, artist, trackCount, cover.path])).toEqual([
        ['Double', 'Étude', 3, '/c.mp3'],
        ['Hits', 'Étude', 1, '/d.mp3'],
        ['Hits', 'Various Artists', 2, '/Mix/1.mp3'],
        [UNKNOWN_ALBUM, UNKNOWN_ARTIST, 2, '/take 9.ape'],
    ]);
    expect(await device.page('/media', { view: 'albums', artist: ' etude ', limit: 1 })).toMatchObject({ total: 2 });
});

test('tracks go by disc, then number; untagged songs go by file name', async () => {
    const device = await TestDevice.indexed(MUSIC);
    const tracks = (artist: string, album: string) =>
        device.all<Track>('/media', { view: 'tracks', artist, album, limit: 2 });
    const titles = async (artist: string, album: string) => (await tracks(artist, album)).map(({ title }) => title);

    expect(await titles('Étude', 'Double')).toEqual(['Second', 'Tenth', 'Second disc']);
    expect(await titles(UNKNOWN_ARTIST, UNKNOWN_ALBUM)).toEqual(['take 9', 'take 10']);
    expect(trackSchema.array().parse(await tracks('Various Artists', 'Hits'))).toMatchObject([
        { artist: 'Brass', albumArtist: 'Various Artists', disc: null, track: 1, durationSec: expect.closeTo(0.24) },
        { artist: 'Choir', path: '/Mix/2.mp3', mimeType: 'audio/mpeg' },
    ]);

    await device.rename('/take 10.mp3', 'first take.mp3');
    expect(await titles(UNKNOWN_ARTIST, UNKNOWN_ALBUM)).toEqual(['first take', 'take 9']);
    await device.write({ 'd.mp3': song({ title: 'Retagged', artist: 'Étude', album: 'Hits' }) });
    await expect.poll(() => titles('Étude', 'Hits')).toEqual(['Retagged']);
});

test('videos of every container are listed by name', async () => {
    const names = ['part 1.3gp', 'Part 2.AVI', 'part 10.mkv', 'part 11.webm'];
    const device = await TestDevice.indexed({
        ...Object.fromEntries(names.map((name) => [name, ''])),
        'a.jpg': photo(),
    });

    expect(await device.names('/media', { view: 'videos', limit: 3 })).toEqual(names);
    expect((await device.page('/media', { view: 'videos' })).total).toBe(4);
});

test('firmware below the minimum has no media library, and still browses', async () => {
    const device = await TestDevice.prepare();
    device.firmware = '0.0.9';
    await device.start();

    const answer = await device.request('/media');
    expect([answer.status, await answer.json()]).toEqual([
        422,
        { code: 'firmware_too_old', message: MESSAGES.firmwareTooOld },
    ]);
    expect(await outcome(device.request('/files'))).toBe('200');
});
