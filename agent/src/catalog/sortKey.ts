import { foldText, type FileSort } from '@nfa/common';

/** What orders the folders among themselves, and then the files. */
export const SORT_COLUMNS: Record<FileSort, string[]> = {
    name: ['sortKey'],
    modified: ['modifiedMs', 'sortKey'],
    size: ['size', 'sortKey'],
};

const NUMBER = /0*(\d+)/g;

/** Text in a form whose plain order is natural order: no case, no accents, and 2 before 10. */
function naturalKey(text: string): string {
    const folded = foldText(text);
    let key = '';
    let copied = 0;
    // Not `replace` with a callback, which is slow enough to hold up a huge folder.
    for (let match = NUMBER.exec(folded); match; match = NUMBER.exec(folded)) {
        const digits = match[1] ?? '';
        // A number is led by its length, so that a longer one sorts later.
        key += `${folded.slice(copied, match.index)}0${String.fromCharCode(48 + digits.length)}${digits}`;
        copied = NUMBER.lastIndex;
    }
    return key + folded.slice(copied);
}

/**
 * Orders the names of a folder, and is never the same for two. JavaScript compares UTF-16 units and SQLite UTF-8
 * bytes; the two agree below U+D800, so each unit from there on is spelled as two lower ones.
 */
export function sortKeyOf(name: string): string {
    return `${naturalKey(name)}\x01${name}`.replace(
        /[\ud7ff-\uffff]/g,
        (unit) => `\ud7ff${String.fromCharCode(unit.charCodeAt(0) - 0xd000)}`,
    );
}

/** Orders artists and albums, and is the same for names that differ only in case, accents or spacing. */
export function groupKeyOf(name: string): string {
    return sortKeyOf(foldText(name).trim().replace(/\s+/g, ' '));
}
