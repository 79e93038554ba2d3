import { HeaderShownContext } from '@react-navigation/elements';
import { Image } from 'expo-image';
import { use, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useIsTablet } from '@/hooks/useIsTablet';
import { useSetting } from '@/hooks/useSetting';
import { useTheme } from '@/hooks/useTheme';
import { localFiles, type LocalPath } from '@/lib/platform/localFiles';

function BackgroundPicture({ path }: { path: LocalPath }): ReactElement | null {
    const [uri, setUri] = useState<string>();
    useEffect(() => {
        localFiles.uriOf(path).then(setUri, () => setUri(undefined));
    }, [path]);
    if (!uri) return null;
    return (
        <View aria-hidden style={StyleSheet.absoluteFill}>
            <Image testID="background-picture" source={{ uri }} cachePolicy="memory" style={styles.fill} />
        </View>
    );
}

/** On a tablet with a background picture, the page lies on it as a solid card, so that text keeps its contrast. */
export function PageFrame({ children }: { children: ReactNode }): ReactElement {
    const { colors } = useTheme();
    const chosen = useSetting('tabletBackgroundUri') as LocalPath | null;
    const path = useIsTablet() ? chosen : null;
    return (
        <SafeAreaView edges={use(HeaderShownContext) ? ['left', 'right'] : undefined} style={styles.fill}>
            {path && <BackgroundPicture path={path} />}
            <View style={[styles.fill, path && [styles.card, { backgroundColor: colors.page }]]}>{children}</View>
        </SafeAreaView>
    );
}

const styles = StyleSheet.create({
    fill: { flex: 1 },
    card: { marginHorizontal: '8%', marginVertical: 48, paddingTop: 12, borderRadius: 28, overflow: 'hidden' },
});
