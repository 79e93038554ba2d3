import { linkDeviceSchema } from '@nfa/common';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { DevicePicture } from '@/components/devices/DevicePicture';
import { FormField } from '@/components/forms/FormField';
import { SubmitButton } from '@/components/forms/SubmitButton';
import { AppText } from '@/components/ui/AppText';
import { FormPage } from '@/components/ui/FormPage';
import { useDiscardQuestion } from '@/hooks/useDiscardQuestion';
import { useServerForm } from '@/hooks/useServerForm';
import { linkDevice } from '@/lib/services/devices';
import type { ScreenProps } from '@/navigation/routes';

export type AddDeviceParams = { deviceId: string } | undefined;

export default function AddDeviceScreen({ route, navigation }: ScreenProps<'AddDevice'>): ReactElement {
    const { form, submission } = useServerForm(
        linkDeviceSchema,
        { id: route.params?.deviceId ?? '', adminPassword: '' },
        async (link, cancelled) => {
            await linkDevice(link, cancelled);
            navigation.popTo('Devices');
        },
    );
    const { control, setFocus, formState } = form;
    useDiscardQuestion(formState.isDirty && !submission.isRunning);

    return (
        <FormPage isNarrow>
            <View style={styles.introduction}>
                <DevicePicture size={88} isOnline />
                <AppText tone="muted" centered>
                    Enter the id and admin password that Nas File Access printed when it first started on your storage
                    device.
                </AppText>
            </View>
            <FormField
                control={control}
                name="id"
                label="Device id"
                autoCapitalize="characters"
                autoComplete="off"
                onNext={() => setFocus('adminPassword')}
            />
            <FormField
                control={control}
                name="adminPassword"
                label="Admin password"
                secureTextEntry
                autoComplete="off"
                onSubmitEditing={submission.start}
            />
            <SubmitButton label="Add device" submission={submission} />
        </FormPage>
    );
}

const styles = StyleSheet.create({
    introduction: { alignItems: 'center', gap: 16, marginVertical: 8 },
});
