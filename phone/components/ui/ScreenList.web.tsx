import { useIsFocused } from '@react-navigation/native';
import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { Activity, useRef, type ReactElement } from 'react';
import { useScrollRecheck } from '@/hooks/useScrollRecheck';

/** In a browser a covered screen has no size. The list rests meanwhile, or it would measure that and lose its place. */
export function ScreenList<Item>(list: FlashListProps<Item>): ReactElement {
    const ref = useRef<FlashListRef<Item>>(null);
    useScrollRecheck(ref);
    return (
        <Activity mode={useIsFocused() ? 'visible' : 'hidden'}>
            <FlashList ref={ref} {...list} />
        </Activity>
    );
}
