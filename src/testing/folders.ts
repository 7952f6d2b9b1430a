// Where a test run keeps its files. All of it is removed when the run ends.

import { mkdtempSync } from 'node:fs';
import { join } from 'node:path';

const RUN_FOLDER = `${process.env.TEST_RUN_FOLDER}`;

/** The starter dictionary's file, which no test may change. */
export const STARTER_DICTIONARY = join(RUN_FOLDER, 'starter', 'dictionary.db');

export function newTestFolder(): string {
    return mkdtempSync(join(RUN_FOLDER, 'test-'));
}
