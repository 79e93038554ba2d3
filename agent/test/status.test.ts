import { expect, test } from 'vitest';
import { disksUnder } from '../src/status/disks.ts';
import { mountsOfShare } from '../src/status/mounts.ts';
import { readDiskutil, readSmartctl, worstHealth } from '../src/status/smart.ts';

test("finds the share's mounts in the tables of Linux and macOS", () => {
    const table = [
        '/dev/sda2 on / type ext4 (rw,relatime)',
        'systemd-1 on /srv/My Disk type autofs (rw)',
        '/dev/md0 on /srv/My Disk type btrfs (rw,subvol=/)',
        '/dev/disk4s1 on /srv/My Disk/share/Films (old) (exfat, local)',
        '/dev/sdz1 on /srv/My Disk/shared type ext4 (rw)',
    ].join('\n');
    expect(mountsOfShare(table, '/srv/My Disk/share')).toEqual({
        holder: { source: '/dev/md0', point: '/srv/My Disk' },
        inner: [{ source: '/dev/disk4s1', point: '/srv/My Disk/share/Films (old)' }],
    });
});

test.each([
    ['/dev/md0', ['/dev/sda', '/dev/sdb']],
    ['/dev/sdc1', ['/dev/sdc', '/dev/sdd']],
    ['tank/photos', ['/dev/sde']],
    ['server:/export', []],
])('finds the disks under %s', (source, disks) => {
    const disk = (name: string, partition: object) => ({
        name,
        type: 'disk',
        children: [{ name: `${name}1`, uuid: null, ...partition }],
    });
    const blockdevices = [
        disk('/dev/sda', { children: [{ name: '/dev/md0' }] }),
        disk('/dev/sdb', { children: [{ name: '/dev/md0' }] }),
        disk('/dev/sdc', { fstype: 'btrfs', uuid: 'pool' }),
        disk('/dev/sdd', { fstype: 'btrfs', uuid: 'pool' }),
        disk('/dev/sde', { fstype: 'zfs_member', label: 'tank' }),
    ];
    expect(disksUnder({ source, point: '/srv' }, JSON.stringify({ blockdevices }))).toEqual(disks);
});

const passed = { smart_status: { passed: true } };
const attribute = (name: string, raw: string, when_failed = '') => ({
    ...passed,
    ata_smart_attributes: { table: [{ name, when_failed, raw: { string: raw } }] },
});

test.each([
    ['good', attribute('Reallocated_Sector_Ct', '0 (2000 0)')],
    ['good', attribute('Airflow_Temperature_Cel', '38', 'past')],
    ['warning', attribute('Current_Pending_Sector', '8')],
    ['warning', attribute('Spin_Retry_Count', '0', 'now')],
    ['warning', { ...passed, nvme_smart_health_information_log: { media_errors: 0, percentage_used: 104 } }],
    ['failed', { smart_status: { passed: false } }],
    [null, { smartctl: { messages: [{ string: 'Device is in STANDBY mode, exit(2)' }], exit_status: 2 } }],
])('reads smartctl report %# as %s', (health, report) => {
    expect(readSmartctl(JSON.stringify(report)).health).toBe(health);
});

test('what the hardware does not say is never made up', () => {
    expect(readSmartctl('')).toEqual({ health: null });
    expect(readSmartctl('{"temperature":{"current":0}}')).toEqual({ health: null });
    expect(readDiskutil('   SMART Status:    Not Supported').health).toBeNull();
    expect(readDiskutil('   SMART Status:    Failing').health).toBe('failed');
    expect(worstHealth([])).toBeNull();
    expect(worstHealth([{ health: 'good' }, { health: null }])).toBeNull();
    expect(worstHealth([{ health: null }, { health: 'failed' }, { health: 'warning' }])).toBe('failed');
});
