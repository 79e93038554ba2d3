/** Every caller shares one run of `start`. After a failure, the next caller runs it again. */
export function onceUnlessItFails<Result>(start: () => Promise<Result>): () => Promise<Result> {
    let started: Promise<Result> | undefined;
    return () =>
        (started ??= start().catch((error: unknown) => {
            started = undefined;
            throw error;
        }));
}
