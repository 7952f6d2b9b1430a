// Judges a quiz question against the dictionary, without the code that made the question.

import { normalizeText } from '@/language/normalize';
import type { WordKey } from '@/models/entry';
import type { Question } from '@/models/quiz';
import type { SqlDatabase } from '@/storage/sql-database';

const MEANINGS = `
    SELECT gloss, Target.normalized AS target
    FROM Entry JOIN Sense ON Sense.entryId = Entry.id LEFT JOIN Entry AS Target ON Target.id = targetEntryId
    WHERE Entry.lang = ? AND Entry.normalized = ?`;

/** Whether `word` has `normalized` among its meanings. An option that ends in "…" is the start of one. */
export async function means(db: SqlDatabase, word: WordKey, normalized: string): Promise<boolean> {
    const senses = await db.getAllAsync<{ gloss: string; target: string | null }>(MEANINGS, [
        word.lang,
        word.normalized,
    ]);
    return senses.some(({ gloss, target }) =>
        normalized.endsWith('…')
            ? normalizeText(gloss).startsWith(normalized.slice(0, -1))
            : normalized === target || normalized === normalizeText(gloss),
    );
}

/** What is wrong with `question`: nothing, if exactly one of four different options is right. */
export async function findFaults(db: SqlDatabase, question: Question): Promise<string[]> {
    const { prompt, options, rightOption } = question;
    const faults: string[] = [];
    if (new Set(options.map(({ normalized }) => normalized)).size !== 4) {
        faults.push('the options are not four different ones');
    }
    for (const [index, option] of options.entries()) {
        const isRight =
            (await means(db, prompt, option.normalized)) || (await means(db, option, prompt.normalized));
        if (isRight !== (index === rightOption)) {
            faults.push(`${option.headword} is ${isRight ? 'right too' : 'not right'}`);
        }
        if (option.lang === prompt.lang) {
            faults.push(`${option.headword} is in the prompt's language`);
        }
    }
    return faults.map((fault) => `${prompt.headword}: ${fault}`);
}
