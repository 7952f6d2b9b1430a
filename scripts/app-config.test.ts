import { spawnSync } from 'node:child_process';
import { join } from 'node:path';

/** Asks Expo for the native projects' settings, as a native build would. */
function introspect(variant: string, ...flags: string[]) {
    return spawnSync(
        process.execPath,
        [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', ...flags],
        {
            cwd: join(__dirname, '..'),
            env: { ...process.env, APP_VARIANT: variant, DICTIONARY_GLOSSARIES: '', EXPO_OFFLINE: '1' },
            encoding: 'utf8',
        },
    );
}

test('the Android app has no backup and asks only for the network, and the iOS app asks for nothing', () => {
    const config = JSON.parse(introspect('preview', '--json').stdout);
    const { android, ios } = config._internal.modResults;
    const { application, 'uses-permission': permissions } = android.manifest.manifest;
    const asked = permissions
        .map(({ $ }: { $: Record<string, string> }) =>
            $['tools:node'] === 'remove' ? null : $['android:name'],
        )
        .filter(Boolean);

    expect(config.android.package).toMatch(/\.preview$/);
    expect(application[0].$['android:allowBackup']).toBe('false');
    expect(asked).toEqual(['android.permission.INTERNET']);
    expect(Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'))).toEqual([]);
});

test.each([
    ['production', 'Set DICTIONARY_GLOSSARIES'],
    ['store', 'Use one of: development, preview, production'],
])('a native build of the variant "%s" stops', (variant, reason) => {
    const { status, stderr } = introspect(variant);

    expect(stderr).toContain(reason);
    expect(status).not.toBe(0);
});

test('a build stops on a transliteration address that is not HTTPS', () => {
    jest.replaceProperty(process, 'env', {
        ...process.env,
        EXPO_PUBLIC_TRANSLITERATION_URL: 'http://provider.example/{word}',
    });
    const { status, stderr } = introspect('preview');
    jest.restoreAllMocks();

    expect(stderr).toContain('must be an https address');
    expect(status).not.toBe(0);
});
