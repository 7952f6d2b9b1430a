// Draws a quiz's words from the plan or the dictionary, and makes its questions.

import type { Lang, PartOfSpeech } from '@/models/entry';
import { MIN_PLAN_WORDS, type Question, type QuizSetup } from '@/models/quiz';
import { readCommonWords, readPlanEntryIds } from '@/storage/quiz-entries';
import type { SqlDatabase } from '@/storage/sql-database';

import { type Card, readCards } from './cards';
import { draw, type Random } from './draw';
import { askAbout, dealCards } from './questions';

/** "The" and "of" have no one-word translation to ask for. */
const ASKED_PARTS_OF_SPEECH: readonly (PartOfSpeech | null)[] = ['noun', 'verb', 'adjective', 'adverb'];
const FREQUENCY_SKEW = 2;
const POOL_PER_PART_OF_SPEECH = 30;
const POOL_PER_CARD = 4;

/** A plan with too few words in the dictionary gives an All words quiz, and `source` then says so. */
export async function buildQuiz(
    db: SqlDatabase,
    { direction, source, length }: QuizSetup,
    random: Random = Math.random,
): Promise<{ source: QuizSetup['source']; questions: Question[] }> {
    const promptLang: Lang = direction === 'en_kn' ? 'en' : 'kn';
    const planIds = source === 'plan' ? await readPlanEntryIds(db) : [];
    const usesPlan = planIds.length >= MIN_PLAN_WORDS;
    const cards = usesPlan
        ? await readCards(db, draw(planIds, length, random))
        : await drawCommonCards(db, promptLang, length, random);
    const pool = await drawPool(db, cards, random);
    return {
        source: usesPlan ? 'plan' : 'all',
        questions: dealCards(cards, length, random).map((card) => askAbout(card, promptLang, pool, random)),
    };
}

async function drawCommonCards(db: SqlDatabase, lang: Lang, count: number, random: Random): Promise<Card[]> {
    const words = (await readCommonWords(db, lang)).filter(({ pos }) => ASKED_PARTS_OF_SPEECH.includes(pos));
    const ids = draw(words, 2 * count, random, FREQUENCY_SKEW).map(({ id }) => id);
    return (await readCards(db, ids)).filter(({ isLinked }) => isLinked).slice(0, count);
}

/** Common words to draw distractors from, in each card's language and part of speech. */
async function drawPool(db: SqlDatabase, cards: Card[], random: Random): Promise<Card[]> {
    const ids: number[] = [];
    for (const lang of new Set(cards.map(({ subject }) => subject.lang))) {
        const words = await readCommonWords(db, lang);
        const parts = cards.filter(({ subject }) => subject.lang === lang).map(({ pos }) => pos);
        // Nouns fill in where a part of speech has too few words.
        for (const part of new Set([...parts, 'noun'])) {
            const size = POOL_PER_PART_OF_SPEECH + POOL_PER_CARD * parts.filter((pos) => pos === part).length;
            const alike = words.filter(({ pos }) => pos === part);
            ids.push(...draw(alike, size, random, FREQUENCY_SKEW).map(({ id }) => id));
        }
    }
    return readCards(db, ids);
}
