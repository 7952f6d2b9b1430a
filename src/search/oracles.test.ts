// Search against brute force. Tiny alphabets make words collide, nest and tie.

import damerauLevenshtein from 'damerau-levenshtein';
import fc from 'fast-check';

import { ENGLISH_SLIPS } from '@/language/english-slips';
import { compileSlips } from '@/language/slips';

import { allWithinDistance } from '../../scripts/support/all-within-distance';
import { openNodeDatabase } from '../../scripts/support/node-database';
import { fillDictionary } from '../../scripts/dictionary/write-dictionary';
import { buildWordIndex } from './build-word-index';
import { searcherFor } from './searcher';

const ALPHABETS = [
    ['en', [...'abcd']],
    ['kn', ['ಕ', 'ಕಾ', 'ಲ', 'ಲ್ಲ']],
];

const wordOf = (letters, maxLength) =>
    fc.string({ unit: fc.constantFrom(...letters), minLength: 1, maxLength });

const wordListOf = (letters) =>
    fc.uniqueArray(fc.record({ headword: wordOf(letters, 6), frequency: fc.integer({ min: 1, max: 6 }) }), {
        selector: (word) => word.headword,
        minLength: 1,
        maxLength: 300,
        size: 'max',
    });

const indexOf = (headwords) =>
    buildWordIndex(headwords.map((normalized, id) => ({ id, normalized, frequency: 1, partsOfSpeech: [] })));

async function withSearcher(lang, words, check) {
    const db = openNodeDatabase(':memory:');
    const senses = [{ gloss: 'meaning', pos: null }];
    await fillDictionary(
        db,
        words.map((word) => ({ ...word, lang, senses })),
    );
    await check((query) => searcherFor(db).suggest(query, 'auto'));
    await db.closeAsync();
}

describe.each(ALPHABETS)('in %s', (lang, letters) => {
    test('prefix matches are the word in full, then by frequency, then alphabetical', async () => {
        const queries = fc.array(wordOf(letters, 3), { minLength: 10 });
        await fc.assert(
            fc.asyncProperty(wordListOf(letters), queries, (words, prefixes) =>
                withSearcher(lang, words, async (suggest) => {
                    for (const prefix of prefixes) {
                        const expected = words
                            .filter(({ headword }) => headword.startsWith(prefix))
                            .sort(
                                (a, b) =>
                                    (b.headword === prefix) - (a.headword === prefix) ||
                                    b.frequency - a.frequency ||
                                    (a.headword < b.headword ? -1 : 1),
                            );
                        expect((await suggest(prefix)).matches).toMatchObject(expected.slice(0, 15));
                    }
                }),
            ),
            { seed: 4, numRuns: 40 },
        );
    });

    test.each([1, 2])('the candidates are exactly the words within %i edits', (maxEdits) => {
        const queries = fc.array(wordOf([...letters, 'x'], 7), { minLength: 10 });
        fc.assert(
            fc.property(wordListOf(letters), queries, (words, typos) => {
                const headwords = words.map(({ headword }) => headword);
                const index = indexOf(headwords);
                for (const typo of typos) {
                    const expected = headwords
                        .map((headword) => [headword, damerauLevenshtein(typo, headword).steps])
                        .filter(([, distance]) => distance <= maxEdits);
                    const found = allWithinDistance(index, typo, maxEdits);
                    expect(found.map((word) => [word.key, word.distance]).sort()).toEqual(expected.sort());
                }
            }),
            { seed: 5, numRuns: 60 },
        );
    });

    test('with no prefix match, there are five near spellings, or all that exist', async () => {
        const queries = fc.array(fc.tuple(wordOf(letters, 3), wordOf(letters, 3)), { minLength: 10 });
        const stray = { en: 'x', kn: 'ಯ' }[lang];
        await fc.assert(
            fc.asyncProperty(wordListOf(letters), queries, (words, halves) =>
                withSearcher(lang, words, async (suggest) => {
                    for (const typo of halves.map((parts) => parts.join(stray))) {
                        const within = words
                            .map(({ headword }) => headword)
                            .filter((headword) => damerauLevenshtein(typo, headword).steps <= 2);
                        const near = (await suggest(typo)).near.map(({ headword }) => headword);
                        expect(new Set(near).size).toBe(Math.min(5, within.length));
                        expect(within).toEqual(expect.arrayContaining(near));
                    }
                }),
            ),
            { seed: 6, numRuns: 30 },
        );
    });
});

test('a long term is found with a slip at each end', () => {
    const index = indexOf(['intergovernmental panel on climate']);
    expect(allWithinDistance(index, 'nitergovernmental panel on climat', 2)).toMatchObject([{ distance: 2 }]);
});

test('a budget only ever cuts a slip cost off, and never changes it', () => {
    const costOf = compileSlips(ENGLISH_SLIPS);
    const word = wordOf([...'aeplh'], 5);
    fc.assert(
        fc.property(word, word, fc.integer({ min: 1, max: 25 }), (meant, typed, budget) => {
            const cost = costOf(meant, typed);
            expect(costOf(meant, typed, budget)).toBe(cost < budget ? cost : Infinity);
        }),
        { seed: 7 },
    );
});
