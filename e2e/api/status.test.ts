import { readFile, statfs, writeFile } from 'node:fs/promises';
import { uptime } from 'node:os';
import { delimiter, join } from 'node:path';
import { diskStatusSchema } from '@nfa/common';
import { expect, onTestFinished, test } from 'vitest';
import { bodyOf, makeTempFolder, removeFolder, startStack } from '../support/stack.ts';

async function statusOf(env = {}) {
    const stack = await startStack({ env });
    onTestFinished(stack.close);
    return { stack, status: diskStatusSchema.parse(await bodyOf(stack.request('/status'))) };
}

test("gives the real size of the share's disk and the machine's uptime", async () => {
    const uptimeBefore = Math.floor(uptime());
    const { stack, status } = await statusOf();
    const { blocks, bsize } = await statfs(stack.share);
    expect(status).toMatchObject({
        deviceId: stack.deviceId,
        volumes: [{ name: 'share', totalBytes: blocks * bsize }],
    });
    expect(status.uptimeSec).toBeGreaterThanOrEqual(uptimeBefore);
    expect(status.uptimeSec).toBeLessThanOrEqual(uptime());
});

test.runIf(process.platform === 'linux')(
    'reports what smartctl says, and tells it to leave sleeping disks alone',
    async () => {
        const programs = await makeTempFolder();
        onTestFinished(() => removeFolder(programs));
        const scripts = {
            mount: `echo '/dev/example on / type ext4 (rw)'`,
            lsblk: `echo '{"blockdevices":[{"name":"/dev/example","type":"disk"}]}'`,
            smartctl: `echo "$@" > "$0.args"; echo '{"smart_status":{"passed":false},"temperature":{"current":51}}'; exit 8`,
        };
        for (const [name, script] of Object.entries(scripts)) {
            await writeFile(join(programs, name), `#!/bin/sh\n${script}\n`, { mode: 0o755 });
        }

        const { status } = await statusOf({ PATH: programs + delimiter + process.env.PATH });
        expect(status).toMatchObject({ volumes: [{ health: 'failed' }], temperatureC: 51 });
        expect(await readFile(join(programs, 'smartctl.args'), 'utf8')).toMatch(/--nocheck=standby.* \/dev\/example/);
    },
);
