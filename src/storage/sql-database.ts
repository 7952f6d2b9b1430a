// The part of expo-sqlite's async API that we use. Node code meets it with better-sqlite3.

export type SqlValue = string | number | null | Uint8Array;

export interface SqlDatabase {
    execAsync(sql: string): Promise<void>;
    runAsync(sql: string, params: SqlValue[]): Promise<{ lastInsertRowId: number; changes: number }>;
    getAllAsync<Row>(sql: string, params: SqlValue[]): Promise<Row[]>;
    getFirstAsync<Row>(sql: string, params: SqlValue[]): Promise<Row | null>;
    closeAsync(): Promise<void>;
}

/** The app's one connection: the user's records, with the dictionary attached. */
export interface AppDatabase extends SqlDatabase {
    /** Runs `work` alone and atomically. Inside it, use only the database that it is given. */
    transaction<Result>(work: (db: SqlDatabase) => Promise<Result>): Promise<Result>;
}
