import { kindOf, MESSAGES, MIB, type FileEntry } from '@nfa/common';
import { localFiles, type LocalPath } from '@/lib/platform/localFiles';
import { needsDevicePreview } from '@/lib/platform/officeFormats';
import { send } from '../api/client';
import { Failure } from '../api/failure';
import { fetchFile } from '../downloads/fetchFile';
import { sourceOf } from '../downloads/fileSources';
import type { Transfer } from '../transfers/transfer';
import { entryOfSaved, folderOfSaved, pathOfSaved, type OfflineFile } from './savedFiles';

// iOS keeps nothing of a download that broke off, so a file comes in pieces and a break costs only those under way.
const PIECE_BYTES = 8 * MIB;
/** The second keeps the link full between requests. */
const PIECES_AT_A_TIME = 2;

export interface Version {
    etag: string;
    size: number;
}

export interface DownloadEvents {
    /** Before any byte of this version is fetched. It must be stored when the promise resolves. */
    onVersion(version: Version): Promise<void>;
    onProgress(fraction: number): void;
}

async function currentVersion(entry: FileEntry, signal: AbortSignal): Promise<Version> {
    try {
        // Not HEAD, whose refusals have no body to tell a missing file from a missing device.
        const { headers } = await send({ ...sourceOf(entry), headers: { Range: 'bytes=0-0' }, signal });
        const size = Number(String(headers['content-range']).split('/')[1]);
        if (Number.isNaN(size)) throw Failure.strangeAnswer();
        return { etag: String(headers.etag), size };
    } catch (error) {
        if (Failure.from(error).code === 'range_not_satisfiable') return { etag: '', size: 0 };
        throw error;
    }
}

async function fetchPieces(
    file: OfflineFile & Version,
    transfer: Transfer,
    events: DownloadEvents,
): Promise<LocalPath[]> {
    const pieces = Array.from({ length: Math.ceil(file.size / PIECE_BYTES) }, (_, index) => ({
        path: `${partsOf(file)}/${index}` as const,
        start: index * PIECE_BYTES,
        length: Math.min(PIECE_BYTES, file.size - index * PIECE_BYTES),
        received: 0,
    }));
    for (const piece of pieces)
        if ((await localFiles.sizeOf(piece.path)) === piece.length) piece.received = piece.length;

    const missing = pieces.filter(({ received }) => received === 0).values();
    const fetchInTurn = async (): Promise<void> => {
        for (const piece of missing) {
            await fetchFile(transfer, {
                from: sourceOf(entryOfSaved(file)),
                to: piece.path,
                // With If-Range a changed file would come whole, and a native download cannot see the status.
                headers: { Range: `bytes=${piece.start}-${piece.start + piece.length - 1}`, 'If-Match': file.etag },
                onProgress(receivedBytes) {
                    piece.received = receivedBytes;
                    events.onProgress(pieces.reduce((sum, { received }) => sum + received, 0) / file.size);
                },
            });
        }
    };
    const turns = Array.from({ length: PIECES_AT_A_TIME }, fetchInTurn);
    // Nothing may still be writing when the next attempt begins.
    await Promise.allSettled(turns);
    await Promise.all(turns);
    return pieces.map(({ path }) => path);
}

/** What the viewer will need with no connection. A file that has none is saved all the same. */
async function fetchRendition(file: OfflineFile, transfer: Transfer): Promise<void> {
    const entry = entryOfSaved(file);
    const needsPreview = needsDevicePreview(entry.name);
    if (!needsPreview && kindOf(entry) !== 'photo') return;

    const variant = needsPreview ? 'preview' : 'screen';
    const incoming: LocalPath = `${partsOf(file)}/${variant}`;
    try {
        await fetchFile(transfer, { from: sourceOf(entry, variant), to: incoming });
        await localFiles.move(incoming, pathOfSaved(file.id, entry.name, variant));
    } catch (error) {
        if (!['unsupported_type', 'too_large'].includes(Failure.from(error).code)) throw error;
    }
}

function partsOf({ id }: OfflineFile): LocalPath {
    return `${folderOfSaved(id)}/parts`;
}

/** One attempt, going on from the pieces of earlier ones. The file gets its real name only when it is whole. */
export async function downloadSaved(file: OfflineFile, transfer: Transfer, events: DownloadEvents): Promise<void> {
    const entry = entryOfSaved(file);
    const version = await currentVersion(entry, transfer.signal);
    if (version.etag !== file.etag) await localFiles.remove(folderOfSaved(file.id));
    await events.onVersion(version);

    const pieces = await fetchPieces({ ...file, ...version }, transfer, events);
    await fetchRendition(file, transfer);
    if ((await currentVersion(entry, transfer.signal)).etag !== version.etag) {
        throw new Failure('precondition_failed', MESSAGES.fileChanged);
    }

    const whole: LocalPath = `${partsOf(file)}/whole`;
    await localFiles.join(pieces, whole);
    if ((await localFiles.sizeOf(whole)) !== version.size) throw new Failure('internal', 'The download is incomplete');
    await localFiles.move(whole, file.localUri);
    await localFiles.remove(partsOf(file));
}
