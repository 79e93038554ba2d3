/** Calls back with the name of each key pressed, such as `ArrowLeft`. Returns the way to stop. */
export type OnKeyPress = (listener: (key: string) => void) => () => void;

// React Native reports key presses only inside a text field.
export const onKeyPress: OnKeyPress = () => () => undefined;
