import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { formatUptime } from '@/components/status/statusWording';
import { MATERIAL_PALETTES, STANDARD_PALETTES } from '@/constants/colors';
import { startStandIn } from '../../e2e/standIn/standIn.ts';
import { chooseFromMenu, launchApp, openDevice, press } from './support/app';

const colors = (Platform.OS === 'android' ? MATERIAL_PALETTES : STANDARD_PALETTES).light;
const VOLUME = { name: 'Volume 1', usedBytes: 950e9, totalBytes: 1000e9, health: 'good' } as const;

let standIn: Awaited<ReturnType<typeof startStandIn>>;
beforeAll(async () => (standIn = await startStandIn()));
afterEach(() => standIn.heal());
afterAll(() => standIn.close());

async function openStatus() {
    await openDevice(standIn, { tab: 'Settings' });
    await press('Status');
}

const barFill = () => screen.getByRole('progressbar', { name: 'Space used on Volume 1' }).children[0];

test('Acceptance 9: 950 of 1000 GB shows 95.0 % in the warning colour', async () => {
    await standIn.reportStatus({ volumes: [VOLUME], temperatureC: 41 });
    await openStatus();

    expect(await screen.findByText('95.0 %')).toHaveStyle({ color: colors.warning });
    expect(barFill()).toHaveStyle({ width: '95%', backgroundColor: colors.warning });
    expect(screen.getByText('41 °C')).toBeVisible();
    expect(screen.queryByText('A disk has failed')).toBeNull();
});

test.each([
    [899e9, '89.9 %', 'success'],
    [900e9, '90.0 %', 'warning'],
])('the warning colour starts at 90 %%: %d bytes are %s', async (usedBytes, percent, tone) => {
    await standIn.reportStatus({ volumes: [{ ...VOLUME, usedBytes }] });
    await openStatus();
    await screen.findByText(percent);
    expect(barFill()).toHaveStyle({ backgroundColor: colors[tone] });
});

test('a failed disk shows a red banner, and what the hardware does not say is not invented', async () => {
    const volumes = [
        { ...VOLUME, health: 'failed' as const },
        { ...VOLUME, name: 'USB', health: null },
    ];
    await standIn.reportStatus({ volumes, temperatureC: null });
    await launchApp({ signedInTo: standIn });
    await chooseFromMenu(/^Options for/, 'Status');

    let banner = await screen.findByText('A disk has failed');
    while (banner.props.role !== 'alert') banner = banner.parent;
    expect(banner).toHaveStyle({ backgroundColor: colors.danger });
    expect(screen.getAllByText('Not reported')).toHaveLength(2);
});

test('a device that does not answer shows "Device unreachable" with Retry', async () => {
    await standIn.misbehave({ match: 'GET .*/status', fail: 'device_unreachable' });
    await openStatus();
    expect(await screen.findByText('Device unreachable')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Retry' })).toBeVisible();

    await standIn.heal();
    expect(await screen.findByText('Uptime')).toBeVisible();
});

test.each([
    [59, '0 minutes'],
    [3660, '1 hour, 1 minute'],
    [12 * 86_400 + 3 * 3600 + 59, '12 days, 3 hours'],
])('an uptime of %d s reads "%s"', (seconds, text) => {
    expect(formatUptime(seconds)).toBe(text);
});
