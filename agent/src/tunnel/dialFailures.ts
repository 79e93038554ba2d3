import { systemCodeOf } from '@nfa/common/server/systemErrors';

const CHECK_ADDRESS = 'check the --gateway address';

export const REPLACED = 'an agent with a copy of this identity.json has taken its place; give each device its own';

export function explainDialError(error: Error): string {
    const code = systemCodeOf(error) ?? '';
    if (code === 'ECONNREFUSED') return `nothing is listening there; start the gateway, or ${CHECK_ADDRESS}`;
    if (code === 'ENOTFOUND' || code === 'EAI_AGAIN') return `its name was not found; ${CHECK_ADDRESS}`;
    if (code === 'EPROTO' || code.startsWith('ERR_SSL')) return `it does not speak TLS; ${CHECK_ADDRESS}`;
    if (/CERT|SIGNATURE/.test(code)) return `its certificate is not trusted (${code})`;
    return code || error.message;
}

export function explainDialStatus(status = 0): string {
    if (status === 429) return 'it takes no more devices for now';
    if (status >= 500) return `its proxy answered ${status}, so the gateway may be down`;
    return `it answered ${status}; ${CHECK_ADDRESS}, and that its proxy passes WebSockets`;
}
