// What the build says of its result.

import type { DictionaryManifest } from '@/models/dictionary-manifest';
import { LANGUAGES } from '@/models/entry';

import { percent } from '../support/figures';
import type { Compiled } from './compile';

export const LANGUAGE_NAMES = { en: 'English', kn: 'Kannada' } as const;

export function summarize(
    { kind, glossaries, bytes }: DictionaryManifest,
    { words, corePairs }: Compiled,
): string[] {
    const lines = [
        `Built the ${kind} dictionary, ${glossaries ? 'with' : 'without'} the glossaries: ${(bytes / 1e6).toFixed(1)} MB`,
        ...LANGUAGES.map((lang) => {
            const headwords = words.filter((word) => word.lang === lang).map(({ headword }) => headword);
            return `  ${LANGUAGE_NAMES[lang]} headwords: ${describeCount(headwords)}`;
        }),
    ];
    if (kind === 'full') {
        const confirmed = corePairs.filter((pair) => pair.confirmed).length;
        lines.push(
            `  Core pairs that the sources confirm: ${percent(confirmed, corePairs.length)} of ${format(corePairs.length)}`,
        );
    }
    return lines;
}

/** As in "1,200 (1,000 single words, 200 longer terms)". A hyphenated word is a single one. */
export function describeCount(headwords: readonly string[]): string {
    const terms = headwords.filter((headword) => headword.includes(' ')).length;
    return `${format(headwords.length)} (${format(headwords.length - terms)} single words, ${format(terms)} longer terms)`;
}

function format(count: number): string {
    return count.toLocaleString('en-US');
}
