// Our side of expo-speech, against a mock that behaves as its native source does.

import * as Speech from 'expo-speech';

import { deviceSpeech } from './speech-device';

jest.mock('expo-speech', () => ({ speak: jest.fn(), stop: jest.fn(), getAvailableVoicesAsync: jest.fn() }));

const options = { language: 'kn', rate: 1, voice: 'kn-in-x-knf-local' } as const;
const lastCall = () => jest.mocked(Speech.speak).mock.lastCall![1]!;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('an engine that never starts is a failure', async () => {
    const failure = expect(deviceSpeech.speak('ನೀರು', options)).rejects.toThrow('did not start');
    jest.runAllTimers();
    await failure;
});

test('speech that has started may take as long as it needs', async () => {
    const spoken = deviceSpeech.speak('ನೀರು', options);
    expect(lastCall()).toMatchObject(options);
    lastCall().onStart!();
    jest.runAllTimers();
    lastCall().onDone!();
    await expect(spoken).resolves.toBeUndefined();
});

test("tells Android's online voices from its offline ones", async () => {
    const voice = (name: string) => ({ identifier: name, name, language: 'kn-IN' }) as Speech.Voice;
    jest.mocked(Speech.getAvailableVoicesAsync).mockResolvedValue([
        voice('kn-in-x-knf-network'),
        voice('kn-in-x-knf-local'),
    ]);
    expect(await deviceSpeech.getVoices()).toMatchObject([{ needsNetwork: true }, { needsNetwork: false }]);
});
