import type { Account } from '@nfa/common';
import type { NetworkKind } from '../../phone/lib/platform/network.ts';
import type { AssetFile, LibraryAsset } from '../../phone/lib/platform/photoLibrary.ts';
import type { BackupStatus } from '../../phone/lib/services/backup/backupState.ts';

export interface Setup {
    home: string;
    url: string;
    account: Account;
    deviceId: string;
    network: NetworkKind;
    /** Android's 5 by default; iOS runs 10. */
    parallelRequests?: number;
}

/** A file's `uri` is its path. */
export type Asset = LibraryAsset & { files: AssetFile[] };

export type Order =
    | { to: 'run' }
    | { to: 'fillLedger' }
    | { to: 'noticeLibrary' }
    | { to: 'switchNetwork'; kind: NetworkKind; announceAfterMs: number };

export interface Report extends BackupStatus {
    after: 'launch' | 'fillLedger' | 'run' | 'change';
    backedUp: number;
    /** Since the launch. */
    filesHashed: number;
    mediaRequests: number;
    engineMs: number;
}
