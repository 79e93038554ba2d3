import { create } from 'axios';
import { createSHA256 } from 'hash-wasm';
import { browserBlobs } from './browser/browserBlobs';
import type { FileRequest, Uploader } from './uploader';

const http = create({ validateStatus: null, responseType: 'text' });
let slices = 0;

function blobAt(uri: string): Blob {
    const blob = browserBlobs.get(uri);
    if (!blob) throw new Error('The browser can no longer read this file');
    return blob;
}

function bodyOf({ uri, fields }: FileRequest): Blob | FormData {
    if (!fields) return blobAt(uri);
    const form = new FormData();
    for (const [name, value] of Object.entries(fields)) form.append(name, value);
    form.append('file', blobAt(uri));
    return form;
}

export const uploader: Uploader = {
    // A browser opens six connections to a host; one stays free for everything else.
    parallelRequests: 5,

    // The browser's own digest takes a file only whole, in memory.
    async sha256(uri) {
        const hash = await createSHA256();
        const reader = blobAt(uri).stream().getReader();
        for (let piece = await reader.read(); !piece.done; piece = await reader.read()) hash.update(piece.value);
        return hash.digest('hex');
    },

    slice(uri, start, end) {
        const sliceUri = `slice:${slices++}`;
        browserBlobs.set(sliceUri, blobAt(uri).slice(start, end));
        return Promise.resolve({ uri: sliceUri, release: () => void browserBlobs.delete(sliceUri) });
    },

    async send(request) {
        const { method, url, headers, signal, onProgress } = request;
        const response = await http.request<string>({
            method,
            url,
            headers,
            signal,
            data: bodyOf(request),
            onUploadProgress: ({ progress }) => onProgress(progress ?? 0),
        });
        return { status: response.status, text: response.data };
    },
};
