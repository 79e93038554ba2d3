import { File } from 'expo-file-system';
import { writableFileAt, type LocalPath } from './localFiles';

export interface Download {
    url: string;
    headers: Record<string, string>;
    to: LocalPath;
    signal: AbortSignal;
    onProgress: (receivedBytes: number) => void;
}

/** Rejects on any status but 2xx and on a body cut short, and may then leave part of a file behind. */
export async function download({ url, headers, to, signal, onProgress }: Download): Promise<void> {
    await File.downloadFileAsync(url, writableFileAt(to), {
        headers,
        signal,
        idempotent: true,
        onProgress: ({ bytesWritten }) => onProgress(bytesWritten),
    });
}
