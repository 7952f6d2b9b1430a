// The least that each single edit can cost in a slip model, whatever stands around it. With these,
// the walk leaves a branch of the trie as soon as no word in it could make the list.

import { differingParts, type SlipModel } from '@/language/slips';

import { toLabels } from './trie';
import { EDIT_SLOTS, editSlot, NO_LETTER } from './within-distance';

const LABELS = 256;

/** The `editCosts` of a `Guide`. */
export function leastEditCosts(model: SlipModel): Float32Array {
    const costs = new Float32Array(EDIT_SLOTS).fill(model.wrong);
    for (let label = 1; label < LABELS; label++) {
        costs[editSlot(label, NO_LETTER)] = model.missing;
        costs[editSlot(NO_LETTER, label)] = model.extra;
    }
    costs[editSlot(NO_LETTER, NO_LETTER)] = model.swapped;

    for (const slip of model.slips) {
        const [meant, typed] = differingParts(slip[0], slip[1], 0).map(toLabels);
        const isSwap = meant.length === 2 && meant.join() === [...typed].reverse().join();
        // A slip of several edits, such as ph as f, shares its cost between them.
        const share = isSwap ? slip[2] : slip[2] / Math.max(meant.length, typed.length);
        const meantSide = meant.length < typed.length ? [...meant, NO_LETTER] : meant;
        const typedSide = typed.length < meant.length ? [...typed, NO_LETTER] : typed;
        const slots = isSwap
            ? [editSlot(NO_LETTER, NO_LETTER)]
            : meantSide.flatMap((from) => typedSide.map((to) => editSlot(from, to)));
        for (const slot of slots) {
            costs[slot] = Math.min(costs[slot], share);
        }
    }
    return costs;
}
