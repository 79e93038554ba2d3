import { loginSchema } from '@nfa/common';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import logo from '@/assets/logo.png';
import { AccountFields } from '@/components/forms/AccountFields';
import { FormField } from '@/components/forms/FormField';
import { SubmitButton } from '@/components/forms/SubmitButton';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { FormPage } from '@/components/ui/FormPage';
import { useServerForm } from '@/hooks/useServerForm';
import { serverSchema, signIn } from '@/lib/services/account';
import { sessionStore } from '@/lib/services/session';
import type { ScreenProps } from '@/navigation/routes';

const formSchema = loginSchema.extend({ server: serverSchema });

export default function SignInScreen({ navigation }: ScreenProps<'SignIn'>): ReactElement {
    const { gatewayUrl, lastEmail } = sessionStore.getState();
    const { form, submission } = useServerForm(
        formSchema,
        { server: gatewayUrl, email: lastEmail, password: '' },
        signIn,
    );
    const { control, getValues } = form;

    return (
        <SafeAreaView edges={['top', 'left', 'right']} style={styles.page}>
            <FormPage isNarrow>
                <View style={styles.form}>
                    <View style={styles.welcome}>
                        <Image source={logo} aria-hidden style={styles.logo} />
                        <AppText role="heading" variant="title">
                            <AppText variant="title" tone="accent">
                                Welcome to
                            </AppText>
                            {'\n'}Nas File Access
                        </AppText>
                        <AppText tone="muted">The files on your storage device at home, wherever you are.</AppText>
                    </View>
                    <FormProvider {...form}>
                        <AccountFields />
                    </FormProvider>
                    <FormField
                        control={control}
                        name="password"
                        label="Password"
                        secureTextEntry
                        autoComplete="current-password"
                        onSubmitEditing={submission.start}
                    />
                    <SubmitButton label="Sign in" submission={submission} />
                    {!submission.isRunning && (
                        <Button
                            kind="tonal"
                            label="Create account"
                            onPress={() =>
                                navigation.navigate('Register', {
                                    server: getValues('server'),
                                    email: getValues('email'),
                                })
                            }
                        />
                    )}
                </View>
                <Button kind="plain" label="Legal" onPress={() => navigation.navigate('Legal')} />
            </FormPage>
        </SafeAreaView>
    );
}

const styles = StyleSheet.create({
    page: { flex: 1 },
    form: { flexGrow: 1, justifyContent: 'center', gap: 16 },
    welcome: { gap: 10, marginVertical: 12 },
    logo: { width: 72, height: 72, marginBottom: 10 },
});
