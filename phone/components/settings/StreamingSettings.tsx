export function StreamingSettings(): null {
    return null;
}
