// The part of expo-sqlite that the app uses, over real SQLite files through better-sqlite3.

import Database from 'better-sqlite3';

import type { SqlValue } from '@/storage/sql-database';

import { databaseFile, device, NEVER, survives } from '../device';

export async function openDatabaseAsync(name: string) {
    const db = new Database(databaseFile(name));
    device.connections.add(db);
    // As on web and on phones.
    db.pragma('foreign_keys = off');
    let isReadOnly = false;

    async function step<Result>(sql: string, work: () => Result): Promise<Result> {
        if (!db.open || !survives(sql)) {
            return NEVER;
        }
        try {
            if (isReadOnly !== device.isDiskFull) {
                isReadOnly = device.isDiskFull;
                db.pragma(`query_only = ${isReadOnly}`);
            }
            return work();
        } catch (error) {
            const { code, message } = error as { code: string; message: string };
            throw new Error(code === 'SQLITE_READONLY' ? 'database or disk is full' : message);
        }
    }

    function execute(sql: string, params: SqlValue[]) {
        const statement = db.prepare<SqlValue[], object>(sql);
        if (!statement.reader) {
            const { lastInsertRowid, changes } = statement.run(...params);
            return cursor([], Number(lastInsertRowid), changes);
        }
        return cursor(statement.all(...params).map(toPlainRow), 0, 0);
    }

    return {
        execAsync: (sql: string) => step(sql, () => void db.exec(sql)),
        prepareAsync: async (sql: string) => ({
            executeAsync: (params: SqlValue[]) => step(sql, () => execute(sql, params)),
            finalizeAsync: async () => undefined,
        }),
        closeAsync: async () => {
            device.connections.delete(db);
            db.close();
        },
    };
}

function cursor(rows: object[], lastInsertRowId: number, changes: number) {
    return {
        lastInsertRowId,
        changes,
        getAllAsync: async () => rows,
        getFirstAsync: async () => rows[0] ?? null,
    };
}

/** expo-sqlite gives blobs as `Uint8Array`, without the methods of Node's `Buffer`. */
function toPlainRow(row: object): object {
    return Object.fromEntries(
        Object.entries(row).map(([name, value]) => [
            name,
            ArrayBuffer.isView(value) ? new Uint8Array(value as Buffer) : value,
        ]),
    );
}
