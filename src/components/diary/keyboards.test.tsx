import { screen } from '@testing-library/react-native';
import { getNetworkStateAsync } from 'expo-network';

import { passTime, tap } from '@/testing/app';
import { candidates, field, select, startNote, write } from '@/testing/diary';
import { localServices } from '@/testing/services';

const NEEDS_INTERNET = 'Phonetic needs internet — switch to Kannada layout';
const goOffline = () => jest.mocked(getNetworkStateAsync).mockResolvedValue({ isInternetReachable: false });

async function pressKeys(keys: string) {
    for (const key of keys) {
        await tap(key);
    }
}

test('acceptance 8: a consonant and then a vowel sign insert one combined character', async () => {
    await startNote('Kannada layout');
    await pressKeys('ಕಾ');
    expect(field('body')).toHaveDisplayValue('ಕಾ');
    expect(field('body').props.showSoftInputOnFocus).toBe(false);
});

test('the layout types in the title, at the caret and over a selection', async () => {
    await startNote('Kannada layout');
    await write('title', 'ಮರ ನದಿ');
    select('title', 1);
    await pressKeys('ಾ');
    select('title', 4, 7);
    await pressKeys('ಿದ');
    expect(field('title')).toHaveDisplayValue('ಮಾರ ಇದ');
    expect(field('body')).toHaveDisplayValue('');
});

test('offline, the bar completes the word at the caret from the dictionary', async () => {
    goOffline();
    await startNote('Kannada layout');
    await pressKeys('ಪುಸ್');
    await tap('ಪುಸ್ತಕ');
    expect(field('body')).toHaveDisplayValue('ಪುಸ್ತಕ');
});

test('acceptance 9: with no network, Phonetic says that it needs internet and keeps the Latin text', async () => {
    goOffline();
    await startNote();
    await write('body', 'namaskara');
    await passTime(300);
    expect(screen.getAllByText(NEEDS_INTERNET)[0]).toBeVisible();
    expect(field('body')).toHaveDisplayValue('namaskara');
});

test('candidates come 300 ms after the last letter, and a tap replaces the word at the caret', async () => {
    await startNote();
    await write('body', 'hi namaskara all');
    select('body', 12);
    await passTime(299);
    expect(candidates()).toEqual([]);
    await passTime(1);
    expect(candidates()[0]).toBe('ನಮಸ್ಕಾರ');
    await tap('ನಮಸ್ಕಾರ');
    expect(field('body')).toHaveDisplayValue('hi ನಮಸ್ಕಾರ all');
});

test.each([
    ['maneyalli', 'ಮನೆಯಲ್ಲಿ'],
    ['ka', 'ಕ'],
])('one of at most five candidates spells %s letter for letter', async (latin, plain) => {
    await startNote();
    await write('body', latin);
    await passTime(300);
    expect(candidates()).toContain(plain);
    expect(candidates().length).toBeLessThanOrEqual(5);
});

test('a service that stalls is given up after 3 s', async () => {
    localServices.transliterationFault = 'stall';
    await startNote();
    await write('body', 'mane');
    await passTime(300 + 2999);
    expect(screen.queryAllByText(NEEDS_INTERNET)).toEqual([]);
    await passTime(1);
    expect(screen.getAllByText(NEEDS_INTERNET)[0]).toBeVisible();
});

test('a late reply for an earlier word is dropped', async () => {
    localServices.transliterationFault = 'stall';
    await startNote();
    await write('body', 'mane');
    await passTime(300);
    localServices.transliterationFault = undefined;
    await write('body', 'mane neeru');
    await passTime(5000);
    expect(candidates()[0]).toBe('ನೀರು');
});
