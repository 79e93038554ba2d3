import { expect, onTestFinished, test, vi } from 'vitest';
import { ReaderThread } from '../src/catalog/metadata/readerThread.ts';

const FRAIL_PARSER = `
    import { parentPort } from 'node:worker_threads';
    parentPort.on('message', ({ realPath }) => {
        if (realPath === 'crashes') throw new Error('Parser fault');
        while (realPath === 'hangs');
        parentPort.postMessage({ title: realPath });
    });`;

test.each(['crashes', 'hangs'])('a file that %s its parser costs no other file its metadata', async (fault) => {
    vi.useFakeTimers();
    const thread = new ReaderThread(new URL(`data:text/javascript,${encodeURIComponent(FRAIL_PARSER)}`));
    onTestFinished(() => {
        thread.close();
        vi.useRealTimers();
    });

    const readings = ['before', fault, 'after'].map((realPath) => thread.read({ realPath, kind: 'photo' }));
    await readings[0];
    if (fault === 'hangs') vi.advanceTimersToNextTimer();
    expect(await Promise.all(readings)).toEqual([{ title: 'before' }, { failure: 'unreadable' }, { title: 'after' }]);
});
