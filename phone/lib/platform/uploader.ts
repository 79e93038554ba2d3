import { File } from 'expo-file-system';
import { Platform } from 'react-native';
import ReactNativeBlobUtil from 'react-native-blob-util';
import { discardFile, newOutgoingFile } from './native/outgoingFiles';
import { plainPathOf } from './native/plainPath';
import { withWifiBinding } from './native/wifiBinding';

export interface FileRequest {
    method: 'POST' | 'PATCH';
    url: string;
    headers: Record<string, string>;
    uri: string;
    /** With these the body is multipart: the fields, then the bytes as `file`. Without, it is the bytes alone. */
    fields?: Record<string, string>;
    wifiOnly: boolean;
    signal: AbortSignal;
    onProgress: (fraction: number) => void;
}

export interface FileAnswer {
    status: number;
    text: string;
}

export interface Slice {
    uri: string;
    release(): void;
}

/** Works on files without their bytes ever entering JavaScript. */
export interface Uploader {
    /** How many requests the system runs side by side. More would wait unseen, and look stalled. */
    parallelRequests: number;
    sha256(uri: string): Promise<string>;
    slice(uri: string, start: number, end: number): Promise<Slice>;
    /** Resolves with any answer. Rejects when none came, or when aborted. */
    send(request: FileRequest): Promise<FileAnswer>;
}

/** Longer than the queue's own watchdog ever waits. The default of a minute would cut off a weak link. */
const NATIVE_TIMEOUT_MS = 300_000;

function bodyOf({ uri, fields }: FileRequest): unknown {
    const bytes = ReactNativeBlobUtil.wrap(plainPathOf(uri));
    if (!fields) return bytes;
    // The library writes `filename` into a header unescaped, so the real name travels as a field.
    const file = { name: 'file', filename: 'file', data: bytes };
    return [...Object.entries(fields).map(([name, data]) => ({ name, data })), file];
}

async function sendOnce(request: FileRequest, wifiOnly: boolean): Promise<FileAnswer> {
    const { method, url, headers, signal, onProgress } = request;
    if (signal.aborted) throw new Error('Aborted');
    const task = ReactNativeBlobUtil.config({ wifiOnly, followRedirect: false, timeout: NATIVE_TIMEOUT_MS })
        .fetch(method, url, headers, bodyOf(request))
        .uploadProgress((sent, total) => onProgress(sent / total));
    const cancel = (): void => void task.cancel();
    signal.addEventListener('abort', cancel);
    try {
        const response = await task;
        return { status: response.info().status, text: String((await response.text()) ?? '') };
    } finally {
        signal.removeEventListener('abort', cancel);
    }
}

export const uploader: Uploader = {
    // OkHttp runs five calls to one host.
    parallelRequests: Platform.OS === 'android' ? 5 : 10,
    // On iOS `digest` frees nothing that it has read until it ends, so a long video would get the app killed.
    // On Android it is `hash` that never closes the file.
    sha256: (uri) =>
        Platform.OS === 'ios'
            ? ReactNativeBlobUtil.fs.hash(plainPathOf(uri), 'sha256')
            : new File(uri).digest('SHA-256'),

    async slice(uri, start, end) {
        const piece = newOutgoingFile();
        try {
            await ReactNativeBlobUtil.fs.slice(plainPathOf(uri), plainPathOf(piece.uri), start, end);
        } catch (error) {
            discardFile(piece);
            throw error;
        }
        return { uri: piece.uri, release: () => discardFile(piece) };
    },

    send: (request) => withWifiBinding(request.wifiOnly, (wifiOnly) => sendOnce(request, wifiOnly)),
};
