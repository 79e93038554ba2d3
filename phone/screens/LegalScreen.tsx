import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { FormPage } from '@/components/ui/FormPage';
import { Segmented } from '@/components/ui/Segmented';
import { LEGAL_TEXTS, type LegalText } from '@/constants/legal';
import type { ScreenProps } from '@/navigation/routes';

export type LegalParams = { text: LegalText } | undefined;

const TEXTS = [
    { value: 'privacy', label: 'Privacy policy' },
    { value: 'terms', label: 'Terms of service' },
] as const;

export default function LegalScreen({ route }: ScreenProps<'Legal'>): ReactElement {
    const [text, setText] = useState(route.params?.text ?? 'privacy');
    return (
        <FormPage>
            <Segmented label="Legal text" options={TEXTS} value={text} onChange={setText} />
            {LEGAL_TEXTS[text].map(([heading, body]) => (
                <View key={heading} style={styles.section}>
                    <AppText role="heading" variant="lead" weight="semibold">
                        {heading}
                    </AppText>
                    <AppText selectable>{body}</AppText>
                </View>
            ))}
        </FormPage>
    );
}

const styles = StyleSheet.create({
    section: { gap: 4, paddingHorizontal: 4 },
});
