import type { DocumentProblem } from '@nfa/common';
import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import Pdf from 'react-native-pdf';
import { useTheme } from '@/hooks/useTheme';

export interface PdfViewProps {
    uri: string;
    onProblem: (problem: DocumentProblem) => void;
}

export function PdfView({ uri, onProblem }: PdfViewProps): ReactElement {
    const { colors } = useTheme();
    return (
        <View testID="pdf" style={styles.pages}>
            <Pdf
                // On iOS the address is decoded twice, and a name with a lone % would then crash the app.
                source={{ uri: Platform.OS === 'ios' ? uri.replaceAll('%25', '%2525') : uri }}
                trustAllCerts={false}
                // Both platforms tell a locked file only by this word in the message.
                onError={(error) =>
                    onProblem(/^password/i.test((error as Error).message) ? 'password_protected' : 'damaged')
                }
                style={[styles.pages, { backgroundColor: colors.sheet }]}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    pages: { flex: 1 },
});
