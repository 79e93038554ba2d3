import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Cover } from '@/components/player/Cover';
import { SongControls } from '@/components/player/SongControls';
import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { GUTTER, TOUCH_TARGET } from '@/constants/layout';
import { useNowPlaying } from '@/hooks/usePlayback';
import type { ScreenProps } from '@/navigation/routes';

const MARGIN = 24;
const COLUMN_WIDTH = 520;

export default function AudioPlayerScreen({ navigation }: ScreenProps<'AudioPlayer'>): ReactElement {
    const nowPlaying = useNowPlaying();
    const { width, height } = useWindowDimensions();
    const isWide = width > height;
    const coverSize = isWide ? Math.min(width * 0.35, height * 0.65) : Math.min(width - 2 * MARGIN, height - 440);

    return (
        <SafeAreaView testID="audio-player" style={styles.page}>
            <View style={styles.header}>
                <IconButton icon="chevronDown" label="Close" kind="round" onPress={() => navigation.goBack()} />
                <AppText variant="detail" weight="semibold" tone="muted" centered style={styles.heading}>
                    Now playing
                </AppText>
            </View>
            {nowPlaying && (
                <ScrollView contentContainerStyle={[styles.body, isWide && styles.sideBySide]}>
                    <Cover uri={nowPlaying.label.coverUri} size={Math.min(Math.max(coverSize, 140), COLUMN_WIDTH)} />
                    <View style={[styles.column, isWide && styles.shrinking]}>
                        <SongControls {...nowPlaying} />
                    </View>
                </ScrollView>
            )}
        </SafeAreaView>
    );
}

const styles = StyleSheet.create({
    page: { flex: 1 },
    header: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: GUTTER, paddingVertical: 8 },
    heading: { flex: 1, marginRight: TOUCH_TARGET },
    body: {
        flexGrow: 1,
        alignItems: 'center',
        justifyContent: 'space-evenly',
        columnGap: MARGIN,
        rowGap: 8,
        paddingHorizontal: MARGIN,
    },
    sideBySide: { flexDirection: 'row' },
    column: { width: '100%', maxWidth: COLUMN_WIDTH },
    shrinking: { flexShrink: 1 },
});
