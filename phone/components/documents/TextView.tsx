import { FlashList } from '@shopify/flash-list';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Placeholder } from '@/components/ui/Placeholder';
import { GUTTER } from '@/constants/layout';

/** Whole lines where it can: one text view of a long file would freeze the screen. */
const BLOCK = /[^]{1,4000}(\n|$)|[^]{1,4000}/gu;

export function TextView({ text }: { text: string }): ReactElement {
    const blocks = useMemo(() => text.match(BLOCK)?.map((block) => block.replace(/\r?\n$/, '')), [text]);
    if (!blocks) return <Placeholder icon="document" title="This file is empty" />;
    return (
        <FlashList
            data={blocks}
            renderItem={({ item }) => (
                <AppText selectable style={styles.text}>
                    {item}
                </AppText>
            )}
            tabIndex={0}
            contentContainerStyle={styles.page}
        />
    );
}

const styles = StyleSheet.create({
    page: { padding: GUTTER },
    text: { textAlign: 'auto' },
});
