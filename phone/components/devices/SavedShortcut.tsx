import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { Button } from '@/components/ui/Button';
import { GUTTER } from '@/constants/layout';
import { savedStore } from '@/lib/services/saved/savedFiles';

/** The way to saved files when the list has no device to enter. */
export function SavedShortcut(): ReactElement | null {
    const navigation = useNavigation();
    const deviceId = useStore(savedStore, ({ files }) => files[0]?.deviceId);
    if (!deviceId) return null;
    return (
        <Button
            kind="plain"
            icon="saved"
            label="Saved files"
            onPress={() => navigation.navigate('Device', { deviceId, screen: 'SavedTab' })}
            style={{ margin: GUTTER }}
        />
    );
}
