import { execFileSync, spawnSync } from 'node:child_process';
import { launch } from '../support/stack.ts';

export const CAN_MAKE_NETWORKS =
    spawnSync('unshare', '--net --mount ip link add name one type veth peer name two'.split(' ')).status === 0;

export const SERVER_ADDRESS = '192.0.2.1';
export const HOME_ADDRESS = '192.0.2.2';

/** A network and a view of the files of its own, which last until it and all that runs in it are stopped. */
async function startMachine() {
    const holder = launch([], { command: ['unshare', '--net', '--mount', 'sh', '-c', 'echo ready; exec sleep 3600'] });
    await holder.waitFor(/ready/);
    const enter = ['--target', String(holder.pid), '--net', '--mount'];
    const shell = (script: string) => execFileSync('nsenter', [...enter, 'sh', '-ec', script], { encoding: 'utf8' });
    shell('ip link set dev lo up');

    const programs = [holder];
    return {
        pid: holder.pid,
        shell,
        run(args: string[], env?: Record<string, string | undefined>) {
            const program = launch(args, { command: ['nsenter', ...enter], env });
            programs.push(program);
            return program;
        },
        close: () => Promise.all(programs.map((program) => program.stop())),
    };
}

export type Machine = Awaited<ReturnType<typeof startMachine>>;

/** Two machines joined by one cable and to nothing else. Home can only dial out, to port 443. */
export async function startNetwork() {
    const server = await startMachine();
    const home = await startMachine();
    server.shell(`
        ip link add name wan type veth peer name router netns ${home.pid}
        ip address add ${SERVER_ADDRESS}/24 dev wan
        ip link set dev wan up`);
    home.shell(`
        ip address add ${HOME_ADDRESS}/24 dev router
        ip link set dev router up
        ip rule add priority 10 ipproto tcp dport 443 lookup main
        ip rule add priority 20 ipproto tcp prohibit`);
    return { server, home };
}
