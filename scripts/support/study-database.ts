// A user's database in memory with the built dictionary attached, as the app's one connection has it.

import { migrate } from '@/storage/migrate';
import type { SqlDatabase } from '@/storage/sql-database';

import { BUILT_DICTIONARY } from './built-dictionary';
import { openNodeDatabase } from './node-database';

export async function openStudyDatabase(): Promise<SqlDatabase> {
    const db = openNodeDatabase(':memory:');
    await migrate(db);
    await db.runAsync('ATTACH DATABASE ? AS dictionary', [BUILT_DICTIONARY]);
    return db;
}

/** SQL that replaces the plan with `size` words of both languages, common and rare alike, chosen by `seed`. */
export function planOf(size: number, seed = 1): string {
    return `
        DELETE FROM StudyItem;
        INSERT INTO StudyItem (lang, normalized, headword, addedAt)
        SELECT lang, normalized, headword, (id * ${7919 * seed}) % 1000003 AS place
        FROM Entry ORDER BY place LIMIT ${size}`;
}
