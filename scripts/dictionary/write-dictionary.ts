// Writes a dictionary file from a plain list of words. Tests and benchmarks use it too.

import { normalizeText } from '@/language/normalize';
import { romanize } from '@/language/romanize';
import { type Lang, otherLanguage, type PartOfSpeech } from '@/models/entry';
import { DICTIONARY_SCHEMA } from '@/storage/dictionary-schema';
import type { SqlDatabase } from '@/storage/sql-database';

import { openNodeDatabase } from '../support/node-database';
import { writeSearchIndex } from './write-search-index';

export interface DictionarySense {
    gloss: string;
    pos: PartOfSpeech | null;
    /** The word that the meaning opens, where that is not the gloss itself. */
    target?: string;
}

export interface DictionaryWord {
    lang: Lang;
    headword: string;
    frequency: number;
    /** Best first. The entry takes its part of speech from the first. */
    senses: DictionarySense[];
    /** Words of the same language. Those that have no entry are left out. */
    antonyms?: string[];
}

/** Creates the file at `path`, which must not exist yet. The same words give the same bytes. */
export async function writeDictionary(path: string, words: readonly DictionaryWord[]): Promise<void> {
    const db = openNodeDatabase(path);
    try {
        await db.execAsync('PRAGMA page_size = 16384; PRAGMA journal_mode = delete;');
        await fillDictionary(db, words);
        await db.execAsync('VACUUM');
    } finally {
        await db.closeAsync();
    }
}

/** Creates and fills the dictionary's tables in an open, empty database. */
export async function fillDictionary(db: SqlDatabase, words: readonly DictionaryWord[]): Promise<void> {
    // Ids follow the index's order, which compresses best.
    const sorted = words
        .map((word) => ({ word, key: keyOf(word.lang, word.headword) }))
        .sort((a, b) => (a.key < b.key ? -1 : 1));
    const ids = new Map(sorted.map(({ key }, index) => [key, index + 1]));

    await db.execAsync(`BEGIN; ${DICTIONARY_SCHEMA}`);
    for (const [index, { word }] of sorted.entries()) {
        await insertWord(db, index + 1, word, ids);
    }
    await writeSearchIndex(db);
    await db.execAsync('COMMIT');
}

function keyOf(lang: Lang, text: string): string {
    return `${lang} ${normalizeText(text)}`;
}

async function insertWord(
    db: SqlDatabase,
    id: number,
    { lang, headword, frequency, senses, antonyms = [] }: DictionaryWord,
    ids: ReadonlyMap<string, number>,
): Promise<void> {
    if (senses.length === 0) {
        throw new Error(`"${headword}" has no meaning.`);
    }
    await db.runAsync('INSERT INTO Entry VALUES (?, ?, ?, ?, ?, ?, ?)', [
        id,
        lang,
        headword,
        normalizeText(headword),
        lang === 'kn' ? romanize(headword) : null,
        senses[0].pos,
        frequency,
    ]);
    for (const [index, { gloss, pos, target = gloss }] of senses.entries()) {
        await db.runAsync(
            'INSERT INTO Sense (entryId, "order", gloss, pos, targetEntryId) VALUES (?, ?, ?, ?, ?)',
            [id, index + 1, gloss, pos, ids.get(keyOf(otherLanguage(lang), target)) ?? null],
        );
    }
    for (const antonymId of new Set(antonyms.map((antonym) => ids.get(keyOf(lang, antonym))))) {
        if (antonymId !== undefined && antonymId !== id) {
            await db.runAsync('INSERT INTO Antonym VALUES (?, ?)', [id, antonymId]);
        }
    }
}
