// Shares one connection between all of the app's callers.

import pLimit from 'p-limit';

import type { AppDatabase, SqlDatabase } from './sql-database';

export type DatabaseWork<Result> = (db: SqlDatabase) => Promise<Result>;

/**
 * Runs calls one at a time, in the order that they were made. A transaction covers its whole
 * connection, so a stray write would be rolled back with it, and a stray read would see unsaved rows.
 *
 * @param lend Runs one piece of work on the connection.
 */
export function createAppDatabase(
    lend: <Result>(work: DatabaseWork<Result>) => Promise<Result>,
): AppDatabase {
    const inTurn = pLimit(1);
    const run = <Result>(work: DatabaseWork<Result>): Promise<Result> => inTurn(() => lend(work));

    return {
        execAsync: (sql) => run((db) => db.execAsync(sql)),
        runAsync: (sql, params) => run((db) => db.runAsync(sql, params)),
        getAllAsync: (sql, params) => run((db) => db.getAllAsync(sql, params)),
        getFirstAsync: (sql, params) => run((db) => db.getFirstAsync(sql, params)),
        closeAsync: () => run((db) => db.closeAsync()),
        transaction: (work) => run((db) => inTransaction(db, work)),
    };
}

/** Commits all that `work` does, or none of it. The caller must have `db` to itself. */
export async function inTransaction<Result>(db: SqlDatabase, work: DatabaseWork<Result>): Promise<Result> {
    await db.execAsync('BEGIN');
    try {
        const result = await work(db);
        await db.execAsync('COMMIT');
        return result;
    } catch (error) {
        // On a full disk SQLite has already rolled back, and refuses to do so again.
        await db.execAsync('ROLLBACK').catch(() => undefined);
        throw error;
    }
}
