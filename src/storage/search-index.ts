// Stores each language's search index in the dictionary, as a few raw arrays.

import type { Lang, PartOfSpeech } from '@/models/entry';
import type { IndexedWord, WordIndex } from '@/models/word-index';

import type { SqlDatabase } from './sql-database';

/** The words to index. */
export async function readIndexedWords(db: SqlDatabase, lang: Lang): Promise<IndexedWord[]> {
    const rows = await db.getAllAsync<Omit<IndexedWord, 'partsOfSpeech'> & { pos: string | null }>(
        `SELECT id, normalized, frequency,
                (SELECT group_concat(DISTINCT pos) FROM Sense WHERE entryId = Entry.id) AS pos
         FROM Entry WHERE lang = ?`,
        [lang],
    );
    return rows.map(({ pos, ...word }) => ({
        ...word,
        partsOfSpeech: (pos?.split(',') ?? []) as PartOfSpeech[],
    }));
}

/** Numbers are stored in the machine's byte order, which is little-endian wherever the app builds or runs. */
export async function saveWordIndex(db: SqlDatabase, lang: Lang, index: WordIndex): Promise<void> {
    const { forward, backward, ...byRank } = index;
    const parts = {
        forwardLabels: forward.labels,
        forwardValues: forward.values,
        backwardLabels: backward.labels,
        backwardValues: backward.values,
        ...byRank,
    };
    for (const [part, array] of Object.entries(parts)) {
        const bytes = new Uint8Array(array.buffer, array.byteOffset, array.byteLength);
        await db.runAsync('INSERT INTO SearchIndex VALUES (?, ?, ?)', [lang, part, bytes]);
    }
}

/** One query, and no parsing: the arrays are views of the bytes that SQLite returned. */
export async function loadWordIndex(db: SqlDatabase, lang: Lang): Promise<WordIndex> {
    const rows = await db.getAllAsync<{ part: string; bytes: Uint8Array }>(
        'SELECT part, bytes FROM SearchIndex WHERE lang = ?',
        [lang],
    );

    function view<View>(
        part: string,
        type: { new (buffer: ArrayBuffer, offset: number, length: number): View; BYTES_PER_ELEMENT: number },
    ): View {
        const bytes = rows.find((row) => row.part === part)?.bytes;
        if (!bytes) {
            throw new Error(`The dictionary's search index lacks ${lang} ${part}.`);
        }
        return new type(bytes.buffer as ArrayBuffer, bytes.byteOffset, bytes.length / type.BYTES_PER_ELEMENT);
    }

    return {
        forward: { labels: view('forwardLabels', Uint8Array), values: view('forwardValues', Uint32Array) },
        backward: { labels: view('backwardLabels', Uint8Array), values: view('backwardValues', Uint32Array) },
        entryIds: view('entryIds', Uint32Array),
        frequencies: view('frequencies', Uint32Array),
        partsOfSpeech: view('partsOfSpeech', Uint16Array),
    };
}
