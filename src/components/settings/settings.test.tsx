// Settings, through the whole app.

import { act, screen } from '@testing-library/react-native';
import { ActionSheetIOS, AppState } from 'react-native';

import { creditsFor } from '@/models/credits';
import { ENGLISH_VOICE, KANNADA_VOICE } from '@/services/speech-local';
import { launchApp, passTime, relaunchApp, tap } from '@/testing/app';
import { readTable } from '@/testing/database';
import { device, setDiskFull } from '@/testing/device';
import { installSpeech } from '@/testing/study';

test('the chosen rate and voice are used after a relaunch', async () => {
    const speech = installSpeech([KANNADA_VOICE, { ...KANNADA_VOICE, id: 'soumya', name: 'Soumya' }]);
    jest.spyOn(ActionSheetIOS, 'showActionSheetWithOptions').mockImplementation(({ options }, choose) =>
        choose(options.indexOf('Soumya')),
    );
    await launchApp('/settings');
    await tap('Slower');
    await tap('Slower');
    await tap(/^Kannada voice/);
    expect(screen.getByText('Soumya')).toBeVisible();

    await relaunchApp('/entry?lang=kn&word=ನೀರು');
    await tap('Speak ನೀರು');
    expect(speech.calls.at(-1)).toMatchObject({ rate: 0.8, voice: 'soumya' });
});

test.each([
    ['Slower', '0.5×'],
    ['Faster', '1.5×'],
])('%s stops at %s', async (name, limit) => {
    installSpeech();
    await launchApp('/settings');
    for (let taps = 0; taps < 6; taps++) {
        await tap(name);
    }
    expect(screen.getByText(limit)).toBeVisible();
});

test('a voice installed while the app was in the background is found', async () => {
    const speech = installSpeech([ENGLISH_VOICE]);
    await launchApp('/settings');
    expect(screen.getByText('Kannada voice not installed')).toBeOnTheScreen();
    speech.voices = [ENGLISH_VOICE, KANNADA_VOICE];
    const listeners = jest.mocked(AppState.addEventListener).mock.calls.slice(-2);
    act(() => listeners.forEach(([, listener]) => listener('active')));
    await passTime();
    expect(screen.queryByText('Kannada voice not installed')).toBeNull();
});

test('the interface language changes at once, on other screens too, and is kept', async () => {
    installSpeech();
    await launchApp('/study');
    await tap('Settings');
    await tap('ಕನ್ನಡ', 'radio');
    expect(screen.getByText('ಮಾತಿನ ವೇಗ')).toBeVisible();
    await tap('ಕಲಿಕೆ');
    expect(screen.getByText('ರಸಪ್ರಶ್ನೆ ಆರಂಭಿಸಿ')).toBeVisible();

    await relaunchApp('/settings');
    await tap('English', 'radio');
    expect(screen.getByText('Speech rate')).toBeVisible();
});

test('Search opens in the default direction', async () => {
    installSpeech();
    await launchApp('/settings');
    await tap('Kannada to English', 'radio');
    await relaunchApp('/');
    expect(screen.getByRole('radio', { name: 'Kannada to English' })).toBeChecked();
});

test('"Clear recent searches" empties them; on a full disk it and the choices say that they failed', async () => {
    installSpeech();
    await launchApp('/entry?lang=en&word=water');
    await relaunchApp('/settings');
    setDiskFull(true);
    for (const name of ['Clear recent searches', 'Faster']) {
        await passTime(6000);
        await tap(name);
        expect(screen.getByText(/could not be saved/)).toBeOnTheScreen();
    }
    expect(screen.getByText('1.0×')).toBeVisible();

    setDiskFull(false);
    expect(await readTable('RecentSearch')).toHaveLength(1);
    await tap('Clear recent searches');
    expect(await readTable('RecentSearch')).toEqual([]);
});

test("shows the dictionary's word counts and credits", async () => {
    installSpeech();
    const headwords = { en: 73344, kn: 93478 };
    device.bundled.manifest = { ...device.bundled.manifest, kind: 'full', headwords };
    await launchApp('/settings');
    for (const text of ['73,344', '93,478', /V\. Krishna.*ODbL/, /Princeton/, /model-labelled/]) {
        expect(screen.getByText(text)).toBeVisible();
    }
});

test('a source that was left out of the build is not credited', () => {
    const credited = (glossaries: boolean) =>
        creditsFor({ ...device.bundled.manifest, kind: 'full', glossaries }).map(({ id }) => id);
    expect(credited(true)).toContain('padakanaja');
    expect(credited(false)).not.toContain('padakanaja');
});
