import { foldText, kindOf, type SearchableKind } from '@nfa/common';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { EntryRow } from '@/components/files/EntryRow';
import { Placeholder } from '@/components/ui/Placeholder';
import { ScreenList } from '@/components/ui/ScreenList';
import { useOpenEntry } from '@/hooks/useOpenEntry';
import { entryOfSaved, savedStore } from '@/lib/services/saved/savedFiles';

interface PhoneResultsProps {
    query: string;
    type: SearchableKind | undefined;
}

/** Saved files, matched by name under the same rule as on the device. */
export function PhoneResults({ query, type }: PhoneResultsProps): ReactElement {
    const open = useOpenEntry();
    const sought = foldText(query);
    const matches = useStore(savedStore, ({ files }) => files)
        .filter(({ state }) => state === 'done')
        .map(entryOfSaved)
        .filter((entry) => foldText(entry.name).includes(sought) && (!type || kindOf(entry) === type));

    if (matches.length === 0) {
        return (
            <Placeholder
                icon="search"
                title="No results"
                message="Only files saved offline are searched on the phone."
            />
        );
    }
    return (
        <ScreenList
            data={matches}
            renderItem={({ item }) => <EntryRow entry={item} details={item.path} onPress={() => open(item)} />}
            keyboardDismissMode="on-drag"
            keyboardShouldPersistTaps="handled"
        />
    );
}
