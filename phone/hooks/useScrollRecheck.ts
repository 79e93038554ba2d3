import { useFocusEffect } from '@react-navigation/native';
import { useCallback, type RefObject } from 'react';
import { Platform } from 'react-native';

/** A browser list that is covered just as a scroll ends reads its offset as zero. This has it look again on return. */
export function useScrollRecheck(list: RefObject<{ getScrollableNode: () => unknown } | null>): void {
    useFocusEffect(
        useCallback(() => {
            if (Platform.OS !== 'web') return;
            const scroller = list.current?.getScrollableNode() as Element | undefined;
            if (scroller?.scrollTop) scroller.dispatchEvent(new Event('scroll'));
        }, [list]),
    );
}
