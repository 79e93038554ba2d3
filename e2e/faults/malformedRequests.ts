import * as fc from 'fast-check';

/** A request that works. The generator damages a few of its parts at a time. */
interface WellFormed {
    method: string;
    route: string;
    query?: Record<string, string>;
    headers?: Record<string, string>;
    json?: Record<string, unknown>;
    form?: Record<string, string>;
    body?: string;
}

export const FILES = {
    'folder/note.txt': 'a note',
    'empty.jpg': '',
    ...Object.fromEntries(
        ['photo.jpg', 'photo.heic', 'song.mp3', 'film.mp4', 'report.docx'].map((name) => [name, 'damaged']),
    ),
};

const TUS_VERSION = { 'tus-resumable': '1.0.0' };
export const TUS = {
    creation: {
        ...TUS_VERSION,
        'upload-length': '100000',
        'upload-metadata': `targetFolder ${btoa('/')},name ${btoa('a.bin')}`,
    },
    piece: { ...TUS_VERSION, 'upload-offset': '0', 'content-type': 'application/offset+octet-stream' },
};
const CONDITIONS = { range: 'bytes=0-1', 'if-none-match': '"other"' };
const SHA256 = 'a'.repeat(64);
// Hashing a password is slow on purpose, so these begin as requests that are refused before it.
const CREDENTIALS = { email: 'someone@example.org', password: '' };

export const ROUTES: WellFormed[] = [
    { method: 'GET', route: '/health' },
    { method: 'GET', route: '/index.html', headers: CONDITIONS },
    { method: 'POST', route: '/auth/register', json: CREDENTIALS },
    { method: 'POST', route: '/auth/login', json: CREDENTIALS },
    { method: 'POST', route: '/auth/logout', json: CREDENTIALS },
    { method: 'GET', route: '/devices' },
    { method: 'POST', route: '/devices', json: { id: 'AAAA', adminPassword: 'admin' } },
    { method: 'DELETE', route: '/devices/AAAA' },
    {
        method: 'GET',
        route: '/tunnel/v1/control',
        headers: { connection: 'upgrade', upgrade: 'websocket', 'x-device-greeting': '{}' },
    },
    { method: 'GET', route: '/tunnel/v1/data', headers: { connection: 'upgrade', upgrade: 'websocket' } },
    { method: 'GET', route: '{device}/status' },
    { method: 'GET', route: '{device}/files', query: { path: '/', sort: 'size', order: 'desc', limit: '2' } },
    { method: 'GET', route: '{device}/files', query: { path: '/', q: 'note', type: 'document' } },
    { method: 'GET', route: '{device}/files/content', query: { path: '/folder/note.txt' }, headers: CONDITIONS },
    { method: 'GET', route: '{device}/thumbnail', query: { path: '/photo.jpg', size: 'grid' } },
    { method: 'GET', route: '{device}/preview', query: { path: '/folder/note.txt' } },
    { method: 'GET', route: '{device}/photos', query: { order: 'oldest', from: '2024-01-12', skip: '0' } },
    { method: 'GET', route: '{device}/photos/days' },
    { method: 'GET', route: '{device}/media', query: { view: 'tracks', artist: 'A', album: 'B' } },
    {
        method: 'GET',
        route: '{device}/playback',
        query: { path: '/tune.wav', quality: 'low', accept: 'wav', startSec: '1' },
    },
    { method: 'GET', route: '{ticket}/original/song.mp3', headers: CONDITIONS },
    { method: 'GET', route: '{ticket}/sound/song.mp3', headers: CONDITIONS },
    { method: 'GET', route: '{conversion}/index.m3u8' },
    { method: 'GET', route: '{conversion}/0.ts' },
    { method: 'GET', route: '{conversion}/status' },
    { method: 'DELETE', route: '{conversion}/index.m3u8' },
    {
        method: 'POST',
        route: '{device}/upload/check',
        json: { targetFolder: '/', files: [{ name: 'a', size: 7, sha256: SHA256 }] },
    },
    {
        method: 'POST',
        route: '{device}/upload',
        form: { targetFolder: '/up', name: 'a.jpg', takenAt: '2024-01-12T10:00:00' },
    },
    { method: 'POST', route: '{device}/uploads', headers: TUS.creation },
    { method: 'HEAD', route: '{upload}', headers: TUS_VERSION },
    { method: 'PATCH', route: '{upload}', headers: TUS.piece, body: '' },
    { method: 'DELETE', route: '{upload}', headers: TUS_VERSION },
    { method: 'POST', route: '{device}/folders', query: { path: '/new' } },
    { method: 'PATCH', route: '{device}/files', query: { path: '/photo.jpg' }, json: { name: 'photo.jpg' } },
    { method: 'DELETE', route: '{device}/files', query: { path: '/folder' } },
];

const base64 = (value: unknown) => Buffer.from(JSON.stringify(value)).toString('base64url');

const oddText = fc.oneof(
    fc.constantFrom('', ' ', '0', '-1', '1.5', '1e309', '9'.repeat(30), 'NaN', 'null', '__proto__', 'constructor'),
    fc.constantFrom(
        "'",
        '"',
        '" OR *',
        '%',
        '$1',
        '\\',
        'a\0b',
        'a\r\nb',
        'é'.repeat(300),
        '0000-00-00',
        '9999-12-31T23:59:59-23:59',
    ),
    fc.constantFrom(
        '/',
        '//',
        '/.',
        '/..',
        '/folder',
        '/folder/note.txt/below',
        '/.nas-file-access',
        `/${'x'.repeat(300)}`,
    ),
    fc.constantFrom(...Object.keys(FILES).map((name) => `/${name}`)),
    fc.string({ unit: 'binary' }),
    fc.string().map((name) => `/${name}`),
    fc.jsonValue().map(base64),
);
const oddHeader = fc.oneof(
    oddText.map((text) => text.replace(/[^ -~\xa0-\xff]/g, '?')),
    fc.constantFrom('bytes=9-1', 'bytes=-0', 'bytes=0-0,2-3', `bytes=${'9'.repeat(30)}-`, '*', 'W/"', 'gzip', 'br'),
    fc.constantFrom('application/json; charset=utf-99', 'multipart/form-data', 'application/x-www-form-urlencoded'),
    fc
        .tuple(oddText, oddText)
        .map((texts) => texts.map((text) => Buffer.from(text).toString('base64')))
        .map(([folder, name]) => `targetFolder ${folder},name ${name}`),
);
const oddJson = fc.oneof(oddText, fc.constant('\ud800'), fc.jsonValue());
const oddUrlPart = fc.oneof(
    oddText.map(encodeURIComponent),
    fc.constantFrom('%', '%zz', '%ff', '%ed%a0%80', '#', '..', 'a&path=b&limit=1'),
);

function mostly<Value>(usual: fc.Arbitrary<Value>, odd: fc.Arbitrary<Value>): fc.Arbitrary<Value> {
    return fc.oneof({ arbitrary: usual, weight: 5 }, odd);
}

/** Replaces, drops or adds up to two fields. */
function withDamage<Value>(fields: Record<string, Value> = {}, odd: fc.Arbitrary<Value>, strays: string[]) {
    const name = mostly(fc.constantFrom(...Object.keys(fields), strays[0]), fc.constantFrom(...strays));
    return fc.array(fc.tuple(name, fc.option(odd, { nil: undefined })), { maxLength: 2 }).map((changes) => {
        const entries = Object.entries({ ...fields, ...Object.fromEntries(changes) });
        return entries.filter((entry): entry is [string, Value] => entry[1] !== undefined);
    });
}

function bodiesOf({ json, form, body }: WellFormed): { type?: string; bodies: fc.Arbitrary<string | undefined> } {
    if (json) {
        const bodies = withDamage(json, oddJson, ['__proto__']).map((fields) =>
            JSON.stringify(Object.fromEntries(fields)),
        );
        return { type: 'application/json', bodies };
    }
    if (!form) return { bodies: fc.constant(body) };

    const part = ([name, value]: string[]) =>
        `--edge\r\nContent-Disposition: form-data; name="${name}"\r\n\r\n${value}\r\n`;
    const bodies = withDamage(form, oddText, ['sha256', 'file']).map(
        (fields) => `${[...fields, ['file"; filename="a.jpg', 'bytes']].map(part).join('')}--edge--\r\n`,
    );
    return { type: 'multipart/form-data; boundary=edge', bodies };
}

export function damaged(request: WellFormed) {
    const { type, bodies } = bodiesOf(request);
    const route = mostly(
        fc.constant(request.route),
        fc.tuple(fc.constantFrom('', '/'), oddUrlPart).map((tail) => request.route + tail.join('')),
    );
    const query = withDamage(request.query, oddUrlPart, ['cursor', 'path', 'q', 'limit']);
    const strayHeaders = [
        'idempotency-key',
        'content-type',
        'content-encoding',
        'range',
        'if-range',
        'if-match',
        'prefer',
        'upload-defer-length',
        'upload-concat',
        'authorization',
    ];
    return fc.record({
        method: mostly(fc.constant(request.method), fc.constantFrom('GET', 'HEAD', 'POST', 'PUT', 'OPTIONS')),
        path: fc
            .tuple(route, query)
            .map(([path, pairs]) => (pairs.length ? `${path}?${pairs.map((pair) => pair.join('=')).join('&')}` : path)),
        headers: withDamage({ ...request.headers, ...(type && { 'content-type': type }) }, oddHeader, strayHeaders).map(
            (pairs) => Object.fromEntries(pairs),
        ),
        body: mostly(
            bodies,
            fc.oneof(
                fc.json(),
                fc.tuple(bodies, fc.nat(300)).map(([body, length]) => body?.slice(0, length)),
            ),
        ),
    });
}
