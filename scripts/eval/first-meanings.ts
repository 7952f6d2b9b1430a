// Whether the everyday meaning comes first, in both directions, and how many headwords there are.

import { normalizeText } from '@/language/normalize';
import { type Lang, LANGUAGES, otherLanguage } from '@/models/entry';
import type { SqlDatabase } from '@/storage/sql-database';

import { append } from '../dictionary/collections';
import { describeCount, LANGUAGE_NAMES } from '../dictionary/summary';
import { openBuiltDictionary } from '../support/built-dictionary';
import { type Figure, percent } from '../support/figures';
import { readHeadwords } from '../support/headwords';
import { readEvalTable } from './eval-sets';

const LEAST_HEADWORDS: Record<Lang, number> = { en: 73_344, kn: 93_478 };

/** Each word's listed translations, normalized. */
type Answers = Map<string, string[]>;

export async function measure(): Promise<Figure[]> {
    const toEnglish: Answers = new Map();
    const toKannada: Answers = new Map();
    for (const [kannada, listed] of readEvalTable('first-meanings.tsv').slice(1)) {
        for (const english of listed.split(',').map(normalizeText)) {
            append(toEnglish, normalizeText(kannada), english);
            append(toKannada, english, normalizeText(kannada));
        }
    }

    const db = openBuiltDictionary();
    const figures = [
        {
            measure: 'KN→EN: the first meaning holds a listed word',
            ...(await score(db, 'kn', toEnglish, 0.78, ([first], answer) => holdsWord(first, answer))),
        },
        {
            measure: 'EN→KN: a listed word is among the first three meanings',
            ...(await score(db, 'en', toKannada, 0.72, (meanings, answer) => meanings.includes(answer))),
        },
        ...(await Promise.all(LANGUAGES.map((lang) => countHeadwords(db, lang)))),
    ];
    await db.closeAsync();
    return figures;
}

/** Scores the pairs whose two words are both headwords. The reference is the share of all listed words. */
async function score(
    db: SqlDatabase,
    lang: Lang,
    answers: Answers,
    target: number,
    isRight: (firstThree: string[], answer: string) => boolean,
): Promise<Omit<Figure, 'measure'>> {
    let scored = 0;
    let right = 0;
    let rightOfAll = 0;
    const answerable = new Set(
        (await readHeadwords(db, otherLanguage(lang))).map(({ normalized }) => normalized),
    );
    for (const [word, listed] of answers) {
        const senses = await db.getAllAsync<{ gloss: string }>(
            `SELECT gloss FROM Entry JOIN Sense ON entryId = Entry.id
             WHERE lang = ? AND normalized = ? AND "order" <= 3 ORDER BY "order"`,
            [lang, word],
        );
        const meanings = senses.map(({ gloss }) => normalizeText(gloss));
        const isMet = meanings.length > 0 && listed.some((answer) => isRight(meanings, answer));
        rightOfAll += Number(isMet);
        if (meanings.length > 0 && listed.some((answer) => answerable.has(answer))) {
            scored += 1;
            right += Number(isMet);
        }
    }
    return {
        result: `${percent(right, scored)} of ${scored}`,
        reference: `${percent(rightOfAll, answers.size)} of all ${answers.size} listed words`,
        target: { text: `at least ${percent(target)}`, met: right / scored >= target },
    };
}

function holdsWord(meaning: string, word: string): boolean {
    const spaced = (text: string): string => ` ${text.replace(/[^\p{L}']+/gu, ' ')} `;
    return spaced(meaning).includes(spaced(word));
}

async function countHeadwords(db: SqlDatabase, lang: Lang): Promise<Figure> {
    const headwords = (await readHeadwords(db, lang)).map(({ headword }) => headword);
    const least = LEAST_HEADWORDS[lang];
    return {
        measure: `${LANGUAGE_NAMES[lang]} headwords`,
        result: describeCount(headwords),
        target: { text: `at least ${least.toLocaleString('en-US')}`, met: headwords.length >= least },
    };
}
