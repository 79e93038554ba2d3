import { useStore } from 'zustand';
import { settingsStore, type Settings } from '@/lib/services/settings';

export function useSetting<Name extends keyof Settings>(name: Name): Settings[Name] {
    return useStore(settingsStore, (settings) => settings[name]);
}
