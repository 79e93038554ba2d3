import { execFileSync } from 'node:child_process';
import { join } from 'node:path';
import { Platform } from 'react-native';

test('Acceptance 6: the generated native project may play in the background', () => {
    const command = [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'];
    const output = execFileSync(process.execPath, command, { cwd: join(__dirname, '../..'), encoding: 'utf8' });
    const { ios, android } = JSON.parse(output)._internal.modResults;

    if (Platform.OS === 'ios') {
        expect(ios.infoPlist.UIBackgroundModes).toContain('audio');
        expect(ios.infoPlist.UISupportedInterfaceOrientations).toContain('UIInterfaceOrientationLandscapeLeft');
        return;
    }
    const { manifest } = android.manifest;
    expect(manifest.application[0].service.map(({ $ }) => $)).toContainEqual(
        expect.objectContaining({
            'android:name': expect.stringContaining('AudioControlsService'),
            'android:foregroundServiceType': 'mediaPlayback',
        }),
    );
    expect(manifest['uses-permission'].map(({ $ }) => $['android:name'])).toContain(
        'android.permission.FOREGROUND_SERVICE_MEDIA_PLAYBACK',
    );
});
