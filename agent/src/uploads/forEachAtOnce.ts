/** Unlike a queue, this holds no promise for the items that wait, of which there can be 100,000. */
export async function forEachAtOnce<Item>(
    width: number,
    items: Item[],
    work: (item: Item) => Promise<void>,
): Promise<void> {
    const remaining = items.values();
    const workThrough = async (): Promise<void> => {
        for (const item of remaining) await work(item);
    };
    await Promise.all(items.slice(0, width).map(workThrough));
}
