import { baseName } from '@nfa/common';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { localFiles, type LocalPath } from './localFiles';

export interface HandOff {
    path: LocalPath;
    name: string;
    mimeType: string;
}

const NAMED_COPIES = 'cache/handOff';

/** Offers a local file to other apps. They see the name on the disk, so a cached file goes as a named copy. */
export async function handOff({ path, name, mimeType }: HandOff): Promise<void> {
    const named: LocalPath = baseName(path) === name ? path : `${NAMED_COPIES}/${name}`;
    if (named !== path) {
        // The other app may still be reading when the sheet closes, so a copy stays until the next one.
        await localFiles.remove(NAMED_COPIES);
        await localFiles.copyIn(await localFiles.uriOf(path), named);
    }
    // Given a type, iOS adds its own spelling of the extension: `a.jpg.jpeg`.
    await shareAsync(await localFiles.uriOf(named), {
        mimeType: Platform.select({ android: mimeType }),
        dialogTitle: name,
    });
}
