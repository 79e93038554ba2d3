import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { useTheme } from '@/hooks/useTheme';

export function Cover({ uri, size }: { uri: string | undefined; size: number }): ReactElement {
    const { colors } = useTheme();
    return (
        <View style={[styles.cover, { width: size, height: size, backgroundColor: colors.sheet }]}>
            <Icon name="audio" size={Math.round(size / 3)} tone="divider" />
            {uri ? (
                <Image source={{ uri }} accessibilityLabel="Cover" cachePolicy="none" style={StyleSheet.absoluteFill} />
            ) : null}
        </View>
    );
}

const styles = StyleSheet.create({
    cover: { borderRadius: 16, overflow: 'hidden', alignItems: 'center', justifyContent: 'center' },
});
