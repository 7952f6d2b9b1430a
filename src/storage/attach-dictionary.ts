// Attaches this release's dictionary to the user's database, copying it first if need be.
//
// A copy is sealed last, once its checksum has matched, by writing part of its version into its
// header. So one small read at launch tells a whole, current copy from any other file.

import { StorageFailure } from '@/models/storage-failure';

import { DICTIONARY_MANIFEST } from './bundled-dictionary';
import { copyDictionary, deleteDictionary, dictionaryPath } from './device-files';
import type { SqlDatabase } from './sql-database';

/** @param onCopy Called before the slow part, on the launches that need it. */
export async function attachDictionary(db: SqlDatabase, onCopy: () => void): Promise<void> {
    if (await attachIfSealed(db)) {
        return;
    }
    onCopy();
    try {
        await deleteDictionary();
        await copyDictionary();
        await attach(db);
        // With no journal file, none can be left behind and applied to a later copy.
        await db.execAsync(
            `PRAGMA dictionary.journal_mode = memory; PRAGMA dictionary.user_version = ${seal()}`,
        );
    } catch (error) {
        throw new StorageFailure('dictionary', error);
    }
}

/** Never 0, which is what the bundled file holds. */
function seal(): number {
    return parseInt(DICTIONARY_MANIFEST.version.slice(0, 7), 16) + 1;
}

async function attach(db: SqlDatabase): Promise<void> {
    await db.runAsync('ATTACH DATABASE ? AS dictionary', [dictionaryPath()]);
}

async function attachIfSealed(db: SqlDatabase): Promise<boolean> {
    try {
        // This reads the schema, and fails on a file that is shorter than its header says.
        await attach(db);
    } catch {
        return false;
    }
    const header = await db.getFirstAsync<{ user_version: number }>('PRAGMA dictionary.user_version', []);
    if (header?.user_version === seal()) {
        return true;
    }
    await db.execAsync('DETACH DATABASE dictionary');
    return false;
}
