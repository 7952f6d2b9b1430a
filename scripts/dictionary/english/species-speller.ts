// Corrects Alar's slips in Latin names by its own better spellings: "parvaiflora".

import { increase, memoize, sortByScore } from '../collections';
import { oneEditFrom } from './typos';

const SHORTEST_CORRECTED = 7;
/** Endings differ by gender, and are no slips: indicus, indicum. */
const ENDING = 2;

/** `names` has a name once for each use. `listed` words are right, and beat any other. */
export function createSpeciesSpeller(
    names: readonly string[],
    listed: ReadonlySet<string>,
): (name: string) => string {
    const uses = new Map<string, number>();
    names.flatMap((name) => name.split(' ')).forEach((word) => increase(uses, word));

    function trust(word: string): number {
        return listed.has(word) ? names.length : (uses.get(word) ?? 0);
    }

    const correct = memoize((word) => {
        if (word.length < SHORTEST_CORRECTED || listed.has(word)) {
            return word;
        }
        const rivals = oneEditFrom(word).filter(
            (other) => trust(other) > trust(word) && other.endsWith(word.slice(-ENDING)),
        );
        return sortByScore(rivals, trust)[0] ?? word;
    });
    return (name) => name.split(' ').map(correct).join(' ');
}
