// Kannada words from Latin letters. Every reading of the letters is followed through the Kannada trie
// at once, and the trie cuts off those that begin no word.

import { VIRAMA, VOWEL_SIGNS } from '@/language/kannada-script';
import { CLOSING_SPELLINGS, type LatinSpelling, OPENING_SPELLINGS } from '@/language/latin-spellings';
import { VULGAR_FREQUENCY } from '@/models/entry';
import type { WordIndex } from '@/models/word-index';

import { addCompletions, type Stem } from './completions';
import { childrenOf, NO_NODE, nodeAt, ROOT, toLabels, wordsAt } from './trie';

/** Readings that cost more are not followed. */
const MAX_COST = 8;
/** A whole word that sounds less alike than this waits behind the completions. */
const CLOSE_COST = 4;
/** For a spelling that is only begun, as "ne" is on the way to "nee". */
const UNFINISHED_COST = 1.5;
const FREQUENCY_WEIGHT = 0.4;

const SIGN_LABELS = toLabels(Object.values(VOWEL_SIGNS).join('') + VIRAMA);

/** The ranks of up to `limit` words that sound like `latin`, whole words ahead of completions. */
export function findSoundAlikes(index: WordIndex, latin: string, limit: number): number[] {
    const { forward: trie, frequencies } = index;
    const opening = spellingsAlong(latin, OPENING);
    const closing = spellingsAlong(latin, CLOSING);
    const wordCosts = new Map<number, number>();
    const stems: Stem[] = [];

    function addStem(node: number, needsVowel: boolean, cost: number): void {
        if (cost > CLOSE_COST) {
            return;
        }
        // "ka" has had its vowel, so ಕಲಿ completes it and ಕಿವಿ does not.
        const nodes = needsVowel
            ? [node]
            : childrenOf(trie, node).filter((child) => !SIGN_LABELS.includes(trie.labels[child]));
        stems.push(...nodes.map((stem) => ({ node: stem, handicap: Math.exp(cost) })));
    }

    function read(node: number, at: number, needsVowel: boolean, cost: number): void {
        if (at === latin.length) {
            addStem(node, needsVowel, cost);
            for (const rank of needsVowel ? [] : wordsAt(trie, node)) {
                wordCosts.set(rank, Math.min(cost, wordCosts.get(rank) ?? cost));
            }
        }
        const spellings = needsVowel ? closing(at) : opening(at);
        for (let i = 0; i < spellings.length && cost + spellings[i].cost <= MAX_COST; i++) {
            const spelling = spellings[i];
            const next = nodeAt(trie, spelling.kannada, node);
            if (next === NO_NODE) {
                continue;
            }
            const end = at + spelling.latin.length;
            if (end > latin.length) {
                addStem(next, spelling.needsVowel, cost + spelling.cost + UNFINISHED_COST);
            } else {
                read(next, end, spelling.needsVowel, cost + spelling.cost);
            }
        }
    }

    read(ROOT, 0, false, 0);

    const words = [...wordCosts]
        .map(([rank, cost]) => ({ rank, cost, score: cost - FREQUENCY_WEIGHT * Math.log(frequencies[rank]) }))
        .sort((a, b) => a.score - b.score || a.rank - b.rank);
    const close = words.filter(
        ({ rank, cost }) => cost <= CLOSE_COST && frequencies[rank] !== VULGAR_FREQUENCY,
    );
    const ranks = close.slice(0, limit).map(({ rank }) => rank);
    addCompletions(trie, stems, ranks, limit);
    return [...new Set([...ranks, ...words.map(({ rank }) => rank)])].slice(0, limit);
}

/** Spellings by their first letter, cheapest first. Those with no letter are in every list. */
function byFirstLetter(spellings: LatinSpelling[]): Map<string, LatinSpelling[]> {
    const lists = new Map<string, LatinSpelling[]>();
    const cheapestFirst = [...spellings].sort((a, b) => a.cost - b.cost);
    for (const letter of new Set(spellings.map(({ latin }) => latin.charAt(0)))) {
        lists.set(
            letter,
            cheapestFirst.filter(({ latin }) => latin === '' || latin[0] === letter),
        );
    }
    return lists;
}

const OPENING = byFirstLetter(OPENING_SPELLINGS);
const CLOSING = byFirstLetter(CLOSING_SPELLINGS);

/** For each position of `latin`, the spellings that stand there, or that the end of it begins. */
function spellingsAlong(latin: string, lists: Map<string, LatinSpelling[]>): (at: number) => LatinSpelling[] {
    const known: LatinSpelling[][] = [];
    return (at) => {
        known[at] ??= (lists.get(latin.charAt(at)) ?? lists.get('') ?? []).filter(
            (spelling) => latin.startsWith(spelling.latin, at) || spelling.latin.startsWith(latin.slice(at)),
        );
        return known[at];
    };
}
