import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { storedRows } from './mocks/@react-native-async-storage/async-storage';
import { launchApp, press } from './support/app';

test('records of a newer format are refused with the reason, and left as they are', async () => {
    storedRows.set('formatVersion', '2').set('settings', '{"unknown":true}');
    const before = new Map(storedRows);
    await launchApp();
    expect(await screen.findByText(/saved by a newer version of the app/)).toBeVisible();

    const { records } = require('@/lib/services/storage/records');
    await expect(records.write({ settings: {} })).rejects.toThrow('newer version');
    await expect(records.remove(['settings'])).rejects.toThrow('newer version');
    expect(storedRows).toEqual(before);
});

test('a screen that throws shows the error, and Retry draws it again', async () => {
    const { ErrorBoundary } = require('@/components/app/ErrorBoundary');
    const logged = jest.spyOn(console, 'error').mockImplementation(() => {});
    let isBroken = true;
    function Page() {
        if (isBroken) throw new Error('No such row');
        return <Text>The page</Text>;
    }
    await render(
        <ErrorBoundary>
            <Page />
        </ErrorBoundary>,
    );
    logged.mockRestore();
    expect(screen.getByText('No such row')).toBeVisible();

    isBroken = false;
    await press('Retry');
    expect(await screen.findByText('The page')).toBeVisible();
});
