import { registerSchema } from '@nfa/common';
import type { ReactElement } from 'react';
import { Controller, FormProvider } from 'react-hook-form';
import { z } from 'zod';
import { AccountFields } from '@/components/forms/AccountFields';
import { FormField } from '@/components/forms/FormField';
import { SubmitButton } from '@/components/forms/SubmitButton';
import { TermsCheckbox } from '@/components/forms/TermsCheckbox';
import { FormPage } from '@/components/ui/FormPage';
import { useDiscardQuestion } from '@/hooks/useDiscardQuestion';
import { useServerForm } from '@/hooks/useServerForm';
import { register, serverSchema } from '@/lib/services/account';
import type { ScreenProps } from '@/navigation/routes';

/** What was already typed on Sign in. */
export type RegisterParams = { server: string; email: string };

const NEW_PASSWORD = { secureTextEntry: true, autoComplete: 'new-password' } as const;

const formSchema = registerSchema
    .extend({
        server: serverSchema,
        repeated: z.string().normalize('NFC'),
        acceptsTerms: z.boolean().refine(Boolean, 'Accept the terms to create an account'),
    })
    .refine(({ password, repeated }) => password === repeated, {
        path: ['repeated'],
        message: 'The passwords do not match',
        when: () => true,
    });

export default function RegisterScreen({ route, navigation }: ScreenProps<'Register'>): ReactElement {
    const { form, submission } = useServerForm(
        formSchema,
        { ...route.params, password: '', repeated: '', acceptsTerms: false },
        register,
    );
    const { control, setFocus, formState } = form;
    useDiscardQuestion(formState.isDirty);

    return (
        <FormPage isNarrow>
            <FormProvider {...form}>
                <AccountFields />
            </FormProvider>
            <FormField
                control={control}
                name="password"
                label="Password"
                hint="8 to 64 characters, with a letter and a digit"
                {...NEW_PASSWORD}
                onNext={() => setFocus('repeated')}
            />
            <FormField
                control={control}
                name="repeated"
                label="Confirm password"
                {...NEW_PASSWORD}
                enterKeyHint="done"
            />
            <Controller
                control={control}
                name="acceptsTerms"
                render={({ field, fieldState }) => (
                    <TermsCheckbox
                        isChecked={field.value}
                        error={fieldState.error?.message}
                        onChange={field.onChange}
                        onRead={() => navigation.navigate('Legal', { text: 'terms' })}
                    />
                )}
            />
            <SubmitButton label="Create account" submission={submission} />
        </FormPage>
    );
}
