export interface Log {
    info(message: string): void;
    warn(message: string, cause?: unknown): void;
    error(message: string, cause: unknown): void;
}

export function messageOf(error: unknown): string {
    return error instanceof Error ? error.message : String(error);
}

/** Only an error's message or stack is printed: its other properties can hold a query's values or a request's headers. */
export function createLog(area: string): Log {
    return {
        info: (message) => console.log(`[${area}] ${message}`),
        warn: (message, cause) => console.warn(`[${area}] ${message}${cause ? `: ${messageOf(cause)}` : ''}`),
        error: (message, cause) =>
            console.error(
                `[${area}] ${message}: ${messageOf(cause)}`,
                cause instanceof Error ? `\n${cause.stack}` : '',
            ),
    };
}
