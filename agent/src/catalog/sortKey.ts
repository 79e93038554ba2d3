import { foldText, type FileSort } from '@nfa/common';

/** What orders the folders among themselves, and then the files. */
export const SORT_COLUMNS: Record<FileSort, string[]> = {
    name: ['sortKey'],
    modified: ['modifiedMs', 'sortKey'],
    size: ['size', 'sortKey'],
};

/** Text in a form whose plain order is natural order: no case, no accents, and 2 before 10. */
function naturalKey(text: string): string {
    // A number is led by its length, so that a longer one sorts later.
    return foldText(text).replace(
        /0*(\d+)/g,
        (_, digits: string) => `0${String.fromCharCode(48 + digits.length)}${digits}`,
    );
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
