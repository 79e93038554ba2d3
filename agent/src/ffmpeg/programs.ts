import { spawn } from 'node:child_process';
import { constants, getPriority, setPriority } from 'node:os';
import type { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { createLog } from '@nfa/common/server/log';
import { systemCodeOf } from '@nfa/common/server/systemErrors';
import { damagedMedia, ffmpegMissing } from './refusals.ts';

const log = createLog('ffmpeg');

/** Containers that hold their own media. Playlists and scripts, which name other files and URLs, are not among them. */
const DEMUXERS = 'mov,matroska,avi,asf,flv,mpeg,mpegts,mpegvideo,ogg,mp3,aac,ac3,flac,wav,w64,aiff,caf,ape,wv,amr';
/** ffmpeg fills every core, and listings should not queue behind it. */
const NICER_THAN_THE_AGENT = 5;
const KEPT_MESSAGE_CHARS = 2000;
const SHORT_JOB_TIMEOUT_MS = 60_000;

export interface Command {
    args: string[];
    stdin?: Buffer;
}

export interface RunningProgram {
    output: Readable;
    /** Gives the end of what the program logged. Rejects with an `ApiError` if it is missing or gave up on its file. */
    finished: Promise<string>;
    stop: () => void;
}

/** The only way to name a user's file to ffmpeg or ffprobe. */
export function inputArgs(realPath: string): string[] {
    return ['-protocol_whitelist', 'file', '-format_whitelist', DEMUXERS, '-i', `file:${realPath}`];
}

const running = new Set<() => void>();
process.once('exit', () => running.forEach((stop) => stop()));

/** Output always goes through a pipe, so a program also ends when the agent is killed outright. */
export function startProgram(program: 'ffmpeg' | 'ffprobe', { args, stdin }: Command): RunningProgram {
    const child = spawn(program, ['-hide_banner', '-v', 'warning', ...args]);
    const priority = Math.min(getPriority() + NICER_THAN_THE_AGENT, constants.priority.PRIORITY_LOW);
    if (child.pid) setPriority(child.pid, priority);
    const stop = (): void => {
        child.kill('SIGKILL');
        child.stdout.resume();
    };
    let messages = '';
    child.stderr.setEncoding('utf8').on('data', (text: string) => {
        messages = (messages + text).slice(-KEPT_MESSAGE_CHARS);
    });
    // A program that fails before it reads its input is reported through its exit code.
    child.stdin.on('error', () => {}).end(stdin);

    running.add(stop);
    const finished = new Promise<string>((resolve, reject) => {
        child.on('error', (error) => reject(systemCodeOf(error) === 'ENOENT' ? ffmpegMissing() : error));
        child.on('close', (code, signal) => {
            running.delete(stop);
            if (code === 0) return resolve(messages);
            if (signal) return reject(new Error(`${program} was ended by ${signal}`));
            if (messages) log.warn(`${program} failed: ${JSON.stringify(messages.trim().split('\n').slice(-2))}`);
            reject(damagedMedia());
        });
    });
    return { output: child.stdout, finished, stop };
}

export async function runProgram(
    program: 'ffmpeg' | 'ffprobe',
    command: Command,
): Promise<{ output: Buffer; messages: string }> {
    const started = startProgram(program, command);
    const deadline = setTimeout(started.stop, SHORT_JOB_TIMEOUT_MS);
    try {
        const [output, messages] = await Promise.all([buffer(started.output), started.finished]);
        return { output, messages };
    } finally {
        clearTimeout(deadline);
    }
}
