import { fireEvent, screen, within } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import * as connecting from '@/storage/connect';
import * as summaries from '@/storage/entry-summaries';
import { launchApp, passTime, press } from '@/testing/app';
import { bundleDictionary } from '@/testing/database';
import { listedWords, pressEnter, searchField, searchFor } from '@/testing/search-screen';

const entry =
    (lang) =>
    (headword, frequency, gloss, pos = 'noun') => ({
        lang,
        headword,
        frequency,
        senses: [{ gloss, pos }],
    });
const en = entry('en');
const kn = entry('kn');

const WORDS = [
    en('water', 200_000, 'ನೀರು'),
    en('watch', 100_000, 'ಗಡಿಯಾರ'),
    en('want', 300_000, 'ಬಯಸು', 'verb'),
    en('go', 900_000, 'ಹೋಗು', 'verb'),
    en('see', 900_000, 'ನೋಡು', 'verb'),
    en('saw', 9000, 'ಗರಗಸ'),
    ...[...'abcdefghijklmnop'].map((letter) => en(`saw${letter}ork`, 10, 'ಕೆಲಸ')),
    en('reason', 200_000, 'ಕಾರಣ'),
    ...['resonance', 'resonant', 'resonate', 'resonator'].map((word, rank) => en(word, 40 - rank, 'ಅನುರಣನ')),
    en('nerd', 900, 'ಪುಸ್ತಕದ ಹುಳು'),
    en('manet', 10, 'ಚಿತ್ರಕಾರ'),
    kn('ನೀರು', 200_000, 'water'),
    kn('ಮನೆ', 300_000, 'house'),
    kn('ಲಕ್ಷ್ಮಿ', 9000, 'wealth'),
];

const section = (kind) => listedWords('suggestion', screen.getByTestId(`section-${kind}`));

beforeEach(async () => {
    await bundleDictionary(WORDS);
});

afterEach(() => {
    jest.restoreAllMocks();
});

describe('a row', () => {
    test('has the headword, its romanization if Kannada, and its first meaning on one line', async () => {
        await launchApp();
        await searchFor('ನೀ');

        const row = within(screen.getByTestId('suggestion'));
        expect(row.getByText('ನೀರು')).toBeVisible();
        expect(row.getByText('nīru')).toBeVisible();
        expect(row.getByText('water')).toHaveProp('numberOfLines', 1);
    });

    test.each([
        ['wate', 'water', 'r', 'NotoSans'],
        ['ಲ', 'ಲಕ್ಷ್ಮಿ', 'ಕ್ಷ್ಮಿ', 'NotoSansKannada'],
    ])('keeps only the typed %s of %s bold', async (typed, headword, rest, font) => {
        await launchApp();
        await searchFor(typed);

        expect(screen.getByText(headword)).toHaveStyle({ fontFamily: `${font}_700Bold` });
        expect(screen.getByText(rest)).toHaveStyle({ fontFamily: `${font}_400Regular` });
    });

    test('never splits a conjunct that is half typed', async () => {
        await launchApp();
        await searchFor('ಲಕ್');

        expect(screen.getByText('ಲಕ್ಷ್ಮಿ').children).toHaveLength(1);
        expect(screen.queryByText('ಷ್ಮಿ')).toBeNull();
    });

    test('opens with one tap while the keyboard is up', async () => {
        const app = await launchApp();
        await searchFor('wat');
        expect(screen.getByTestId('search-results')).toHaveProp('keyboardShouldPersistTaps', 'handled');

        await press(screen.getByText('watch'));
        expect(app.getSearchParams()).toEqual({ lang: 'en', word: 'watch' });
    });
});

describe('the list', () => {
    test('refreshes 150 ms after the last keystroke, and until then the old list stays', async () => {
        await launchApp();
        await searchFor('wa');

        fireEvent.changeText(searchField(), 'waq');
        await passTime(149);
        fireEvent.changeText(searchField(), 'wat');
        await passTime(149);
        expect(listedWords()).toEqual(['want', 'water', 'watch']);
        expect(screen.queryByText('No match')).toBeNull();

        await passTime(1);
        expect(listedWords()).toEqual(['water', 'watch']);
    });

    test('shows a base form, marked, between the exact word and its completions', async () => {
        await launchApp();
        await searchFor('saw');

        expect(section('found').slice(0, 3)).toEqual(['saw', 'see', 'sawaork']);
        expect(section('found')).toHaveLength(16);
        expect(within(screen.getAllByTestId('suggestion')[1]).getByText('base form')).toBeVisible();
        expect(screen.getAllByText('base form')).toHaveLength(1);
    });

    test('answers an inflected word with its base form, shown once, and not with "No match"', async () => {
        await launchApp();
        await searchFor('wants');

        expect(listedWords()[0]).toBe('want');
        expect(listedWords().filter((word) => word === 'want')).toHaveLength(1);
        expect(screen.queryByText('No match')).toBeNull();
    });

    test('puts "Did you mean" near the top, and keeps every match', async () => {
        await launchApp();
        await searchFor('reson');

        expect(screen.getByText('Did you mean')).toBeVisible();
        expect(section('didYouMean')).toEqual(['reason']);
        expect(listedWords()).toEqual(['resonance', 'resonant', 'resonate', 'reason', 'resonator']);
    });

    test('shows "No match" and near spellings first, and then Kannada words that sound alike', async () => {
        await launchApp();
        await searchFor('neeru');

        expect(screen.getByText('No match')).toBeVisible();
        expect(screen.getByText('Kannada words that sound like this')).toBeVisible();
        expect(listedWords()).toEqual(['nerd', 'ನೀರು']);
    });

    test('lists sound-alikes after English matches in Auto, and as the answer in KN→EN', async () => {
        await launchApp();
        await searchFor('mane');
        expect([section('found'), section('soundAlikes')]).toEqual([['manet'], ['ಮನೆ']]);

        await press(screen.getByRole('radio', { name: 'Kannada to English' }));
        expect(section('found')).toEqual(['ಮನೆ']);
        expect(screen.queryByTestId('section-soundAlikes')).toBeNull();
    });

    test('offers a one-tap switch of direction for Kannada typed in EN→KN', async () => {
        await launchApp();
        await press(screen.getByRole('radio', { name: 'English to Kannada' }));
        await searchFor('ನೀರು');
        expect(listedWords()).toEqual([]);

        await press(screen.getByRole('button', { name: 'Search Kannada to English' }));
        expect(screen.getByRole('radio', { name: 'Kannada to English' })).toBeChecked();
        expect(listedWords()).toEqual(['ನೀರು']);
    });

    test('is counted aloud for a screen reader', async () => {
        await launchApp();
        await searchFor('wat');
        expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('2 suggestions: water');

        await searchFor('watr0');
        expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
            expect.stringMatching(/^No match\. \d suggestion/),
        );
    });

    test('comes for text typed while the dictionary is still opening', async () => {
        const { connect } = connecting;
        const gate = {};
        const opened = new Promise((resolve) => (gate.open = resolve));
        jest.spyOn(connecting, 'connect').mockImplementation((options) =>
            opened.then(() => connect(options)),
        );
        await launchApp();
        await searchFor('wat');
        expect(listedWords()).toEqual([]);
        expect(screen.queryByText('No match')).toBeNull();

        gate.open();
        await passTime();
        expect(listedWords()).toEqual(['water', 'watch']);
    });

    test('is back, with its query, after a visit to an entry', async () => {
        await launchApp();
        await searchFor('wat');
        await pressEnter();
        await press(screen.getByRole('button', { name: 'Back' }));

        expect(searchField()).toHaveDisplayValue('wat');
        expect(listedWords()).toEqual(['water', 'watch']);
    });

    test('gives way to a message with Retry when the search fails', async () => {
        await launchApp();
        jest.spyOn(summaries, 'readEntrySummaries').mockRejectedValueOnce(new Error('disk I/O error'));
        await searchFor('wat');
        expect(screen.getByText('The dictionary could not be searched.')).toBeVisible();

        await press(screen.getByRole('button', { name: 'Retry' }));
        expect(listedWords()).toEqual(['water', 'watch']);
    });
});

describe('Enter', () => {
    test.each([
        ['the exact word', 'saw', 'saw'],
        ['else its base form', 'went', 'go'],
        ['else the first prefix match, even beside a "Did you mean"', 'reson', 'resonance'],
    ])('opens %s, from the text now in the field', async (_claim, text, word) => {
        const app = await launchApp();
        await searchFor('wat');
        fireEvent.changeText(searchField(), text);
        await pressEnter();

        expect(app.getSearchParams()).toEqual({ lang: 'en', word });
    });

    test.each(['watre', 'neeru'])('opens no guess at %s, and shows the guesses at once', async (text) => {
        const app = await launchApp();
        fireEvent.changeText(searchField(), text);
        await pressEnter();

        expect(app.getPathname()).toBe('/');
        expect(screen.getByText('No match')).toBeVisible();
        expect(listedWords()).not.toEqual([]);
    });

    test('opens the row that the arrows reached, and Escape drops that row and then the text', async () => {
        const app = await launchApp();
        const press = (key, isComposing = false) => {
            fireEvent(searchField(), 'keyPress', { nativeEvent: { key, isComposing }, preventDefault() {} });
            return passTime();
        };
        await searchFor('wa');
        await press('ArrowDown');
        await press('Escape');
        await press('Escape', true);
        expect(searchField()).toHaveDisplayValue('wa');
        await press('Escape');
        expect(searchField()).toHaveDisplayValue('');

        await searchFor('wa');
        await press('ArrowUp');
        await pressEnter();
        expect(app.getSearchParams()).toEqual({ lang: 'en', word: 'watch' });
    });
});

describe('the field', () => {
    test('keeps its text as typed, with auto-correct and capitalisation off', async () => {
        await launchApp();
        await searchFor('  WAT\u200D ');

        expect(listedWords()).toEqual(['water', 'watch']);
        expect(searchField().props).toMatchObject({
            value: '  WAT\u200D ',
            autoCorrect: false,
            autoCapitalize: 'none',
        });
    });

    test('takes over 100 characters whole, and says that they are too many', async () => {
        await launchApp();
        await searchFor('w'.repeat(101));

        expect(screen.getByText(/100 characters or fewer/)).toBeVisible();
        expect(searchField()).toHaveDisplayValue('w'.repeat(101));
    });

    test.each(['%', '_', '"', "'; DROP TABLE Entry; --", '😀', '{{count}}'])(
        'takes %s as text',
        async (text) => {
            await launchApp();
            await searchFor(text);

            expect(screen.getByText('No match')).toBeVisible();
            expect(screen.queryByTestId('section-found')).toBeNull();
        },
    );
});
