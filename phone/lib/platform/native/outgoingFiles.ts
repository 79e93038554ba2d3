import { Directory, File, Paths } from 'expo-file-system';
import { randomId } from '../randomId';

let isSwept = false;

/** A place for a temporary copy on its way to the device. Those that a killed app left behind go first. */
export function newOutgoingFile(): File {
    const folder = new Directory(Paths.cache, 'outgoing');
    if (!isSwept && folder.exists) folder.delete();
    isSwept = true;
    folder.create({ intermediates: true, idempotent: true });
    return new File(folder, randomId());
}

export function discardFile(file: File): void {
    if (file.exists) file.delete();
}
