// Lists a dictionary's words.

import type { Entry, Lang } from '@/models/entry';
import type { SqlDatabase } from '@/storage/sql-database';

export type Headword = Pick<Entry, 'id' | 'headword' | 'normalized' | 'frequency'>;

/** In the order of suggestions: by frequency, then alphabetically. */
export function readHeadwords(db: SqlDatabase, lang: Lang): Promise<Headword[]> {
    return db.getAllAsync<Headword>(
        `SELECT id, headword, normalized, frequency FROM Entry WHERE lang = ?
         ORDER BY frequency DESC, normalized`,
        [lang],
    );
}
