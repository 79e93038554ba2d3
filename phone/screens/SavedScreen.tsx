import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { SavedRow } from '@/components/saved/SavedRow';
import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { FailureView } from '@/components/ui/FailureView';
import { Loading } from '@/components/ui/Loading';
import { Placeholder } from '@/components/ui/Placeholder';
import { ScreenList } from '@/components/ui/ScreenList';
import { GUTTER } from '@/constants/layout';
import { useDeviceId } from '@/hooks/useDeviceId';
import { formatCount, formatSize, joinDetails } from '@/lib/format';
import { savedStore } from '@/lib/services/saved/savedFiles';
import { hurryDownloads, loadSaved } from '@/lib/services/saved/saveOffline';
import { WAIT_MESSAGES } from '@/lib/services/transfers/waitReason';

/** Lists the files of every device, so that those of one that was unlinked stay within reach. */
export default function SavedScreen(): ReactElement {
    const deviceId = useDeviceId();
    const { files, isLoading, error, waitReasons } = useStore(savedStore);

    if (isLoading) return <Loading />;
    if (error) return <FailureView failure={error} onRetry={() => void loadSaved()} />;
    if (files.length === 0) {
        return (
            <Placeholder
                icon="saved"
                title="No saved files"
                message="Press and hold a file, then choose Save offline. It will open here with no connection."
            />
        );
    }

    const done = files.filter(({ state }) => state === 'done');
    const usedBytes = done.reduce((sum, { size }) => sum + size, 0);
    const wait = waitReasons[deviceId];
    const hurry = {
        label: wait === 'unknown_network' ? 'Download now' : 'Retry',
        onPress: () => void hurryDownloads(deviceId),
    };
    return (
        <>
            {wait && (
                <Banner
                    icon="waiting"
                    message={WAIT_MESSAGES[wait]}
                    action={wait === 'wifi' || wait === 'offline' ? undefined : hurry}
                    style={styles.inset}
                />
            )}
            <AppText variant="detail" tone="muted" style={styles.inset}>
                {joinDetails(formatCount(done.length, 'file'), `${formatSize(usedBytes)} used`)}
            </AppText>
            <ScreenList
                data={files}
                keyExtractor={({ id }) => id}
                renderItem={({ item }) => <SavedRow file={item} />}
                maintainVisibleContentPosition={{ disabled: true }}
            />
        </>
    );
}

const styles = StyleSheet.create({
    inset: { marginHorizontal: GUTTER, marginVertical: 8 },
});
