import { useCallback, type ReactElement } from 'react';

export function VideoSurface({ picture }: { picture: HTMLVideoElement }): ReactElement {
    const adopt = useCallback((frame: HTMLDivElement | null) => frame?.replaceChildren(picture), [picture]);
    return <div ref={adopt} style={{ position: 'absolute', inset: 0, display: 'flex' }} />;
}
