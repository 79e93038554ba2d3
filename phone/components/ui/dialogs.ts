import { dialogStore, type ConfirmRequest, type OpenDialog, type PromptRequest } from './dialogRequests';

let lastId = 0;

function open(request: OpenDialog['request']): Promise<boolean> {
    const id = ++lastId;
    return new Promise((resolve) => {
        const close = (isConfirmed: boolean): void => {
            dialogStore.setState((dialogs) => dialogs.filter((dialog) => dialog.id !== id), true);
            resolve(isConfirmed);
        };
        dialogStore.setState((dialogs) => [...dialogs, { id, request, close }], true);
    });
}

export const confirm: (request: ConfirmRequest) => Promise<boolean> = open;

/** Resolves to true once `submit` has succeeded, and to false when the user cancels. */
export const prompt: (request: PromptRequest) => Promise<boolean> = open;
