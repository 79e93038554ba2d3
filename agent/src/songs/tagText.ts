import { isUtf8 } from 'node:buffer';
import { LIMITS } from '@nfa/common';

/** Many programs write UTF-8 into tags that are Latin-1 by their standard, which then read as "BjÃ¶rk". */
function mendEncoding(tag: string): string {
    const bytes = Buffer.from(tag, 'latin1');
    return bytes.toString('latin1') === tag && isUtf8(bytes) ? bytes.toString() : tag;
}

export function tagText(tag = ''): string | undefined {
    const text = mendEncoding(tag).slice(0, LIMITS.nameBytes).toWellFormed();
    return text.replace(/\p{Cc}/gu, ' ').trim() || undefined;
}
