export function startPlayback(): void {}
