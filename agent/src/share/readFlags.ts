import { constants } from 'node:fs';

/** Whatever has taken a file's place since it was located, a link is not followed and a pipe is not waited for. */
export const READ_FLAGS = constants.O_RDONLY | constants.O_NOFOLLOW | constants.O_NONBLOCK;
