import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Banner } from '@/components/ui/Banner';
import { GUTTER } from '@/constants/layout';

export function IndexingNote(): ReactElement {
    return (
        <Banner icon="waiting" message="The device is still reading its files. More may appear." style={styles.note} />
    );
}

const styles = StyleSheet.create({
    note: { marginHorizontal: GUTTER, marginVertical: 8 },
});
