// A card pairs a word with one short meaning. Prompts, right options and distractors all come from cards.

import { normalizeText } from '@/language/normalize';
import { type Lang, otherLanguage, type PartOfSpeech, VULGAR_FREQUENCY } from '@/models/entry';
import type { QuizEntry } from '@/models/quiz';
import type { SavedWord } from '@/models/study';
import { readQuizEntries } from '@/storage/quiz-entries';
import type { SqlDatabase } from '@/storage/sql-database';

export const MAX_EXPLANATION_LENGTH = 40;

/** "to move fast, etc.; to hurry" holds the meanings "move fast" and "hurry". */
const BETWEEN_MEANINGS = /[;,] ?(?:an? |the |to |etc\.?)?/;

export interface Card {
    /** The entry that the card was made for. */
    entry: QuizEntry;
    /** The entry of its meaning, unless the meaning is an explanation. */
    target: QuizEntry | undefined;
    sides: Record<Lang, SavedWord>;
    pos: PartOfSpeech | null;
}

const namesByEntry = new WeakMap<QuizEntry, Set<string>>();

/** A card for each entry, in the order of `ids`. */
export async function readCards(db: SqlDatabase, ids: number[]): Promise<Card[]> {
    const entries = await readQuizEntries(db, ids);
    const asked = entries.map(
        ({ senses }) => senses.find(({ target }) => target?.frequency !== VULGAR_FREQUENCY) ?? senses[0],
    );
    const targetIds = asked.flatMap(({ target }) => (target ? [target.id] : []));
    const targets = new Map((await readQuizEntries(db, targetIds)).map((entry) => [entry.id, entry]));
    return entries.map((entry, index) => {
        const sense = asked[index];
        const target = sense.target ? targets.get(sense.target.id) : undefined;
        const word = toWord(entry);
        const meaning = target ? toWord(target) : toExplanation(otherLanguage(entry.lang), sense.gloss);
        const sides = entry.lang === 'en' ? { en: word, kn: meaning } : { en: meaning, kn: word };
        return { entry, target, sides, pos: sense.pos };
    });
}

/** Whether two cards share a word or any meaning of one, and so could answer each other. */
export function areRelated(a: Card, b: Card): boolean {
    const others = namesOf(b);
    return namesOf(a).some((names) => [...names].some((name) => others.some((other) => other.has(name))));
}

function namesOf({ entry, target }: Card): Set<string>[] {
    return target ? [namesIn(entry), namesIn(target)] : [namesIn(entry)];
}

/** The word and all its meanings. It is the costly part of a quiz, so it is done only on need, and once. */
function namesIn(entry: QuizEntry): Set<string> {
    let names = namesByEntry.get(entry);
    if (!names) {
        const texts = entry.senses.flatMap(({ gloss, target }) => [
            gloss,
            target?.headword ?? shorten(gloss),
        ]);
        const listed = normalizeText(`;${entry.headword};${texts.join(';')}`);
        names = new Set(listed.split(BETWEEN_MEANINGS).filter(Boolean));
        namesByEntry.set(entry, names);
    }
    return names;
}

function toWord({ lang, normalized, headword }: QuizEntry): SavedWord {
    return { lang, normalized, headword };
}

function toExplanation(lang: Lang, gloss: string): SavedWord {
    const headword = shorten(gloss);
    return { lang, normalized: normalizeText(headword), headword };
}

function shorten(gloss: string): string {
    if (gloss.length <= MAX_EXPLANATION_LENGTH) {
        return gloss;
    }
    const start = gloss.slice(0, MAX_EXPLANATION_LENGTH - 1).replace(/[;,]? \S*$/, '');
    return `${start}…`;
}
