export function utf8Length(text: string): number {
    return new TextEncoder().encode(text).length;
}

// Unicode gives these letters no decomposition, yet people type them without their stroke.
const PLAIN_LETTERS: Record<string, string> = { ø: 'o', ł: 'l', đ: 'd', ı: 'i', ß: 'ss', æ: 'ae', œ: 'oe', ς: 'σ' };

/** The form in which names are searched: no case, no accents, one Unicode spelling. */
export function foldText(text: string): string {
    if (/^[ -~]*$/.test(text)) return text.toLowerCase();
    return text
        .normalize('NFKD')
        .toLowerCase()
        .replace(/[\u0300-\u036f]/g, '')
        .replace(/[øłđıßæœς]/g, (letter) => PLAIN_LETTERS[letter] ?? letter)
        .normalize('NFC');
}
