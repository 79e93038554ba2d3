import { X509Certificate, createPrivateKey } from 'node:crypto';
import { readFileSync, unwatchFile, watchFile } from 'node:fs';
import type { Server } from 'node:https';
import { createSecureContext } from 'node:tls';
import { messageOf } from '@nfa/common/server/log';
import { StartupError } from '@nfa/common/server/systemErrors';
import { log } from '../log.ts';

export interface CertificateFiles {
    cert: string;
    key: string;
}

const RENEWAL_CHECK_MS = 2_000;

export function readCertificate(files: CertificateFiles): { cert: Buffer; key: Buffer } {
    try {
        const pair = { cert: readFileSync(files.cert), key: readFileSync(files.key) };
        createSecureContext(pair);
        const certificate = new X509Certificate(pair.cert);
        if (!certificate.checkPrivateKey(createPrivateKey(pair.key))) throw new Error('they do not belong together');
        // Not a reason to stay down: the renewed one is taken up as soon as it is there.
        if (certificate.validToDate < new Date()) log.warn(`The certificate ${files.cert} has expired. Renew it.`);
        return pair;
    } catch (error) {
        const reason = (error as { reason?: string }).reason ?? messageOf(error);
        throw new StartupError(
            `The certificate ${files.cert} and key ${files.key} must be a matching pair of PEM files (${reason}).`,
        );
    }
}

/** Polls, because renewal tools replace the links that lead to these files, which a watch would not see. */
export function followRenewals(server: Server, files: CertificateFiles): void {
    function reload(): void {
        try {
            server.setSecureContext(readCertificate(files));
            log.info('Loaded the renewed certificate');
        } catch (error) {
            log.warn('Keeping the present certificate', error);
        }
    }
    for (const file of [files.cert, files.key]) {
        watchFile(file, { interval: RENEWAL_CHECK_MS, persistent: false }, reload);
        server.once('close', () => unwatchFile(file, reload));
    }
}
