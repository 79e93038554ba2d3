import { useCallback, useEffect, useRef, useState, type RefObject } from 'react';
import type { FlatList, NativeScrollEvent, NativeSyntheticEvent } from 'react-native';
import { useScrollRecheck } from '@/hooks/useScrollRecheck';
import type { GridLayout, GridRow } from '@/lib/services/photos/gridLayout';

/** A scroll view rounds its offset to whole pixels, and may stop just short of a row. */
const OFFSET_TOLERANCE = 2;

interface GridScroll {
    list: RefObject<FlatList<GridRow> | null>;
    topRow: GridRow | undefined;
    jumpTo: (day: string) => void;
    onScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
}

/** Follows the photo grid's scroll, and keeps the same photos in view when its layout changes. */
export function useGridScroll(layout: GridLayout): GridScroll {
    const list = useRef<FlatList<GridRow>>(null);
    const [topRow, setTopRow] = useState(layout.rows[0]);
    const scrolled = useRef({ layout, offset: 0 });
    useScrollRecheck(list);

    const noteOffset = useCallback(
        (offset: number) => {
            scrolled.current = { layout, offset };
            setTopRow(layout.rowAt(offset + OFFSET_TOLERANCE));
        },
        [layout],
    );

    useEffect(() => {
        // The scroll view takes an offset only once it has its new height.
        const frame = requestAnimationFrame(() => {
            const offset = layout.carryOver(scrolled.current.layout, scrolled.current.offset);
            if (Math.abs(offset - scrolled.current.offset) > OFFSET_TOLERANCE)
                list.current?.scrollToOffset({ offset, animated: false });
            noteOffset(offset);
        });
        return () => cancelAnimationFrame(frame);
    }, [layout, noteOffset]);

    const jumpTo = useCallback(
        (day: string) => list.current?.scrollToOffset({ offset: layout.offsetOf(day), animated: false }),
        [layout],
    );
    const onScroll: GridScroll['onScroll'] = ({ nativeEvent }) => {
        if (scrolled.current.layout === layout) noteOffset(nativeEvent.contentOffset.y);
    };
    return { list, topRow, jumpTo, onScroll };
}
