import type { MediaFormat } from '@nfa/common';

const MIME_TYPES: [MediaFormat, string][] = [
    ['mp4', 'video/mp4'],
    // Browsers read MOV as MP4, though most deny it when asked.
    ['mov', 'video/mp4'],
    ['mkv', 'video/x-matroska'],
    ['webm', 'video/webm'],
    ['ogg', 'audio/ogg'],
    ['wav', 'audio/wav'],
    ['aiff', 'audio/aiff'],
    ['adts', 'audio/aac'],
    ['mp3', 'audio/mpeg'],
    ['flac', 'audio/flac'],
    ['h264', 'video/mp4; codecs="avc1.640028"'],
    ['hvc1', 'video/mp4; codecs="hvc1.2.4.L153.B0"'],
    ['vp8', 'video/webm; codecs="vp8"'],
    ['vp9', 'video/webm; codecs="vp9"'],
    ['av1', 'video/mp4; codecs="av01.0.08M.08"'],
    ['aac', 'audio/mp4; codecs="mp4a.40.2"'],
    ['alac', 'audio/mp4; codecs="alac"'],
    ['opus', 'audio/ogg; codecs="opus"'],
    ['vorbis', 'audio/ogg; codecs="vorbis"'],
    ['pcm', 'audio/wav; codecs="1"'],
    ['ac3', 'audio/mp4; codecs="ac-3"'],
    ['eac3', 'audio/mp4; codecs="ec-3"'],
];

export function playableFormats(): MediaFormat[] {
    const probe = document.createElement('video');
    return MIME_TYPES.filter(([, mimeType]) => probe.canPlayType(mimeType)).map(([format]) => format);
}
