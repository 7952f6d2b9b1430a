// The commonest words below some nodes of a trie, in a time that does not grow with their number.

import type { Trie } from '@/models/word-index';

import * as tries from './trie';

// Local names, for speed: see within-distance.ts.
const { LEAF, nodeAfter } = tries;

export interface Stem {
    node: number;
    /** Multiplies the ranks below the node, for a stem that is a less likely reading of the query. */
    handicap: number;
}

/** A run of sibling subtrees, and the commonest word in them. */
interface Run {
    start: number;
    end: number;
    leaf: number;
    handicap: number;
    priority: number;
}

/** Appends the ranks of the best words below `stems` to `found`, without repeats, until it has `limit`. */
export function addCompletions(trie: Trie, stems: Stem[], found: number[], limit: number): void {
    const { labels, values } = trie;
    // Best first, from `head` on. Most new runs belong near the end, so a sorted array beats a heap.
    const queue: Run[] = [];
    let head = 0;
    // No more runs than this are ever taken, since a word can come up once under each stem.
    const lastPlace = limit * stems.length - 1;

    function enqueue(start: number, end: number, handicap: number): void {
        let leaf = start;
        while (labels[leaf] !== LEAF) {
            leaf++;
        }
        const priority = (values[leaf] + 1) * handicap;
        let place = queue.length;
        if (place > lastPlace && queue[--place].priority <= priority) {
            return;
        }
        for (; place > head && queue[place - 1].priority > priority; place--) {
            queue[place] = queue[place - 1];
        }
        queue[place] = { start, end, leaf, handicap, priority };
    }

    for (const { node, handicap } of stems) {
        enqueue(node, nodeAfter(trie, node), handicap);
    }
    while (found.length < limit && head < queue.length) {
        const run = queue[head++];
        if (!found.includes(values[run.leaf])) {
            found.push(values[run.leaf]);
        }
        // What is left of the run is the later siblings of each node on the way down to that leaf.
        let end = run.end;
        for (let node = run.start; node <= run.leaf; node++) {
            const sibling = node === run.leaf ? node + 1 : node + values[node];
            if (sibling < end) {
                enqueue(sibling, end, run.handicap);
            }
            end = sibling;
        }
    }
}
