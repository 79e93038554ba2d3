import { zodResolver } from '@hookform/resolvers/zod';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { useForm, type DefaultValues, type FieldValues, type Path, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';
import { Failure } from '@/lib/services/api/failure';

export interface Submission {
    start: () => void;
    cancel: () => void;
    isRunning: boolean;
    /** A refusal that belongs to no one field. */
    error: string | undefined;
}

/** A form that is checked by a schema and then sent. Whatever happens, the typed values stay. */
export function useServerForm<Typed extends FieldValues, Checked>(
    schema: z.ZodType<Checked, Typed>,
    defaultValues: DefaultValues<Typed>,
    sendValues: (values: Checked, cancelled: AbortSignal) => Promise<void>,
): { form: UseFormReturn<Typed, unknown, Checked>; submission: Submission } {
    const form = useForm<Typed, unknown, Checked>({ resolver: zodResolver(schema), defaultValues });
    const running = useRef<AbortController>(undefined);
    const cancel = useCallback(() => running.current?.abort(), []);
    useFocusEffect(useCallback(() => cancel, [cancel]));

    const show = ({ code, message, details }: Failure): void => {
        const fields = Object.entries(details.fields ?? {}).filter(([name]) => name in defaultValues);
        for (const [name, text] of fields) form.setError(name as Path<Typed>, { message: text });
        if (fields.length === 0 && code !== 'cancelled') form.setError('root', { message });
    };
    const start = (): void => {
        if (running.current) return;
        const { signal } = (running.current = new AbortController());
        void form
            .handleSubmit((values) => sendValues(values, signal).catch((error: unknown) => show(Failure.from(error))))()
            .finally(() => (running.current = undefined));
    };

    const { isSubmitting, errors } = form.formState;
    return { form, submission: { start, cancel, isRunning: isSubmitting, error: errors.root?.message } };
}
