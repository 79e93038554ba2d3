import type { FileEntry } from '@nfa/common';

/** Plays a song, with the other songs of its folder queued around it. */
export function playFromFolder(_song: FileEntry): void {}

export function playSongs(_songs: readonly FileEntry[], _startIndex: number): void {}
