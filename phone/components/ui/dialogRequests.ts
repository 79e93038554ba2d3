import { createStore } from 'zustand/vanilla';

export interface ConfirmRequest {
    title: string;
    message?: string;
    confirmLabel: string;
    isDestructive?: boolean;
}

export interface PromptRequest extends ConfirmRequest {
    label: string;
    initialValue?: string;
    /** If this throws, its message is shown and the text is kept. The signal aborts when the user cancels. */
    submit: (text: string, cancelled: AbortSignal) => Promise<unknown>;
}

export interface OpenDialog {
    id: number;
    request: ConfirmRequest | PromptRequest;
    close: (isConfirmed: boolean) => void;
}

/** Dialogs wait their turn; the first is on screen. */
export const dialogStore = createStore<readonly OpenDialog[]>(() => []);
