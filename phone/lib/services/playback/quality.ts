import type { StreamQuality } from '@nfa/common';
import type { Player } from '@/lib/platform/players/player';
import { connectionStore } from '../connection';
import { settingsStore } from '../settings';

export const QUALITY_NAMES: Record<StreamQuality, string> = { original: 'Original', medium: 'Medium', low: 'Low' };
export const LOWER_QUALITY: Partial<Record<StreamQuality, StreamQuality>> = { original: 'medium', medium: 'low' };

/** The user's choice or, until there is one, original on Wi-Fi and medium elsewhere. */
export function wantedQuality(): StreamQuality {
    const isOnWifi = connectionStore.getState().network === 'wifi';
    return settingsStore.getState().streamQuality ?? (isOnWifi ? 'original' : 'medium');
}

const consents = new WeakMap<Player, string>();

/** A yes to the original holds only as long as these do, so one given on Wi-Fi never spends mobile data. */
function circumstances(): string {
    return `${connectionStore.getState().network} ${settingsStore.getState().streamQuality}`;
}

/** The user takes the original since the device cannot convert: for this one video, or this queue of songs. */
export function allowOriginals(player: Player): void {
    consents.set(player, circumstances());
}

export function qualityFor(player: Player): StreamQuality {
    return consents.get(player) === circumstances() ? 'original' : wantedQuality();
}

export function forgetConsent(player: Player): void {
    consents.delete(player);
}
