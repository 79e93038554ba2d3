import { existsSync, readdirSync } from 'node:fs';
import type { Part, Stack } from './stack.ts';

export const WITH_MEMORY_PROBE = {
    NODE_OPTIONS: `--expose-gc --import ${new URL('memoryProbe.mjs', import.meta.url)}`,
};

/** For the test's own idle connections, and for code that was compiled on first use. */
const SLACK = { handles: 10, liveMiB: 12 };

async function usageOf(part: Part): Promise<typeof SLACK> {
    const reading = part.output().split('MiB in use').length;
    process.kill(part.pid, 'SIGUSR2');
    const liveMiB = Number(await part.waitFor(new RegExp(`Reading ${reading}: (\\d+) MiB`)));
    // Files and sockets alike. Only Linux lists them.
    const handles = `/proc/${part.pid}/fd`;
    return { liveMiB, handles: existsSync(handles) ? readdirSync(handles).length : 0 };
}

/** Notes what gateway and agent hold now. The result lists whatever later stands above that level. */
export async function noteLevels({ gateway, agent }: Stack): Promise<() => Promise<string[]>> {
    const read = async () => ({ gateway: await usageOf(gateway), agent: await usageOf(agent) });
    const level = await read();
    return async () => {
        const now = await read();
        return (['gateway', 'agent'] as const).flatMap((part) =>
            (['handles', 'liveMiB'] as const)
                .filter((what) => now[part][what] > level[part][what] + SLACK[what])
                .map((what) => `${part} ${what}: ${level[part][what]}, then ${now[part][what]}`),
        );
    };
}
