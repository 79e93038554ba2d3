import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import ReactNativeBlobUtil from 'react-native-blob-util';
import { plainPathOf } from './native/plainPath';

/** Relative, since iOS moves the app's folder at each update. The system may empty `cache/`, but never `kept/`. */
export type LocalPath = `${'kept' | 'cache'}/${string}`;

export interface LocalFile {
    name: string;
    size: number;
    writtenAt: number;
}

/** The app's own file area. Whatever writes makes missing folders and replaces what was there. */
export interface LocalFiles {
    uriOf(path: LocalPath): Promise<string>;
    /** Null where there is no such file. */
    sizeOf(path: LocalPath): Promise<number | null>;
    list(folder: LocalPath): Promise<LocalFile[]>;
    readBytes(path: LocalPath): Promise<Uint8Array>;
    copyIn(uri: string, to: LocalPath): Promise<void>;
    move(from: LocalPath, to: LocalPath): Promise<void>;
    /** Uses each piece up as it goes, so that the whole never takes twice its size. */
    join(pieces: LocalPath[], to: LocalPath): Promise<void>;
    /** A file or a whole folder; a missing one is no error. */
    remove(path: LocalPath): Promise<void>;
    freeBytes(): Promise<number>;
}

const FILES_LISTED_BETWEEN_FRAMES = 200;

/** Not `Paths.join`, which leaves `[`, `]` and `^` as they are: Android refuses such an address. */
export function uriAt(path: LocalPath): string {
    const [area, ...names] = path.split('/');
    return (area === 'kept' ? Paths.document : Paths.cache).uri + names.map(encodeURIComponent).join('/');
}

/** These files are private, and their records stay behind, so a restored copy could be neither seen nor deleted. */
function keepOutOfIcloud(): void {
    // The next write asks again.
    ReactNativeBlobUtil.ios.excludeFromBackupKey(plainPathOf(Paths.document.uri)).catch(() => undefined);
}

export function writableFileAt(path: LocalPath): File {
    if (Platform.OS === 'ios' && path.startsWith('kept/')) keepOutOfIcloud();
    const file = new File(uriAt(path));
    file.parentDirectory.create({ intermediates: true, idempotent: true });
    return file;
}

/** Turns a throw of the library's synchronous calls into a rejection. */
function promised<Result>(call: () => Result): Promise<Result> {
    return Promise.resolve().then(call);
}

export const localFiles: LocalFiles = {
    uriOf: (path) => promised(() => uriAt(path)),

    sizeOf: (path) =>
        promised(() => {
            const file = new File(uriAt(path));
            return file.exists ? file.size : null;
        }),

    async list(folder) {
        const directory = new Directory(uriAt(folder));
        const files: LocalFile[] = [];
        for (const file of directory.exists ? directory.list() : []) {
            if (file instanceof File)
                files.push({ name: file.name, size: file.size, writtenAt: file.lastModified ?? 0 });
            if (files.length % FILES_LISTED_BETWEEN_FRAMES === 0) await new Promise((resume) => setTimeout(resume));
        }
        return files;
    },

    readBytes: (path) => new File(uriAt(path)).bytes(),
    copyIn: (uri, to) => new File(uri).copy(writableFileAt(to), { overwrite: true }),
    move: (from, to) => new File(uriAt(from)).move(writableFileAt(to), { overwrite: true }),

    async join(pieces, to) {
        const whole = writableFileAt(to);
        whole.create({ overwrite: true });
        for (const piece of pieces.map((path) => new File(uriAt(path)))) {
            await ReactNativeBlobUtil.fs.appendFile(plainPathOf(whole.uri), plainPathOf(piece.uri), 'uri');
            piece.delete();
        }
    },

    remove: (path) =>
        promised(() => {
            const uri = uriAt(path);
            const { exists, isDirectory } = Paths.info(uri);
            if (exists) (isDirectory ? new Directory(uri) : new File(uri)).delete();
        }),

    freeBytes: () => promised(() => Paths.availableDiskSpace),
};
