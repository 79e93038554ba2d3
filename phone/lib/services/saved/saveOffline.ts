import type { FileEntry } from '@nfa/common';

export async function saveOffline(_entry: FileEntry): Promise<void> {}
