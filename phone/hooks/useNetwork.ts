import { useStore } from 'zustand';
import { connectionStore, type Connection } from '@/lib/services/connection';

export function useNetwork(): Connection['network'] {
    return useStore(connectionStore, ({ network }) => network);
}
