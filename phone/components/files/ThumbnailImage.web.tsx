import { useEffect, useEffectEvent, useState, type CSSProperties, type ReactElement } from 'react';
import { authHeaders } from '@/lib/services/api/client';
import type { ThumbnailImageProps } from './ThumbnailImage';

/** In a browser expo-image neither cancels a request that carries headers nor frees its bytes. */
export function ThumbnailImage(image: ThumbnailImageProps): ReactElement {
    return <FetchedImage key={image.url} {...image} />;
}

function FetchedImage({ url, fit = 'cover', onLoad, onError }: ThumbnailImageProps): ReactElement | null {
    const [source, setSource] = useState<string>();
    const fail = useEffectEvent(() => onError?.());

    useEffect(() => {
        const gone = new AbortController();
        const { signal } = gone;
        const load = async (): Promise<void> => {
            // Starting a screenful of requests takes as long as a frame, so the rows are painted first.
            await new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));
            // Lists go first where they share the browser's few connections with pictures.
            const response = await fetch(url, { headers: authHeaders(), priority: 'low', signal });
            if (!response.ok) throw new Error(response.statusText);
            const picture = await response.blob();
            signal.throwIfAborted();
            const objectUrl = URL.createObjectURL(picture);
            signal.addEventListener('abort', () => URL.revokeObjectURL(objectUrl));
            setSource(objectUrl);
        };
        load().catch(() => signal.aborted || fail());
        return () => gone.abort();
    }, [url]);

    if (!source) return null;
    return (
        <img
            src={source}
            alt=""
            draggable={false}
            onLoad={onLoad}
            onError={onError}
            style={{ ...style, objectFit: fit }}
        />
    );
}

// With no pointer events, a long press opens the file's menu and not the browser's for the picture.
const style: CSSProperties = { position: 'absolute', width: '100%', height: '100%', pointerEvents: 'none' };
