import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import { systemCodeOf } from '@nfa/common/server/systemErrors';
import { workerUrl } from '@nfa/common/server/workers';
import type { OfficeJob, OfficeResult } from './office.worker.ts';

const HEAP_LIMIT_MIB = 512;
/** Under the app's timeout, so that it hears the real cause. */
const TIME_LIMIT_MS = 12_000;

/** Parses in a worker of its own, so that no document can block the agent or keep its memory. */
export async function convertOffice(job: OfficeJob): Promise<OfficeResult> {
    const worker = new Worker(workerUrl('office', import.meta.url), {
        workerData: job,
        resourceLimits: { maxOldGenerationSizeMb: HEAP_LIMIT_MIB },
    });
    const signal = AbortSignal.timeout(TIME_LIMIT_MS);
    try {
        const [result] = (await once(worker, 'message', { signal })) as [OfficeResult];
        return result;
    } catch (error) {
        if (signal.aborted || systemCodeOf(error) === 'ERR_WORKER_OUT_OF_MEMORY') return { problem: 'oversized' };
        throw error;
    } finally {
        await worker.terminate();
    }
}
