import AsyncStorage from '@react-native-async-storage/async-storage';

export interface KeyValue {
    keys(): Promise<readonly string[]>;
    read(key: string): Promise<string | null>;
    write(rows: [key: string, value: string][]): Promise<void>;
    remove(keys: string[]): Promise<void>;
}

export const keyValue: KeyValue = {
    keys: () => AsyncStorage.getAllKeys(),
    read: (key) => AsyncStorage.getItem(key),
    write: (rows) => AsyncStorage.multiSet(rows),
    remove: (keys) => AsyncStorage.multiRemove(keys),
};
