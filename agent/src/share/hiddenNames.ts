import { ApiError, pathSegments } from '@nfa/common';

/** The agent's own hidden folder in the share, for its marker and staged uploads. It is never listed or served. */
export const OWN_FOLDER = '.nas-file-access';

const HIDDEN_NAMES = new Set(
    [
        OWN_FOLDER,
        // Storage devices and their file systems
        ...['@eaDir', '@tmp', '@sharebin', '#recycle', '#snapshot', '@Recycle', '@Recently-Snapshot', '.recycle'],
        ...['.snapshot', '.snapshots', '.streams', '.wdmc', '.zfs', 'lost+found'],
        // macOS and its file servers
        ...['.DS_Store', '.AppleDB', '.AppleDesktop', '.AppleDouble', '.apdisk', '.DocumentRevisions-V100', 'Icon\r'],
        ...['.fseventsd', '.Spotlight-V100', '.TemporaryItems', '.Trash', '.Trashes', 'Network Trash Folder'],
        // Windows
        ...['Thumbs.db', 'ehthumbs.db', 'desktop.ini', '$RECYCLE.BIN', 'System Volume Information'],
        // Desktops and sync programs
        ...['.thumbnails', '.stfolder', '.stversions'],
    ].map((name) => name.toLowerCase()),
);

const HIDDEN_PATTERN = /^\.(?:_|@|trash-\d+$|fuse_hidden|nfs[\da-f]{16})/i;

/** Whether this is litter that systems leave on a disk, or the agent's own. Other names with a leading dot are shown. */
export function isHiddenName(name: string): boolean {
    return HIDDEN_NAMES.has(name.toLowerCase()) || HIDDEN_PATTERN.test(name);
}

/** Refuses a new name or path under which the user would never see the file again. */
export function assertNotHidden(nameOrPath: string): void {
    const hidden = pathSegments(nameOrPath).find(isHiddenName);
    if (hidden === undefined) return;
    const message = `The name "${hidden}" is kept for system files, which are never shown. Choose another name.`;
    throw new ApiError('invalid', message, { fields: { name: message }, reason: 'hidden_name' });
}
