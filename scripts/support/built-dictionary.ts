// Opens the dictionary that `npm run dictionary` built.

import { existsSync } from 'node:fs';
import path from 'node:path';

import type { SqlDatabase } from '@/storage/sql-database';

import { openNodeDatabase } from './node-database';

export const BUILT_DICTIONARY = path.resolve(__dirname, '../../assets/dictionary/dictionary.db');

/** Read-only. */
export function openBuiltDictionary(file = BUILT_DICTIONARY): SqlDatabase {
    if (!existsSync(file)) {
        throw new Error(`There is no dictionary at ${file}. Build it with: npm run dictionary`);
    }
    return openNodeDatabase(file, { readonly: true });
}
