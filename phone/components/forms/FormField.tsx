import type { ReactElement } from 'react';
import { Controller, type Control, type FieldValues, type Path } from 'react-hook-form';
import { TextField, type TextFieldProps } from '@/components/ui/TextField';

type FormFieldProps<Typed extends FieldValues, Checked> = TextFieldProps & {
    control: Control<Typed, unknown, Checked>;
    name: Path<Typed>;
    /** Moves on to the next field. The last one takes `onSubmitEditing` in its place. */
    onNext?: () => void;
};

export function FormField<Typed extends FieldValues, Checked>({
    control,
    name,
    onNext,
    ...input
}: FormFieldProps<Typed, Checked>): ReactElement {
    return (
        <Controller
            control={control}
            name={name}
            render={({ field, fieldState }) => (
                <TextField
                    enterKeyHint={onNext ? 'next' : 'go'}
                    submitBehavior={onNext ? 'submit' : 'blurAndSubmit'}
                    onSubmitEditing={onNext}
                    {...input}
                    ref={field.ref}
                    value={field.value}
                    error={fieldState.error?.message}
                    onChangeText={field.onChange}
                    onBlur={field.onBlur}
                />
            )}
        />
    );
}
