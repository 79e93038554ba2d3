import { parentPort } from 'node:worker_threads';
import { messageOf } from '@nfa/common/server/log';
import { StartupError, systemCodeOf } from '@nfa/common/server/systemErrors';

/** A disk that hangs must not keep the process from stopping. */
const STOP_DEADLINE_MS = 10_000;

/** Starts the parts, waits for SIGTERM or SIGINT, and stops them in reverse order. A failed start stops them too. */
export async function runUntilSignalled(start: (running: AsyncDisposableStack) => Promise<unknown>): Promise<void> {
    // Only the main thread hears signals, and passes them on.
    const signalled = new Promise((resolve) => parentPort?.once('message', resolve));
    void signalled.then(() => {
        setTimeout(() => exitWith(new StartupError('Gave up waiting for a clean stop.')), STOP_DEADLINE_MS).unref();
    });
    await using running = new AsyncDisposableStack();
    await start(running);
    await signalled;
}

/** What the user can mend is one line. Anything else is a bug, and keeps its stack. */
export function exitWith(error: unknown): never {
    console.error(error instanceof StartupError || systemCodeOf(error) ? `error: ${messageOf(error)}` : error);
    process.exit(1);
}
