// Keeps the databases open for one run of the app, through failures to open and through repairs.

import type { StorageFailure } from '@/models/storage-failure';

import { createAppDatabase, type DatabaseWork } from './app-database';
import { connect } from './connect';
import type { AppDatabase, SqlDatabase } from './sql-database';
import { isCorruption } from './sqlite-errors';

export type SessionStatus =
    | { phase: 'opening' | 'copying' | 'ready' }
    | { phase: 'failed'; failure: StorageFailure; retry: () => void };

export interface DatabaseSession {
    /** Its calls wait, in order, for as long as the databases are not open. */
    database: AppDatabase;
    /** Starts opening, unless a call to `database` already has. */
    open(): Promise<unknown>;
}

export function createDatabaseSession(report: (status: SessionStatus) => void): DatabaseSession {
    let connection: Promise<SqlDatabase> | undefined;

    async function connectUntilOpen(afterCorruption: boolean): Promise<SqlDatabase> {
        try {
            const db = await connect({ afterCorruption, onCopy: () => report({ phase: 'copying' }) });
            report({ phase: 'ready' });
            return db;
        } catch (error) {
            await new Promise<void>((retry) =>
                report({ phase: 'failed', failure: error as StorageFailure, retry }),
            );
            report({ phase: 'opening' });
            // Without the deep check, so that one bad page doesn't lock the user out of all the rest.
            return connectUntilOpen(false);
        }
    }

    function open(): Promise<SqlDatabase> {
        connection ??= connectUntilOpen(false);
        return connection;
    }

    /** Work that meets corruption has changed nothing, and runs once more after the repair. */
    async function lend<Result>(work: DatabaseWork<Result>): Promise<Result> {
        const db = await open();
        try {
            return await work(db);
        } catch (error) {
            if (!isCorruption(error)) {
                throw error;
            }
            await db.closeAsync().catch(() => undefined);
            connection = connectUntilOpen(true);
            return work(await connection);
        }
    }

    return { database: createAppDatabase(lend), open };
}
