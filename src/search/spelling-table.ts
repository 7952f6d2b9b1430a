// The Latin spellings of Kannada, indexed so that a walk looks only at those that can fit a trie node.

import { CLOSING_SPELLINGS, type LatinSpelling, OPENING_SPELLINGS } from '@/language/latin-spellings';

import { LEAF, toLabels } from './trie';

/** By the label of their first Kannada letter, cheapest first. Those with no Kannada letter are at `LEAF`. */
type SpellingsByLabel = (LatinSpelling[] | undefined)[];

const opening = new Map<string, SpellingsByLabel>();
const closing = new Map<string, SpellingsByLabel>();

/** The spellings that begin with the Latin `letter`, and those with no Latin letter. */
export function spellingsFrom(letter: string, needsVowel: boolean): SpellingsByLabel {
    const known = needsVowel ? closing : opening;
    let byLabel = known.get(letter);
    if (!byLabel) {
        byLabel = indexByLabel(needsVowel ? CLOSING_SPELLINGS : OPENING_SPELLINGS, letter);
        known.set(letter, byLabel);
    }
    return byLabel;
}

function indexByLabel(spellings: LatinSpelling[], letter: string): SpellingsByLabel {
    const byLabel: SpellingsByLabel = Array.from({ length: 256 });
    const fitting = spellings.filter(({ latin }) => latin === '' || latin[0] === letter);
    for (const spelling of fitting.sort((a, b) => a.cost - b.cost)) {
        (byLabel[toLabels(spelling.kannada)[0] ?? LEAF] ??= []).push(spelling);
    }
    return byLabel;
}
