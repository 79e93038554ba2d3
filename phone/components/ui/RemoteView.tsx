import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GUTTER } from '@/constants/layout';
import type { Remote } from '@/hooks/useRemote';
import { Banner } from './Banner';
import { FailureView } from './FailureView';
import { Loading } from './Loading';

interface RemoteViewProps<Data> {
    remote: Remote<Data>;
    /** What to say over the cached copy during an outage. */
    cachedNote?: string;
    children: (data: Data) => ReactNode;
}

/** Shows remote data or, in its place, a spinner or the failure. A cached copy is shown under a banner. */
export function RemoteView<Data>({
    remote,
    cachedNote = 'Offline, showing cached list',
    children,
}: RemoteViewProps<Data>): ReactElement {
    const { data, error } = remote;
    const [isRetrying, setRetrying] = useState(false);
    const retry = (): void => {
        setRetrying(true);
        void remote.reload().finally(() => setRetrying(false));
    };
    if (data === undefined) {
        return error ? <FailureView failure={error} onRetry={retry} isRetrying={isRetrying} /> : <Loading />;
    }
    return (
        <View style={styles.page}>
            {error && (
                <Banner
                    icon={error.outage ? 'offline' : 'error'}
                    message={error.code === 'offline' ? cachedNote : error.message}
                    detail={error.outage && error.code !== 'offline' ? cachedNote : undefined}
                    action={
                        error.code === 'offline' ? undefined : { label: 'Retry', onPress: retry, isBusy: isRetrying }
                    }
                    style={styles.banner}
                />
            )}
            {children(data)}
        </View>
    );
}

const styles = StyleSheet.create({
    page: { flex: 1 },
    banner: { marginHorizontal: GUTTER, marginVertical: 8 },
});
