import { homedir, hostname } from 'node:os';
import { join } from 'node:path';
import { VERSION } from '@nfa/common/server/version';
import { Option } from 'commander';

/** `--data-dir` falls back to `NFA_DATA_DIR`, and so on. */
function option(flags: string, description: string): Option {
    const made = new Option(flags, description);
    return made.env(`NFA_${made.name().replaceAll('-', '_').toUpperCase()}`);
}

export const DATA_DIR_OPTION = option('--data-dir <dir>', 'where records, secrets and caches are kept').default(
    join(homedir(), '.local', 'share', 'nas-file-access'),
);

export const GATEWAY_URL_OPTION = option('--gateway <url>', "the gateway's address, such as https://files.example.org");

export const GATEWAY_OPTIONS = [
    option('--port <number>', 'the port to listen on; 0 takes a free one').default('8420', '8420'),
    option('--host <address>', 'the address to listen on').default('127.0.0.1'),
    option('--tls-cert <file>', 'the certificate chain (PEM), read again when it is renewed'),
    option('--tls-key <file>', "the certificate's private key (PEM)"),
    option('--trust-proxy [proxies]', "take callers' addresses from one proxy in front, or from this many, or these"),
    option('--no-register', 'take no new accounts'),
];

export const AGENT_OPTIONS = [
    option('--share <dir>', 'the folder to share'),
    option('--name <text>', "the device's name in the app").default(hostname()),
    option('--admin-password <text>', 'links accounts; generated if not given. A new one unlinks every account'),
    option('--model <text>', 'for device makers').default(`${process.platform}-${process.arch}`),
    option('--firmware <version>', 'for device makers').default(VERSION),
];
