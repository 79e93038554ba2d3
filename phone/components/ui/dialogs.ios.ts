import { Alert, type AlertButton } from 'react-native';
import { Failure } from '@/lib/services/api/failure';
import type { ConfirmRequest, PromptRequest } from './dialogRequests';

function buttonsOf(request: ConfirmRequest, answer: (text: string | null) => void): AlertButton[] {
    return [
        { text: 'Cancel', style: 'cancel', onPress: () => answer(null) },
        {
            text: request.confirmLabel,
            style: request.isDestructive ? 'destructive' : 'default',
            onPress: (text?: string) => answer(text ?? ''),
        },
    ];
}

export function confirm(request: ConfirmRequest): Promise<boolean> {
    return new Promise((resolve) => {
        Alert.alert(
            request.title,
            request.message,
            buttonsOf(request, (text) => resolve(text !== null)),
        );
    });
}

/** The system's prompt closes at any tap, so a refusal opens it again with the reason and the typed text. */
export async function prompt(request: PromptRequest): Promise<boolean> {
    const text = await new Promise<string | null>((resolve) => {
        Alert.prompt(request.title, request.message, buttonsOf(request, resolve), 'plain-text', request.initialValue);
    });
    if (text === null) return false;
    try {
        await request.submit(text, new AbortController().signal);
        return true;
    } catch (error) {
        return prompt({ ...request, message: Failure.from(error).message, initialValue: text });
    }
}
