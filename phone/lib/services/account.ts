import { accountSchema, gatewayOriginSchema, secureGatewayOriginSchema, type Credentials } from '@nfa/common';
import { gatewayAddress } from '@/lib/platform/gatewayAddress';
import { askGateway } from './api/askGateway';
import { authHeaders, send, type Call } from './api/client';
import { Failure } from './api/failure';
import { beginSession, endSession, sessionStore } from './session';

/** A development build may use plain HTTP on the home network. The web app has no choice of server. */
export const serverSchema = __DEV__ || !gatewayAddress.isChangeable ? gatewayOriginSchema : secureGatewayOriginSchema;

export interface Applicant extends Credentials {
    server: string;
}

/** E-mail addresses whose registration got no answer, and so may have gone through. */
const perhapsRegistered = new Set<string>();

async function enter(
    route: string,
    { server, email, password }: Applicant,
    signal: AbortSignal,
    onSilence?: () => void,
): Promise<void> {
    const call: Call = { gatewayUrl: server, route, method: 'POST', data: { email, password }, signal };
    const answer = await askGateway(call, onSilence).catch((error: unknown) => {
        // No device is involved here, so a bare 404 comes from some other site.
        if (Failure.from(error).code !== 'device_unreachable') throw error;
    });
    const account = accountSchema.safeParse(answer);
    if (!account.success) throw new Failure('invalid', `${server} is not a Nas File Access server`);
    await beginSession(server, account.data);
}

export function signIn(applicant: Applicant, signal: AbortSignal): Promise<void> {
    return enter('/auth/login', applicant, signal);
}

export async function register(applicant: Applicant, signal: AbortSignal): Promise<void> {
    try {
        await enter('/auth/register', applicant, signal, () => perhapsRegistered.add(applicant.email));
    } catch (refusal) {
        if (Failure.from(refusal).code !== 'account_exists' || !perhapsRegistered.has(applicant.email)) throw refusal;
        await signIn(applicant, signal).catch((error: unknown) => {
            throw Failure.from(error).code === 'unauthorized' ? refusal : error;
        });
    }
    perhapsRegistered.delete(applicant.email);
}

/** Never waits for the server. One that cannot be told lets the forgotten token expire. */
export async function signOut(): Promise<void> {
    const { gatewayUrl } = sessionStore.getState();
    send({ gatewayUrl, route: '/auth/logout', method: 'POST', headers: authHeaders() }).catch(() => undefined);
    await endSession();
}
