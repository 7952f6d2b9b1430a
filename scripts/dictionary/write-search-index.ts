// Builds the search indexes into the dictionary, so that no phone has to at launch.

import { LANGUAGES } from '@/models/entry';
import { buildWordIndex } from '@/search/build-word-index';
import { readIndexedWords, saveWordIndex } from '@/storage/search-index';
import type { SqlDatabase } from '@/storage/sql-database';

/** Call it once `Entry` and `Sense` are filled. */
export async function writeSearchIndex(db: SqlDatabase): Promise<void> {
    for (const lang of LANGUAGES) {
        await saveWordIndex(db, lang, buildWordIndex(await readIndexedWords(db, lang)));
    }
}
