// Tells the glossaries' English typing errors from their technical words, and corrects the sure ones.

import { distance } from 'fastest-levenshtein';

import { groupBy, memoize, sortByScore } from '../collections';
import type { GlossaryPair } from '../pairs';
import type { EnglishLexicon } from './lexicon';

const LETTERS = [...'abcdefghijklmnopqrstuvwxyz'];
const WORD = /[a-z]+/g;
const PREFIXES = (
    'agro allo anti auto bi bio chemo co counter cyto de dis eco ecto electro endo epi exo extra geo hemi ' +
    'hetero homo hydro hyper hypo immuno infra inter intra iso macro mega meso meta micro mis mono multi myco ' +
    'neo neuro nitro non over para peri photo phyto poly post pre proto pseudo radio re semi sub super supra ' +
    'tele tetra thermo trans tri ultra un under uni zoo'
).split(' ');
/** An unlisted word that is shorter can't be told from a slip or an abbreviation. */
const SHORTEST_UNLISTED = 7;
/** What a word's place in a list is worth, beside one point for each glossary that uses it. */
const TRUST = { standard: 100, rare: 3 };

/** Gives a glossary's term as it should be spelled, or nothing if it is too doubtful to be a headword. */
export function createTermSpeller(
    lexicon: EnglishLexicon,
    pairs: readonly GlossaryPair[],
    speciesWords: ReadonlySet<string>,
): (term: string) => string | undefined {
    const byTerm = groupBy(pairs, ({ english }) => english);
    const byMeaning = groupBy(pairs, meaningKey);
    const glossariesOf = new Map<string, Set<string>>();
    for (const { english, glossary } of pairs) {
        for (const word of wordsOf(english)) {
            glossariesOf.set(word, (glossariesOf.get(word) ?? new Set<string>()).add(glossary));
        }
    }

    function usesOf(word = ''): number {
        return glossariesOf.get(word)?.size ?? 0;
    }

    function isKnown(word: string): boolean {
        return isListed(lexicon, word) || speciesWords.has(word);
    }

    /** How sure we are that a word is spelled as its users spell it. */
    function trust(word: string): number {
        return usesOf(word) + (lexicon.words.has(word) ? TRUST.standard : isKnown(word) ? TRUST.rare : 0);
    }

    const trusted = new Map(
        [...lexicon.words, ...speciesWords, ...glossariesOf.keys()].map((word) => [word, trust(word)]),
    );
    const byStart = groupBy(trusted.keys(), (word) => word.slice(0, 2));
    const trustInTerm = memoize((term) => Math.min(...wordsOf(term).map(trust)));
    const rivalsOf = memoize((word) => {
        const least = trust(word);
        return sortByScore(
            new Set(oneEditFrom(word).filter((other) => (trusted.get(other) ?? 0) > least)),
            trust,
        );
    });

    function hasRivalTwoEditsAway(word: string): boolean {
        return (byStart.get(word.slice(0, 2)) ?? []).some(
            (other) =>
                Math.abs(other.length - word.length) <= 2 &&
                distance(word, other) <= 2 &&
                trust(other) > trust(word),
        );
    }

    /** Glossaries copy each other's slips, so even a word that several use must be like no better one. */
    const isSound = memoize((word) => {
        if (isKnown(word)) {
            return true;
        }
        if (word.length < SHORTEST_UNLISTED || rivalsOf(word).length > 0) {
            return false;
        }
        return hasPrefix(lexicon, word) || (usesOf(word) >= 2 && !hasRivalTwoEditsAway(word));
    });

    /** No list has the species of a known genus. */
    function isSoundSpecies(term: string): boolean {
        const [genus, species] = term.split(' ');
        return lexicon.isSpecies(term) && isSound(genus) && rivalsOf(species).length === 0;
    }

    /** A better-spelled term with the same translation. */
    function findTwin(term: string): string | undefined {
        const edits = wordsOf(term).every(isKnown) ? 1 : 2;
        const others = (byTerm.get(term) ?? []).flatMap((pair) => byMeaning.get(meaningKey(pair)) ?? []);
        const twins = [...new Set(others.map(({ english }) => english))].filter(
            (other) => distance(term, other) <= edits && trustInTerm(other) > trustInTerm(term),
        );
        return sortByScore(twins, trustInTerm)[0];
    }

    /** Inside a term, the other words vouch for a correction to a word that the glossaries often use. */
    function correctInTerm(word: string): string {
        const [best, next] = isSound(word) || word.length < SHORTEST_UNLISTED ? [] : rivalsOf(word);
        return usesOf(best) >= 3 && usesOf(next) === 0 ? best : word;
    }

    const spell: (term: string) => string | undefined = memoize((term) => {
        if (lexicon.isLemma(term) || trustInTerm(term) >= TRUST.standard) {
            return term;
        }
        const twin = findTwin(term);
        if (twin) {
            return spell(twin);
        }
        const corrected = term.includes(' ') ? term.replace(WORD, correctInTerm) : term;
        return wordsOf(corrected).every(isSound) || isSoundSpecies(corrected) ? corrected : undefined;
    });
    return spell;
}

export function isListed({ words, rareWords }: EnglishLexicon, word: string): boolean {
    return words.has(word) || rareWords.has(word);
}

/** Every string that is one letter dropped, swapped, changed or added away from `word`. */
export function oneEditFrom(word: string): string[] {
    const edits: string[] = [];
    for (const [index, letter] of [...word, ''].entries()) {
        const [before, after] = [word.slice(0, index), word.slice(index + 1)];
        edits.push(before + after, before + after.slice(0, 1) + letter + after.slice(1));
        for (const other of LETTERS) {
            edits.push(before + other + after, before + other + letter + after);
        }
    }
    return edits;
}

function wordsOf(term: string): string[] {
    return term.match(WORD) ?? [];
}

function meaningKey({ kannada }: GlossaryPair): string {
    return kannada.replace(/[ \u200C]/g, '');
}

/** "photoinsensitive" is in no list, but its parts are. */
function hasPrefix({ words }: EnglishLexicon, word: string): boolean {
    return PREFIXES.some(
        (prefix) =>
            word.startsWith(prefix) &&
            word.length >= prefix.length + 5 &&
            words.has(word.slice(prefix.length)),
    );
}
