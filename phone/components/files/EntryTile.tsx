import type { FileEntry } from '@nfa/common';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { formatDate, formatSize } from '@/lib/format';
import { Thumbnail } from './Thumbnail';

export function EntryTile({ entry }: { entry: FileEntry }): ReactElement {
    return (
        <View style={styles.tile}>
            <Thumbnail entry={entry} size={88} radius={12} />
            <AppText variant="detail" centered numberOfLines={2} style={styles.name}>
                {entry.name}
            </AppText>
            <AppText variant="caption" tone="muted" centered>
                {!entry.isFolder && `${formatSize(entry.size)}\n`}
                {formatDate(entry.modifiedAt)}
            </AppText>
        </View>
    );
}

const styles = StyleSheet.create({
    tile: { alignItems: 'center', paddingHorizontal: 4, paddingVertical: 10 },
    name: { marginTop: 6, width: '100%' },
});
