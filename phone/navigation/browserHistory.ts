import type { LinkingOptions, NavigationState, PartialState } from '@react-navigation/native';
import { Platform } from 'react-native';
import type { Routes } from './routes';

function addressOf(state: Pick<PartialState<NavigationState>, 'index' | 'routes'>, depthAbove = 0): string {
    const index = state.index ?? 0;
    const route = state.routes[index];
    const depth = depthAbove + index;
    if (route?.state) return addressOf(route.state, depth);
    return depth === 0 ? '/' : `/?view=${route?.name.toLowerCase()}-${depth}`;
}

/**
 * Lets a browser's Back and Forward walk the screens. An address only tells one step from the next:
 * it restores nothing, so that no file name ends up in the browser's history.
 */
export const BROWSER_HISTORY: LinkingOptions<Routes> = {
    enabled: Platform.OS === 'web',
    prefixes: [],
    getPathFromState: (state) => addressOf(state as PartialState<NavigationState>),
    getStateFromPath: () => undefined,
};
