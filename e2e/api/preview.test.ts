import { LIMITS } from '@nfa/common';
import { afterAll, expect, test } from 'vitest';
import { docx, encryptedOdt, xlsx } from '../support/generateDocuments.ts';
import { startStack } from '../support/stack.ts';

const stack = await startStack({
    files: {
        'Letter #1.DOCX': docx(['Dear all', '&lt;script&gt;alert(1)&lt;/script&gt;']),
        'budget.xlsx': xlsx([
            [45303, 'yyyy-mm-dd'],
            [0.125, '0.0%'],
            [1234.5, '#,##0.00'],
        ]),
        'cut.docx': docx(['Dear all']).subarray(0, 80),
        'empty.pptx': '',
        'locked.odt': encryptedOdt(),
        'heavy.docx': Buffer.alloc(LIMITS.officeBytes + 1),
        'dense.docx': docx(Array(400_000).fill('a')),
        'old.doc': 'binary',
    },
});
afterAll(() => stack.close());

const preview = (name) => stack.request('/preview', { params: { path: `/${name}` } });

test('a document’s text stays text, in a page that may load nothing', async () => {
    const response = await preview('Letter #1.DOCX');
    const html = await response.text();
    expect(response.headers.get('content-type')).toContain('text/html');
    expect(html).toContain('Dear all');
    expect(html).toContain('&lt;script&gt;');
    expect(html).not.toContain('<script');
    expect(html).toContain("default-src 'none'");
});

test('a sheet shows its name, and dates and numbers as the sheet formats them', async () => {
    const html = await (await preview('budget.xlsx')).text();
    expect(html).toMatch(/<h2[^>]*>Budget</);
    for (const shown of ['2024-01-12', '12.5%', '1,234.50']) expect(html).toContain(shown);
});

test.each([
    ['cut.docx', 415, 'damaged'],
    ['empty.pptx', 415, 'damaged'],
    ['locked.odt', 415, 'password_protected'],
    ['heavy.docx', 413, 'oversized'],
    ['dense.docx', 413, 'oversized'],
    ['old.doc', 415, 'unknown_format'],
])('%s is refused with %i as %s', async (name, status, reason) => {
    const response = await preview(name);
    expect([response.status, (await response.json()).reason]).toEqual([status, reason]);
});
