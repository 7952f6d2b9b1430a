// A trie that is searched in the same bytes that it is stored in, so opening it costs nothing.
//
// Nodes lie in depth-first order: a node's first child follows it, and its span skips to its next
// sibling. Siblings are sorted by their commonest word, so the first leaf after any node is the
// commonest word below it.

import type { Trie } from '@/models/word-index';

export const ROOT = 0;
export const NO_NODE = -1;
export const LEAF = 0;
/** The label of every character that no headword has. */
export const FOREIGN = 1;

const KANNADA_OFFSET = 0x0c00;

/** ASCII stands for itself, and the Kannada block takes the upper half of the byte. */
export function labelOf(code: number): number {
    if (code >= 0x0c80 && code <= 0x0cff) {
        return code - KANNADA_OFFSET;
    }
    return code >= 0x20 && code < 0x80 ? code : FOREIGN;
}

/** One label for each code point of `key`. */
export function toLabels(key: string): number[] {
    return Array.from(key, (character) => labelOf(character.charCodeAt(0)));
}

/** The node just past the subtree of `node`. */
export function nodeAfter({ labels, values }: Trie, node: number): number {
    return labels[node] === LEAF ? node + 1 : node + values[node];
}

/** The child of `node` with that label, or `NO_NODE`. */
export function childOf({ labels, values }: Trie, node: number, label: number): number {
    const end = node + values[node];
    let child = node + 1;
    while (child < end) {
        const found = labels[child];
        if (found === label) {
            return child;
        }
        // `nodeAfter`, spelt out: without a JIT the call would double the cost of the hottest loop.
        child += found === LEAF ? 1 : values[child];
    }
    return NO_NODE;
}

/** Every child of `node`, leaves included, commonest first. */
export function childrenOf(trie: Trie, node: number): number[] {
    const children: number[] = [];
    const end = nodeAfter(trie, node);
    for (let child = node + 1; child < end; child = nodeAfter(trie, child)) {
        children.push(child);
    }
    return children;
}

/** Where `key` leads from `start`, or `NO_NODE`. */
export function nodeAt(trie: Trie, key: string, start = ROOT): number {
    let node = start;
    for (let at = 0; at < key.length && node !== NO_NODE; at++) {
        node = childOf(trie, node, labelOf(key.charCodeAt(at)));
    }
    return node;
}

/** The ranks of the words that end at `node`, commonest first. */
export function wordsAt(trie: Trie, node: number): number[] {
    if (node === NO_NODE) {
        return [];
    }
    return childrenOf(trie, node)
        .filter((child) => trie.labels[child] === LEAF)
        .map((leaf) => trie.values[leaf]);
}

/** The characters that lead to the inner node `target`. */
export function pathTo(trie: Trie, target: number): string[] {
    const path: string[] = [];
    let node = ROOT + 1;
    while (node <= target) {
        const after = nodeAfter(trie, node);
        if (after <= target) {
            node = after;
            continue;
        }
        const label = trie.labels[node++];
        path.push(String.fromCharCode(label < 0x80 ? label : label + KANNADA_OFFSET));
    }
    return path;
}
