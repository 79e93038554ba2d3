import { constants } from 'node:fs';

const { O_APPEND, O_CREAT, O_NOFOLLOW, O_NONBLOCK, O_RDONLY, O_TRUNC, O_WRONLY } = constants;

/** Others write to the share too. Whatever they put in a file's place, no link is followed and no pipe waited for. */
const WARY = O_NOFOLLOW | O_NONBLOCK;

export const READ_FLAGS = WARY | O_RDONLY;
export const WRITE_FLAGS = WARY | O_WRONLY | O_CREAT | O_TRUNC;
export const APPEND_FLAGS = WARY | O_WRONLY | O_CREAT | O_APPEND;
