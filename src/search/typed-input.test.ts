import { LANGUAGES } from '@/models/entry';
import { readIndexedWords } from '@/storage/search-index';
import { STARTER_DICTIONARY } from '@/testing/folders';
import { meetsExpectation, TYPED_INPUT_CASES } from '@/testing/typed-input';

import { fillDictionary } from '../../scripts/dictionary/write-dictionary';
import { openBuiltDictionary } from '../../scripts/support/built-dictionary';
import { openNodeDatabase } from '../../scripts/support/node-database';
import { searcherFor } from './searcher';

const db = openNodeDatabase(':memory:');

// The starter dictionary, and the rarer words that the cases need.
beforeAll(async () => {
    const words = [
        { lang: 'kn', normalized: 'ಲಾಳ', frequency: 500, partsOfSpeech: ['noun'] },
        { lang: 'en', normalized: 'resonance', frequency: 500, partsOfSpeech: ['noun'] },
    ];
    for (const lang of LANGUAGES) {
        const starter = await readIndexedWords(openBuiltDictionary(STARTER_DICTIONARY), lang);
        words.push(...starter.map((word) => ({ ...word, lang })));
    }
    const unique = new Map(words.map((word) => [word.normalized, word]));
    await fillDictionary(
        db,
        [...unique.values()].map(({ lang, normalized, frequency, partsOfSpeech }) => ({
            lang,
            headword: normalized,
            frequency,
            senses: partsOfSpeech.map((pos) => ({ gloss: 'meaning', pos })),
        })),
    );
});

test.each(TYPED_INPUT_CASES)('$query: $why', async (typed) => {
    expect(meetsExpectation(await searcherFor(db).suggest(typed.query, 'auto'), typed)).toBe(true);
});
