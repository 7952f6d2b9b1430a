// better-sqlite3 behind the app's database interface, for scripts and tests.

import Database from 'better-sqlite3';

import type { SqlDatabase, SqlValue } from '@/storage/sql-database';

/** Opens `path`, which may be `:memory:`. */
export function openNodeDatabase(path: string, options?: Database.Options): SqlDatabase {
    const db = new Database(path, options);
    const statements = new Map<string, Database.Statement<SqlValue[]>>();

    function prepared(sql: string): Database.Statement<SqlValue[]> {
        let statement = statements.get(sql);
        if (!statement) {
            statement = db.prepare<SqlValue[]>(sql);
            statements.set(sql, statement);
        }
        return statement;
    }

    return {
        execAsync: (sql) => attempt(() => void db.exec(sql)),
        runAsync: (sql, params) =>
            attempt(() => {
                const { lastInsertRowid, changes } = prepared(sql).run(...params);
                return { lastInsertRowId: Number(lastInsertRowid), changes };
            }),
        getAllAsync: <Row>(sql: string, params: SqlValue[]) =>
            attempt(() => prepared(sql).all(...params) as Row[]),
        getFirstAsync: <Row>(sql: string, params: SqlValue[]) =>
            attempt(() => (prepared(sql).get(...params) as Row | undefined) ?? null),
        closeAsync: () => attempt(() => void db.close()),
    };
}

/** Rejects with a plain `Error`: the addon's own class belongs to whichever Jest realm loaded it first. */
async function attempt<Result>(work: () => Result): Promise<Result> {
    try {
        return work();
    } catch (cause) {
        throw new Error((cause as Error).message, { cause });
    }
}
