import type { ReactElement } from 'react';
import type { Failure } from '@/lib/services/api/failure';
import type { Outage } from '@/lib/services/connection';
import { Placeholder } from './Placeholder';

const OUTAGE_ADVICE: Record<Outage, string> = {
    offline: 'Connect to Wi-Fi or mobile data. Saved files open without a connection.',
    gateway_down: 'Try again in a moment. Saved files open without the server.',
    device_unreachable: 'Check that it is switched on and connected to the Internet.',
};

interface FailureViewProps {
    failure: Failure;
    onRetry: () => void;
    isRetrying?: boolean;
}

export function FailureView({ failure: { outage, message }, onRetry, isRetrying }: FailureViewProps): ReactElement {
    const action = { label: 'Retry', onPress: onRetry, isBusy: isRetrying };
    return outage ? (
        <Placeholder icon="offline" title={message} message={OUTAGE_ADVICE[outage]} action={action} />
    ) : (
        <Placeholder icon="error" title="This could not be loaded" message={message} action={action} />
    );
}
