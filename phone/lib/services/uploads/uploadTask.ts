import type { AssetFile, LibraryAsset } from '@/lib/platform/photoLibrary';

/** In the order that the queue is shown. */
export const UPLOAD_STATES = ['failed', 'uploading', 'queued', 'skipped', 'done'] as const;

export type UploadState = (typeof UPLOAD_STATES)[number];

/** One photo or video on its way to the device, with every file that belongs to it. */
export interface UploadTask extends Pick<LibraryAsset, 'kind' | 'createdAt' | 'modifiedAt'> {
    id: string;
    deviceId: string;
    localAssetId: string;
    fileName: string;
    targetFolder: string;
    /** 0 until the asset has been read. */
    size: number;
    state: UploadState;
    attempts: number;
    error?: string;
    /** From 0 to 1. */
    progress: number;
    /** What it is busy with, why it was skipped, or the other name that it got. */
    note?: string;
    /** If its bytes then turn out to be on the device, it is done, not skipped: only the reply was lost. */
    hasSent?: boolean;
    /** The route of its unfinished resumable upload. */
    stagedAt?: string;
}

export interface HashedFile extends AssetFile {
    sha256: string;
}

export function newUploadTask(id: string, deviceId: string, asset: LibraryAsset, targetFolder: string): UploadTask {
    const { id: localAssetId, name: fileName, kind, createdAt, modifiedAt } = asset;
    return {
        id,
        deviceId,
        localAssetId,
        fileName,
        kind,
        createdAt,
        modifiedAt,
        targetFolder,
        size: 0,
        state: 'queued',
        attempts: 0,
        progress: 0,
    };
}

export function isUnderWay({ state }: UploadTask): boolean {
    return state === 'queued' || state === 'uploading';
}

export function isFinished({ state }: UploadTask): boolean {
    return state === 'done' || state === 'skipped';
}
