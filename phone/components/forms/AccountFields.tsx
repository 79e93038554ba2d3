import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { gatewayAddress } from '@/lib/platform/gatewayAddress';
import type { Applicant } from '@/lib/services/account';
import { FormField } from './FormField';

/** The fields that name an account, above the password on Sign in and Register. */
export function AccountFields(): ReactElement {
    const { control, setFocus } = useFormContext<Applicant>();
    return (
        <>
            {gatewayAddress.isChangeable && (
                <FormField
                    control={control}
                    name="server"
                    label="Server"
                    placeholder="files.example.org"
                    inputMode="url"
                    onNext={() => setFocus('email')}
                />
            )}
            {/* Password managers file an account under `username`, also where that is an e-mail address. */}
            <FormField
                control={control}
                name="email"
                label="E-mail"
                inputMode="email"
                autoComplete="username"
                onNext={() => setFocus('password')}
            />
        </>
    );
}
