import { keyValue } from './keyValue';
import type { Secrets } from './secrets';

// A browser has no keychain. Its storage is private to the gateway's origin, where no stored file can run.
export const secrets: Secrets = {
    read: (key) => keyValue.read(`secret/${key}`),
    write: (key, value) => keyValue.write([[`secret/${key}`, value]]),
    remove: (key) => keyValue.remove([`secret/${key}`]),
};
