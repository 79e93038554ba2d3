/** The props of every control that picks one value of a few. */
export interface ChoiceProps<Value> {
    label: string;
    options: readonly { value: Value; label: string }[];
    value: Value;
    onChange: (value: Value) => void;
}
