/** Windows writes text as UTF-16 with a byte order mark, or in its own code page. */
export function decodeText(bytes: Uint8Array): string {
    const [first, second] = bytes;
    if (first === 0xff && second === 0xfe) return new TextDecoder('utf-16le').decode(bytes);
    if (first === 0xfe && second === 0xff) return new TextDecoder('utf-16be').decode(bytes);
    const text = new TextDecoder().decode(bytes);
    // One damaged spot must not garble the rest, so a single sound UTF-8 letter decides for UTF-8.
    const isUtf8 = !text.includes('\ufffd') || /[\u0080-\ufffc]/.test(text);
    return isUtf8 ? text : new TextDecoder('windows-1252').decode(bytes);
}
