import { STARTER_DICTIONARY } from '@/testing/folders';

import { fillDictionary } from '../../scripts/dictionary/write-dictionary';
import { openBuiltDictionary } from '../../scripts/support/built-dictionary';
import { openNodeDatabase } from '../../scripts/support/node-database';
import { readHeadwords } from '../../scripts/support/headwords';
import { searcherFor } from './searcher';

const headwords = (rows) => rows.map(({ headword }) => headword);

/** A searcher over nouns given as `{ headword: frequency }`. */
async function searcherOver(frequencies) {
    const db = openNodeDatabase(':memory:');
    const words = Object.entries(frequencies).map(([headword, frequency]) => ({
        lang: /[a-z]/i.test(headword) ? 'en' : 'kn',
        headword,
        frequency,
        senses: [{ gloss: `meaning of ${headword}`, pos: 'noun' }],
    }));
    await fillDictionary(db, words);
    return (query, direction = 'auto') => searcherFor(db).suggest(query, direction);
}

describe('on the starter dictionary', () => {
    const db = openBuiltDictionary(STARTER_DICTIONARY);
    const suggest = (query, direction = 'auto') => searcherFor(db).suggest(query, direction);

    test('a row carries the romanization and the first meaning', async () => {
        const { lang, matches } = await suggest('ನೀರು');
        expect(lang).toBe('kn');
        expect(matches[0]).toMatchObject({ headword: 'ನೀರು', romanized: 'nīru', meaning: 'water' });
    });

    test.each([
        ['wat', 'the first prefix match', (answer) => answer.matches[0].headword],
        ['ant', 'the word itself', () => 'ant'],
        ['went', 'the base form', () => 'go'],
        ['recieve', 'no guess', () => undefined],
        ['neeru', 'no sound-alike in Auto', () => undefined],
    ])('Enter on %s opens %s', async (query, _, expected) => {
        const answer = await suggest(query);
        expect(answer.best?.headword).toBe(expected(answer));
    });

    test('in Auto, up to 5 Kannada words follow, and "No match" stands', async () => {
        expect((await suggest('ma')).romanized).toHaveLength(5);
        const { lang, status, near, romanized } = await suggest('neeru');
        expect({ lang, status, first: romanized[0].headword }).toEqual({
            lang: 'en',
            status: 'no-match',
            first: 'ನೀರು',
        });
        expect(headwords(near)).toContain('near');
    });

    test('in KN→EN, Latin letters complete up to 15 Kannada words', async () => {
        expect((await suggest('ma', 'kn_en')).romanized).toHaveLength(15);
        const { lang, status, matches, best } = await suggest('pusta', 'kn_en');
        expect({ lang, status, matches, best: best.headword }).toEqual({
            lang: 'kn',
            status: 'found',
            matches: [],
            best: 'ಪುಸ್ತಕ',
        });
    });

    test("every Kannada word is reached by the app's own romanization of it", async () => {
        const missed = [];
        for (const { headword } of await readHeadwords(db, 'kn')) {
            const { romanized } = (await suggest(headword)).best;
            if (!headwords((await suggest(romanized)).romanized).includes(headword)) {
                missed.push(romanized);
            }
        }
        expect(missed).toEqual([]);
    });

    test.each([
        ['', 'auto', 'blank'],
        [' \u200b\n', 'auto', 'blank'],
        ['ನೀರು', 'en_kn', 'other-script'],
        ['a'.repeat(100), 'auto', 'no-match'],
        ['😀'.repeat(100), 'auto', 'no-match'],
        ['a'.repeat(101), 'auto', 'too-long'],
        ['ನೀರು '.repeat(100_000), 'kn_en', 'too-long'],
        ['%', 'auto', 'no-match'],
        ['"', 'auto', 'no-match'],
        ['😀', 'auto', 'no-match'],
        ['पानी', 'auto', 'no-match'],
        ["'; DROP TABLE Entry; --", 'auto', 'no-match'],
    ])('query %# gets no words, and its own status', async (query, direction, status) => {
        expect(await suggest(query, direction)).toMatchObject({ status, matches: [], near: [], best: null });
    });
});

test.each([
    ['fone', 'phone', 'bone'],
    ['leter', 'letter', 'peter'],
    ['wprd', 'word', 'ward'],
    ['definate', 'definite', 'deflate'],
    ['ಬಾಷೆ', 'ಭಾಷೆ', 'ಬಾಳೆ'],
    ['ಕಾಲಜಿ', 'ಕಾಳಜಿ', 'ಕಾಲಡಿ'],
    ['ಅಕರೆ', 'ಅಕ್ಕರೆ', 'ಅರೆ'],
])('%s is a likelier slip for %s than for the commoner %s', async (typed, meant, commoner) => {
    const suggest = await searcherOver({ [meant]: 1000, [commoner]: 2000 });
    expect(headwords((await suggest(typed)).near)[0]).toBe(meant);
});

test('between equal slips the commoner word leads, and a vulgar one comes last', async () => {
    const suggest = await searcherOver({ bark: 10, dark: 5000, qqark: 0 });
    expect(headwords((await suggest('qark')).near)).toEqual(['dark', 'bark', 'qqark']);
});

describe('"Did you mean"', () => {
    const WORDS = {
        reason: 200_000,
        resonance: 3000,
        resin: 4000,
        car: 200_000,
        cirrus: 10,
        form: 900,
        from: 900_000,
    };

    test('offers a far commoner word one edit away', async () => {
        const { status, matches, near, best } = await (await searcherOver(WORDS))('reson');
        expect([status, headwords(matches), headwords(near)]).toEqual(['found', ['resonance'], ['reason']]);
        expect(best.headword).toBe('resonance');
    });

    test.each([
        ['cir', 'under 4 characters'],
        ['form', 'an exact word'],
        ['reaso', 'a common completion'],
    ])('stays away from %s: %s', async (query) => {
        expect((await (await searcherOver(WORDS))(query)).near).toEqual([]);
    });
});

test('a whole word that sounds right leads a far commoner completion', async () => {
    const suggest = await searcherOver({ ಮನ: 10, ಮನವಿ: 900_000, ಮನುಷ್ಯ: 900_000 });
    expect(headwords((await suggest('mana')).romanized).slice(0, 2)).toEqual(['ಮನ', 'ಮನವಿ']);
});

test('beside English results, a rare Kannada word shows only if it is the whole of what was typed', async () => {
    const suggest = await searcherOver({ ಮರ: 3, ಮರಕತ: 3, ಮರಳು: 9000 });
    expect(headwords((await suggest('mara')).romanized)).toEqual(['ಮರ', 'ಮರಳು']);
    expect(headwords((await suggest('mara', 'kn_en')).romanized)).toEqual(['ಮರ', 'ಮರಳು', 'ಮರಕತ']);
});

test('spaces, hyphens and apostrophes may be left out or added', async () => {
    const suggest = await searcherOver({ 'ice cream': 5, waterfall: 5, 'mother-in-law': 5, "don't": 5 });
    for (const [typed, word] of [
        ['icecream', 'ice cream'],
        ['dont', "don't"],
        ['water-fall', 'waterfall'],
        ['mother in law', 'mother-in-law'],
    ]) {
        expect((await suggest(typed)).best.headword).toBe(word);
    }
});

test('of headwords with one key, the one spelt as typed is first', async () => {
    const suggest = await searcherOver({ resume: 900, résumé: 5 });
    expect(headwords((await suggest('Résumé')).matches)).toEqual(['résumé', 'resume']);
});

test('words that finish the syllable follow those that begin with the query', async () => {
    const suggest = await searcherOver({ ಮನೆ: 900, ಮನ್ನಣೆ: 5, ಮಂತ್ರಿ: 500, ಮರ: 9000 });
    expect(headwords((await suggest('ಮನ್')).matches)).toEqual(['ಮನ್ನಣೆ', 'ಮನೆ', 'ಮಂತ್ರಿ']);
});

test('a failed read of the index is tried again by the next query', async () => {
    const db = openBuiltDictionary(STARTER_DICTIONARY);
    jest.spyOn(db, 'getAllAsync').mockRejectedValueOnce(new Error('disk I/O error'));
    await expect(searcherFor(db).suggest('water', 'auto')).rejects.toThrow('disk I/O error');
    expect((await searcherFor(db).suggest('water', 'auto')).best.headword).toBe('water');
});
