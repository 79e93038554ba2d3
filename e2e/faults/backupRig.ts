import { join } from 'node:path';
import { onTestFinished } from 'vitest';
import { NodePhone } from '../nodePhone/nodePhone.ts';
import { startStack, type Part, type StackOptions } from '../support/stack.ts';
import { UploadProxy } from './uploadProxy.ts';

/** Phone, proxy, gateway and agent, for the length of one test. */
export async function startBackupRig(options?: StackOptions) {
    const stack = await startStack(options);
    onTestFinished(() => stack.close());
    const proxy = await UploadProxy.start(stack.url);
    onTestFinished(() => proxy.close());
    const { account, deviceId } = stack;
    const phone = await NodePhone.install(
        { home: join(stack.tempDir, 'phone'), url: proxy.url, account, deviceId },
        [],
    );
    onTestFinished(() => phone.close());
    await phone.launch();

    const restart = (part: Part) => () => part.stop('SIGKILL').then(() => part.start());
    const killAndRestart = {
        app: () => phone.kill().then(() => phone.launch()),
        gateway: restart(stack.gateway),
        agent: restart(stack.agent),
    };
    return { stack, proxy, phone, killAndRestart, backupFolder: join(stack.share, 'Photos/Backup') };
}
