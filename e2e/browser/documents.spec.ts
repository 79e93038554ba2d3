import { cp } from 'node:fs/promises';
import { join } from 'node:path';
import { HAS_SAMPLES, NO_SAMPLES, SAMPLES } from '../support/samples.ts';
import { expect, expectAccessible, test } from './fixtures.ts';

test.use({
    stackOptions: {
        files: { 'notes.txt': '<b>Grüße</b>', 'cut.pdf': '%PDF-1.4\n', 'page.html': '<script>alert(1)</script>' },
    },
});

async function open(app, name: string) {
    await app.goToTab('Files');
    await app.button(new RegExp(`^${name},`)).click();
}

test('text shows as text, and a file with no preview says why', async ({ app, page, stack }) => {
    await app.openDevice(stack);
    for (const [name, shown] of [
        ['notes.txt', '<b>Grüße</b>'],
        ['cut.pdf', 'This document is damaged'],
        ['page.html', 'This kind of file has no preview'],
    ]) {
        await open(app, name);
        await expect(app.text(shown)).toBeVisible();
        await expectAccessible(page);
    }
});

test('each sample document previews, or offers Open in with the reason', async ({ app, page, stack }) => {
    test.skip(!HAS_SAMPLES, NO_SAMPLES);
    await cp(join(SAMPLES, 'documents'), stack.share, { recursive: true });
    await app.openDevice(stack);
    const inPreview = (text) => page.frameLocator('iframe').getByText(text).first();

    for (const [name, shown] of Object.entries({
        'pdflatex-4-pages.pdf': page.getByRole('img', { name: 'Page 1 of 4' }),
        'habibi-rotated.pdf': page.getByRole('img', { name: /^Page 1 of/ }),
        'libreoffice-writer-password.pdf': app.text('This document is password-protected'),
        'test.docx': inPreview('Abstract'),
        'test.xlsx': inPreview('Gamma'),
        'test.pptx': inPreview('AutoGen'),
        'source.odt': inPreview('Lorem ipsum'),
        'test.xls': app.text('This kind of file has no preview'),
    })) {
        await open(app, name);
        await expect(shown, name).toBeVisible();
    }
});
