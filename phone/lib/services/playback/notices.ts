import type { Playback } from '@nfa/common';
import type { Failure } from '../api/failure';
import { LOWER_QUALITY, wantedQuality } from './quality';
import type { Notice } from './streamState';

const RETRY = { kind: 'retry' } as const;

const NOT_CONVERTED: Record<NonNullable<Playback['notConverted']>, string> = {
    ffmpeg_missing: 'The device cannot convert this file because it has no ffmpeg.',
    too_slow: 'The device cannot convert this file fast enough.',
};

function asSentence(text: string): string {
    return text.replace(/\.?$/, '.');
}

function lowerQualityOffer(): Notice['offer'] {
    const quality = LOWER_QUALITY[wantedQuality()];
    return quality && { kind: 'quality', quality };
}

export const notices = {
    notConverted(reason: keyof typeof NOT_CONVERTED, { size, originalPlayable }: Playback): Notice {
        if (originalPlayable) return { message: NOT_CONVERTED[reason], offer: { kind: 'original', size } };
        return {
            message: `${NOT_CONVERTED[reason]} The original does not play here, but another app may open it.`,
            offer: { kind: 'openIn', size },
        };
    },

    waiting: ({ message }: Failure): Notice => ({ message: `${asSentence(message)} Playback will go on by itself.` }),

    refused: (message: string): Notice => ({ message: asSentence(message), offer: RETRY }),

    unplayable: (): Notice => ({ message: 'This file cannot be played. It may be damaged.', offer: RETRY }),

    needsDevice: (): Notice => ({
        message: 'The copy on this phone cannot be played. With a connection, the device may convert it.',
        offer: RETRY,
    }),

    stalling: (): Notice => ({ message: 'The connection is too slow to keep up.', offer: lowerQualityOffer() }),

    stuck: (): Notice => ({ message: 'This is taking too long to load.', offer: lowerQualityOffer() ?? RETRY }),
};
