/** react-native-blob-util takes plain paths, and decodes none. */
export function plainPathOf(uri: string): string {
    return decodeURIComponent(uri.replace('file://', ''));
}
