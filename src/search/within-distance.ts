// Walks every word within one or two edits of a key. An edit adds, drops or changes one code point, or
// swaps two neighbours.
//
// Trying two edits anywhere would visit much of the trie, which is widest at the top. So the key is
// cut in half. Either the second edit lies in the second half, and the forward trie allows only one
// before it; or that half is right, and the backward trie follows it before allowing any.

import type { Trie, WordIndex } from '@/models/word-index';

import * as tries from './trie';

// A bundler turns each use of an import into a getter call, which inner loops without a JIT can't afford.
const { childOf, LEAF, NO_NODE, pathTo, ROOT, toLabels, wordsAt } = tries;

/** Steers a walk, which passes over only the words that cannot stay within their budgets. */
export interface Guide {
    /** The least that each edit can cost, at `editSlot`. */
    editCosts: Float32Array;
    /** What the edits to the word of this rank must cost less than. A rarer word never has more. */
    budgetFor(rank: number): number;
    /** Gets each word once. */
    visit(rank: number, key: string, distance: number): void;
}

/** The missing side of an edit, and what follows a key's end: as a label, it is a leaf. On both sides, a swap. */
export const NO_LETTER = LEAF;
export const EDIT_SLOTS = 1 << 16;

/** Where the cost of typing one label for another stands in `editCosts`. */
export function editSlot(meant: number, typed: number): number {
    return (meant << 8) | typed;
}

/** Nearer words come first. The key itself, if it is a word, counts as one edit away. */
export function walkWithinDistance(index: WordIndex, key: string, maxEdits: 1 | 2, guide: Guide): void {
    const typed = toLabels(key);
    const seen = new Set<number>();
    walkTrie(index.forward, typed, [0]);
    if (maxEdits === 2) {
        const half = Math.ceil(typed.length / 2);
        walkTrie(index.forward, typed, [0, half]);
        walkTrie(index.backward, [...typed].reverse(), [typed.length - half, 0]);
    }

    /** `earliest[n]` is the first position of `letters` at which edit number n may be made. */
    function walkTrie(trie: Trie, letters: number[], earliest: number[]): void {
        const { labels, values } = trie;
        const { editCosts, budgetFor } = guide;
        const length = letters.length;
        const allowed = earliest.length;

        function follow(start: number, from: number, edits: number, cost: number): void {
            const editsFrom = edits < allowed ? earliest[edits] : Infinity;
            for (let node = start, at = from; node !== NO_NODE; node = childOf(trie, node, letters[at++])) {
                // A swap that starts just before the boundary reaches across it.
                if (at + 1 >= editsFrom && at + 1 < length) {
                    swap(node, at, edits + 1, cost);
                }
                if (at >= editsFrom) {
                    edit(node, at, edits + 1, cost);
                }
                if (at === length) {
                    arrive(node, cost);
                    return;
                }
            }
        }

        function swap(node: number, at: number, edits: number, cost: number): void {
            const first = childOf(trie, node, letters[at + 1]);
            if (first !== NO_NODE) {
                follow(childOf(trie, first, letters[at]), at + 2, edits, cost + editCosts[NO_LETTER]);
            }
        }

        function edit(node: number, at: number, edits: number, cost: number): void {
            const letter = at < length ? letters[at] : NO_LETTER;
            if (letter !== NO_LETTER) {
                follow(node, at + 1, edits, cost + editCosts[letter]);
            }
            // After the last edit the next letter must match, which one look at a child's children settles.
            const isLast = edits === allowed;
            const next = at + 1 < length ? letters[at + 1] : NO_LETTER;
            const end = node + values[node];
            for (let child = node + 1, after = 0; child < end; child = after) {
                const label = labels[child];
                if (label === LEAF) {
                    after = child + 1;
                    continue;
                }
                after = child + values[child];
                let tryMissing = !isLast;
                let tryWrong = !isLast;
                for (let below = child + 1; isLast && below < after;) {
                    const found = labels[below];
                    tryMissing ||= found === letter;
                    tryWrong ||= found === next;
                    below += found === LEAF ? 1 : values[below];
                }
                if (tryMissing || tryWrong) {
                    const budget = budgetBelow(child);
                    if (cost >= budget) {
                        return;
                    }
                    const ifMissing = cost + editCosts[label << 8];
                    if (tryMissing && ifMissing < budget) {
                        follow(child, at, edits, ifMissing);
                    }
                    const ifWrong = cost + editCosts[(label << 8) | letter];
                    if (tryWrong && ifWrong < budget && letter !== NO_LETTER && letter !== label) {
                        follow(child, at + 1, edits, ifWrong);
                    }
                }
            }
        }

        function budgetBelow(node: number): number {
            let commonest = node + 1;
            while (labels[commonest] !== LEAF) {
                commonest++;
            }
            return budgetFor(values[commonest]);
        }

        function arrive(node: number, cost: number): void {
            const leaf = childOf(trie, node, LEAF);
            if (leaf === NO_NODE || seen.has(values[leaf]) || cost >= budgetFor(values[leaf])) {
                return;
            }
            seen.add(values[leaf]);
            const path = pathTo(trie, node);
            const word = (trie === index.backward ? path.reverse() : path).join('');
            wordsAt(trie, node).forEach((rank) => guide.visit(rank, word, allowed));
        }

        follow(ROOT, 0, 0, 0);
    }
}
