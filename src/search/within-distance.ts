// Every word within one or two edits of a key. An edit adds, drops or changes one code point, or
// swaps two neighbours.
//
// Trying two edits anywhere would visit much of the trie, which is widest at the top. So the key is
// cut in half. Either the second edit lies in the second half, and the forward trie allows only one
// before it; or that half is right, and the backward trie follows it before allowing any.

import type { Trie, WordIndex } from '@/models/word-index';

import { childOf, LEAF, NO_NODE, pathTo, ROOT, toLabels, wordsAt } from './trie';

export interface Neighbour {
    rank: number;
    distance: number;
    /** Where it was found, from which `keyOf` spells it. */
    trie: Trie;
    node: number;
}

/** In no particular order. Includes the key itself, at distance 0, if it is a word. */
export function findWithinDistance(index: WordIndex, key: string, maxEdits: 1 | 2): Neighbour[] {
    const found = new Map<number, Neighbour>();
    const typed = toLabels(key);
    const half = Math.ceil(typed.length / 2);
    if (maxEdits === 1) {
        collect(index.forward, typed, [0], found);
    } else {
        collect(index.forward, typed, [0, half], found);
        collect(index.backward, typed.reverse(), [typed.length - half, 0], found);
    }
    return [...found.values()];
}

/** A neighbour's search key. Most are never ranked, so they are spelt only on demand. */
export function keyOf(index: WordIndex, { trie, node }: Neighbour): string {
    const path = pathTo(trie, node);
    return (trie === index.backward ? path.reverse() : path).join('');
}

/** `earliest[n]` is the first position of `typed` at which edit number n may be made. */
function collect(trie: Trie, typed: number[], earliest: number[], found: Map<number, Neighbour>): void {
    const { labels, values } = trie;
    const length = typed.length;
    const maxEdits = earliest.length;

    function walk(start: number, from: number, edits: number): void {
        const editsFrom = edits < maxEdits ? earliest[edits] : Infinity;
        let node = start;
        for (let at = from; ; at++) {
            // A swap that starts just before the boundary reaches across it.
            if (at + 1 >= editsFrom) {
                swap(node, at, edits + 1);
                if (at >= editsFrom) {
                    edit(node, at, edits + 1);
                }
            }
            if (at === length) {
                record(node, edits);
                return;
            }
            node = childOf(trie, node, typed[at]);
            if (node === NO_NODE) {
                return;
            }
        }
    }

    function swap(node: number, at: number, edits: number): void {
        const first = at + 1 < length ? childOf(trie, node, typed[at + 1]) : NO_NODE;
        const second = first === NO_NODE ? NO_NODE : childOf(trie, first, typed[at]);
        if (second !== NO_NODE) {
            walk(second, at + 2, edits);
        }
    }

    function edit(node: number, at: number, edits: number): void {
        if (at < length) {
            walk(node, at + 1, edits); // a letter too many
        }
        const end = node + values[node];
        for (let child = node + 1; child < end; child += labels[child] === LEAF ? 1 : values[child]) {
            if (labels[child] === LEAF) {
                continue;
            }
            walk(child, at, edits); // a letter left out
            if (at < length && labels[child] !== typed[at]) {
                walk(child, at + 1, edits); // a wrong letter
            }
        }
    }

    function record(node: number, distance: number): void {
        if (childOf(trie, node, LEAF) === NO_NODE) {
            return;
        }
        for (const rank of wordsAt(trie, node)) {
            if (distance < (found.get(rank)?.distance ?? Infinity)) {
                found.set(rank, { rank, distance, trie, node });
            }
        }
    }

    walk(ROOT, 0, 0);
}
