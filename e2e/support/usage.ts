import { existsSync, readdirSync, readFileSync } from 'node:fs';

export const CAN_READ_USAGE = existsSync('/proc/self/fd');

/** Open files and sockets. */
export function handlesOf(pid: number): number {
    return readdirSync(`/proc/${pid}/fd`).length;
}

export function residentMiB(pid: number): number {
    return Number(/^VmRSS:\s+(\d+) kB/m.exec(readFileSync(`/proc/${pid}/status`, 'utf8'))?.[1]) / 1024;
}
