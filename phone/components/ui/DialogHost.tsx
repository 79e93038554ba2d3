import { splitExtension } from '@nfa/common';
import { useEffect, useRef, useState, type ComponentRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View, type TextInput } from 'react-native';
import { useStore } from 'zustand';
import { useAccount } from '@/hooks/useAccount';
import { useTheme } from '@/hooks/useTheme';
import { Failure } from '@/lib/services/api/failure';
import { AppText } from './AppText';
import { Button } from './Button';
import { dialogStore, type OpenDialog } from './dialogRequests';
import { Overlay } from './Overlay';
import { TextField, type TextFieldProps } from './TextField';

function Dialog({ request, close }: OpenDialog): ReactElement {
    const { colors } = useTheme();
    const field = 'submit' in request ? request : undefined;
    const [text, setText] = useState(field?.initialValue ?? '');
    // Typing over a file's name spares its extension.
    const [selection, setSelection] = useState<TextFieldProps['selection']>({
        start: 0,
        end: text.length - splitExtension(text).extension.length,
    });
    const input = useRef<ComponentRef<typeof TextInput>>(null);
    const [error, setError] = useState<string>();
    const [submission, setSubmission] = useState<AbortController>();

    const cancel = (): void => {
        submission?.abort();
        close(false);
    };
    const accept = async (): Promise<void> => {
        if (submission) return;
        const started = new AbortController();
        setSubmission(started);
        try {
            await field?.submit(text, started.signal);
            close(true);
        } catch (failure) {
            setError(Failure.from(failure).message);
            setSubmission(undefined);
            input.current?.focus();
        }
    };

    return (
        <Overlay label={request.title} onClose={cancel} style={styles.centre}>
            <View testID="dialog" style={[styles.dialog, { backgroundColor: colors.sheet }]}>
                <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
                    <AppText role="heading" variant="heading">
                        {request.title}
                    </AppText>
                    {request.message ? <AppText tone="muted">{request.message}</AppText> : null}
                    {field && (
                        <TextField
                            ref={input}
                            testID="dialog-field"
                            autoFocus
                            selection={selection}
                            onSelectionChange={() => setSelection(undefined)}
                            label={field.label}
                            value={text}
                            error={error}
                            onChangeText={setText}
                            onSubmitEditing={() => void accept()}
                        />
                    )}
                </ScrollView>
                <View style={styles.buttons}>
                    <Button kind="quiet" label="Cancel" onPress={cancel} />
                    <Button
                        kind="plain"
                        label={request.confirmLabel}
                        isDestructive={request.isDestructive}
                        isBusy={field && submission !== undefined}
                        onPress={() => void accept()}
                    />
                </View>
            </View>
        </Overlay>
    );
}

export function DialogHost(): ReactElement | null {
    const dialog = useStore(dialogStore, ([first]) => first);
    const account = useAccount();
    // A question does not outlive the sign-in that it was put to.
    useEffect(() => () => dialogStore.getState().forEach(({ close }) => close(false)), [account]);
    return dialog ? <Dialog key={dialog.id} {...dialog} /> : null;
}

const styles = StyleSheet.create({
    centre: { alignItems: 'center', justifyContent: 'center', padding: 24 },
    dialog: { flexShrink: 1, width: '100%', maxWidth: 400, borderRadius: 28 },
    content: { padding: 24, paddingBottom: 8, gap: 12 },
    buttons: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: 4, padding: 12 },
});
