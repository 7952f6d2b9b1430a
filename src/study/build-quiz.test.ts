// The quiz's rules, on random dictionaries whose meanings overlap and often run only one way.

import fc from 'fast-check';

import { otherLanguage, type Lang } from '@/models/entry';
import { QUIZ_DIRECTIONS, QUIZ_LENGTHS, QUIZ_SOURCES, type QuizSetup } from '@/models/quiz';
import { migrate } from '@/storage/migrate';
import { addToPlan } from '@/storage/study-plan';
import { findFaults } from '@/testing/quiz-faults';
import { savedWord } from '@/testing/study';

import { type DictionaryWord, fillDictionary } from '../../scripts/dictionary/write-dictionary';
import { seededRandom } from '../../scripts/support/misspell';
import { openNodeDatabase } from '../../scripts/support/node-database';
import { buildQuiz } from './build-quiz';
import { MAX_EXPLANATION_LENGTH } from './cards';

const SIZE = 120;
const PARTS = ['noun', 'verb'] as const;
const PLAN: QuizSetup = { direction: 'en_kn', source: 'plan', length: 10 };

const name = (lang: Lang, index: number) => `${(lang === 'en' ? 'w' : 'ಕ').repeat(1 + (index % 7))}${index}`;
const numberOf = (word: { headword: string }) => Number(word.headword.match(/\d+/)?.[0]);

/** Word `n` means word `n` of the other language, and up to two more. Every tenth is vulgar, and every tenth rare. */
function makeWords(seed: number): DictionaryWord[] {
    const random = seededRandom(seed);
    return (['en', 'kn'] as const).flatMap((lang) =>
        Array.from({ length: SIZE }, (_, index) => {
            const others = Array.from({ length: index % 3 }, () => Math.floor(random() * SIZE));
            return {
                lang,
                headword: name(lang, index),
                frequency: [0, 10][index % 10] ?? 1e6 - index,
                senses: [index, ...others].map((meaning) => ({
                    gloss: name(otherLanguage(lang), meaning),
                    pos: PARTS[meaning % 2],
                })),
            };
        }),
    );
}

async function open(words: DictionaryWord[], plan: string[] = []) {
    const db = openNodeDatabase(':memory:');
    await migrate(db);
    await fillDictionary(db, words);
    await addToPlan(db, plan.map(savedWord));
    return db;
}

const anyQuiz = fc.record({
    seed: fc.nat(),
    direction: fc.constantFrom(...QUIZ_DIRECTIONS),
    source: fc.constantFrom(...QUIZ_SOURCES),
    length: fc.constantFrom(...QUIZ_LENGTHS),
    plan: fc.uniqueArray(
        fc
            .tuple(fc.constantFrom<Lang>('en', 'kn'), fc.nat(SIZE - 1))
            .map(([lang, index]) => name(lang, index)),
        { minLength: 4, maxLength: 40 },
    ),
});

test('every quiz is full, has exactly one right option a question, and no word twice in a row', async () => {
    await fc.assert(
        fc.asyncProperty(anyQuiz, async ({ seed, plan, ...setup }) => {
            const db = await open(makeWords(seed), plan);
            const { questions } = await buildQuiz(db, setup, seededRandom(seed));
            expect(questions).toHaveLength(setup.length);
            for (const [index, question] of questions.entries()) {
                expect(await findFaults(db, question)).toEqual([]);
                expect(question.prompt.lang).toBe(setup.direction.slice(0, 2));
                expect([question.prompt, question.options[question.rightOption]]).toContainEqual(
                    question.subject,
                );
                expect(question.prompt).not.toEqual(questions[index - 1]?.prompt);
                expect(question.subject).not.toEqual(questions[index - 1]?.subject);
            }
            const asked = new Set(questions.map(({ subject }) => subject.headword));
            if (setup.source === 'plan') {
                expect(plan).toEqual(expect.arrayContaining([...asked]));
                expect(asked.size).toBeGreaterThanOrEqual(Math.min(plan.length, setup.length) - 1);
            } else {
                expect(asked.size).toBe(setup.length);
            }
        }),
        { seed: 1, numRuns: 40 },
    );
});

test("All words shows no vulgar or rare word, and its distractors share the prompt's part of speech", async () => {
    const db = await open(makeWords(1));
    const { questions } = await buildQuiz(db, { ...PLAN, source: 'all', length: 30 }, seededRandom(1));
    for (const { prompt, options } of questions) {
        for (const word of [prompt, ...options]) {
            expect(numberOf(word) % 10).toBeGreaterThan(1);
            expect(numberOf(word) % 2).toBe(numberOf(prompt) % 2);
        }
    }
});

test('a word whose part of speech has no other is asked with nouns, and a long meaning is cut short', async () => {
    const gloss = 'a cry that is used to call a stranger who is standing a long way off';
    const cry: DictionaryWord = {
        lang: 'kn',
        headword: 'ಓಯ್',
        frequency: 1,
        senses: [{ gloss, pos: 'interjection' }],
    };
    const db = await open([...makeWords(1), cry], ['ಓಯ್', name('en', 2), name('en', 3), name('en', 4)]);
    const { questions } = await buildQuiz(db, { ...PLAN, direction: 'kn_en' }, seededRandom(1));
    const question = questions.find(({ prompt }) => prompt.headword === 'ಓಯ್')!;
    expect(await findFaults(db, question)).toEqual([]);
    expect(question.options[question.rightOption].headword.length).toBeLessThanOrEqual(
        MAX_EXPLANATION_LENGTH,
    );
});

test('a saved word that has left the dictionary is not asked, and does not count towards four', async () => {
    const three = [2, 3, 4].map((index) => name('en', index));
    const db = await open(makeWords(1), [...three, 'gone']);
    expect((await buildQuiz(db, PLAN)).source).toBe('all');

    await addToPlan(db, [savedWord(name('kn', 5))]);
    const { source, questions } = await buildQuiz(db, PLAN, seededRandom(1));
    expect(source).toBe('plan');
    expect(new Set(questions.map(({ subject }) => subject.headword))).toEqual(
        new Set([...three, name('kn', 5)]),
    );
});
