// Reads one word whole: its meanings, where they lead, and its antonyms.

import { romanize } from '@/language/romanize';
import type { Entry, Lang, PartOfSpeech, WordKey } from '@/models/entry';
import type { EntryDetail, Meaning } from '@/models/entry-detail';

import type { SqlDatabase } from './sql-database';

const ENTRY = 'SELECT * FROM Entry WHERE lang = ? AND normalized = ?';

const SENSES = `
    SELECT "order", gloss, Sense.pos, Entry.lang, Entry.normalized, Entry.headword
    FROM Sense LEFT JOIN Entry ON Entry.id = Sense.targetEntryId
    WHERE entryId = ?
    ORDER BY "order"`;

const ANTONYMS = `
    SELECT Entry.*
    FROM Antonym CROSS JOIN Entry ON Entry.id = Antonym.antonymEntryId
    WHERE Antonym.entryId = ?
    ORDER BY frequency DESC, normalized`;

interface SenseRow {
    order: number;
    gloss: string;
    pos: PartOfSpeech | null;
    lang: Lang | null;
    normalized: string | null;
    headword: string | null;
}

function toMeaning({ order, gloss, pos, lang, normalized, headword }: SenseRow, entry: Entry): Meaning {
    return {
        order,
        gloss,
        pos,
        romanized: entry.lang === 'en' ? romanize(gloss) : null,
        target: lang && normalized && headword ? { lang, normalized, headword } : null,
    };
}

/** Null for a word that the dictionary does not have. */
export async function readEntryDetail(db: SqlDatabase, word: WordKey): Promise<EntryDetail | null> {
    const entry = await db.getFirstAsync<Entry>(ENTRY, [word.lang, word.normalized]);
    if (!entry) {
        return null;
    }
    const [senses, antonyms] = await Promise.all([
        db.getAllAsync<SenseRow>(SENSES, [entry.id]),
        db.getAllAsync<Entry>(ANTONYMS, [entry.id]),
    ]);
    return { ...entry, meanings: senses.map((sense) => toMeaning(sense, entry)), antonyms };
}
