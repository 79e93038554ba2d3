import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { CheckRow } from '@/components/ui/CheckRow';
import { FormGroup } from '@/components/ui/FormGroup';
import { Icon } from '@/components/ui/Icon';
import { Sheet } from '@/components/ui/Sheet';
import { Touchable } from '@/components/ui/Touchable';
import { GUTTER, TOUCH_TARGET } from '@/constants/layout';
import { useNetwork } from '@/hooks/useNetwork';
import { useStream } from '@/hooks/usePlayback';
import { useSetting } from '@/hooks/useSetting';
import { useTheme } from '@/hooks/useTheme';
import { joinDetails } from '@/lib/format';
import { QUALITY_NAMES, wantedQuality } from '@/lib/services/playback/quality';
import type { Stream } from '@/lib/services/playback/stream';
import { changeSettings } from '@/lib/services/settings';
import { QUALITY_OPTIONS } from './qualityOptions';

/** Says what is really being played and over which network, and opens the choice of quality. */
export function QualityButton({ stream }: { stream: Stream }): ReactElement {
    const { colors } = useTheme();
    const [isOpen, setIsOpen] = useState(false);
    const chosen = useSetting('streamQuality');
    const playback = useStream(stream, 'source')?.playback;
    const isLocal = playback === null;
    const usesMobileData = useNetwork() === 'metered' && !isLocal;
    const served = isLocal ? 'On this phone' : QUALITY_NAMES[playback?.quality ?? wantedQuality()];
    const summary = joinDetails(usesMobileData && 'Mobile data', served);

    return (
        <>
            <Touchable aria-label={`Quality: ${summary}`} onPress={() => setIsOpen(true)} style={styles.target}>
                <View style={[styles.pill, { backgroundColor: colors.sheet }]}>
                    <Icon name={isLocal ? 'phone' : usesMobileData ? 'cellular' : 'quality'} size={16} />
                    <AppText variant="detail" weight="medium" style={styles.summary}>
                        {summary}
                    </AppText>
                </View>
            </Touchable>
            <Sheet isCompact title="Streaming quality" isOpen={isOpen} onClose={() => setIsOpen(false)}>
                <ScrollView role="radiogroup" aria-label="Streaming quality" contentContainerStyle={styles.options}>
                    <FormGroup footnote="A file that is on this phone, or already small enough, plays as it is.">
                        {QUALITY_OPTIONS.map(({ value, ...row }) => (
                            <CheckRow
                                key={row.label}
                                {...row}
                                role="radio"
                                isChecked={value === chosen}
                                onPress={() => {
                                    setIsOpen(false);
                                    changeSettings({ streamQuality: value });
                                }}
                            />
                        ))}
                    </FormGroup>
                </ScrollView>
            </Sheet>
        </>
    );
}

const styles = StyleSheet.create({
    target: { minHeight: TOUCH_TARGET, justifyContent: 'center', flexShrink: 1 },
    pill: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: 6,
        paddingVertical: 7,
        paddingHorizontal: 14,
        borderRadius: 999,
    },
    summary: { flexShrink: 1 },
    options: { padding: GUTTER },
});
