// Lays out a trie. Only the dictionary build runs this.

import type { Trie } from '@/models/word-index';

import { FOREIGN, labelOf, LEAF } from './trie';

/** `keys` are in rank order, commonest first, and may repeat. */
export function packTrie(keys: string[]): Trie {
    const capacity = keys.reduce((nodes, key) => nodes + key.length + 1, 1);
    const labels = new Uint8Array(capacity);
    const values = new Uint32Array(capacity);
    let size = 0;

    function addSubtree(label: number, ranks: number[], depth: number): void {
        const node = size++;
        labels[node] = label;
        // A map keeps the order of first insertion, which here is the order of each branch's best rank.
        const branches = new Map<number, number[]>();
        for (const rank of ranks) {
            const next = depth < keys[rank].length ? labelOf(keys[rank].charCodeAt(depth)) : -1 - rank;
            if (next === FOREIGN) {
                throw new Error(`"${keys[rank]}" has a character that is neither ASCII nor Kannada.`);
            }
            const branch = branches.get(next) ?? [];
            branch.push(rank);
            branches.set(next, branch);
        }
        for (const [next, branch] of branches) {
            if (next < 0) {
                labels[size] = LEAF;
                values[size++] = branch[0];
            } else {
                addSubtree(next, branch, depth + 1);
            }
        }
        values[node] = size - node;
    }

    addSubtree(FOREIGN, [...keys.keys()], 0);
    return { labels: labels.slice(0, size), values: values.slice(0, size) };
}
