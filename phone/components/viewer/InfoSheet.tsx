import { parentPath, type FileEntry } from '@nfa/common';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { FormGroup } from '@/components/ui/FormGroup';
import { FormRow } from '@/components/ui/FormRow';
import { Sheet } from '@/components/ui/Sheet';
import { GUTTER } from '@/constants/layout';
import { formatDateTime, formatDuration, formatSize } from '@/lib/format';
import { formatTakenAt } from '@/lib/services/photos/calendar';

export function InfoSheet({ entry, onClose }: { entry: FileEntry; onClose: () => void }): ReactElement {
    const { name, path, size, modifiedAt, takenAt, width, height, durationSec } = entry;
    return (
        <Sheet title="Info" isOpen isCompact onClose={onClose}>
            <ScrollView contentContainerStyle={styles.content}>
                <FormGroup>
                    <FormRow label="Name" value={name} />
                    {takenAt ? <FormRow label="Taken" value={formatTakenAt(takenAt)} /> : null}
                    {width && height ? <FormRow label="Dimensions" value={`${width} × ${height}`} /> : null}
                    {durationSec ? <FormRow label="Length" value={formatDuration(durationSec)} /> : null}
                    <FormRow label="Size" value={formatSize(size)} />
                    <FormRow label="Modified" value={formatDateTime(modifiedAt)} />
                    <FormRow label="Folder" value={parentPath(path)} />
                </FormGroup>
            </ScrollView>
        </Sheet>
    );
}

const styles = StyleSheet.create({
    content: { padding: GUTTER },
});
