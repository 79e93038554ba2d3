import { photoLibrary, type LibraryAsset } from '@/lib/platform/photoLibrary';
import type { Ledger } from './ledger';

export const UNREADABLE_ALBUM = 'An album that you chose is gone or cannot be read';

export interface Selection {
    assets: Map<string, LibraryAsset>;
    hasUnreadableAlbum: boolean;
}

export interface Comparison {
    /** New or changed since their backup, by id. */
    unsent: Map<string, LibraryAsset>;
    /** Backed up once, but a check found them gone from the device. */
    missingIds: Set<string>;
}

/** Everything in the chosen albums, each asset once. An album that was deleted keeps no other from being read. */
export async function readSelection(albumIds: readonly string[]): Promise<Selection> {
    const albums = await Promise.all(
        albumIds.length > 0 ? albumIds.map((id) => photoLibrary.assets(id).catch(() => null)) : [photoLibrary.assets()],
    );
    const assets = new Map<string, LibraryAsset>();
    for (const album of albums) for (const asset of album ?? []) assets.set(asset.id, asset);
    return { assets, hasUnreadableAlbum: albums.includes(null) };
}

/** By id and never by a date of the last run: imports arrive with old dates. */
export function compareWithLedger({ assets }: Selection, ledger: Ledger): Comparison {
    const comparison: Comparison = { unsent: new Map(), missingIds: new Set() };
    for (const asset of assets.values()) {
        const entry = ledger.get(asset.id);
        if (entry?.modifiedAt !== asset.modifiedAt) comparison.unsent.set(asset.id, asset);
        else if (entry.isMissing) comparison.missingIds.add(asset.id);
    }
    return comparison;
}
