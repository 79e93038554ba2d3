import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { IconDisc, type IconDiscProps } from '@/components/ui/IconButton';
import { Touchable } from '@/components/ui/Touchable';
import { TOUCH_TARGET } from '@/constants/layout';
import { useStream } from '@/hooks/usePlayback';
import { useTheme } from '@/hooks/useTheme';
import type { Stream } from '@/lib/services/playback/stream';

type PlayButtonProps = Pick<IconDiscProps, 'kind' | 'size'> & { stream: Stream };

/** Spins while the stream waits for data, and can be paused then too. */
export function PlayButton({ stream, kind = 'plain', size = TOUCH_TARGET }: PlayButtonProps): ReactElement {
    const { colors } = useTheme();
    const phase = useStream(stream, 'phase');
    const isOn = useStream(stream, 'wantsPlay') && phase !== 'ended';
    const backgroundColor = { plain: undefined, round: colors.tile, filled: colors.accent }[kind];
    return (
        <Touchable aria-label={isOn ? 'Pause' : 'Play'} onPress={() => stream.toggle()}>
            {isOn && phase === 'buffering' ? (
                <View style={[styles.disc, { width: size, height: size, backgroundColor }]}>
                    <ActivityIndicator
                        aria-label="Buffering"
                        color={kind === 'filled' ? colors.onAccent : colors.text}
                    />
                </View>
            ) : (
                <IconDisc icon={isOn ? 'pause' : phase === 'ended' ? 'replay' : 'play'} kind={kind} size={size} />
            )}
        </Touchable>
    );
}

const styles = StyleSheet.create({
    disc: { borderRadius: 999, alignItems: 'center', justifyContent: 'center' },
});
