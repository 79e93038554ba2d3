import { extname } from 'node:path';

/** The `NAME.worker` file beside a module: TypeScript in a checkout, JavaScript in the built package. */
export function workerUrl(name: string, besideModuleUrl: string): URL {
    return new URL(`${name}.worker${extname(besideModuleUrl)}`, besideModuleUrl);
}
