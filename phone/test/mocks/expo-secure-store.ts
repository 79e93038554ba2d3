export const AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY = 1;

/** `restarted` is an iPhone that has not been unlocked since it was switched on. */
export const keychain = {
    phone: 'unlocked' as 'unlocked' | 'locked' | 'restarted',
    items: new Map<string, { value: string; keychainAccessible?: number }>(),
};

export function resetMock() {
    keychain.phone = 'unlocked';
    keychain.items.clear();
}

export async function getItemAsync(key: string) {
    const item = keychain.items.get(key);
    if (!item) return null;
    const opensWhileLocked = item.keychainAccessible === AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY;
    if (keychain.phone === 'restarted' || (keychain.phone === 'locked' && !opensWhileLocked)) {
        throw new Error('User interaction is not allowed.');
    }
    return item.value;
}

export async function setItemAsync(key: string, value: string, options = {}) {
    if (!/^[\w.-]+$/.test(key)) throw new Error('Invalid key provided to SecureStore');
    keychain.items.set(key, { value, ...options });
}

export async function deleteItemAsync(key: string) {
    keychain.items.delete(key);
}
