// Gathers every source's translations into one table, under the headwords that they belong to.

import { normalizeText } from '@/language/normalize';

import { equivalentsOf, type Register, scientificNameOf, splitClauses } from './clean/alar-definition';
import type { AlarEntry, AlarSense } from './clean/alar-entries';
import { cleanGlossaries } from './clean/glossary-pairs';
import { groupBy } from './collections';
import { createUnifier, inflectedFrom, isWordOrTerm } from './english/headwords';
import type { EnglishLexicon } from './english/lexicon';
import type { KannadaLexicon } from './kannada/lexicon';
import { type CorePlace, PairTable } from './pairs';
import type { CoreLine, CoreList } from './sources/core-list';
import type { GlossaryRow } from './sources/read-sources';

const REGISTER_WEIGHT: Record<Register, number> = { plain: 1, special: 0.4, dated: 0.2 };
const BORROWED_WEIGHT = 0.7;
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

export function gatherPairs(
    { core, alar, english, kannada }: Evidence,
    rows: readonly GlossaryRow[],
): Gathered {
    const pairs = new PairTable();
    forEachMeaning(core.en, (word, meaning, place) => {
        pairs.obtain(normalizeText(word), meaning).inEnglishCore ??= place;
    });
    forEachMeaning(core.kn, (word, meaning, place) => {
        pairs.obtain(normalizeText(meaning), word).inKannadaCore ??= place;
    });

    const species = [...alar.values()].flatMap(({ senses }) => senses.flatMap(speciesIn));
    const glossaryPairs = cleanGlossaries(
        rows,
        english,
        kannada,
        new Set(species.flatMap((name) => name.split(' '))),
    );
    const given = [
        ...core.en.map(({ word }) => normalizeText(word)),
        ...glossaryPairs.map((pair) => pair.english),
    ];
    const unify = createUnifier(english, given);
    for (const { english: term, kannada: meaning, glossary, position, pos } of glossaryPairs) {
        const pair = pairs.obtain(unify(term), meaning);
        pair.glossaries.set(glossary, Math.max(pair.glossaries.get(glossary) ?? 0, weightAt(position)));
        pair.pos ??= pos;
    }

    // A phrase of Alar's is a term, and no piece of a definition, only if another source lists it.
    const terms = new Set(given.map(unify));
    function headwordsIn(clause: string): string[] {
        return equivalentsOf(clause).flatMap((equivalent) => {
            const text = equivalent.toLowerCase();
            const forms = [unify(text), text.replaceAll('-', ' '), text.replaceAll('-', '')];
            const word = forms.find(
                (form) =>
                    terms.has(form) ||
                    english.isLemma(form) ||
                    (english.words.has(form) && english.spell(form) === form && english.rareWords.has(form)),
            );
            return word !== undefined && isWordOrTerm(english, word) && !inflectedFrom(english, word)
                ? [word]
                : [];
        });
    }

    for (const { headword, senses } of alar.values()) {
        for (const sense of senses) {
            for (const word of [...splitClauses(sense.text).flatMap(headwordsIn), ...speciesIn(sense)]) {
                const pair = pairs.obtain(word, headword);
                const weight = weightOf(sense);
                pair.pos = weight > pair.alar ? (sense.pos ?? pair.pos) : pair.pos;
                pair.alar = Math.max(pair.alar, weight);
            }
        }
    }
    return { pairs, headwordsIn };
}

export function weightOf({ register, position, borrowed }: AlarSense): number {
    return REGISTER_WEIGHT[register] * weightAt(position) * (borrowed ? BORROWED_WEIGHT : 1);
}

function weightAt(position: number): number {
    return 1 / (1 + DECAY * position);
}

function speciesIn({ text }: AlarSense): string[] {
    const name = scientificNameOf(text);
    return name ? [name.toLowerCase()] : [];
}

function forEachMeaning(
    lines: readonly CoreLine[],
    visit: (word: string, meaning: string, place: CorePlace) => void,
): void {
    for (const sameWord of groupBy(lines, ({ word }) => normalizeText(word)).values()) {
        sameWord.forEach(({ word, pos, meanings }, line) =>
            meanings.forEach((meaning, position) => visit(word, meaning, { line, position, pos })),
        );
    }
}
