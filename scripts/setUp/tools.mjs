import { spawnSync } from 'node:child_process';
import { existsSync, mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { delimiter, join, resolve } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';

export const ROOT = resolve(fileURLToPath(import.meta.url), '../../..');

const TOOLS = join(ROOT, '.tools');
const LOCK = join(TOOLS, 'set-up.pid');

/** @param {string} program */
export function isOnPath(program) {
    return (process.env.PATH ?? '').split(delimiter).some((folder) => existsSync(join(folder, program)));
}

/**
 * @param {string} program
 * @param {string[]} args
 * @param {string} [folder] relative to the checkout
 */
export function run(program, args, folder = '.') {
    const { status } = spawnSync(program, args, { cwd: join(ROOT, folder), stdio: ['ignore', 'inherit', 'inherit'] });
    if (status !== 0) throw new Error(`Failed: ${program} ${args.join(' ')}`);
}

function isLockHeld() {
    try {
        return process.kill(Number(readFileSync(LOCK, 'utf8')), 0);
    } catch {
        return false;
    }
}

/**
 * A gateway and an agent started side by side in a fresh clone must not both install into it.
 * @param {() => void} work
 */
export async function exclusively(work) {
    mkdirSync(TOOLS, { recursive: true });
    for (;;) {
        try {
            writeFileSync(LOCK, String(process.pid), { flag: 'wx' });
            break;
        } catch (error) {
            if (/** @type {NodeJS.ErrnoException} */ (error).code !== 'EEXIST') throw error;
            if (isLockHeld()) await sleep(500);
            else rmSync(LOCK, { force: true });
        }
    }
    try {
        work();
    } finally {
        rmSync(LOCK, { force: true });
    }
}

/**
 * Gets a program from conda-forge into the checkout's ignored `.tools` folder.
 * @param {string} program
 * @param {string} [condaPackage]
 * @returns {Promise<string | null>} the folder that holds it, or null where there is no micromamba
 */
export async function fetchTool(program, condaPackage = program) {
    const prefix = join(TOOLS, program);
    const finished = join(prefix, '.finished');
    if (!existsSync(finished)) {
        if (!isOnPath('micromamba')) return null;
        await exclusively(() => {
            if (existsSync(finished)) return;
            console.log(`[set-up] Fetching ${condaPackage} into .tools`);
            rmSync(prefix, { recursive: true, force: true });
            run('micromamba', [
                'create',
                '--yes',
                '--quiet',
                '--prefix',
                prefix,
                '--channel',
                'conda-forge',
                condaPackage,
            ]);
            writeFileSync(finished, '');
        });
    }
    return join(prefix, 'bin');
}
