import { readdir } from 'node:fs/promises';
import { join, relative } from 'node:path';
import type { UploadCheckResult } from '@nfa/common';
import { sha256 } from './hashes.ts';
import type { Stack } from './stack.ts';

type Fields = Record<string, string>;
type Bytes = string | Buffer;

const OWN_FOLDER = '.nas-file-access';

async function filesUnder(folder: string): Promise<string[]> {
    const entries = await readdir(folder, { recursive: true, withFileTypes: true }).catch(() => []);
    const files = entries.filter((entry) => entry.isFile());
    return files.map(({ parentPath, name }) => relative(folder, join(parentPath, name))).sort();
}

/** Every file that is really on the disk, less the agent's own. */
export async function storedFiles(folder: string): Promise<string[]> {
    return (await filesUnder(folder)).filter((path) => !path.includes(OWN_FOLDER));
}

export async function stagedFiles(share: string): Promise<string[]> {
    const paths = (await filesUnder(share)).map((path) => join(share, path));
    return paths.filter((path) => path.includes(`${OWN_FOLDER}/uploads`));
}

/** The upload routes, spoken as an outside program would. */
export function uploadClient({ request }: Pick<Stack, 'request'>) {
    const tus = (method: string, route: string, headers: Fields = {}, body?: Buffer) =>
        request(route, { method, headers: { 'Tus-Resumable': '1.0.0', ...headers }, body });

    return {
        multipart(bytes: Bytes, fields: Fields, filename = 'unnamed.bin') {
            const body = new FormData();
            for (const [key, value] of Object.entries(fields)) body.append(key, value);
            body.append('file', new Blob([bytes]), filename);
            return request('/upload', { method: 'POST', body });
        },

        async check(targetFolder: string, byName: Record<string, Bytes>) {
            const files = Object.entries(byName).map(([name, bytes]) => ({
                name,
                size: Buffer.byteLength(bytes),
                sha256: sha256(bytes),
            }));
            const response = await request('/upload/check', { method: 'POST', json: { targetFolder, files } });
            return (await response.json()) as UploadCheckResult;
        },

        async create(size: number, fields: Fields, headers?: Fields) {
            const pairs = Object.entries(fields).map(
                ([key, value]) => `${key} ${Buffer.from(value).toString('base64')}`,
            );
            const response = await tus('POST', '/uploads', {
                'Upload-Length': String(size),
                'Upload-Metadata': pairs.join(','),
                ...headers,
            });
            const route = response.headers.get('Location')?.replace(/^\/devices\/[^/]+/, '') ?? '';
            return { response, route, offset: Number(response.headers.get('Upload-Offset')) };
        },

        patch: (route: string, offset: number, bytes?: Buffer, headers?: Fields) =>
            tus('PATCH', route, { ...patchHeaders(offset), ...headers }, bytes),
        offset: async (route: string) => Number((await tus('HEAD', route)).headers.get('Upload-Offset') ?? NaN),
        terminate: (route: string) => tus('DELETE', route),
    };
}

export function patchHeaders(offset: number): Fields {
    return {
        'Tus-Resumable': '1.0.0',
        'Content-Type': 'application/offset+octet-stream',
        'Upload-Offset': String(offset),
    };
}
