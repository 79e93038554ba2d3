import type { Volume } from '@nfa/common';
import { parseJson } from '@nfa/common/server/parseJson';
import { z } from 'zod';

type Health = Volume['health'];

export interface DiskReading {
    health: Health;
    temperatureC?: number;
}

/** With `--nocheck`, a sleeping disk is left asleep and says nothing. */
export const SMARTCTL_ARGS = ['--json', '--nocheck=standby', '--health', '--attributes'];

/** Sectors that were replaced, wait to be, or could not be read. Disks still call themselves fine with hundreds. */
const BAD_SECTOR_ATTRIBUTES = ['Reallocated_Sector_Ct', 'Current_Pending_Sector', 'Offline_Uncorrectable'];

const attributeSchema = z.object({
    name: z.string(),
    when_failed: z.string().optional(),
    raw: z.object({ string: z.string() }),
});

const reportSchema = z
    .object({
        smart_status: z.object({ passed: z.boolean() }),
        temperature: z.object({ current: z.number().optional() }),
        ata_smart_attributes: z.object({ table: z.array(attributeSchema).optional() }),
        nvme_smart_health_information_log: z.object({ media_errors: z.number(), percentage_used: z.number() }),
    })
    .partial();

export function readSmartctl(output: string): DiskReading {
    const report = parseJson(reportSchema, output) ?? {};
    // Disks with no sensor say 0.
    const temperatureC = report.temperature?.current || undefined;
    if (!report.smart_status) return { health: null, temperatureC };
    if (!report.smart_status.passed) return { health: 'failed', temperatureC };

    const nvme = report.nvme_smart_health_information_log;
    const isWorn = nvme && (nvme.media_errors > 0 || nvme.percentage_used >= 100);
    const isDamaged = report.ata_smart_attributes?.table?.some(
        ({ name, when_failed, raw }) =>
            when_failed === 'now' || (BAD_SECTOR_ATTRIBUTES.includes(name) && parseInt(raw.string) > 0),
    );
    return { health: isWorn || isDamaged ? 'warning' : 'good', temperatureC };
}

/** macOS gives the verdict alone, in `diskutil info`. */
export function readDiskutil(output: string): DiskReading {
    const verdict = /SMART Status:\s+(Verified|Failing)/.exec(output)?.[1];
    return { health: verdict ? (verdict === 'Verified' ? 'good' : 'failed') : null };
}

/** A volume is good only if every disk under it says so. */
export function worstHealth(readings: DiskReading[]): Health {
    const worstFirst: Health[] = ['failed', 'warning', null, 'good'];
    return worstFirst.find((worst) => readings.some(({ health }) => health === worst)) ?? null;
}
