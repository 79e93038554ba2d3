/** A reason not to start that the person at the terminal can mend. The command prints it as one line. */
export class StartupError extends Error {
    override readonly name = 'StartupError';
}

/** The `code` of a failed system call, such as `ENOENT`. */
export function systemCodeOf(error: unknown): string | undefined {
    return (error as NodeJS.ErrnoException | undefined)?.code;
}
