import { useState, type ReactElement } from 'react';
import { RefreshControl } from 'react-native';
import { useTheme } from '@/hooks/useTheme';

/** For a list's `refreshControl`. On Android and the web, the list passes itself in as further props. */
export function PullToRefresh({ reload, ...fromList }: { reload: () => Promise<unknown> }): ReactElement {
    const { colors } = useTheme();
    const [isRefreshing, setRefreshing] = useState(false);
    const refresh = (): void => {
        setRefreshing(true);
        void reload().finally(() => setRefreshing(false));
    };
    return (
        <RefreshControl
            {...fromList}
            refreshing={isRefreshing}
            onRefresh={refresh}
            tintColor={colors.muted}
            colors={[colors.accent]}
            progressBackgroundColor={colors.sheet}
        />
    );
}
