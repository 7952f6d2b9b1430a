import { screen, within } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';

import * as entries from '@/storage/entries';
import { launchApp, press, relaunchApp } from '@/testing/app';
import { bundleDictionary } from '@/testing/database';
import { setDiskFull } from '@/testing/device';
import { listedWords, pressEnter, searchFor } from '@/testing/search-screen';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));

const button = (name) => screen.getByRole('button', { name });
const heading = (name) => screen.getByRole('heading', { name });

const FIRE = [
    {
        lang: 'en',
        headword: 'fire',
        frequency: 9,
        senses: [
            { gloss: 'ಬೆಂಕಿ', pos: 'noun' },
            { gloss: 'ಗುಂಡು ಹಾರಿಸು', pos: 'verb' },
        ],
    },
    { lang: 'kn', headword: 'ಬೆಂಕಿ', frequency: 9, senses: [{ gloss: 'fire', pos: 'noun' }] },
    { lang: 'en', headword: 'r&d/100%?', frequency: 9, senses: [{ gloss: 'ಸಂಶೋಧನೆ', pos: 'noun' }] },
];

afterEach(() => {
    jest.restoreAllMocks();
});

test('acceptance 1: on a fresh install with no network, the first suggestion for "water" has Kannada meanings', async () => {
    const fetch = jest.spyOn(globalThis, 'fetch').mockRejectedValue(new Error('Network request failed'));
    await launchApp();
    await searchFor('water');
    await press(screen.getAllByTestId('suggestion')[0]);

    expect(heading('water')).toBeVisible();
    expect(screen.getAllByTestId('meaning')[0]).toHaveTextContent(/^1\.ನೀರುnīru/);
    expect(fetch).not.toHaveBeenCalled();
});

test('acceptance 2: in Auto, a Kannada word switches the direction to KN→EN, and its entry is romanized', async () => {
    await launchApp();
    await searchFor('water');
    expect(heading(/^English . Kannada$/)).toBeVisible();

    await searchFor('ನೀರು');
    expect(screen.getByRole('radio', { name: 'Auto' })).toBeChecked();
    expect(heading(/^Kannada . English$/)).toBeVisible();

    await pressEnter();
    expect(heading('ನೀರು')).toBeVisible();
    expect(screen.getByText('nīru')).toBeVisible();
});

test('acceptance 3: "cold" is among the antonyms of "hot", and opens its entry', async () => {
    await launchApp('/entry?lang=en&word=hot');
    await press(within(screen.getByTestId('antonyms')).getByRole('button', { name: 'cold' }));

    expect(heading('cold')).toBeVisible();
});

test('Search says so when the dictionary is the starter one, and only then', async () => {
    await launchApp();
    expect(screen.getByText(/starter dictionary/)).toBeVisible();

    await bundleDictionary(FIRE);
    await relaunchApp();
    expect(screen.queryByText(/starter dictionary/)).toBeNull();
});

describe('Entry Detail', () => {
    beforeEach(() => bundleDictionary(FIRE));

    test('a meaning opens its own entry, and Back returns the way you came, from a link too', async () => {
        const app = await launchApp('/entry?lang=en&word=fire');
        await press(screen.getByText('ಬೆಂಕಿ'));
        expect(heading('ಬೆಂಕಿ')).toBeVisible();

        await press(button('Back'));
        expect(heading('fire')).toBeVisible();
        await press(button('Back'));
        expect(app.getPathname()).toBe('/');
    });

    test('a meaning with no entry is plain text, romanized, and names a part of speech that differs', async () => {
        await launchApp('/entry?lang=en&word=fire');
        expect(screen.getAllByTestId('meaning')[1]).toHaveTextContent(/^2\.ಗುಂಡು ಹಾರಿಸುguṁḍu hārisuverb/);

        await press(screen.getByText('ಗುಂಡು ಹಾರಿಸು'));
        expect(heading('fire')).toBeVisible();
    });

    test('a headword that holds the marks of a URL still opens', async () => {
        await launchApp();
        await searchFor('r');
        await pressEnter();

        expect(heading('r&d/100%?')).toBeVisible();
    });

    test.each(['?lang=en&word=zzz', '?lang=fr&word=fire', '?lang=en', ''])(
        '/entry%s says that there is no such word',
        async (query) => {
            const app = await launchApp(`/entry${query}`);
            expect(screen.getByText('Word not found')).toBeVisible();

            await press(button('Go to Search'));
            expect(app.getPathname()).toBe('/');
        },
    );

    test('a failed read shows a message with Retry', async () => {
        jest.spyOn(entries, 'readEntryDetail').mockRejectedValueOnce(new Error('disk I/O error'));
        await launchApp('/entry?lang=en&word=fire');
        await press(button('Retry'));

        expect(heading('fire')).toBeVisible();
    });

    test('copy puts the headword and meanings on the clipboard, and says whether it could', async () => {
        setStringAsync.mockResolvedValueOnce(true).mockRejectedValueOnce(new Error('denied'));
        await launchApp('/entry?lang=en&word=fire');
        await press(button('Copy word and meanings'));
        expect(setStringAsync).toHaveBeenCalledWith('fire\n1. ಬೆಂಕಿ\n2. ಗುಂಡು ಹಾರಿಸು');
        expect(screen.getByText('Copied to the clipboard')).toBeOnTheScreen();

        await press(button('Copy word and meanings'));
        expect(screen.getByText('That could not be copied.')).toBeOnTheScreen();
    });

    test('opening an entry records it, and typing or coming back to it does not', async () => {
        await launchApp();
        await searchFor('r');
        await searchFor('fire');
        await pressEnter();
        await press(screen.getByText('ಬೆಂಕಿ'));
        await press(button('Back'));
        await press(button('Back'));
        await press(button('Clear text'));
        expect(listedWords('recent-search')).toEqual(['ಬೆಂಕಿ', 'fire']);

        await relaunchApp();
        await press(screen.getAllByTestId('recent-search')[1]);
        expect(heading('fire')).toBeVisible();
    });

    test('a word still opens on a full disk, with a word about the recent searches', async () => {
        await launchApp();
        setDiskFull(true);
        await searchFor('fire');
        await pressEnter();

        expect(heading('fire')).toBeVisible();
        expect(screen.getByText(/could not be added to your recent searches/)).toBeOnTheScreen();
    });
});
