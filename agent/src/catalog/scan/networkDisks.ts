import { statfs } from 'node:fs/promises';

/** Linux's numbers for NFS, SMB in three versions, 9p, Ceph and FUSE. */
const NETWORK_FILE_SYSTEMS = [0x6969, 0x517b, 0xff534d42, 0xfe534d42, 0x01021997, 0x00c36400, 0x65735546];

/** Whether another machine can change this folder's files, of which a watch here would hear nothing. */
export async function isOnNetworkDisk(realPath: string): Promise<boolean> {
    return NETWORK_FILE_SYSTEMS.includes((await statfs(realPath)).type);
}
