import * as fc from 'fast-check';
import { RecordTable } from '@/lib/services/storage/recordTable';
import AsyncStorage, { storedRows } from '../mocks/@react-native-async-storage/async-storage';

const reopened = async (key: string) => Object.fromEntries((await RecordTable.open(key)).entries());

test('after any changes and restarts, a table holds what a map would, and an emptied one leaves no rows', async () => {
    const step = fc.record({
        act: fc.constantFrom('set', 'delete', 'pause', 'restart'),
        from: fc.nat(400),
        count: fc.nat(200),
        value: fc.string(),
    });
    await fc.assert(
        fc.asyncProperty(fc.array(step), async (steps) => {
            const model = new Map();
            let table = await RecordTable.open('things');
            for (const { act, from, count, value } of steps) {
                if (act === 'pause') await Promise.resolve();
                else if (act === 'restart') table = await table.saved().then(() => RecordTable.open('things'));
                else
                    for (let id = from; id < from + count; id++)
                        [table, model].forEach((held) => held[act](`${id}`, value));
            }
            await table.saved();
            expect(await reopened('things')).toEqual(Object.fromEntries(model));

            for (const id of model.keys()) table.delete(id);
            await table.saved();
            expect([...storedRows.keys()].filter((key) => key.startsWith('things'))).toEqual([]);
        }),
    );
});

test('a write that fails is reported, and its changes go with the next', async () => {
    const table = await RecordTable.open('things');
    jest.spyOn(AsyncStorage, 'multiSet').mockRejectedValueOnce(new Error('database or disk is full'));
    table.set('a', 1);
    await expect(table.saved()).rejects.toThrow('full');

    await table.saved();
    expect(await reopened('things')).toEqual({ a: 1 });
    expect(await reopened('thing')).toEqual({});
});
