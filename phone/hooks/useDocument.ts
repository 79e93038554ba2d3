import { documentFormatOf, LIMITS, type DocumentProblem, type FileEntry } from '@nfa/common';
import { useCallback, useEffect, useState } from 'react';
import { localFiles } from '@/lib/platform/localFiles';
import { isShownByWebView } from '@/lib/platform/officeFormats';
import { Failure } from '@/lib/services/api/failure';
import { withRetries } from '@/lib/services/api/retries';
import { bringToPhone, holdInCache } from '@/lib/services/cache/streamCache';
import type { Variant } from '@/lib/services/downloads/fileSources';

export type DocumentState =
    | { is: 'loading'; receivedBytes: number }
    | { is: 'failed'; failure: Failure }
    | { is: 'refused'; problem: DocumentProblem }
    | { is: 'pdf' | 'office'; uri: string }
    | { is: 'text' | 'html'; text: string };

interface OpenDocument {
    state: DocumentState;
    reload: () => void;
    /** For a viewer that cannot show what it was given. */
    report: (problem: DocumentProblem) => void;
}

const LOADING: DocumentState = { is: 'loading', receivedBytes: 0 };

async function load(
    entry: FileEntry,
    variant: Variant,
    signal: AbortSignal,
    show: (state: DocumentState) => void,
): Promise<DocumentState> {
    const format = documentFormatOf(entry.name);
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
        if (variant === 'preview') return { is: 'html', text: await localFiles.readText(path) };
        if (format === 'text') return { is: 'text', text: await localFiles.readText(path) };
        return { is: format, uri: await localFiles.uriOf(path) };
    } catch (error) {
        const failure = Failure.from(error);
        const problem = failure.details.reason as DocumentProblem | undefined;
        return problem ? { is: 'refused', problem } : { is: 'failed', failure };
    }
}

export function useDocument(entry: FileEntry): OpenDocument {
    const isOffice = documentFormatOf(entry.name) === 'office';
    const [attempt, setAttempt] = useState<{ variant: Variant }>({
        variant: isOffice && !isShownByWebView(entry.name) ? 'preview' : 'original',
    });
    const [state, setState] = useState(LOADING);

    useEffect(() => {
        const closed = new AbortController();
        const release = holdInCache(entry, attempt.variant);
        const show = (next: DocumentState): void => {
            if (!closed.signal.aborted) setState(next);
        };
        void load(entry, attempt.variant, closed.signal, show).then(show);
        return () => {
            closed.abort();
            release();
        };
    }, [entry, attempt]);

    const restart = useCallback((variant: Variant) => {
        setState(LOADING);
        setAttempt({ variant });
    }, []);
    const report = useCallback(
        (problem: DocumentProblem) => {
            // iOS does not say why it cannot show an office file. The device does, or makes a preview after all.
            if (isOffice && attempt.variant === 'original') restart('preview');
            else setState({ is: 'refused', problem });
        },
        [isOffice, attempt, restart],
    );
    return { state, report, reload: () => restart(attempt.variant) };
}
