import type { Account } from '@nfa/common';
import { useStore } from 'zustand';
import { sessionStore } from '@/lib/services/session';

export function useAccount(): Account | null {
    return useStore(sessionStore, ({ account }) => account);
}
