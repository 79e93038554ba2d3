import { USAGE_WARNING_PERCENT, usagePercent, type Volume } from '@nfa/common';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { FormGroup } from '@/components/ui/FormGroup';
import { FormRow } from '@/components/ui/FormRow';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { GUTTER } from '@/constants/layout';
import { formatSize } from '@/lib/format';
import { NOT_REPORTED } from './statusWording';

const HEALTH = {
    good: { word: 'Good', tone: 'success' },
    warning: { word: 'Warning', tone: 'warning' },
    failed: { word: 'Failed', tone: 'danger' },
    unknown: { word: NOT_REPORTED, tone: 'muted' },
} as const;

export function VolumeCard({ volume }: { volume: Volume }): ReactElement {
    const { name, usedBytes, totalBytes, freeBytes = totalBytes - usedBytes } = volume;
    const percent = usagePercent(usedBytes, totalBytes);
    const isNearlyFull = percent >= USAGE_WARNING_PERCENT;
    const health = HEALTH[volume.health ?? 'unknown'];

    return (
        <FormGroup title={name}>
            <View style={styles.usage}>
                <View style={styles.line}>
                    <AppText
                        variant="title"
                        tone={isNearlyFull ? 'warning' : 'text'}
                    >{`${percent.toFixed(1)} %`}</AppText>
                    {isNearlyFull && (
                        <AppText weight="semibold" tone="warning">
                            Nearly full
                        </AppText>
                    )}
                </View>
                <ProgressBar
                    label={`Space used on ${name}`}
                    fraction={percent / 100}
                    tone={isNearlyFull ? 'warning' : 'success'}
                />
                <View style={styles.line}>
                    <AppText
                        variant="detail"
                        tone="muted"
                    >{`${formatSize(usedBytes)} of ${formatSize(totalBytes)} used`}</AppText>
                    <AppText variant="detail" tone="muted">{`${formatSize(freeBytes)} free`}</AppText>
                </View>
            </View>
            <FormRow label="Disk health">
                <AppText tone={health.tone}>{health.word}</AppText>
            </FormRow>
        </FormGroup>
    );
}

const styles = StyleSheet.create({
    usage: { padding: GUTTER, gap: 6 },
    line: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'baseline',
        justifyContent: 'space-between',
        columnGap: 12,
    },
});
