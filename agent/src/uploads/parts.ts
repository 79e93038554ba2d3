import type { AgentContext } from '../feature.ts';
import type { Listings } from './listings.ts';
import type { UploadRecords } from './records.ts';
import type { Staging } from './staging.ts';
import type { StoredHashes } from './storedHashes.ts';
import type { Targets } from './targets.ts';

/** What the three ways in (multipart, tus and the check) have in common. */
export interface UploadParts extends Pick<AgentContext, 'share' | 'catalog'> {
    records: UploadRecords;
    targets: Targets;
    staging: Staging;
    listings: Listings;
    hashes: StoredHashes;
}
