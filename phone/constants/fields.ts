import type { TextFieldProps } from '@/components/ui/TextField';

export const SERVER_FIELD: TextFieldProps = { label: 'Server', placeholder: 'files.example.org', inputMode: 'url' };

// Password managers file an account under `username`, also where that is an e-mail address.
export const EMAIL_FIELD: TextFieldProps = { label: 'E-mail', inputMode: 'email', autoComplete: 'username' };
