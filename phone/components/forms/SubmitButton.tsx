import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import type { Submission } from '@/hooks/useServerForm';

export function SubmitButton({ label, submission }: { label: string; submission: Submission }): ReactElement {
    return (
        <View style={styles.block}>
            {submission.error ? (
                <AppText role="alert" aria-live="polite" tone="danger">
                    {submission.error}
                </AppText>
            ) : null}
            <Button label={label} isBusy={submission.isRunning} onPress={submission.start} />
            {submission.isRunning && <Button kind="plain" label="Cancel" onPress={submission.cancel} />}
        </View>
    );
}

const styles = StyleSheet.create({
    block: { marginTop: 8, gap: 16 },
});
