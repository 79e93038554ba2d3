import { foldText, kindOf } from '@nfa/common';
import type { DiskEntry } from '../disk/readFolder.ts';
import { isMediaKind } from '../metadata/metadata.ts';
import { sortKeyOf } from '../sortKey.ts';
import type { IndexStore } from './indexStore.ts';

export async function folderIdOf(store: IndexStore, path: string): Promise<number | undefined> {
    const [folder] = await store.select<{ id: number }>('SELECT id FROM folders WHERE path = $path', { path });
    return folder?.id;
}

export async function indexedNames(store: IndexStore, path: string): Promise<string[]> {
    // As one text, since a row for each of 100,000 names takes many times the memory.
    const [row] = await store.select<{ names: string | null }>(
        `SELECT group_concat(name, '/') AS names FROM entries
        WHERE folderId = (SELECT id FROM folders WHERE path = $path)`,
        { path },
    );
    return row?.names?.split('/') ?? [];
}

/** Makes the index agree that, of these `names` in a folder, just `entries` exist. */
export async function saveEntries(
    store: IndexStore,
    folderId: number,
    names: string[],
    entries: DiskEntry[],
): Promise<void> {
    const found = new Map(entries.map((entry) => [entry.name, entry]));
    await store.writeBatch(
        names.map((name) => ({ name, isFile: found.get(name)?.isFile, isLink: found.get(name)?.isLink })),
        `DELETE FROM entries WHERE id IN (
            SELECT id FROM batch CROSS JOIN entries e ON e.folderId = $folderId AND e.name = batch.name
            WHERE (e.isFile, e.isLink) IS NOT (batch.isFile, batch.isLink))`,
        { folderId },
    );

    const columns = 'name, sortKey, folded, kind, isFile, isLink, size, modifiedMs, changedMs, inode, reading';
    await store.writeBatch(
        entries.map(({ name, isFile, isLink, size, modifiedMs, changedMs, inode }) => {
            const kind = kindOf({ name, isFolder: !isFile });
            // A link's target is in the share too, and would show twice in Photos and Media.
            const reading = isMediaKind(kind) && !isLink ? 'due' : null;
            const [sortKey, folded] = [sortKeyOf(name), foldText(name)];
            return { name, sortKey, folded, kind, isFile, isLink, size, modifiedMs, changedMs, inode, reading };
        }),
        `INSERT INTO entries (folderId, ${columns}) SELECT $folderId, ${columns} FROM batch WHERE true
        ON CONFLICT DO UPDATE SET (size, modifiedMs, changedMs, inode, reading) =
            (excluded.size, excluded.modifiedMs, excluded.changedMs, excluded.inode, excluded.reading)
        WHERE (size, modifiedMs, changedMs) != (excluded.size, excluded.modifiedMs, excluded.changedMs)
            OR reading = 'failed'`,
        { folderId },
    );
}

/** Keeps what is known of everything inside, which would otherwise be read again. */
export function renameFolder(store: IndexStore, path: string, name: string): Promise<void> {
    return store.write(
        `UPDATE OR IGNORE entries SET name = $name, sortKey = $sortKey, folded = $folded
        WHERE id = (SELECT entryId FROM folders WHERE path = $path)`,
        { path, name, sortKey: sortKeyOf(name), folded: foldText(name) },
    );
}

/** A folder's time moves with its contents, of which the folder above it hears nothing. */
export function saveFolderTime(store: IndexStore, path: string, modifiedMs: number): Promise<void> {
    return store.write(
        `UPDATE entries SET modifiedMs = $modifiedMs
        WHERE id = (SELECT entryId FROM folders WHERE path = $path) AND modifiedMs != $modifiedMs`,
        { path, modifiedMs },
    );
}
