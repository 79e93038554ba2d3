import type { LocalPath } from '../localFiles';

/** The browser's private file storage, which stands for the app's file area on the web. */
export async function folderAt(names: string[], create = false): Promise<FileSystemDirectoryHandle> {
    let folder = await navigator.storage.getDirectory();
    for (const name of names) folder = await folder.getDirectoryHandle(name, { create });
    return folder;
}

export async function placeOf(
    path: LocalPath,
    create = false,
): Promise<{ folder: FileSystemDirectoryHandle; name: string }> {
    const names = path.split('/');
    return { name: names.pop() ?? '', folder: await folderAt(names, create) };
}

export async function fileAt(path: LocalPath): Promise<File> {
    const { folder, name } = await placeOf(path);
    return (await folder.getFileHandle(name)).getFile();
}

export async function writableAt(path: LocalPath): Promise<FileSystemWritableFileStream> {
    // Unless asked, a browser may clear a site's storage when its disk runs low.
    if (path.startsWith('kept/')) void navigator.storage.persist();
    const { folder, name } = await placeOf(path, true);
    return (await folder.getFileHandle(name, { create: true })).createWritable();
}
