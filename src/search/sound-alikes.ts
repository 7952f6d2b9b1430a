// Kannada words from Latin letters. Every reading of the letters is followed through the Kannada trie
// at once, and the trie cuts off those that begin no word.

import { VIRAMA, VOWEL_SIGNS } from '@/language/kannada-script';
import type { LatinSpelling } from '@/language/latin-spellings';
import { VULGAR_FREQUENCY } from '@/models/entry';
import type { WordIndex } from '@/models/word-index';

import { addCompletions, type Stem } from './completions';
import { spellingsFrom } from './spelling-table';
import * as tries from './trie';

// Local names, for speed: see within-distance.ts.
const { childrenOf, LEAF, NO_NODE, nodeAt, ROOT, toLabels } = tries;

/** Readings that cost more are not followed. */
const MAX_COST = 12;
/** The same for each letter, since a short query read loosely is any word at all. */
const MAX_COST_PER_LETTER = 1.75;
/** Up to this cost, a reading sounds like the query. Looser ones are whole words that vie with completions. */
const CLOSE_COST = 4;
/** For a word that goes on past the query. */
const COMPLETION_COST = 5;
/** For a spelling that is only begun, as "ne" is on the way to "nee". */
const UNFINISHED_COST = 1.5;
/** How much the logarithm of a word's frequency counts against the cost of a reading. */
const FREQUENCY_WEIGHT = 0.45;

const SIGN_LABELS = toLabels(Object.values(VOWEL_SIGNS).join('') + VIRAMA);

export interface SoundAlikeLimits {
    limit: number;
    /** For words that only begin with the sound, or are loosely like it. */
    minFrequency: number;
}

/** The ranks of the words that sound like `latin`, whole words ahead of completions. */
export function findSoundAlikes(
    index: WordIndex,
    latin: string,
    { limit, minFrequency }: SoundAlikeLimits,
): number[] {
    const { forward: trie, frequencies } = index;
    const { labels, values } = trie;
    const maxCost = Math.min(MAX_COST, MAX_COST_PER_LETTER * latin.length);
    const closeWords: { rank: number; score: number }[] = [];
    const stems: Stem[] = [];

    function addStem(node: number, cost: number): void {
        // Rank is about the inverse of frequency, so this weighs a cost as `score` does.
        stems.push({ node, handicap: Math.exp(cost / FREQUENCY_WEIGHT) });
    }

    /** The query is used up at `node`. */
    function arrive(node: number, needsVowel: boolean, cost: number): void {
        const isClose = cost <= CLOSE_COST;
        if (needsVowel) {
            if (isClose) {
                addStem(node, cost + COMPLETION_COST);
            }
            return;
        }
        for (const child of childrenOf(trie, node)) {
            const rank = values[child];
            if (labels[child] !== LEAF) {
                // "ka" has had its vowel, so ಕಲಿ completes it and ಕಿವಿ does not.
                if (isClose && !SIGN_LABELS.includes(labels[child])) {
                    addStem(child, cost + COMPLETION_COST);
                }
            } else if (isClose && frequencies[rank] !== VULGAR_FREQUENCY) {
                closeWords.push({ rank, score: cost - FREQUENCY_WEIGHT * Math.log(frequencies[rank]) });
            } else {
                addStem(child, cost);
            }
        }
    }

    function read(node: number, at: number, needsVowel: boolean, cost: number): void {
        if (at === latin.length) {
            arrive(node, needsVowel, cost);
        }
        const byLabel = spellingsFrom(latin.charAt(at), needsVowel);
        trySpellings(byLabel[LEAF], node, at, cost);
        const end = node + values[node];
        for (let child = node + 1; child < end;) {
            const label = labels[child];
            if (label !== LEAF && byLabel[label]) {
                trySpellings(byLabel[label], child, at, cost);
            }
            child += label === LEAF ? 1 : values[child];
        }
    }

    /** `node` is already past the spellings' first Kannada letter. */
    function trySpellings(spellings: LatinSpelling[] = [], node: number, at: number, soFar: number): void {
        for (let i = 0; i < spellings.length && soFar + spellings[i].cost <= maxCost; i++) {
            const spelling = spellings[i];
            const end = at + spelling.latin.length;
            const cost = soFar + spelling.cost;
            const fits =
                end <= latin.length
                    ? latin.startsWith(spelling.latin, at)
                    : cost + UNFINISHED_COST <= CLOSE_COST && spelling.latin.startsWith(latin.slice(at));
            if (!fits) {
                continue;
            }
            const next = spelling.kannada.length > 1 ? nodeAt(trie, spelling.kannada.slice(1), node) : node;
            if (next === NO_NODE) {
                continue;
            }
            if (end <= latin.length) {
                read(next, end, spelling.needsVowel, cost);
            } else {
                addStem(next, cost + UNFINISHED_COST + COMPLETION_COST);
            }
        }
    }

    read(ROOT, 0, false, 0);

    closeWords.sort((a, b) => a.score - b.score || a.rank - b.rank);
    const ranks = [...new Set(closeWords.map(({ rank }) => rank))].slice(0, limit);
    const closeCount = ranks.length;
    addCompletions(trie, stems, ranks, limit);
    return ranks.filter((rank, place) => place < closeCount || frequencies[rank] >= minFrequency);
}
