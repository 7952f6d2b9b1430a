// The rules of speaking a word, against the stand-in engine.

import { createLocalSpeech, ENGLISH_VOICE, KANNADA_VOICE } from './speech-local';
import { listVoices, pronounce } from './speech-player';

const kannada = { language: 'kn', rate: 1 } as const;
const english = { language: 'en', rate: 1 } as const;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function settled<Result>(promise: Promise<Result>) {
    await jest.runAllTimersAsync();
    return promise;
}

test('stops before it speaks, with the chosen rate and voice', async () => {
    const speech = createLocalSpeech([KANNADA_VOICE, { ...KANNADA_VOICE, id: 'second' }]);
    expect(await pronounce(speech, 'ನೀರು', { language: 'kn', rate: 0.75, voice: 'second' })).toBe('spoken');
    expect(speech.calls).toEqual([
        { name: 'stop' },
        { name: 'speak', text: 'ನೀರು', language: 'kn', rate: 0.75, voice: 'second' },
    ]);
});

test.each(['kn', 'kn-IN', 'kn_IN', 'kan', 'kan-IND', 'KN-in'])('%s is a Kannada voice', async (tag) => {
    expect(await listVoices(createLocalSpeech([{ ...KANNADA_VOICE, tag }]), 'kn')).toHaveLength(1);
});

test.each(['ka', 'ka-GE', 'knn-IN', 'kok-IN', 'hi-IN', 'en-KN'])('never reads Kannada in %s', async (tag) => {
    const speech = createLocalSpeech([{ ...KANNADA_VOICE, tag }]);
    expect(await pronounce(speech, 'ನೀರು', { ...kannada, voice: KANNADA_VOICE.id })).toBe('no-kannada-voice');
    expect(speech.calls).toEqual([{ name: 'stop' }]);
});

test('a voice that has been removed is never passed to the engine', async () => {
    const speech = createLocalSpeech();
    await pronounce(speech, 'ನೀರು', { ...kannada, voice: 'gone' });
    await pronounce(speech, 'water', { ...english, voice: 'gone' });
    expect(speech.calls.filter(({ name }) => name === 'speak')).toMatchObject([
        { voice: KANNADA_VOICE.id },
        { voice: undefined },
    ]);
});

test('prefers a voice that works offline', async () => {
    const speech = createLocalSpeech([{ ...KANNADA_VOICE, id: 'online', needsNetwork: true }, KANNADA_VOICE]);
    await pronounce(speech, 'ನೀರು', kannada);
    expect(speech.calls.at(-1)).toMatchObject({ voice: KANNADA_VOICE.id });
});

test('asks again when the first list is empty', async () => {
    const speech = createLocalSpeech();
    jest.spyOn(speech, 'getVoices').mockResolvedValueOnce([]);
    expect(await settled(pronounce(speech, 'ನೀರು', kannada))).toBe('spoken');
});

test('a list that never comes means no Kannada voice, and does not hold up English', async () => {
    const speech = createLocalSpeech();
    speech.getVoices = () => new Promise(() => {});
    expect(await pronounce(speech, 'water', english)).toBe('spoken');
    expect(await settled(pronounce(speech, 'ನೀರು', kannada))).toBe('no-kannada-voice');
});

test('finds a voice that was installed since the last tap', async () => {
    const speech = createLocalSpeech([ENGLISH_VOICE]);
    expect(await pronounce(speech, 'ನೀರು', kannada)).toBe('no-kannada-voice');
    speech.voices = [ENGLISH_VOICE, KANNADA_VOICE];
    expect(await pronounce(speech, 'ನೀರು', kannada)).toBe('spoken');
});

test('of two quick taps, only the second is spoken', async () => {
    const speech = createLocalSpeech();
    await Promise.all([pronounce(speech, 'ನೀರು', kannada), pronounce(speech, 'water', english)]);
    expect(speech.calls.filter(({ name }) => name === 'speak')).toMatchObject([{ text: 'water' }]);
});

test('an engine error is a failure, but a word cut off by the next is not', async () => {
    const speech = createLocalSpeech();
    let fail = () => {};
    speech.speak = () => new Promise((_, reject) => (fail = () => reject(new Error('interrupted'))));
    speech.stop = async () => fail();
    const first = pronounce(speech, 'water', english);
    await jest.runAllTimersAsync();
    const second = pronounce(speech, 'fire', english);
    expect(await settled(first)).toBe('interrupted');
    fail();
    expect(await second).toBe('failed');
});
