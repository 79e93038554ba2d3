// Runs one of the TypeScript tasks beside it. This file and those it imports are JavaScript, because they must
// run on whatever Node the machine has in order to fetch one that is new enough.
import { spawn } from 'node:child_process';
import { constants } from 'node:os';
import { delimiter, join } from 'node:path';
import { fetchTool, ROOT } from './setUp/tools.mjs';

const NODE_MAJOR = 24;

/** npm runs `prepare` after every install in a checkout too, where no package is being made. */
function isMakingPackage() {
    const { npm_command: command, npm_config_local_prefix: project } = process.env;
    return command === 'pack' || command === 'publish' || project !== ROOT;
}

async function relaunchOnNewerNode() {
    const bin = await fetchTool('node', `nodejs=${NODE_MAJOR}`);
    if (!bin) {
        throw new Error(
            `Node.js ${NODE_MAJOR} or later is needed, and this is ${process.version}. ` +
                'Install it from https://nodejs.org, or install micromamba and run this again.',
        );
    }
    const child = spawn(join(bin, 'node'), process.argv.slice(1), {
        stdio: 'inherit',
        env: { ...process.env, PATH: bin + delimiter + process.env.PATH },
    });
    for (const signal of /** @type {const} */ (['SIGINT', 'SIGTERM', 'SIGHUP'])) {
        process.on(signal, () => child.kill(signal));
    }
    child.on('exit', (code, signal) => process.exit(signal ? 128 + constants.signals[signal] : code));
}

try {
    const task = process.argv[2];
    if (task === 'prepare' && !isMakingPackage()) process.exit();

    if (parseInt(process.versions.node) < NODE_MAJOR) {
        await relaunchOnNewerNode();
    } else {
        process.argv.splice(2, 1);
        await import(`./${task}.ts`);
    }
} catch (error) {
    console.error(error instanceof Error ? error.message : error);
    process.exit(1);
}
