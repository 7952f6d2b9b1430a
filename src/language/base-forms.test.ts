import fc from 'fast-check';

import type { Lang, PartOfSpeech } from '@/models/entry';

import { findBaseForms, type KnownWord } from './base-forms';
import { fromSounds, toSounds } from './grammar/kannada-sounds';

const SEEDED = { seed: 7, numRuns: 300 };

const WORDS: Partial<Record<PartOfSpeech, string>> = {
    noun: `study child grandchild policeman box knife crisis boy photo potato stomach corn bee ear r hi
        ಮನೆ ಮರ ಕಾಡು ಹುಡುಗ ಹುಡುಗಿ ಗುರು ಅಣ್ಣ ಮಗು ಮಗ ಬಸ್ ಬ್ಯಾಂಕ್ ಕೈ ಹೂ ಕಾರಣ ಸಿನಿಮಾ ಮ ಕಾಲು ಎತ್ತು ಕುರಿ`,
    verb: `go be do see study stop run hope hop play die argue travel begin occur open visit panic dream
        understand make pleat read render appeal
        ಹೋಗು ಮಾಡು ಬರು ಇರು ಆಗು ಕುಡಿ ಬರೆ ಕೊಡು ತಿನ್ನು ಕಲಿ ಬೀಳು ಬಳಸು ತೆಗೆ ಸಾಯು ಕಾಣು`,
    adjective: 'good big happy nice new beautiful ದೊಡ್ಡ ಸುಲಭ ಮರು',
    pronoun: 'he it ನಾನು ನಾವು ಅವನು ಅದು ಯಾರು',
    determiner: 'the',
    adverb: 'ಇಲ್ಲಿ ಮೇಲೆ',
    numeral: 'ಎರಡು',
};

function word(frequency: number, ...partsOfSpeech: PartOfSpeech[]): KnownWord {
    return { frequency, partsOfSpeech };
}

const DICTIONARY = new Map<string, KnownWord>([
    ['give up', word(1000, 'verb')],
    ['ice cream', word(1000, 'noun')],
]);
for (const [part, text] of Object.entries(WORDS)) {
    for (const headword of text.split(/\s+/)) {
        const earlier = DICTIONARY.get(headword)?.partsOfSpeech ?? [];
        DICTIONARY.set(headword, word(1000, ...earlier, part as PartOfSpeech));
    }
}

function basesOf(form: string, extra: Record<string, KnownWord> = {}) {
    const lang: Lang = /[a-z]/.test(form) ? 'en' : 'kn';
    const words = new Map([...DICTIONARY, ...Object.entries(extra)]);
    return findBaseForms(lang, form, (text) => words.get(text));
}

describe('an inflected word leads to its headword', () => {
    it.each([
        ['go', 'went gone goes going gonna'],
        ['be', "am is was were been being isn't"],
        ['do', "does did doing don't didn’t"],
        ['see', 'sees saw seeing'],
        ['study', 'studies studied studying'],
        ['play', 'plays played playing'],
        ['stop', 'stops stopped stopping'],
        ['hope', 'hopes hoped hoping'],
        ['hop', 'hopped hopping'],
        ['die', 'dies died dying'],
        ['argue', 'argued arguing'],
        ['travel', 'travelled traveled'],
        ['begin', 'began beginning'],
        ['visit', 'visited visiting'],
        ['read', 'reading'],
        ['render', 'rendered'],
        ['panic', 'panicked'],
        ['dream', 'dreamed dreamt'],
        ['understand', 'understood'],
        ['child', "children child's children's"],
        ['grandchild', 'grandchildren'],
        ['policeman', 'policemen'],
        ['box', 'boxes'],
        ['knife', 'knives'],
        ['crisis', 'crises'],
        ['potato', 'potatoes'],
        ['photo', 'photos'],
        ['stomach', 'stomachs'],
        ['good', 'better best'],
        ['big', 'bigger biggest'],
        ['happy', 'happier happiest'],
        ['nice', 'nicer nicest'],
        ['it', "it's it'll"],
        ['ಮನೆ', 'ಮನೆಯಲ್ಲಿ ಮನೆಗೆ ಮನೆಗೂ ಮನೆಗಳಿಂದಲೇ ಮನೆಯವರಿಗೆ ಮನೆಯಲ್ಲಿದ್ದಾರೆ ಮನೆಯೊಂದರಲ್ಲಿ'],
        ['ಮರ', 'ಮರವು ಮರವನ್ನು ಮರದ ಮರಕ್ಕೆ ಮರಕ್ಕಿಂತ ಮರಗಳಲ್ಲೂ'],
        ['ಕಾಡು', 'ಕಾಡಿನ ಕಾಡಿಗೆ ಕಾಡಿನಿಂದ ಕಾಡಲ್ಲಿ'],
        ['ಹುಡುಗ', 'ಹುಡುಗನು ಹುಡುಗನಿಗೆ ಹುಡುಗರನ್ನು ಹುಡುಗರೊಂದಿಗೆ'],
        ['ಹುಡುಗಿ', 'ಹುಡುಗಿಯರು ಹುಡುಗಿಗಾಗಿ'],
        ['ಗುರು', 'ಗುರುವಿನ ಗುರುಗಳಿಗೆ'],
        ['ಅಣ್ಣ', 'ಅಣ್ಣಂದಿರು ಅಣ್ಣನ'],
        ['ಕೈ', 'ಕೈಯಲ್ಲಿ ಕೈಗೆ'],
        ['ಹೂ', 'ಹೂವಿನ ಹೂಗಳು'],
        ['ಬಸ್', 'ಬಸ್ಸಿನಲ್ಲಿ ಬಸ್ಗೆ'],
        ['ಬ್ಯಾಂಕ್', 'ಬ್ಯಾಂಕ್ನಲ್ಲಿ ಬ್ಯಾಂಕಿನ ಬ್ಯಾಂಕ್ಗಳು'],
        ['ಸಿನಿಮಾ', 'ಸಿನಿಮಾದಲ್ಲಿ ಸಿನಿಮಾಕ್ಕೆ'],
        ['ಕಾರಣ', 'ಕಾರಣವಾಯಿತು ಕಾರಣವಿಲ್ಲ'],
        ['ಸುಲಭ', 'ಸುಲಭವಾಗಿ ಸುಲಭವಾದ ಸುಲಭವಲ್ಲ'],
        ['ದೊಡ್ಡ', 'ದೊಡ್ಡದು ದೊಡ್ಡವರು'],
        ['ನಾನು', 'ನನಗೆ ನನ್ನನ್ನು ನನ್ನಿಂದ ನಾನೇ'],
        ['ಅವನು', 'ಅವನ ಅವನಿಗೂ'],
        ['ಅದು', 'ಅದರಲ್ಲಿ ಅದಕ್ಕೆ ಅದನ್ನು'],
        ['ಯಾರು', 'ಯಾರ ಯಾರಿಗೆ'],
        ['ಎರಡು', 'ಎರಡರಲ್ಲಿ ಎರಡನೇ'],
        ['ಇಲ್ಲಿ', 'ಇಲ್ಲಿನ ಇಲ್ಲಿಂದ ಇಲ್ಲಿದೆ ಇಲ್ಲೇ'],
        ['ಮೇಲೆ', 'ಮೇಲಿನ ಮೇಲಕ್ಕೆ'],
        ['ಹೋಗು', 'ಹೋಗುತ್ತೇನೆ ಹೋದಳು ಹೋಯಿತು ಹೋಗೋಣ ಹೋಗಬೇಡಿ ಹೋಗ್ತೀನಿ ಹೋಗ್ಬೇಕು ಹೋಗಲ್ಲ'],
        ['ಮಾಡು', 'ಮಾಡಿ ಮಾಡಿದರೆ ಮಾಡುತ್ತಿದ್ದರು ಮಾಡುವುದಿಲ್ಲ ಮಾಡಲಿಲ್ಲ ಮಾಡಿಲ್ಲ ಮಾಡಬೇಕಾಗಿದೆ ಮಾಡುವುದರಿಂದ'],
        ['ಮಾಡು', 'ಮಾಡಿಕೊಂಡಿದ್ದಾರೆ ಮಾಡಿಬಿಟ್ಟನು ಮಾಡಲ್ಪಟ್ಟಿದೆ ಮಾಡಿದವರಿಗೆ ಮಾಡುವಾಗ ಮಾಡಿಯಾನು ಮಾಡನು'],
        ['ಬಳಸು', 'ಬಳಸಲಾಗುತ್ತದೆ ಬಳಸಲಾಯಿತು'],
        ['ಬರು', 'ಬಂದ ಬಂದಿದ್ದಾಳೆ ಬಂತು ಬನ್ನಿ ಬಾ ಬಂದ್ರು'],
        ['ಇರು', 'ಇದೆ ಇತ್ತು ಇದ್ದಾರೆ ಇರಲಿಲ್ಲ'],
        ['ಆಗು', 'ಆಯಿತು ಆದ ಆಗುತ್ತೆ'],
        ['ಕುಡಿ', 'ಕುಡಿದನು ಕುಡಿಯುತ್ತಾರೆ ಕುಡೀತೀನಿ'],
        ['ಬರೆ', 'ಬರೆದ ಬರೆಯಿರಿ ಬರೆಯಲು'],
        ['ಕೊಡು', 'ಕೊಟ್ಟರು ಕೊಟ್ಟಿತು'],
        ['ತಿನ್ನು', 'ತಿಂದೆ'],
        ['ಕಲಿ', 'ಕಲಿತಳು'],
        ['ಬೀಳು', 'ಬಿದ್ದಿದೆ ಬಿತ್ತು'],
        ['ಸಾಯು', 'ಸತ್ತನು ಸಾಯುವ'],
    ])('%s from %s', (base, forms) => {
        for (const form of forms.split(' ')) {
            expect([form, basesOf(form)[0]]).toEqual([form, base]);
        }
    });

    it('finds a term by its first or last word', () => {
        expect(basesOf('gave up')).toEqual(['give up']);
        expect(basesOf('ice creams')).toEqual(['ice cream']);
    });

    it('offers each word that a form may come from', () => {
        expect(basesOf('ಮಕ್ಕಳಿಗೆ').sort()).toEqual(['ಮಗ', 'ಮಗು']);
    });
});

describe('a word that only looks inflected has no base form', () => {
    it.each('thing ring news her his bed seed corner plate early ಮರ ಮರು ಕಾಲ ಎತ್ತರ ಕುರಿತು ಮನೆ'.split(' '))(
        '%s',
        (form) => {
            expect(basesOf(form)).toEqual([]);
        },
    );

    it('does not read a common word as a form of a rare one', () => {
        expect(basesOf('number', { number: word(90000, 'noun'), numb: word(900, 'adjective') })).toEqual([]);
    });

    it('does not read a noun as a comparative', () => {
        const custom = word(900, 'adjective');
        expect(basesOf('customer', { custom, customer: word(900, 'noun') })).toEqual([]);
        expect(basesOf('bigger', { bigger: word(100, 'adjective') })).toEqual(['big']);
    });

    it('does not read a headword by a far-fetched rule', () => {
        expect(basesOf('ಬರ')).toEqual(['ಬರು']);
        expect(basesOf('ಬರ', { ಬರ: word(10, 'noun') })).toEqual([]);
    });
});

describe('a misspelt ending is left to the near spellings', () => {
    it.each(
        `stoped runing studys studyed goed maked makeing argueing begining occured openned visitted
        appealling paniced potatos childs knifes boxs plaies gooder biger happyer beautifuler ಮನೆದಲ್ಲಿ ಮರಗೆ`.split(
            /\s+/,
        ),
    )('%s', (form) => {
        expect(basesOf(form)).toEqual([]);
    });
});

describe('ranking', () => {
    it('drops a rare word that happens to fit', () => {
        expect(basesOf('ಕಾಡಿನ', { ಕಾಡ್: word(1, 'noun') })).toEqual(['ಕಾಡು']);
    });

    it('reads better as good before well', () => {
        expect(basesOf('better', { well: word(1500, 'adverb') })).toEqual(['good', 'well']);
    });

    it('puts a compound verb ahead of its commoner first part', () => {
        const compound = { ತೆಗೆದುಕೊಳ್ಳು: word(200, 'verb') };
        expect(basesOf('ತೆಗೆದುಕೊಂಡರು', compound)).toEqual(['ತೆಗೆದುಕೊಳ್ಳು', 'ತೆಗೆ']);
    });

    it('accepts a headword whose part of speech is unknown, after one that is known to fit', () => {
        expect(basesOf('bathed', { bath: word(50), bathe: word(50, 'verb') })).toEqual(['bathe', 'bath']);
    });
});

describe('for any input', () => {
    const syllable = fc
        .tuple(fc.constantFrom(...'ಕಗಟಡತದನಪಬಮಯರಲವಸಳ'), fc.constantFrom('', ...'ಾಿೀುೂೆೇೊೋಂ'))
        .map((parts) => parts.join(''));
    const stem = fc.array(syllable, { minLength: 1, maxLength: 4 }).map((parts) => parts.join(''));

    it('a noun of any shape is found under any number, case and clitic', () => {
        const ending = fc.constantFrom('ಯನ್ನು', 'ಯಿಂದಲೇ', 'ಗೂ', 'ಯಲ್ಲಿ', 'ಗಳು', 'ಗಳಿಗಾಗಿ', 'ಗಳಲ್ಲಿಯೂ');
        fc.assert(
            fc.property(stem, fc.constantFrom('ಡಿ', 'ಳೆ'), ending, (start, end, suffix) => {
                const noun = start + end;
                const lookUp = (text: string) => (text === noun ? word(1, 'noun') : undefined);
                expect(findBaseForms('kn', noun + suffix, lookUp)).toEqual([noun]);
            }),
            SEEDED,
        );
    });

    it('a verb in -ಇಸು is found under any tense and person', () => {
        const ending = fc.constantFrom('ುತ್ತೇವೆ', 'ಿದಳು', 'ುವನು', 'ಿತು', 'ಲಾಗಿದೆ', 'ಿಕೊಂಡರು', 'ಬಹುದು');
        fc.assert(
            fc.property(stem, ending, (start, suffix) => {
                const verb = `${start}ರಿಸು`;
                const lookUp = (text: string) => (text === verb ? word(1, 'verb') : undefined);
                expect(findBaseForms('kn', `${start}ರಿಸ${suffix}`, lookUp)).toEqual([verb]);
            }),
            SEEDED,
        );
    });

    it('the bases are distinct, few, and never the word itself, even if everything is a headword', () => {
        const text = fc.oneof(stem, fc.string(), fc.string({ unit: 'binary' }));
        const ending = fc.constantFrom('', 's', 'ed', 'ಗಳಲ್ಲಿ', 'ಿದ್ದರು');
        fc.assert(
            fc.property(fc.constantFrom<Lang>('en', 'kn'), text, ending, (lang, start, suffix) => {
                const bases = findBaseForms(lang, start + suffix, () => word(1));
                expect(bases).not.toContain(start + suffix);
                expect(new Set(bases).size).toBe(bases.length);
                expect(bases.length).toBeLessThan(40);
            }),
            SEEDED,
        );
    });

    it('an ending repeated without end takes few look-ups', () => {
        for (const ending of ['ಗಳು', 'ದ', 'ವ', 'ದ್ದಿ', 'ವಾಗಿ', 'ನ', 'ರ', 'ಯ']) {
            const lookUp = jest.fn();
            findBaseForms('kn', `ಮನೆ${ending.repeat(40)}`, lookUp);
            expect(lookUp.mock.calls.length).toBeLessThan(100);
        }
    });

    it('Kannada survives being spelt out as sounds', () => {
        const text = fc
            .tuple(stem, fc.constantFrom('', 'ಸ್', 'ಕ್ಷ್ಮಿ', 'ಫ಼ಿ', 'ಜ಼್', 'ಃ'))
            .map((parts) => parts.join(''));
        fc.assert(
            fc.property(text, (written) => {
                expect(fromSounds(toSounds(written))).toBe(written);
            }),
            SEEDED,
        );
    });
});
