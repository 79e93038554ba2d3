import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { docx, pdf } from '../../e2e/support/generateDocuments.ts';
import { openDevice, press, startStack } from './support/app';

let stack;
beforeAll(async () => {
    stack = await startStack({
        files: {
            'letter.docx': docx(['Dear all']),
            'cut.docx': 'PK',
            'manual.pdf': pdf(),
            'notepad.txt': Buffer.from('\ufeffGrüße', 'utf16le'),
            'old.txt': Buffer.from('Grüße', 'latin1'),
            'spoilt.txt': Buffer.concat([Buffer.from('Grüße'), Buffer.of(0xc3)]),
            'long.log': Buffer.alloc(3e6),
        },
    });
});
afterAll(() => stack.close());

async function open(row) {
    await openDevice(stack);
    await press(row);
}

test('an office file shows with scripts and outside addresses off', async () => {
    await open(/^letter/);
    const { source, javaScriptEnabled, onShouldStartLoadWithRequest } = (await screen.findByLabelText('letter.docx'))
        .props;
    expect(source).toEqual(
        Platform.OS === 'ios'
            ? { uri: expect.stringMatching(/^file:.*\.docx$/) }
            : { html: expect.stringContaining('Dear all') },
    );
    expect(javaScriptEnabled).toBe(false);
    expect(onShouldStartLoadWithRequest({ url: 'https://example.org/' })).toBe(false);
});

test('a damaged office file says so and offers Open in', async () => {
    await open(/^cut/);
    if (Platform.OS === 'ios') await fireEvent(await screen.findByLabelText('cut.docx'), 'error');
    await screen.findByText('This document is damaged');
    expect(screen.getByText('Open in')).toBeOnTheScreen();
});

test('a locked PDF says so', async () => {
    await open(/^manual/);
    const [view] = (await screen.findByTestId('pdf')).children;
    await fireEvent(view, 'error', new Error('Password required or incorrect password.'));
    await screen.findByText('This document is password-protected');
});

test('an oversized text file says so', async () => {
    await open(/^long/);
    await screen.findByText('This document is too large to preview');
});

test.each([
    ['UTF-16', /^notepad/],
    ['a Windows code page', /^old/],
    ['UTF-8 that is cut short', /^spoilt/],
])('a text file in %s shows its letters', async (_encoding, row) => {
    await open(row);
    expect(await screen.findByText(/^Grüße/)).toBeOnTheScreen();
});
