// Brings the user's database to this release's format, or leaves it exactly as it was.

import { StorageFailure } from '@/models/storage-failure';

import { inTransaction } from './app-database';
import { MIGRATIONS } from './migrations';
import type { SqlDatabase } from './sql-database';

/** Each step commits together with its format number, so a killed app resumes at a whole step. */
export async function migrate(db: SqlDatabase, steps: readonly string[] = MIGRATIONS): Promise<void> {
    const [{ user_version: format }] = await db.getAllAsync<{ user_version: number }>(
        'PRAGMA main.user_version',
        [],
    );
    if (format > steps.length) {
        throw new StorageFailure('newer-format');
    }
    if (format === 0) {
        // A browser pays for each read, and a diary search reads every note.
        await db.execAsync('PRAGMA main.page_size = 32768');
    }
    if (format < steps.length) {
        await assertIntact(db);
    }
    for (let next = format; next < steps.length; next++) {
        await inTransaction(db, async () => {
            await db.execAsync(steps[next]);
            await db.execAsync(`PRAGMA main.user_version = ${next + 1}`);
        });
    }
}

/** Reads every page of the user's database, so it is not for every launch. */
export async function assertIntact(db: SqlDatabase): Promise<void> {
    const [{ quick_check: verdict }] = await db.getAllAsync<{ quick_check: string }>(
        'PRAGMA main.quick_check(1)',
        [],
    );
    if (verdict !== 'ok') {
        throw new StorageFailure('damaged', new Error(verdict));
    }
}
