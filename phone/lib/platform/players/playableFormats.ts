import type { MediaFormat } from '@nfa/common';
import { Platform } from 'react-native';

const ON_EVERY_PHONE: MediaFormat[] = ['mp4', 'mov', 'wav', 'mp3', 'flac', 'h264', 'aac', 'pcm'];
const ON_IOS: MediaFormat[] = ['aiff', 'caf', 'adts', 'hvc1', 'alac', 'ac3', 'eac3'];
// Android also plays bare AAC, but cannot seek in it.
const ON_ANDROID: MediaFormat[] = ['mkv', 'webm', 'ogg', 'hevc', 'vp8', 'vp9', 'opus', 'vorbis'];

/** The containers and codecs that play here without conversion. */
export function playableFormats(): MediaFormat[] {
    return [...ON_EVERY_PHONE, ...(Platform.OS === 'ios' ? ON_IOS : ON_ANDROID)];
}
