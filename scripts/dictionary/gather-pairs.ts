// Gathers every source's translations into one table, under the headwords that they belong to.

import { normalizeText } from '@/language/normalize';

import { equivalentsOf, type Register, scientificNameOf, splitClauses } from './clean/alar-definition';
import type { AlarEntry, AlarSense } from './clean/alar-entries';
import { readIdioms } from './clean/alar-idioms';
import { cleanGlossaries } from './clean/glossary-pairs';
import { groupBy, memoize } from './collections';
import { createUnifier, inflectedFrom, isWordOrTerm } from './english/headwords';
import type { EnglishLexicon } from './english/lexicon';
import { createSpeciesSpeller } from './english/species-speller';
import type { KannadaLexicon } from './kannada/lexicon';
import { type CorePlace, PairTable } from './pairs';
import type { CoreLine, CoreList } from './sources/core-list';
import type { Sources } from './sources/read-sources';

const REGISTER_WEIGHT: Record<Register, number> = { plain: 1, special: 0.4, dated: 0.2 };
/** A shorter word of Alar's that only the wide list has is more likely a slip. */
const SHORTEST_RARE_WORD = 8;
const BORROWED_WEIGHT = 0.7;
const IDIOM_WEIGHT = 0.5;
/** How fast a meaning's weight falls with its place in a source's list. */
const DECAY = 0.25;

export interface Evidence {
    core: CoreList;
    alar: ReadonlyMap<string, AlarEntry>;
    english: EnglishLexicon;
    kannada: KannadaLexicon;
}

export interface Gathered {
    pairs: PairTable;
    /** The English headwords that a clause of Alar's offers as translations. */
    headwordsIn(clause: string): string[];
}

export function gatherPairs({ core, alar, english, kannada }: Evidence, sources: Sources): Gathered {
    const pairs = new PairTable();
    forEachMeaning(core.en, (word, meaning, place) => {
        pairs.obtain(normalizeText(word), meaning).inEnglishCore ??= place;
    });
    forEachMeaning(core.kn, (word, meaning, place) => {
        pairs.obtain(normalizeText(meaning), word).inKannadaCore ??= place;
    });

    const species = [...alar.values()].flatMap(({ senses }) =>
        senses.filter(({ text }) => scientificNameOf(text)),
    );
    const speciesNames = species.filter(({ borrowed }) => !borrowed).flatMap(speciesIn);
    const spellSpecies = createSpeciesSpeller(speciesNames, english.words);
    const speciesWords = new Set(speciesNames.map(spellSpecies).flatMap((name) => name.split(' ')));
    const glossaryPairs = cleanGlossaries(sources.glossaries, english, kannada, speciesWords);
    const given = [
        ...core.en.map(({ word }) => normalizeText(word)),
        ...glossaryPairs.map((pair) => pair.english),
        ...species.flatMap((sense) => commonNamesIn(sense, english)),
    ];
    const unify = createUnifier(english, given);
    for (const { english: term, kannada: meaning, glossary, position, pos } of glossaryPairs) {
        const pair = pairs.obtain(unify(term), meaning);
        if (!pair.glossaries.includes(glossary)) {
            pair.glossaries = [...pair.glossaries, glossary];
            pair.glossaryWeight += weightAt(position);
            pair.pos ??= pos;
        }
    }

    const headwordsIn = createClauseReader(english, new Set(given.map(unify)), unify);
    for (const { headword, senses } of alar.values()) {
        for (const sense of senses) {
            for (const word of [
                ...splitClauses(sense.text).flatMap(headwordsIn),
                ...speciesIn(sense).map(spellSpecies),
            ]) {
                const pair = pairs.obtain(word, headword);
                const weight = weightOf(sense);
                pair.pos = weight > pair.alar ? (sense.pos ?? pair.pos) : pair.pos;
                pair.alar = Math.max(pair.alar, weight);
            }
        }
    }
    for (const idiom of readIdioms(sources.alar)) {
        for (const word of splitClauses(idiom.english).flatMap(headwordsIn)) {
            pairs.obtain(word, idiom.kannada).alar ||= IDIOM_WEIGHT;
        }
    }
    return { pairs, headwordsIn };
}

/** A phrase of Alar's is a term, and no piece of a definition, only if WordNet or `terms` has it. */
function createClauseReader(
    english: EnglishLexicon,
    terms: ReadonlySet<string>,
    unify: (term: string) => string,
): (clause: string) => string[] {
    function isKnown(text: string): boolean {
        return (
            terms.has(text) ||
            english.isLemma(text) ||
            (english.rareWords.has(text) && (english.words.has(text) || text.length >= SHORTEST_RARE_WORD))
        );
    }

    const headwordOf = memoize((equivalent) => {
        const text = equivalent.toLowerCase();
        const word = [unify(text), text.replaceAll('-', ' '), text.replaceAll('-', '')].find(isKnown);
        return word !== undefined && isWordOrTerm(english, word) && !inflectedFrom(english, word)
            ? [word]
            : [];
    });
    return (clause) => equivalentsOf(clause).flatMap(headwordOf);
}

/** What follows a species' Latin name is its English one: "…of Rubiaceae family; coffee plant". */
function commonNamesIn({ text }: AlarSense, english: EnglishLexicon): string[] {
    return splitClauses(text)
        .slice(1)
        .filter((clause) => !/^(?:an?|the|its|another) |,/.test(clause))
        .flatMap(equivalentsOf)
        .map((name) => name.toLowerCase())
        .filter((name) => name.split(/[ -]/).every((word) => english.words.has(word.replace(/'s$/, ''))));
}

export function weightOf({ register, position, borrowed }: AlarSense): number {
    return REGISTER_WEIGHT[register] * weightAt(position) * (borrowed ? BORROWED_WEIGHT : 1);
}

function weightAt(position: number): number {
    return 1 / (1 + DECAY * position);
}

/** A species' Latin name, and the older ones that follow it: "(= Andropogon intermedius)". */
function speciesIn({ text }: AlarSense): string[] {
    const name = scientificNameOf(text);
    if (name === undefined) {
        return [];
    }
    const others = Array.from(text.matchAll(/= ?([A-Z][a-z]{3,} [a-z]{4,})(?=[),])/g), (match) => match[1]);
    return [name, ...others].map((each) => each.toLowerCase());
}

function forEachMeaning(
    lines: readonly CoreLine[],
    visit: (word: string, meaning: string, place: CorePlace) => void,
): void {
    for (const sameWord of groupBy(lines, ({ word }) => normalizeText(word)).values()) {
        sameWord.forEach(({ word, pos, meanings }, line) =>
            meanings.forEach((meaning, position) => visit(word, meaning, { line, position, pos, meaning })),
        );
    }
}
