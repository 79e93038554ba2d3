import { useIsFocused } from '@react-navigation/native';
import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { Activity, type ReactElement } from 'react';

/** In a browser a covered screen has no size. The list rests meanwhile, or it would measure that and lose its place. */
export function ScreenList<Item>(list: FlashListProps<Item>): ReactElement {
    return (
        <Activity mode={useIsFocused() ? 'visible' : 'hidden'}>
            <FlashList {...list} />
        </Activity>
    );
}
