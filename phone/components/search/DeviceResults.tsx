import { ROOT_PATH, type FileEntry, type SearchableKind } from '@nfa/common';
import { useMemo, type ReactElement } from 'react';
import { EntryList } from '@/components/files/EntryList';
import { IndexingNote } from '@/components/files/IndexingNote';
import { Placeholder } from '@/components/ui/Placeholder';
import { RemoteView } from '@/components/ui/RemoteView';
import { useDeviceId } from '@/hooks/useDeviceId';
import { useOpenEntry } from '@/hooks/useOpenEntry';
import { useRemoteList } from '@/hooks/useRemote';

interface DeviceResultsProps {
    path: string;
    query: string;
    type: SearchableKind | undefined;
    onWiden: () => void;
}

export function DeviceResults({ path, query, type, onWiden }: DeviceResultsProps): ReactElement {
    const deviceId = useDeviceId();
    const search = useMemo(
        () => ({ deviceId, route: '/files', params: { path, q: query, type } }),
        [deviceId, path, query, type],
    );
    const results = useRemoteList<FileEntry>(search);
    const open = useOpenEntry(search);
    const empty = (
        <Placeholder
            icon="search"
            title="No results"
            message="Check the spelling, or try another type."
            action={path === ROOT_PATH ? undefined : { label: 'Search in all files', onPress: onWiden }}
        />
    );
    return (
        <RemoteView remote={results}>
            {() => (
                <>
                    {results.isIndexing && <IndexingNote />}
                    <EntryList
                        key={JSON.stringify(search)}
                        list={results}
                        layout="results"
                        empty={empty}
                        onOpen={open}
                    />
                </>
            )}
        </RemoteView>
    );
}
