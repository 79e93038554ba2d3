import { QUALITY_NAMES } from '@/lib/services/playback/quality';
import type { Settings } from '@/lib/services/settings';

export const QUALITY_OPTIONS: { value: Settings['streamQuality']; label: string; detail: string }[] = [
    { value: null, label: 'Automatic', detail: 'Original on Wi-Fi, medium elsewhere.' },
    { value: 'original', label: QUALITY_NAMES.original, detail: 'The file itself, on mobile data too.' },
    { value: 'medium', label: QUALITY_NAMES.medium, detail: '720p. An hour is about 1 GB of video or 90 MB of music.' },
    { value: 'low', label: QUALITY_NAMES.low, detail: '360p. An hour is about 350 MB of video or 45 MB of music.' },
];
