import { MESSAGES } from '@nfa/common';
import type { NetworkKind } from '@/lib/platform/network';
import { OUTAGE_MESSAGES, type Failure } from '../api/failure';

export const WAIT_MESSAGES = {
    ...OUTAGE_MESSAGES,
    wifi: 'Waiting for Wi-Fi',
    unknown_network: 'Cannot tell if this is Wi-Fi',
    unauthorized: 'Waiting for you to sign in',
    rate_limited: 'The server is busy',
    device_full: MESSAGES.deviceFull,
    share_unavailable: 'The device’s disk is not connected',
} as const;

/** Why tasks stay queued through no fault of their own. Waiting uses none of their attempts. */
export type WaitReason = keyof typeof WAIT_MESSAGES;

/** The Wi-Fi rule of every upload and download. */
export function networkWait(network: NetworkKind, isWifiOnly: boolean): WaitReason | null {
    if (network === 'offline') return 'offline';
    if (!isWifiOnly || network === 'wifi') return null;
    return network === 'metered' ? 'wifi' : 'unknown_network';
}

/** Null for a failure that is the task's own. */
export function waitAfter({ code }: Failure): WaitReason | null {
    return code in WAIT_MESSAGES ? (code as WaitReason) : null;
}
