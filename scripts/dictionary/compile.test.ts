import { VULGAR_FREQUENCY } from '@/models/entry';

import { SHORT_GLOSS } from './clean/alar-definition';
import { compile } from './compile';
import { LEAST_COUNTED } from './frequencies';

const line = (word, pos, ...meanings) => ({ word, pos, meanings, place: word });
const noun = (...defs) => ({ type: 'noun', defs });
const row = (english, kannada, glossary = 'a') => ({ english, kannada, glossary, grammar: '' });

const CORE = {
    en: [
        line('go', 'verb', 'ಹೋಗು'),
        line('come', 'verb', 'ಬರು'),
        line('see', 'verb', 'ನೋಡು'),
        line('house', 'noun', 'ಮನೆ'),
        line('study', 'noun', 'ಅಧ್ಯಯನ'),
        line('school', 'noun', 'ಶಾಲೆ'),
        line('colour', 'noun', 'ಬಣ್ಣ'),
        line('orphan', 'noun', 'ಅನಾಥ', 'ತಂದೆ ತಾಯಿ ಇಲ್ಲದ ಮಗು'),
        line('who', 'pronoun', 'ಯಾರು'),
        line('development', 'noun', 'ಅಭಿವೃದ್ಧಿ'),
    ],
    kn: [line('ನಾನು', 'pronoun', 'I')],
};

const SOURCES = {
    alar: Object.entries({
        ನಾನು: [{ type: 'verb', defs: ['to get drenched; to soak.'] }],
        ಶಾಲೆ: [
            noun('(dial.) a shawl.', 'a piece of fabric; a cloth.'),
            noun('a place for lessons; a school.'),
        ],
        ಸಾಲೆ: [noun('= ಶಾಲೆ2 - 1.')],
        ಇಸ್ಕೂಲು: [noun('= ಸಾಲೆ.')],
        ಸುತ್ತ: [noun('= ಸುತ್ತ.')],
        ಕಣ1: [noun('a speck; a particle; ಕಣದ ನೆಲ kaṇada nela a threshing floor.')],
        ಕಣ2: [noun('an arena.')],
        ಸಂಸ್ಕøತಿ: [noun('the ways of a people; culture.')],
        'ಅ%ಬ': [noun('debris.')],
        ಬಂದ: [noun('a kind of shrub.')],
        ಬಲೆ: [noun('a wide mesh of knotted string that fishermen throw contiuously into shallow water.')],
        ಕಾಡುಗಿಡ: [noun('the shrub Pavonia parvaiflora of Malvaceae family.')],
        ಮಲೆಗಿಡ: [
            noun(
                'the herb Sida parviflora of Malvaceae family.',
                'the tree Hopea parviflora of Malvaceae family.',
            ),
        ],
        ದರ್ಶನ: [noun('the act of looking at; seeing.')],
        ಗರಗಸ: [noun('a saw.')],
        ಸೂಳೆ: [noun('a whore.')],
        ...Object.fromEntries(['ಭಾನು', 'ಮಿಹಿರ', 'ದಿನಪ', 'ಇನ', 'ತರಣಿ'].map((word) => [word, [noun('the sun.')]])),
    }),
    glossaries: [
        row('Receive', 'ಸ್ವೀಕರಿಸು'),
        row('Recieve', 'ಸ್ವೀಕರಿಸು, ಪಡೆ', 'b'),
        row('Xqzzy', 'ಏನೋ'),
        row('Studies', 'ವ್ಯಾಸಂಗಗಳು'),
        row('Went', 'ಹೋದ'),
        row('Progress', '1. ಅಭಿವೃದ್ದಿ (ಆರ್ಥಿಕ) 2. ಪ್ರಗತಿ'),
        row('Indoors', 'ಮನೆಯಲ್ಲಿ'),
        row('WHO', 'ವಿಶ್ವ ಆರೋಗ್ಯ ಸಂಸ್ಥೆ'),
        row('Forest, reserved', 'ಮೀಸಲು/ಕಾಯ್ದಿಟ್ಟ ಕಾಡು'),
        row('Absent on tour', 'ಪ್ರವಾಸ ಗೈರು'),
        row('Articles returned', 'ವಾಪಸು ಸರಕು'),
        row('Bad performance', 'ಕಳಪೆ ಸಾಧನೆ'),
        row('May be filed', 'ಕಡತಕ್ಕೆ ಸೇರಿಸಬಹುದು'),
        row('Allium cepa (onion)', 'ಆಲಿಯಂ ಸೆಪಾ; ಈರುಳ್ಳಿ'),
    ],
    writtenEnglish: new Map(Object.entries({ see: 500_000, saw: 200_000, continuously: 9000 })),
    writtenKannada: new Map(
        Object.entries({
            ಹೋಗು: 1000,
            ಹೋದರು: 90_000,
            ಬಂದ: 400_000,
            ಮನೆಯಲ್ಲಿ: 70_000,
            ಸೂಳೆ: 9000,
            ಪ್ರಗತಿ: 5000,
            ಬಲೆ: 300,
        }),
    ),
};

let words, corePairs;
const entry = (headword) => words.find((word) => word.headword === headword);
const glosses = (headword) => entry(headword).senses.map(({ gloss }) => gloss);

beforeAll(() => {
    ({ words, corePairs } = compile(CORE, SOURCES, new Set(['ಸೂಳೆ', 'whore']), () => {}));
});

describe("Alar's entries", () => {
    it('lead with the everyday meaning and its part of speech, and end with dialect', () => {
        expect(entry('ನಾನು').senses[0]).toEqual({ gloss: 'I', pos: 'pronoun' });
        expect(glosses('ಶಾಲೆ')).toEqual([
            'school',
            'a place for lessons',
            'a piece of fabric; a cloth',
            '(dial.) a shawl',
        ]);
    });

    it('follow cross-references to the numbered homograph, and drop those that lead nowhere', () => {
        expect(glosses('ಸಾಲೆ')).toEqual(['school', 'a place for lessons']);
        expect(glosses('ಇಸ್ಕೂಲು')[0]).toBe('school');
        expect(entry('ಸುತ್ತ')).toBeUndefined();
    });

    it('have their keys repaired, merged or dropped', () => {
        expect(glosses('ಸಂಸ್ಕೃತಿ')[0]).toBe('culture');
        expect(glosses('ಕಣ').join()).toMatch(/particle.*arena|arena.*particle/);
        expect(entry('debris')).toBeUndefined();
    });

    it('keep a run-on idiom out of the meanings, but let it translate its English', () => {
        expect(glosses('ಕಣ').join()).not.toContain('threshing');
        expect(glosses('threshing floor')).toEqual(['ಕಣದ ನೆಲ']);
    });

    it('open with a short meaning, followed by the whole definition, proofread', () => {
        expect(glosses('ಬಲೆ')).toEqual([
            'a wide mesh of knotted string',
            expect.stringContaining('throw continuously into'),
        ]);
        const longest = Math.max(
            ...words.filter(({ lang }) => lang === 'kn').map(({ senses }) => senses[0].gloss.length),
        );
        expect(longest).toBeLessThanOrEqual(SHORT_GLOSS);
    });

    it('give their Latin names as terms, spelled right', () => {
        expect(glosses('Pavonia parviflora')).toEqual(['ಕಾಡುಗಿಡ']);
    });

    it('give an English word no more than three archaic synonyms', () => {
        expect(glosses('sun')).toHaveLength(3);
    });
});

describe("the glossaries' entries", () => {
    it.each([
        'recieve',
        'xqzzy',
        'studies',
        'went',
        'may be filed',
        'absent on tour',
        'seeing',
        'articles returned',
        'bad performance',
        'ಅಭಿವೃದ್ದಿ',
        'ಮನೆಯಲ್ಲಿ',
        'ತಂದೆ ತಾಯಿ ಇಲ್ಲದ ಮಗು',
    ])('give no headword %s', (word) => {
        expect(entry(word)).toBeUndefined();
    });

    it('have misspellings and plurals folded onto the right word', () => {
        expect(glosses('receive')).toEqual(['ಸ್ವೀಕರಿಸು', 'ಪಡೆ']);
        expect(glosses('progress').sort()).toEqual(['ಅಭಿವೃದ್ಧಿ', 'ಪ್ರಗತಿ']);
        expect(glosses('study')).toEqual(['ಅಧ್ಯಯನ', 'ವ್ಯಾಸಂಗ']);
    });

    it('are reversed too', () => {
        expect(glosses('ಪ್ರಗತಿ')).toEqual(['progress']);
    });

    it('link an inflected meaning to its headword', () => {
        expect(entry('indoors').senses).toMatchObject([{ gloss: 'ಮನೆಯಲ್ಲಿ', target: 'ಮನೆ' }]);
    });

    it('put an inverted term in order, and spell out its alternatives', () => {
        expect(glosses('reserved forest')).toEqual(['ಮೀಸಲು ಕಾಡು', 'ಕಾಯ್ದಿಟ್ಟ ಕಾಡು']);
    });

    it("give a plant's common name its Kannada name, and not its Latin one respelled", () => {
        expect(glosses('onion')).toEqual(['ಈರುಳ್ಳಿ']);
    });

    it("don't lend an abbreviation's meaning to a word", () => {
        expect(glosses('who')).toEqual(['ಯಾರು']);
    });
});

it('gives British and American spellings the same meanings', () => {
    expect(glosses('color')).toEqual(glosses('colour'));
});

describe('frequencies', () => {
    it('fold inflected forms onto their headword', () => {
        expect(entry('ಹೋಗು').frequency).toBeGreaterThan(90_000);
        expect(entry('ಬರು').frequency).toBeGreaterThan(400_000);
    });

    it("don't give a rare homograph a common form's count", () => {
        expect(entry('ಬಂದ').frequency).toBeLessThan(1000);
        expect(entry('saw').frequency).toBeLessThan(entry('see').frequency / 50);
    });

    it('rank uncounted words and terms below counted ones, and vulgar words last', () => {
        expect(entry('ಬಲೆ').frequency).toBeGreaterThanOrEqual(LEAST_COUNTED);
        expect(entry('ಮಿಹಿರ').frequency).toBeLessThan(LEAST_COUNTED);
        expect(entry('reserved forest').frequency).toBeLessThan(LEAST_COUNTED);
        const last = words.filter(({ frequency }) => frequency === VULGAR_FREQUENCY);
        expect(last.map(({ headword }) => headword)).toEqual(['whore', 'ಸೂಳೆ']);
    });
});

it('confirms the core pairs that a source gives, and no others', () => {
    expect(corePairs.filter(({ confirmed }) => confirmed).map(({ english }) => english)).toEqual(['school']);
});
