import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import type { Playback } from '@nfa/common';
import { bodyOf, type CallOptions, type Stack } from './stack.ts';

export async function bytesOf(answer: Response | Promise<Response>): Promise<Buffer> {
    const response = await answer;
    if (!response.ok) throw new Error(`${response.url} answered ${response.status}: ${await response.text()}`);
    return Buffer.from(await response.arrayBuffer());
}

type Device = Pick<Stack, 'url' | 'request'>;

export function askPlayback(device: Device, path: string, params: CallOptions['params'] = {}): Promise<Playback> {
    return bodyOf(device.request('/playback', { params: { path, ...params } }));
}

/** Reads a conversion as a player does. Unless told otherwise it accepts no format, so any file is converted. */
export async function openHls(device: Device, path: string, params: CallOptions['params'] = {}) {
    const playback = await askPlayback(device, path, { accept: 'none', ...params });
    if (playback.kind !== 'hls') throw new Error(`${path} was not converted: ${JSON.stringify(playback)}`);
    const url = new URL(playback.url, device.url);
    const playlist = (await bytesOf(fetch(url))).toString();
    let lengthSec = 0;
    const segments = [...playlist.matchAll(/#EXTINF:([\d.]+),\n(.+)/g)].map(([, seconds, name]) => ({
        url: new URL(name!, url),
        startSec: lengthSec,
        endSec: (lengthSec += Number(seconds)),
    }));
    const read = (index: number) => bytesOf(fetch(segments[index]!.url));
    return {
        playback,
        url,
        playlist,
        segments,
        lengthSec,
        read,
        indexAt: (timeSec: number) => segments.findIndex(({ endSec }) => endSec > timeSec),
        /** The whole stream. Fetched backwards, every segment is a seek and comes from a run of its own. */
        async readAll(direction: 'forwards' | 'backwards' = 'forwards'): Promise<Buffer> {
            const order = [...segments.keys()];
            const parts: Buffer[] = [];
            for (const index of direction === 'forwards' ? order : order.reverse()) parts[index] = await read(index);
            return Buffer.concat(parts);
        },
        close: () => fetch(url, { method: 'DELETE' }),
    };
}

/** The living processes with this parent, or with these ids. */
export async function processesOf(of: { parent: number } | { pids: number[] }, name = 'ffmpeg'): Promise<number[]> {
    const { stdout } = await promisify(execFile)('ps', ['-A', '-ww', '-o', 'pid=,ppid=,stat=,args=']);
    return stdout.split('\n').flatMap((line) => {
        const [pid, parent, state] = line.trim().split(/\s+/);
        const isChosen = 'parent' in of ? Number(parent) === of.parent : of.pids.includes(Number(pid));
        return isChosen && line.includes(name) && !state!.startsWith('Z') ? Number(pid) : [];
    });
}
