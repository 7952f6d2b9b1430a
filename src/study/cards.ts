// A card pairs a word with one short meaning. Prompts, right options and distractors all come from cards.

import { normalizeText } from '@/language/normalize';
import { type Lang, otherLanguage, type PartOfSpeech, VULGAR_FREQUENCY } from '@/models/entry';
import type { QuizEntry } from '@/models/quiz';
import type { SavedWord } from '@/models/study';
import { readQuizEntries } from '@/storage/quiz-entries';
import type { SqlDatabase } from '@/storage/sql-database';

export const MAX_OPTION_LENGTH = 40;

export interface Card {
    /** The word that the card was made for. */
    subject: SavedWord;
    sides: Record<Lang, SavedWord>;
    pos: PartOfSpeech | null;
    /** Whether the meaning is itself an entry, and not an explanation. */
    isLinked: boolean;
    /** Both sides and every meaning of each. Cards that share one of these could answer each other. */
    related: Set<string>;
}

type Sense = QuizEntry['senses'][number];

/** A card for each entry, in the order of `ids`. */
export async function readCards(db: SqlDatabase, ids: number[]): Promise<Card[]> {
    const entries = await readQuizEntries(db, ids);
    const senses = entries.map(senseToAsk);
    const targetIds = senses.flatMap(({ target }) => (target ? [target.id] : []));
    const targets = new Map((await readQuizEntries(db, targetIds)).map((entry) => [entry.id, entry]));
    return entries.map((entry, index) => {
        const sense = senses[index];
        return toCard(entry, sense, sense.target ? targets.get(sense.target.id) : undefined);
    });
}

function senseToAsk({ senses }: QuizEntry): Sense {
    return senses.find(({ target }) => target?.frequency !== VULGAR_FREQUENCY) ?? senses[0];
}

function toCard(entry: QuizEntry, sense: Sense, target: QuizEntry | undefined): Card {
    const subject: SavedWord = { lang: entry.lang, normalized: entry.normalized, headword: entry.headword };
    const text = target?.headword ?? shorten(sense.gloss);
    const meaning: SavedWord = {
        lang: otherLanguage(entry.lang),
        normalized: target?.normalized ?? normalizeText(text),
        headword: text,
    };
    return {
        subject,
        sides: entry.lang === 'en' ? { en: subject, kn: meaning } : { en: meaning, kn: subject },
        pos: sense.pos ?? entry.pos,
        isLinked: target !== undefined,
        related: new Set([meaning.normalized, ...namesIn(entry), ...(target ? namesIn(target) : [])]),
    };
}

function namesIn({ normalized, senses }: QuizEntry): string[] {
    return [normalized, ...senses.map(({ gloss, target }) => normalizeText(target?.headword ?? gloss))];
}

function shorten(gloss: string): string {
    if (gloss.length <= MAX_OPTION_LENGTH) {
        return gloss;
    }
    return `${gloss.slice(0, gloss.lastIndexOf(' ', MAX_OPTION_LENGTH - 1))}…`;
}
