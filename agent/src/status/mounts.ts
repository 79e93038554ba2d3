import { isWithin } from '@nfa/common';

export interface Mount {
    /** A device such as `/dev/md0`, a ZFS dataset, or a network address. */
    source: string;
    point: string;
}

/** From the output of `mount` on Linux or macOS: the one that holds the share, then those inside it. */
export function mountsOfShare(table: string, root: string): { holder: Mount | undefined; inner: Mount[] } {
    const lines = table.matchAll(/^(.+?) on (\/.*?)(?: type \S+)? \([^()]*\)(?: \[.*\])?$/gm);
    // Of two mounts on one point, the later hides the earlier.
    const byPoint = new Map(lines.map(([, source = '', point = '']) => [point, { source, point }]));
    const mounts = [...byPoint.values()].sort((left, right) => left.point.length - right.point.length);
    return {
        holder: mounts.findLast(({ point }) => isWithin(point, root)),
        inner: mounts.filter(({ point }) => point !== root && isWithin(root, point)),
    };
}
