import { useCallback, useEffect, useState } from 'react';
import { onForeground } from '@/lib/platform/foreground';
import { Failure } from '@/lib/services/api/failure';

export interface Loaded<Value> {
    value?: Value;
    failure?: Failure;
    reload: () => void;
}

/** Something that the phone itself answers. It is asked again on coming back, say from the system's settings. */
export function useLoaded<Value>(load: () => Promise<Value>): Loaded<Value> {
    const [result, setResult] = useState<Omit<Loaded<Value>, 'reload'>>({});
    const reload = useCallback(() => {
        load().then(
            (value) => setResult({ value }),
            (error: unknown) => setResult({ failure: Failure.from(error) }),
        );
    }, [load]);

    useEffect(() => {
        reload();
        return onForeground(reload);
    }, [reload]);
    return { ...result, reload };
}
