import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { Routes } from '@/navigation/routes';

/** `useNavigation` with `push`, `popTo` and `replace`: every screen lives in a native stack. */
export function useStack(): NativeStackNavigationProp<Routes> {
    return useNavigation();
}
