import { spawn, type ChildProcess } from 'node:child_process';
import { existsSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';

// Found from the working folder, since jest's transform has no import.meta.
function findProjectRoot(folder: string): string {
    if (existsSync(join(folder, 'cli/src/main.ts'))) return folder;
    if (dirname(folder) === folder) throw new Error('Run this inside the project');
    return findProjectRoot(dirname(folder));
}

export const PROJECT_ROOT = findProjectRoot(process.cwd());
/** `npm test` and `npm run bench` have just built the bundle that users run. Otherwise it could be stale. */
const IS_BUILT = ['test', 'bench'].includes(process.env.npm_lifecycle_event ?? '');
export const COMMAND = [process.execPath, join(PROJECT_ROOT, IS_BUILT ? 'cli/dist/bin.js' : 'cli/src/main.ts')];

export interface LaunchOptions {
    env?: Record<string, string | undefined>;
    cwd?: string;
    /** What to run in place of the checkout's `nas-file-access`. */
    command?: string[];
}

export interface Program {
    pid: number;
    /** Standard output and error so far. */
    output(): string;
    /** Gives the pattern's first group once it has been printed. Fails if the program ends first. */
    waitFor(pattern: RegExp): Promise<string>;
    /** The exit code, or null after a signal that was not handled. */
    exited: Promise<number | null>;
    stop(signal?: NodeJS.Signals): Promise<number | null>;
}

const children = new Set<ChildProcess>();
process.once('exit', () => children.forEach((child) => child.kill('SIGKILL')));

/** Runs `nas-file-access`, away from the developer's own NFA_ settings and `.env` file. */
export function launch(args: string[], { env, cwd = tmpdir(), command = COMMAND }: LaunchOptions = {}): Program {
    const inherited = Object.entries(process.env).filter(([name]) => !name.startsWith('NFA_'));
    const child = spawn(command[0]!, [...command.slice(1), ...args], {
        cwd,
        env: {
            ...Object.fromEntries(inherited),
            ...env,
        } as unknown as NodeJS.ProcessEnv,
        stdio: ['ignore', 'pipe', 'pipe'],
    });
    children.add(child);

    let output = '';
    const watchers = new Set<() => void>();
    const take = (text: string) => {
        output += text;
        watchers.forEach((check) => check());
    };
    child.stdout.setEncoding('utf8').on('data', take);
    child.stderr.setEncoding('utf8').on('data', take);
    child.on('error', (error) => take(error.message));
    const exited = new Promise<number | null>((resolve) => {
        child.once('close', resolve);
        // A killed program's own children may hold its output open.
        child.once('exit', (code, signal) => signal && resolve(code));
    }).finally(() => children.delete(child));

    return {
        pid: child.pid!,
        output: () => output,
        exited,
        waitFor: (pattern) =>
            new Promise((resolve, reject) => {
                const check = () => {
                    const match = pattern.exec(output);
                    if (!match) return;
                    watchers.delete(check);
                    resolve(match[1] ?? match[0]);
                };
                watchers.add(check);
                check();
                void exited.then((code) => reject(new Error(`Ended with ${code} before ${pattern}:\n${output}`)));
            }),
        stop(signal = 'SIGTERM') {
            child.kill(signal);
            return exited;
        },
    };
}
