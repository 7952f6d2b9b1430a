// The test phone's databases, opened by the app's own code.

import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { createAppDatabase } from '@/storage/app-database';
import { connect } from '@/storage/connect';
import type { AppDatabase } from '@/storage/sql-database';

import { digest } from '../../scripts/dictionary/digest';
import { type DictionaryWord, writeDictionary } from '../../scripts/dictionary/write-dictionary';
import { device } from './device';
import { newTestFolder } from './folders';

/**
 * Connects to the files that `launchApp` uses, so it can fill them first or read them afterwards.
 * It dies with the app: after a relaunch, open another.
 */
export async function openTestDatabase(): Promise<AppDatabase> {
    const db = await connect({ afterCorruption: false, onCopy: () => undefined });
    return createAppDatabase((work) => work(db));
}

/** Installs an update whose dictionary holds only `words`. It takes effect at the next launch or open. */
export async function bundleDictionary(words: readonly DictionaryWord[]): Promise<void> {
    const path = join(newTestFolder(), 'dictionary.db');
    await writeDictionary(path, words);
    const bytes = readFileSync(path);
    const count = (lang: string) => words.filter((word) => word.lang === lang).length;
    device.bundled = {
        path,
        manifest: {
            version: digest(bytes),
            md5: digest(bytes, 'md5'),
            bytes: bytes.length,
            kind: 'full',
            glossaries: false,
            headwords: { en: count('en'), kn: count('kn') },
        },
    };
}

/** The rows of one of the user's tables, oldest first. */
export async function readTable(table: string): Promise<Record<string, unknown>[]> {
    return (await openTestDatabase()).getAllAsync(`SELECT * FROM ${table} ORDER BY rowid`, []);
}
