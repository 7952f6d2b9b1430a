// How many characters it takes to bring a common word into the first five rows, on running text that
// gave the ranking none of its counts.

import { toSearchKey } from '@/language/search-key';
import type { Lang } from '@/models/entry';
import type { IndexedWord, WordIndex } from '@/models/word-index';
import { findBaseEntries } from '@/search/base-entries';
import { buildWordIndex } from '@/search/build-word-index';
import { findPrefixMatches } from '@/search/prefix-matches';
import { nodeAt, wordsAt } from '@/search/trie';
import { loadWordIndex, readIndexedWords } from '@/storage/search-index';

import { increase } from '../dictionary/collections';
import type { Counts } from '../dictionary/sources/word-counts';
import { type Figure, percent } from '../support/figures';
import { readRunningTexts } from './running-texts';

const ROWS = 5;
const COMMON_WORDS = 5000;
const ALLOWED_EXCESS: Record<Lang, number> = { en: 0.05, kn: 0.1 };

/** A perfect order ranks the same headwords by their counts in the very text that is scored. */
export async function measure(): Promise<Figure[]> {
    const figures: Figure[] = [];
    for (const { name, lang, forms, dictionary: db } of await readRunningTexts()) {
        const index = await loadWordIndex(db, lang);
        const words = await readIndexedWords(db, lang);
        const counts = countHeadwords(index, lang, forms);
        const counted = words.map((word) => ({ ...word, frequency: counts.get(word.id) ?? 0 }));
        const common = counted
            .filter(({ frequency }) => frequency > 0)
            .sort((a, b) => b.frequency - a.frequency)
            .slice(0, COMMON_WORDS);

        const ours = meanKeystrokes(index, common);
        const perfect = meanKeystrokes(buildWordIndex(counted), common);
        const alphabetical = meanKeystrokes(
            buildWordIndex(words.map((word) => ({ ...word, frequency: 1 }))),
            common,
        );
        const excess = ours / perfect - 1;
        figures.push({
            measure: `Characters typed until a common word is in the first ${ROWS} rows, ${name}`,
            result: `${ours.toFixed(2)}; ${percent(excess)} over perfect`,
            reference: `perfect ${perfect.toFixed(2)}; alphabetical ${alphabetical.toFixed(2)}`,
            target: { text: `within ${percent(ALLOWED_EXCESS[lang])}`, met: excess <= ALLOWED_EXCESS[lang] },
        });
    }
    return figures;
}

/** Uses by entry id. A form counts for its headword, or else for its likeliest base form. */
function countHeadwords(index: WordIndex, lang: Lang, forms: Counts): Map<number, number> {
    const counts = new Map<number, number>();
    for (const [form, uses] of forms) {
        const key = toSearchKey(form);
        const rank =
            wordsAt(index.forward, nodeAt(index.forward, key))[0] ?? findBaseEntries(index, lang, key)[0];
        if (rank !== undefined) {
            increase(counts, index.entryIds[rank], uses);
        }
    }
    return counts;
}

/** Weighted by the words' frequencies. */
function meanKeystrokes(index: WordIndex, words: IndexedWord[]): number {
    let [keystrokes, uses] = [0, 0];
    for (const { id, normalized, frequency } of words) {
        const key = toSearchKey(normalized);
        const isShown = (length: number): boolean =>
            findPrefixMatches(index.forward, key.slice(0, length))
                .ranks.slice(0, ROWS)
                .some((rank) => index.entryIds[rank] === id);
        let typed = 1;
        while (typed < key.length && !isShown(typed)) {
            typed++;
        }
        keystrokes += typed * frequency;
        uses += frequency;
    }
    return keystrokes / uses;
}
