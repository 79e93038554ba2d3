import { takenAtSchema, type FileKind } from '@nfa/common';

export type MediaKind = 'photo' | 'video' | 'audio';

/** What a file says of itself. A damaged one says nothing, which is no failure. */
export interface Metadata {
    /** Why the file could not be read this time. It is tried again when a scan next meets it. */
    failure?: 'missing' | 'unreadable';
    /** The camera's wall clock. */
    cameraTime?: string;
    /** The instant of recording, from a video that does not say in which zone it was made. */
    utcTime?: string;
    /** As displayed. */
    width?: number;
    height?: number;
    durationSec?: number;
    /** Apple's identifier, which both halves of a Live Photo carry. */
    contentId?: string;
    title?: string;
    artist?: string;
    albumArtist?: string;
    album?: string;
    disc?: number;
    track?: number;
}

export interface MetadataRequest {
    realPath: string;
    kind: MediaKind;
}

export interface OpenFile {
    realPath: string;
    size: number;
    bytesAt: (position: number, length: number) => Buffer;
}

export function isMediaKind(kind: FileKind): kind is MediaKind {
    return kind === 'photo' || kind === 'video' || kind === 'audio';
}

/** Undefined for what a camera with an unset clock writes: blanks, zeros, or the day that its count starts from. */
export function validTime(text: string | undefined): string | undefined {
    const time = text ? takenAtSchema.safeParse(text).data : undefined;
    return time && !/^(0|1904-01-01|1970-01-01)/.test(time) ? time : undefined;
}

/** The first wall clock and the first instant among a video's times. */
export function videoTimes(times: (string | undefined)[]): Metadata {
    return {
        cameraTime: times.find((time) => time && !time.endsWith('Z')),
        utcTime: times.find((time) => time?.endsWith('Z')),
    };
}

export function positiveInteger(value: unknown): number | undefined {
    return typeof value === 'number' && Number.isSafeInteger(value) && value > 0 ? value : undefined;
}

export function displayedSize(width: unknown, height: unknown, isOnItsSide: boolean): Metadata {
    return {
        width: positiveInteger(isOnItsSide ? height : width),
        height: positiveInteger(isOnItsSide ? width : height),
    };
}
