import { parseJson } from '@nfa/common/server/parseJson';
import { z } from 'zod';
import type { Mount } from './mounts.ts';

export const LSBLK_ARGS = ['--json', '--paths', '--output', 'NAME,TYPE,FSTYPE,LABEL,UUID,MOUNTPOINT'];

const text = z.string().nullish();
const blockDeviceSchema = z.object({
    name: z.string(),
    type: text,
    fstype: text,
    label: text,
    uuid: text,
    mountpoint: text,
    get children() {
        return z.array(blockDeviceSchema).optional();
    },
});

type BlockDevice = z.infer<typeof blockDeviceSchema>;

function withDescendants(device: BlockDevice): BlockDevice[] {
    return [device, ...(device.children ?? []).flatMap(withDescendants)];
}

/** From the output of `lsblk`: the disks under a mount, through partitions, RAID, LVM, and Btrfs and ZFS pools. */
export function disksUnder({ source, point }: Mount, lsblkOutput: string): string[] {
    const tops = parseJson(z.object({ blockdevices: z.array(blockDeviceSchema) }), lsblkOutput)?.blockdevices ?? [];
    const mounted = tops
        .flatMap(withDescendants)
        .find(({ name, mountpoint }) => name === source || mountpoint === point);
    const isMember = (device: BlockDevice): boolean =>
        device.name === mounted?.name ||
        (Boolean(device.uuid) && device.uuid === mounted?.uuid) ||
        (device.fstype === 'zfs_member' && device.label === source.split('/')[0]);
    return tops.filter((top) => top.type === 'disk' && withDescendants(top).some(isMember)).map(({ name }) => name);
}
