import { stat, statfs } from 'node:fs/promises';

/** Linux's numbers for NFS, SMB in three versions, 9p, Ceph and FUSE. */
const NETWORK_FILE_SYSTEMS = [0x6969, 0x517b, 0xff534d42, 0xfe534d42, 0x01021997, 0x00c36400, 0x65735546];

export interface Disk {
    id: number;
    /** Whether another machine can change its files, of which a watch here would hear nothing. */
    isOnNetwork: boolean;
}

export async function diskOf(realPath: string): Promise<Disk> {
    const [{ dev }, { type }] = await Promise.all([stat(realPath), statfs(realPath)]);
    return { id: dev, isOnNetwork: NETWORK_FILE_SYSTEMS.includes(type) };
}
