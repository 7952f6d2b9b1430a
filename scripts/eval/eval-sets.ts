// Reads the public test sets, which are not part of the project.

import { parse } from 'csv-parse/sync';
import { readFileSync } from 'node:fs';
import path from 'node:path';

const FOLDER = process.env.DICTIONARY_EVAL ?? path.resolve(__dirname, '../../../shared/eval');

/** The text of one file of the sets. */
export function readEvalFile(name: string): string {
    return readFileSync(path.join(FOLDER, name), 'utf8');
}

/** The fields of each line. */
export function readEvalTable(name: string): string[][] {
    return parse(readEvalFile(name), { delimiter: '\t', quote: false, relaxColumnCount: true });
}

/** One JSON value from each line. */
export function readEvalLines<Line>(name: string): Line[] {
    return readEvalFile(name)
        .trim()
        .split('\n')
        .map((line) => JSON.parse(line) as Line);
}

/** Costs are tuned on half of the right answers and scored on the other half, so no word is in both. */
export function isHeldOut(rightAnswer: string): boolean {
    return [...rightAnswer].reduce((sum, letter) => sum + letter.charCodeAt(0), 0) % 2 === 1;
}
