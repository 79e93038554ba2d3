import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { Alert, Platform } from 'react-native';

const alerts = [];

beforeEach(() => {
    alerts.length = 0;
    const record = (title, message, buttons, _type, value) => void alerts.push({ title, message, buttons, value });
    jest.spyOn(Alert, 'alert').mockImplementation(record);
    jest.spyOn(Alert, 'prompt').mockImplementation(record);
});

export async function press(name: string | RegExp, role = 'button') {
    await fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

export async function fillIn(fields: Record<string, string>) {
    for (const [label, text] of Object.entries(fields))
        await fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** The system's menu on the row or button with this label. Its items are in `props.actions`. */
export async function menuOf(label: string | RegExp) {
    let menu = await screen.findByLabelText(label);
    while (!menu.props.actions) menu = menu.parent;
    return menu;
}

export async function chooseFromMenu(label: string | RegExp, title: string) {
    const { actions, onPress } = (await menuOf(label)).props;
    const index = actions.findIndex((action) => action.title.startsWith(title) && !action.disabled);
    if (index < 0) throw new Error(`No "${title}" to choose in ${JSON.stringify(actions)}`);
    await act(async () => onPress({ nativeEvent: { index, name: actions[index].title } }));
}

const textOf = (node) => (typeof node === 'string' ? node : node.children.map(textOf).join('\n'));

/** Answers the system's alert on iOS or the app's dialog on Android, and gives the text that it showed. */
export async function answerDialog(button: string, typed?: string): Promise<string> {
    if (Platform.OS === 'ios') {
        await waitFor(() => expect(alerts).not.toHaveLength(0));
        const { title, message = '', buttons, value } = alerts.shift();
        await act(async () => buttons.find(({ text }) => text === button).onPress(typed ?? value));
        return `${title}\n${message}`;
    }
    const dialog = await screen.findByTestId('dialog');
    await waitFor(() => expect(within(dialog).queryByRole('button', { busy: true })).toBeFalsy());
    const shown = textOf(dialog);
    if (typed !== undefined) await fireEvent.changeText(within(dialog).getByTestId('dialog-field'), typed);
    await fireEvent.press(within(dialog).getByRole('button', { name: button }));
    return shown;
}
