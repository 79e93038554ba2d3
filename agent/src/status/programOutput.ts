import { execFile } from 'node:child_process';
import { delimiter } from 'node:path';

const TIMEOUT_MS = 3_000;

/** What a system program prints, whatever its exit code. Empty where it is missing or hangs on a dying disk. */
export function programOutput(program: string, args: string[] = []): Promise<string> {
    // Services often start without the folders that hold these programs.
    const env = {
        ...process.env,
        LC_ALL: 'C.UTF-8',
        PATH: [process.env.PATH ?? '/usr/bin', '/usr/sbin', '/sbin'].join(delimiter),
    };
    return new Promise((resolve) => {
        execFile(program, args, { env, signal: AbortSignal.timeout(TIMEOUT_MS) }, (_error, output) => resolve(output));
    });
}
