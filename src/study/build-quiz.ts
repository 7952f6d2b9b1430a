// Draws a quiz's words from the plan or the dictionary, and makes its questions.

import { COMMON_FREQUENCY, type Lang, LANGUAGES, type PartOfSpeech } from '@/models/entry';
import { MIN_PLAN_WORDS, type Question, type QuizSetup } from '@/models/quiz';
import { type DrawableWord, readCommonWords, readPlanEntryIds, sampleWords } from '@/storage/quiz-entries';
import type { SqlDatabase } from '@/storage/sql-database';

import { type Card, readCards } from './cards';
import { draw, type Random } from './draw';
import { askAbout, dealCards } from './questions';

type Part = PartOfSpeech | null;

/** "The" and "of" have no one-word translation to ask for. */
const ASKED_PARTS: readonly Part[] = ['noun', 'verb', 'adjective', 'adverb'];
const FREQUENCY_SKEW = 2;
const SAMPLE_PLACES = 80;
const PEERS_PER_PART = 10;
const PEERS_PER_CARD = 4;

/** A plan with too few words in the dictionary gives an All words quiz, and `source` then says so. */
export async function buildQuiz(
    db: SqlDatabase,
    { direction, source, length }: QuizSetup,
    random: Random = Math.random,
): Promise<{ source: QuizSetup['source']; questions: Question[] }> {
    const promptLang: Lang = direction === 'en_kn' ? 'en' : 'kn';
    const planIds = source === 'plan' ? await readPlanEntryIds(db) : [];
    const usesPlan = planIds.length >= MIN_PLAN_WORDS;
    const cards = dealCards(
        usesPlan
            ? await readCards(db, draw(planIds, length, random))
            : await drawCommonCards(db, promptLang, length, random),
        length,
        random,
    );
    const pool = await drawPool(db, cards, random);
    return {
        source: usesPlan ? 'plan' : 'all',
        questions: cards.map((card) => askAbout(card, promptLang, pool, random)),
    };
}

async function drawCommonCards(db: SqlDatabase, lang: Lang, count: number, random: Random): Promise<Card[]> {
    const words = (await readCommonWords(db, lang)).filter(({ pos }) => ASKED_PARTS.includes(pos));
    const ids = draw(words, count + PEERS_PER_PART, random, FREQUENCY_SKEW).map(({ id }) => id);
    // An explanation in place of a translation makes a poor question, hence the spare cards.
    return (await readCards(db, ids)).filter(({ target }) => target).slice(0, count);
}

/** Cards to take distractors from. Rare words get rare peers, whose meanings are as wordy as theirs. */
async function drawPool(db: SqlDatabase, cards: Card[], random: Random): Promise<Card[]> {
    const ids: number[] = [];
    for (const lang of LANGUAGES) {
        const own = cards.filter(({ entry }) => entry.lang === lang);
        if (own.length === 0) {
            continue;
        }
        const common = own.filter(({ entry }) => entry.frequency >= COMMON_FREQUENCY);
        const rare = own.filter(({ entry }) => entry.frequency < COMMON_FREQUENCY);
        // Common words fill in where the sample lacks a part of speech, and nouns where they do too.
        const parts: Part[] = [...own.map(({ pos }) => pos), 'noun'];
        ids.push(...drawPeers(await readCommonWords(db, lang), parts, common, random));
        if (rare.length > 0) {
            const sample = await sampleWords(db, lang, Array.from({ length: SAMPLE_PLACES }, random));
            ids.push(
                ...drawPeers(
                    sample,
                    rare.map(({ pos }) => pos),
                    rare,
                    random,
                ),
            );
        }
    }
    return readCards(db, [...new Set(ids)]);
}

/** Some words of each of `parts`, and more for each card that is of that part. */
function drawPeers(words: DrawableWord[], parts: Part[], cards: Card[], random: Random): number[] {
    return [...new Set(parts)].flatMap((part) => {
        const count = PEERS_PER_PART + PEERS_PER_CARD * cards.filter(({ pos }) => pos === part).length;
        const alike = words.filter(({ pos }) => pos === part);
        return draw(alike, count, random).map(({ id }) => id);
    });
}
