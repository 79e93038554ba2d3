import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import {
    assertCompatibleModel,
    compareFirmware,
    deviceIdSchema,
    parseInput,
    registerSchema,
    retryDelayMs,
    secureGatewayOriginSchema,
    supportsMediaLibrary,
    takenAtSchema,
    usagePercent,
} from '../src/index.ts';

test('an e-mail address loses its case and surrounding spaces, and a password keeps both', () => {
    expect(parseInput(registerSchema, { email: ' Owner@Example.ORG ', password: ' Secret 1 ' })).toEqual({
        email: 'owner@example.org',
        password: ' Secret 1 ',
    });
});

test.each([
    ['abcdef1', '8 to 64'],
    [`${'a'.repeat(64)}1`, '8 to 64'],
    ['abcdefgh', 'one digit'],
    ['12345678', 'one letter'],
])('the password %s is refused with its cause', (password, cause) => {
    expect(() => parseInput(registerSchema, { email: 'owner@example.org', password })).toThrow(cause);
});

test('a refusal names each field at fault', () => {
    expect(() => parseInput(registerSchema, { email: 'owner' })).toThrow(
        expect.objectContaining({
            status: 400,
            details: { fields: { email: 'Enter a valid e-mail address', password: 'Enter the password' } },
        }),
    );
});

test('a device id reads the same whatever its case, spaces or hyphens', () => {
    expect([' ab12 cd34 ', 'AB12CD34', 'a-b12–cd34'].map((id) => deviceIdSchema.parse(id))).toEqual(
        Array(3).fill('AB12-CD34'),
    );
});

test('firmware is ordered numerically by part', async () => {
    expect(compareFirmware('1.10', '1.9')).toBe(1);
    expect(compareFirmware('1.2', '1.2.0')).toBe(0);
    const parts = fc.array(fc.nat(200), { maxLength: 3 });
    await fc.assert(
        fc.asyncProperty(parts, fc.nat(200), parts, parts, (same, part, lowerRest, higherRest) => {
            const lower = [...same, part, ...lowerRest].join('.');
            const higher = [...same, part + 1, ...higherRest].join('.');
            expect([compareFirmware(lower, higher), compareFirmware(higher, lower)]).toEqual([-1, 1]);
        }),
    );
});

test('the media library needs a listed model and its minimum firmware', () => {
    expect(supportsMediaLibrary('linux-x64', '0.1.0')).toBe(true);
    expect(supportsMediaLibrary('linux-x64', '0.0.99')).toBe(false);
    expect(supportsMediaLibrary('linux-mips', '9.0')).toBe(false);
    expect(() => assertCompatibleModel('constructor')).toThrow('VLC');
});

test('usage is rounded to one decimal', () => {
    expect([usagePercent(950e9, 1000e9), usagePercent(2, 3), usagePercent(0, 0)]).toEqual([95, 66.7, 0]);
});

test('there are three retries, after 2, 8 and 30 seconds', () => {
    expect([1, 2, 3, 4].map(retryDelayMs)).toEqual([2000, 8000, 30000, null]);
});

test.each([
    [' Files.Example.org/ ', 'https://files.example.org'],
    ['http://127.0.0.1:8420', 'http://127.0.0.1:8420'],
    ['http://[::1]:8420', 'http://[::1]:8420'],
    ['http://files.example.org', undefined],
    ['http://localhost.example.org', undefined],
    ['http://localhost@example.org', undefined],
    ['ftp://files.example.org', undefined],
])('the server address %j reads as %s', (typed, origin) => {
    expect(secureGatewayOriginSchema.safeParse(typed).data).toBe(origin);
});

test.each([
    ['2024:01:12 19:01:14-0800', '2024-01-12T19:01:14-08:00'],
    ['2024-01-12 19:01:14', '2024-01-12T19:01:14'],
    ['2024-02-30T10:00:00', undefined],
    ['01/02/2024', undefined],
])('the capture time %j reads as %s', (given, takenAt) => {
    expect(takenAtSchema.safeParse(given).data).toBe(takenAt);
});
