import { existsSync } from 'node:fs';
import { get } from 'node:http';
import { fileURLToPath } from 'node:url';

/** The mocked players decode nothing, and take every song and video to be this long. */
export const MEDIA_SECONDS = 60;

/** Lets a test say which sources the phone's decoder chokes on. */
export const decoder = { refuses: (_uri: string): boolean => false };

export function isBundled(uri: string): boolean {
    return !/^(file:|https?:.*\/stream\/)/.test(uri);
}

/** Really opens a source, with no header, as a native player does. */
export async function canOpen(uri: string): Promise<boolean> {
    if (isBundled(uri)) return true;
    if (decoder.refuses(uri)) return false;
    if (uri.startsWith('file:')) return existsSync(fileURLToPath(uri));
    return new Promise((resolve) => {
        get(uri, { agent: false }, (response) => {
            resolve(response.statusCode === 200);
            response.destroy();
        }).on('error', () => resolve(false));
    });
}

type Listener = (payload: unknown) => void;

/** Events cross from the native side later than the call that caused them, and a released object throws. */
export class FakeSharedObject {
    isReleased = false;
    readonly #listeners = new Map<string, Set<Listener>>();

    addListener(name: string, listener: Listener) {
        const listeners = this.#listeners.get(name) ?? new Set();
        this.#listeners.set(name, listeners.add(listener));
        return { remove: () => listeners.delete(listener) };
    }

    removeAllListeners(name: string) {
        this.#listeners.delete(name);
    }

    release() {
        this.isReleased = true;
        this.#listeners.clear();
    }

    protected emit(name: string, payload?: unknown) {
        if (this.isReleased) throw new Error('Cannot use a shared object that was already released');
        void Promise.resolve().then(() => this.#listeners.get(name)?.forEach((listener) => listener(payload)));
    }
}
