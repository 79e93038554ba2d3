import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

/** Writes a self-signed certificate under the names that certbot uses, over any that is there. */
export function makeCertificate(folder: string, altNames = 'IP:127.0.0.1') {
    mkdirSync(folder, { recursive: true });
    const cert = join(folder, 'fullchain.pem');
    const key = join(folder, 'privkey.pem');
    const request = 'req -x509 -newkey ec -pkeyopt ec_paramgen_curve:P-256 -nodes -days 2 -subj /CN=test'.split(' ');
    execFileSync('openssl', [...request, '-addext', `subjectAltName=${altNames}`, '-keyout', key, '-out', cert], {
        stdio: 'pipe',
    });
    return { cert, key, ca: readFileSync(cert), flags: ['--tls-cert', cert, '--tls-key', key] };
}
