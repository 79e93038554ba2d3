import type { FileEntry } from '@nfa/common';
import type { ComponentProps, ReactElement } from 'react';
import { Chevron } from '@/components/ui/Chevron';
import { ListRow } from '@/components/ui/ListRow';
import { formatDate, formatSize, joinDetails } from '@/lib/format';
import { Thumbnail } from './Thumbnail';

type EntryRowProps = Partial<Omit<ComponentProps<typeof ListRow>, 'leading'>> & { entry: FileEntry };

export function detailsOf({ isFolder, size, modifiedAt }: FileEntry): string {
    return joinDetails(!isFolder && formatSize(size), formatDate(modifiedAt));
}

/** Without `onPress` the row is plain, for a `ContextMenu` to wrap. */
export function EntryRow({
    entry,
    title = entry.name,
    details = detailsOf(entry),
    ...row
}: EntryRowProps): ReactElement {
    return (
        <ListRow
            title={title}
            details={details}
            leading={<Thumbnail entry={entry} size={40} />}
            trailing={entry.isFolder && <Chevron />}
            {...row}
        />
    );
}
