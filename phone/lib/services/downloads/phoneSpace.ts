import { MIB } from '@nfa/common';
import { localFiles } from '@/lib/platform/localFiles';
import { Failure } from '../api/failure';

const SPARE_BYTES = 50 * MIB;

export async function assertSpaceFor(bytes: number): Promise<void> {
    if ((await localFiles.freeBytes()) <= bytes + SPARE_BYTES)
        throw new Failure('phone_full', 'Not enough space on phone');
}
