import type { Page } from '@nfa/common';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useMemo } from 'react';
import { useStore } from 'zustand';
import type { Endpoint } from '@/lib/services/api/client';
import { Failure } from '@/lib/services/api/failure';
import type { RemoteResource, RemoteState } from '@/lib/services/remote/remoteResource';
import { hold, resourceAt, watch } from '@/lib/services/remote/resources';
import { useNetwork } from './useNetwork';

export interface Remote<Data> {
    /** The latest known. Together with `error`, it is the cached copy. */
    data: Data | undefined;
    isLoading: boolean;
    error: Failure | null;
    reload: () => Promise<void>;
}

export interface RemoteList<Entry> extends Remote<Entry[]> {
    total: number;
    isIndexing: boolean;
    hasMore: boolean;
    loadMore: () => void;
}

const OFFLINE = Failure.ofOutage('offline');

type Watched<Body> = Omit<Remote<Body>, 'data'> & Pick<RemoteState<Body>, 'answers'>;

function useWatched<Body>(resource: RemoteResource<Body>): Watched<Body> {
    useEffect(() => hold(resource), [resource]);
    useFocusEffect(useCallback(() => watch(resource), [resource]));
    const answers = useStore(resource.store, (state) => state.answers);
    const failure = useStore(resource.store, (state) => state.failure);
    const isRestored = useStore(resource.store, (state) => state.isRestored);
    const error = useNetwork() === 'offline' && isRestored ? OFFLINE : failure;
    const reload = useCallback(() => resource.refresh(), [resource]);
    return { answers, error, reload, isLoading: answers.length === 0 && !error };
}

/** A GET route's answer, refreshed each time its screen comes into view. */
export function useRemote<Body>(endpoint: Endpoint): Remote<Body> {
    const { answers, ...status } = useWatched(resourceAt<Body>(endpoint));
    return { ...status, data: answers[0]?.body };
}

export function useRemoteList<Entry>(endpoint: Endpoint): RemoteList<Entry> {
    const resource = resourceAt<Page<Entry>>(endpoint);
    const { answers, ...status } = useWatched(resource);
    const data = useMemo(
        () => (answers.length > 0 ? answers.flatMap(({ body }) => body.entries) : undefined),
        [answers],
    );
    const loadMore = useCallback(() => resource.loadMore(), [resource]);
    const lastPage = answers.at(-1)?.body;
    return {
        ...status,
        data,
        loadMore,
        total: lastPage?.total ?? 0,
        isIndexing: lastPage?.indexing ?? false,
        hasMore: Boolean(lastPage?.nextCursor),
    };
}
