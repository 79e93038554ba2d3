import { QUALITY_NAMES } from '@/lib/services/playback/quality';
import type { Settings } from '@/lib/services/settings';

export const QUALITY_OPTIONS: { value: Settings['streamQuality']; label: string; detail: string }[] = [
    { value: null, label: 'Automatic', detail: 'Original on Wi-Fi, medium elsewhere.' },
    { value: 'original', label: QUALITY_NAMES.original, detail: 'The file itself, on mobile data too.' },
    {
        value: 'medium',
        label: QUALITY_NAMES.medium,
        detail: '720p video, about 1 GB an hour.\nMusic, about 90 MB an hour.',
    },
    {
        value: 'low',
        label: QUALITY_NAMES.low,
        detail: '360p video, about 350 MB an hour.\nMusic, about 45 MB an hour.',
    },
];
