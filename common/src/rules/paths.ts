import { z } from 'zod';
import { LIMITS } from '../limits.ts';
import { utf8Length } from './text.ts';

export const ROOT_PATH = '/';

export function pathSegments(path: string): string[] {
    return path.split('/').filter((segment) => segment !== '' && segment !== '.');
}

/** An absolute path from the share's root, parsed to its one spelling: `/a//b/./` becomes `/a/b`. */
export const sharePathSchema = z
    .string('Give one path')
    .startsWith('/', 'A path must start with /')
    .refine((path) => utf8Length(path) <= LIMITS.pathBytes, `A path can have ${LIMITS.pathBytes} bytes at most`)
    .refine((path) => !path.includes('\0'), 'A path cannot contain a null character')
    .refine((path) => !path.split(/[/\\]/).includes('..'), 'A path cannot contain ".."')
    .refine(
        (path) => pathSegments(path).length <= LIMITS.pathDepth,
        `A path can be ${LIMITS.pathDepth} folders deep at most`,
    )
    .transform((path) => ROOT_PATH + pathSegments(path).join('/'));

export function joinPath(folder: string, name: string): string {
    return folder === ROOT_PATH ? ROOT_PATH + name : `${folder}/${name}`;
}

export function parentPath(path: string): string {
    return path.slice(0, path.lastIndexOf('/')) || ROOT_PATH;
}

export function baseName(path: string): string {
    return path.slice(path.lastIndexOf('/') + 1);
}

/** Whether `path` is `folder` itself or lies at any depth below it. */
export function isWithin(folder: string, path: string): boolean {
    return path === folder || path.startsWith(joinPath(folder, ''));
}
