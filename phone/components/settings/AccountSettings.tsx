import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { confirm } from '@/components/ui/dialogs';
import { FormGroup } from '@/components/ui/FormGroup';
import { FormRow } from '@/components/ui/FormRow';
import { showToast } from '@/lib/platform/toast';
import { signOut } from '@/lib/services/account';
import { sessionStore } from '@/lib/services/session';

async function askToSignOut(): Promise<void> {
    const message = 'Backup stops. Your saved files and waiting uploads stay on this phone until you sign in again.';
    if (!(await confirm({ title: 'Sign out?', message, confirmLabel: 'Sign out', isDestructive: true }))) return;
    await signOut().catch(() => showToast('The sign-in could not be erased from this phone', 'error'));
}

export function AccountSettings(): ReactElement {
    const { account, gatewayUrl } = useStore(sessionStore);
    return (
        <FormGroup title="Account">
            <FormRow label="E-mail" value={account?.email} />
            <FormRow label="Server" value={gatewayUrl.replace('https://', '')} />
            <FormRow label="Sign out" tone="danger" onPress={() => void askToSignOut()} />
        </FormGroup>
    );
}
