export const definedTasks = new Map<string, () => Promise<unknown>>();

export const resetMock = () => definedTasks.clear();

export function defineTask(name: string, executor: () => Promise<unknown>) {
    definedTasks.set(name, executor);
}
