// expo-sqlite behind the app's database interface.

import { openDatabaseAsync, type SQLiteExecuteAsyncResult } from 'expo-sqlite';

import type { SqlDatabase, SqlValue } from './sql-database';

/** Opens `name` in the platform's folder for databases, creating it if need be. */
export async function openExpoConnection(name: string): Promise<SqlDatabase> {
    // A shared connection would come back from a Fast Refresh with the dictionary already attached.
    const db = await openDatabaseAsync(name, { useNewConnection: true });

    /** The library's shorthands lose a query's error on web, to "Error finalizing statement". */
    async function query<Row, Result>(
        sql: string,
        params: SqlValue[],
        read: (cursor: SQLiteExecuteAsyncResult<Row>) => Result | Promise<Result>,
    ): Promise<Result> {
        const statement = await db.prepareAsync(sql);
        let result: Result;
        try {
            result = await read(await statement.executeAsync<Row>(params));
        } catch (error) {
            await statement.finalizeAsync().catch(() => undefined);
            throw error;
        }
        await statement.finalizeAsync();
        return result;
    }

    return {
        execAsync: (sql) => db.execAsync(sql),
        runAsync: (sql, params) =>
            query(sql, params, ({ lastInsertRowId, changes }) => ({ lastInsertRowId, changes })),
        getAllAsync: <Row>(sql: string, params: SqlValue[]) =>
            query<Row, Row[]>(sql, params, (cursor) => cursor.getAllAsync()),
        getFirstAsync: <Row>(sql: string, params: SqlValue[]) =>
            query<Row, Row | null>(sql, params, (cursor) => cursor.getFirstAsync()),
        closeAsync: () => db.closeAsync(),
    };
}
