// The speaker button on Entry Detail, with the stand-in engine.

import { screen } from '@testing-library/react-native';
import { ActionSheetIOS } from 'react-native';

import { ENGLISH_VOICE } from '@/services/speech-local';
import { launchApp, tap } from '@/testing/app';
import { installSpeech } from '@/testing/study';

const KANNADA_ENTRY = '/entry?lang=kn&word=ನೀರು';

test('acceptance 4: with no Kannada voice, the speaker says so and links to the speech settings', async () => {
    const speech = installSpeech([ENGLISH_VOICE]);
    await launchApp(KANNADA_ENTRY);
    await tap('Speak ನೀರು');
    expect(screen.getByText('Kannada voice not installed')).toBeOnTheScreen();
    await tap('Speech settings');
    expect(speech.calls).toEqual([{ name: 'stop' }, { name: 'openSettings' }]);
});

test.each([
    ['How to install', undefined],
    ['Speech settings', () => Promise.reject(new Error('Could not launch Intent'))],
])('where the link is absent or fails, "%s" gives written steps', async (label, openSettings) => {
    const sheet = jest.spyOn(ActionSheetIOS, 'showActionSheetWithOptions').mockReset().mockReturnValue();
    installSpeech([ENGLISH_VOICE]).openSettings = openSettings;
    await launchApp(KANNADA_ENTRY);
    await tap('Speak ನೀರು');
    await tap(label);
    expect(sheet.mock.lastCall?.[0].message).toContain('Spoken Content');
});

test('a meaning is spoken in its own language', async () => {
    const speech = installSpeech();
    await launchApp(KANNADA_ENTRY);
    await tap('Speak water');
    expect(speech.calls).toEqual([
        { name: 'stop' },
        { name: 'speak', text: 'water', language: 'en', rate: 1 },
    ]);
});

test("an engine's error is shown", async () => {
    installSpeech().speak = () => Promise.reject(new Error('synthesis-failed'));
    await launchApp(KANNADA_ENTRY);
    await tap('Speak ನೀರು');
    expect(screen.getByText(/could not be spoken/)).toBeOnTheScreen();
});
