import { baseName, ROOT_PATH, searchTextSchema, type SearchableKind } from '@nfa/common';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { DeviceResults } from '@/components/search/DeviceResults';
import { PhoneResults } from '@/components/search/PhoneResults';
import { AppText } from '@/components/ui/AppText';
import { Chips } from '@/components/ui/Chips';
import { SearchField } from '@/components/ui/SearchField';
import { Segmented } from '@/components/ui/Segmented';
import { GUTTER } from '@/constants/layout';
import { useDebounced } from '@/hooks/useDebounced';
import type { ScreenProps } from '@/navigation/routes';

export type SearchParams = { path: string };

type Scope = 'device' | 'phone';

const TYPING_PAUSE_MS = 200;

const SCOPES: { value: Scope; label: string }[] = [
    { value: 'device', label: 'Device' },
    { value: 'phone', label: 'Phone' },
];

const TYPES: { value: SearchableKind | undefined; label: string }[] = [
    { value: undefined, label: 'All' },
    { value: 'photo', label: 'Photos' },
    { value: 'video', label: 'Videos' },
    { value: 'audio', label: 'Music' },
    { value: 'document', label: 'Documents' },
    { value: 'folder', label: 'Folders' },
];

export default function SearchScreen({ route, navigation }: ScreenProps<'Search'>): ReactElement {
    const { path } = route.params;
    const [text, setText] = useState('');
    const [scope, setScope] = useState<Scope>('device');
    const [type, setType] = useState<SearchableKind>();
    const { data: query, error } = searchTextSchema.safeParse(useDebounced(text, TYPING_PAUSE_MS));
    const searched = scope === 'phone' ? 'saved files' : baseName(path) || 'all files';

    return (
        <>
            <View style={styles.controls}>
                <SearchField autoFocus label={`Search in ${searched}`} value={text} onChangeText={setText} />
                <Segmented label="Where to search" options={SCOPES} value={scope} onChange={setScope} />
            </View>
            <Chips label="Type" options={TYPES} value={type} onChange={setType} />
            {error ? (
                <AppText tone="muted" centered style={styles.hint}>
                    {error.issues[0]?.message}
                </AppText>
            ) : scope === 'phone' ? (
                <PhoneResults query={query} type={type} />
            ) : (
                <DeviceResults
                    path={path}
                    query={query}
                    type={type}
                    onWiden={() => navigation.setParams({ path: ROOT_PATH })}
                />
            )}
        </>
    );
}

const styles = StyleSheet.create({
    controls: { gap: 8, paddingHorizontal: GUTTER, paddingVertical: 4 },
    hint: { padding: 32 },
});
