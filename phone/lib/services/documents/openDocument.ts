import { documentFormatOf, LIMITS, type DocumentProblem, type FileEntry } from '@nfa/common';
import { createStore } from 'zustand/vanilla';
import { localFiles } from '@/lib/platform/localFiles';
import { needsDevicePreview } from '@/lib/platform/officeFormats';
import { Failure } from '../api/failure';
import { withRetries } from '../api/retries';
import { bringToPhone, holdInCache } from '../cache/streamCache';
import type { Variant } from '../downloads/fileSources';
import { decodeText } from './decodeText';

export type DocumentState =
    | { is: 'loading'; receivedBytes: number }
    | { is: 'failed'; failure: Failure }
    | { is: 'refused'; problem: DocumentProblem }
    | { is: 'pdf' | 'office'; uri: string }
    | { is: 'text' | 'html'; text: string };

const LOADING: DocumentState = { is: 'loading', receivedBytes: 0 };

/** Brings one document to the phone in a form that a viewer can show, and keeps it there until it is closed. */
export class OpenDocument {
    readonly store = createStore<DocumentState>(() => LOADING);
    readonly #entry: FileEntry;
    readonly #format: ReturnType<typeof documentFormatOf>;
    #variant: Variant;
    #attempt: AbortController | undefined;

    constructor(entry: FileEntry) {
        this.#entry = entry;
        this.#format = documentFormatOf(entry.name);
        this.#variant = needsDevicePreview(entry.name) ? 'preview' : 'original';
    }

    load(): void {
        this.close();
        const { signal } = (this.#attempt = new AbortController());
        signal.addEventListener('abort', holdInCache(this.#entry, this.#variant));
        const show = (state: DocumentState): void => {
            if (!signal.aborted) this.store.setState(state, true);
        };
        show(LOADING);
        void this.#fetch(signal, show).then(show);
    }

    /** For a viewer that cannot show what it was given. */
    report(problem: DocumentProblem): void {
        if (this.#format !== 'office' || this.#variant === 'preview') {
            return this.store.setState({ is: 'refused', problem }, true);
        }
        // iOS does not say why it cannot show an office file. The device does, or makes a preview after all.
        this.#variant = 'preview';
        this.load();
    }

    close(): void {
        this.#attempt?.abort();
    }

    async #fetch(signal: AbortSignal, show: (state: DocumentState) => void): Promise<DocumentState> {
        const [entry, format, variant] = [this.#entry, this.#format, this.#variant];
        if (!format) return { is: 'refused', problem: 'unknown_format' };
        if (entry.size > LIMITS[`${format}Bytes`]) return { is: 'refused', problem: 'oversized' };

        const onProgress = (receivedBytes: number): void =>
            show(variant === 'original' ? { is: 'loading', receivedBytes } : LOADING);
        try {
            const path = await withRetries(
                () => bringToPhone(entry, { variant, signal, onProgress }),
                signal,
                (failure) => show({ is: 'failed', failure }),
            );
            if (variant === 'original' && format !== 'text') return { is: format, uri: await localFiles.uriOf(path) };
            return { is: format === 'text' ? 'text' : 'html', text: decodeText(await localFiles.readBytes(path)) };
        } catch (error) {
            const failure = Failure.from(error);
            const problem = failure.details.reason as DocumentProblem | undefined;
            return problem ? { is: 'refused', problem } : { is: 'failed', failure };
        }
    }
}
