import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { TOUCH_TARGET } from '@/constants/layout';

interface TermsCheckboxProps {
    isChecked: boolean;
    error: string | undefined;
    onChange: (isChecked: boolean) => void;
    onRead: () => void;
}

export function TermsCheckbox({ isChecked, error, onChange, onRead }: TermsCheckboxProps): ReactElement {
    return (
        <View>
            <View style={styles.row}>
                <Touchable
                    role="checkbox"
                    aria-checked={isChecked}
                    onPress={() => onChange(!isChecked)}
                    style={[styles.row, styles.fill]}
                >
                    <Icon name={isChecked ? 'checked' : 'unchecked'} size={28} tone={isChecked ? 'accent' : 'muted'} />
                    <AppText style={styles.fill}>I accept the terms of service</AppText>
                </Touchable>
                <Button kind="plain" label="Read" aria-label="Read the terms" onPress={onRead} />
            </View>
            {error ? (
                <AppText role="alert" variant="detail" tone="danger">
                    {error}
                </AppText>
            ) : null}
        </View>
    );
}

const styles = StyleSheet.create({
    row: { minHeight: TOUCH_TARGET, flexDirection: 'row', alignItems: 'center', gap: 8 },
    fill: { flex: 1 },
});
