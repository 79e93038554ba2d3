import type { HandOff } from './handOff';
import { localFiles } from './localFiles';

/** A browser hands a file to other apps by downloading it. */
export async function handOff({ path, name }: HandOff): Promise<void> {
    Object.assign(document.createElement('a'), { href: await localFiles.uriOf(path), download: name }).click();
}
