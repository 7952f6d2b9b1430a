// Opens the app's one connection: the user's database, with the dictionary attached.

import { StorageFailure } from '@/models/storage-failure';

import { attachDictionary } from './attach-dictionary';
import { claimFiles, deleteDictionary } from './device-files';
import { openExpoConnection } from './expo-connection';
import { assertIntact, migrate } from './migrate';
import type { SqlDatabase } from './sql-database';
import { isCorruption } from './sqlite-errors';

export const USER_DATABASE = 'user.db';

interface ConnectOptions {
    /** A query met corruption, and SQLite does not say in which file. */
    afterCorruption: boolean;
    onCopy: () => void;
}

/** Rejects with a `StorageFailure`, leaving nothing open. */
export async function connect({ afterCorruption, onCopy }: ConnectOptions): Promise<SqlDatabase> {
    let db: SqlDatabase | undefined;
    try {
        await claimFiles();
        db = await openExpoConnection(USER_DATABASE);
        await migrate(db);
        // Reading the schema now keeps a fault in it from being blamed on the dictionary.
        await db.execAsync('SELECT count(*) FROM main.sqlite_schema; PRAGMA foreign_keys = on');
        if (afterCorruption) {
            await assertIntact(db);
            await deleteDictionary();
        }
        await attachDictionary(db, onCopy);
        // A quiz and a diary search read many scattered pages, which the default 2 MB would read twice.
        await db.execAsync('PRAGMA main.cache_size = -16000; PRAGMA dictionary.cache_size = -16000');
        return db;
    } catch (error) {
        await db?.closeAsync().catch(() => undefined);
        if (error instanceof StorageFailure) {
            throw error;
        }
        throw new StorageFailure(isCorruption(error) ? 'damaged' : 'unknown', error);
    }
}
