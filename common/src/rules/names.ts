import { z } from 'zod';
import { LIMITS } from '../limits.ts';
import { utf8Length } from './text.ts';

const RESERVED_CHARACTERS = /[/\\:*?"<>|]/gu;
const UNPRINTABLE_CHARACTERS = /[\p{Cc}\p{Cs}]/gu;

/** Only for names that the user makes: one that is already on the disk is never checked against it. */
export const newNameSchema = z
    .string('Enter a name')
    .refine((name) => name.trim() !== '', 'Enter a name')
    .refine((name) => name.search(RESERVED_CHARACTERS) < 0, 'A name cannot contain / \\ : * ? " < > |')
    .refine((name) => name.search(UNPRINTABLE_CHARACTERS) < 0, 'A name cannot contain control characters')
    .refine((name) => name !== '.' && name !== '..', 'A name cannot be "." or ".."')
    .refine(
        (name) => utf8Length(name) <= LIMITS.nameBytes,
        `A name can have ${LIMITS.nameBytes} characters at most, and fewer with accents or other scripts`,
    );

/** Splits before the last dot. A leading dot starts a name, not an extension. */
export function splitExtension(name: string): { stem: string; extension: string } {
    const extension = /(?!^)\.[^.\s]{1,16}$/.exec(name)?.[0] ?? '';
    return { stem: name.slice(0, name.length - extension.length), extension };
}

/** `a.jpg`, then `a_1.jpg`, `a_2.jpg`… The stem is shortened where the result would be too long. */
export function withClashSuffix(name: string, clashes: number): string {
    const { stem, extension } = splitExtension(name);
    const ending = (clashes > 0 ? `_${clashes}` : '') + extension;
    const letters = [...stem].slice(0, LIMITS.nameBytes);
    while (utf8Length(letters.join('') + ending) > LIMITS.nameBytes) letters.pop();
    return letters.join('') + ending;
}

/** The nearest allowed name, so that a photo is never left behind for what the phone called it. */
export function toAllowedName(name: string): string {
    const cleaned = withClashSuffix(name.replace(RESERVED_CHARACTERS, '_').replace(UNPRINTABLE_CHARACTERS, '_'), 0);
    return newNameSchema.safeParse(cleaned).success ? cleaned : 'Untitled';
}
