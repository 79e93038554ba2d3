import type { ReactElement } from 'react';
import type { ViewProps } from 'react-native';
import { Banner } from '@/components/ui/Banner';
import type { Action } from '@/components/ui/Button';
import { useStream } from '@/hooks/usePlayback';
import { formatSize } from '@/lib/format';
import { openIn } from '@/lib/services/openIn';
import { QUALITY_NAMES } from '@/lib/services/playback/quality';
import type { Stream } from '@/lib/services/playback/stream';
import type { Notice } from '@/lib/services/playback/streamState';
import { changeSettings } from '@/lib/services/settings';

export function actionOf(offer: NonNullable<Notice['offer']>, stream: Stream): Action {
    switch (offer.kind) {
        case 'retry':
            return { label: 'Retry', onPress: () => stream.play() };
        case 'original':
            return { label: `Play original (${formatSize(offer.size)})`, onPress: () => stream.playOriginal() };
        case 'openIn':
            return { label: `Open in (${formatSize(offer.size)})`, onPress: () => void openIn(stream.entry) };
        case 'quality':
            return {
                label: `Switch to ${QUALITY_NAMES[offer.quality]}`,
                onPress: () => {
                    changeSettings({ streamQuality: offer.quality });
                    stream.play();
                },
            };
    }
}

export function StreamNotice({ stream, style }: Pick<ViewProps, 'style'> & { stream: Stream }): ReactElement | null {
    const notice = useStream(stream, 'notice');
    const isWaiting = useStream(stream, 'phase') === 'waiting';
    return (
        notice && (
            <Banner
                tone={isWaiting ? 'info' : 'warning'}
                icon={isWaiting ? 'offline' : undefined}
                message={notice.message}
                action={notice.offer && actionOf(notice.offer, stream)}
                style={style}
            />
        )
    );
}
