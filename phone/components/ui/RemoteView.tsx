import type { ReactElement, ReactNode } from 'react';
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
    const retry = (): void => void remote.reload();
    if (data === undefined) return error ? <FailureView failure={error} onRetry={retry} /> : <Loading />;
    return (
        <View style={styles.page}>
            {error && (
                <Banner
                    icon={error.outage ? 'offline' : 'error'}
                    message={error.code === 'offline' ? cachedNote : error.message}
                    detail={error.outage && error.code !== 'offline' ? cachedNote : undefined}
                    action={error.code === 'offline' ? undefined : { label: 'Retry', onPress: retry }}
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
