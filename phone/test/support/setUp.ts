import { readdirSync } from 'node:fs';
import path from 'node:path';
import { dependencies } from '../../package.json';

const MOCKS = path.join(__dirname, '../mocks');
const loaded = new Map<string, { resetMock?: () => unknown }>();

function loadOnce(name: string) {
    if (!loaded.has(name)) loaded.set(name, jest.requireActual(name));
    return loaded.get(name);
}

// `jest.resetModules()` is a cold start of the app's own code. Libraries and mocks stand for the phone, and outlive it.
for (const name of [...Object.keys(dependencies), '@testing-library/react-native']) {
    if (!/^(expo|react-native$)/.test(name)) jest.doMock(name, () => loadOnce(name));
}

// React Native loads each of its exports at every use, so these are kept one by one.
const reactNative = new Proxy({}, { get: (kept, name) => (kept[name] ??= loadOnce('react-native')[name]) });
jest.doMock('react-native', () => reactNative);

// Each file in test/mocks replaces the package of its name.
for (const file of readdirSync(MOCKS, { recursive: true, encoding: 'utf8' })) {
    const name = /^(.*)\.tsx?$/.exec(file)?.[1];
    const location = path.join(MOCKS, file);
    if (name) for (const alias of [name, location]) jest.doMock(alias, () => loadOnce(location));
}

afterEach(async () => {
    for (const [location, mock] of loaded) if (location.startsWith(MOCKS)) await mock.resetMock?.();
});
