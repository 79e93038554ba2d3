import type { OnKeyPress } from './keyPresses';

export const onKeyPress: OnKeyPress = (listener) => {
    const report = ({ key, altKey, ctrlKey, metaKey }: KeyboardEvent): void => {
        const isForDialog = document.querySelector('[aria-modal="true"]') !== null;
        if (!altKey && !ctrlKey && !metaKey && !isForDialog) listener(key);
    };
    window.addEventListener('keydown', report);
    return () => window.removeEventListener('keydown', report);
};
