import type { FileEntry } from '@nfa/common';
import { useEffect, useEffectEvent, useState } from 'react';
import { Failure } from '@/lib/services/api/failure';
import { untilRecovered } from '@/lib/services/api/untilRecovered';
import { fetchToCache, holdInCache } from '@/lib/services/cache/streamCache';
import type { Variant } from '@/lib/services/downloads/fileSources';

export interface Picture {
    uri?: string;
    failure?: Failure;
    retry: () => void;
}

/** A picture's local copy, fetched into the streaming cache unless it is already on the phone. */
export function usePicture(entry: FileEntry, variant: Variant, isWanted: boolean): Picture {
    const [attempt, setAttempt] = useState(0);
    const [outcome, setOutcome] = useState<Omit<Picture, 'retry'> & { request: string }>();
    const request = JSON.stringify([entry.path, entry.size, entry.modifiedAt, variant, attempt]);

    const load = useEffectEvent(() => {
        const unwanted = new AbortController();
        const { signal } = unwanted;
        const fail = (error: unknown): void => {
            if (!signal.aborted) setOutcome({ request, failure: Failure.from(error) });
        };
        signal.addEventListener('abort', holdInCache(entry, variant));
        untilRecovered(() => fetchToCache(entry, { variant, signal }), fail, signal).then((uri) => {
            if (!signal.aborted) setOutcome({ request, uri });
        }, fail);
        return () => unwanted.abort();
    });
    useEffect(() => (isWanted ? load() : undefined), [request, isWanted]);

    return { ...(outcome?.request === request ? outcome : {}), retry: () => setAttempt(attempt + 1) };
}
