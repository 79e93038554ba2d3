import { act, cleanup, configure, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState, Dimensions, Linking } from 'react-native';
import type { Stack } from '../../../e2e/support/stack.ts';
import { setNetwork, type Network } from '../mocks/@react-native-community/netinfo';

export { startStack, type Stack } from '../../../e2e/support/stack.ts';
export * from './controls';

export const PHONE = { width: 390, height: 844 };
export const TABLET = { width: 820, height: 1180 };

type Server = Pick<Stack, 'url' | 'account' | 'deviceId'>;
type Tab = 'Files' | 'Photos' | 'Media' | 'Saved' | 'Settings';

interface LaunchOptions {
    /** Stores this sign-in first, as an earlier run of the app would have. */
    signedInTo?: Omit<Server, 'deviceId'>;
    size?: typeof PHONE;
    link?: string;
}

const systemListeners = new Set<{ event: string; listener: (value: unknown) => void }>();

function listenToSystem(event, listener) {
    const entry = { event, listener };
    systemListeners.add(entry);
    return { remove: () => systemListeners.delete(entry) };
}

function tellApp(event: string, value: unknown) {
    return act(async () => [...systemListeners].forEach((entry) => entry.event === event && entry.listener(value)));
}

configure({ asyncUtilTimeout: 30_000 });
jest.mocked(AppState.addEventListener).mockImplementation(listenToSystem);
jest.mocked(Linking.addEventListener).mockImplementation(listenToSystem);
// Real servers answer when they will, so React must not expect every update inside `act`.
beforeEach(() => void (globalThis.IS_REACT_ACT_ENVIRONMENT = false));
afterEach(quitApp);

/** Afterwards, `require('@/lib/…')` gives the running app's own copy of a module. */
export async function launchApp({ signedInTo, size = PHONE, link }: LaunchOptions = {}) {
    const metrics = { ...size, scale: 2, fontScale: 1 };
    Dimensions.set({ window: metrics, screen: metrics });
    AppState.currentState = 'active';
    jest.mocked(Linking.getInitialURL).mockResolvedValue(link ?? null);
    if (signedInTo) {
        const { password, ...account } = signedInTo.account;
        await require('@/lib/services/session').beginSession(signedInTo.url, account);
    }
    const App = require('@/App').default;
    await render(<App />);
}

/** Ends the app's process. Its storage, keychain and files stay for the next launch in this test. */
export async function quitApp() {
    await cleanup();
    // This stops every service, and leaves the stored token alone.
    require('@/lib/services/session').sessionStore.setState({ account: null });
    systemListeners.clear();
    jest.resetModules();
}

export async function goToTab(tab: Tab) {
    await fireEvent.press(await screen.findByTestId(`tab-${tab}`));
}

/** Launches the app signed in, and opens the device. */
export async function openDevice(server: Server, { tab, ...options }: LaunchOptions & { tab?: Tab } = {}) {
    await launchApp({ signedInTo: server, ...options });
    await fireEvent.press(await screen.findByTestId(`device-${server.deviceId}`));
    await goToTab(tab ?? 'Files');
}

export const switchNetwork = (network: Network) => act(async () => setNetwork(network));

export const followLink = (url: string) => tellApp('url', { url });

export const moveApp = (state: 'active' | 'background') => tellApp('change', (AppState.currentState = state));
