import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { GUTTER, NARROW_FORM_WIDTH } from '@/constants/layout';
import { useStream } from '@/hooks/usePlayback';
import type { Stream } from '@/lib/services/playback/stream';
import { PlayButton } from './PlayButton';
import { SKIP_SEC } from './SeekBar';
import { actionOf } from './StreamNotice';

/** Play and skip or, where the video cannot go on without the user, the reason and the way forward. */
export function VideoCentre({ stream, isHalted }: { stream: Stream; isHalted: boolean }): ReactElement {
    const notice = useStream(stream, 'notice');
    if (isHalted && notice) {
        return (
            <View style={[StyleSheet.absoluteFill, styles.centre]}>
                <AppText role="alert" variant="lead" centered style={styles.message}>
                    {notice.message}
                </AppText>
                {notice.offer && <Button {...actionOf(notice.offer, stream)} />}
            </View>
        );
    }
    return (
        <View style={[StyleSheet.absoluteFill, styles.centre, styles.transport]}>
            <IconButton
                icon="skipBack"
                label={`Back ${SKIP_SEC} seconds`}
                kind="round"
                size={52}
                onPress={() => stream.seekBy(-SKIP_SEC)}
            />
            <PlayButton stream={stream} kind="round" size={72} />
            <IconButton
                icon="skipForward"
                label={`Forward ${SKIP_SEC} seconds`}
                kind="round"
                size={52}
                onPress={() => stream.seekBy(SKIP_SEC)}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    centre: { alignItems: 'center', justifyContent: 'center', gap: GUTTER, padding: 24, pointerEvents: 'box-none' },
    transport: { flexDirection: 'row', gap: 32 },
    message: { maxWidth: NARROW_FORM_WIDTH },
});
