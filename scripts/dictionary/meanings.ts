// Orders each entry's meanings: the core list, then agreement between sources, then frequency.

import { normalizeText } from '@/language/normalize';
import type { PartOfSpeech } from '@/models/entry';

import { SHORT_GLOSS, scientificNameOf, shorten, splitClauses } from './clean/alar-definition';
import type { AlarSense } from './clean/alar-entries';
import { countWords } from './clean/kannada-text';
import { sortByScore, uniqueBy } from './collections';
import { type Evidence, type Gathered, weightOf } from './gather-pairs';
import { type CorePlace, isCore, type Pair, support } from './pairs';
import type { DictionarySense } from './write-dictionary';

const MAX_KANNADA_MEANINGS = 8;
/** Words that Alar alone gives and nobody writes today only fill an entry up to this many. */
const MAX_WITH_ARCHAIC = 3;
const MAX_ENGLISH_WORDS = 5;
const MAX_DEFINITIONS = 12;
/** Puts the entry's own core lines before all else, in their order. */
const CORE_SCORE = 1000;

export interface Ranking extends Evidence, Gathered {
    englishCounts: ReadonlyMap<string, number>;
    kannadaCounts: ReadonlyMap<string, number>;
    /** The Kannada headword that a meaning opens. */
    kannadaTarget(meaning: string): string | undefined;
}

/** The Kannada meanings of an English word, from all of its spellings' pairs. */
export function meaningsOfEnglish(pairs: readonly Pair[], ranking: Ranking): DictionarySense[] {
    const useOf = ({ kannada }: Pair): number =>
        ranking.kannadaCounts.get(kannada) ?? ranking.kannada.counts.get(kannada) ?? 0;
    const ranked = sortByScore(pairs, (pair) => {
        if (pair.inEnglishCore) {
            return coreScore(pair.inEnglishCore);
        }
        const core = pair.inKannadaCore ? 6 / (1 + pair.inKannadaCore.line + pair.inKannadaCore.position) : 0;
        // A common word's tenth sense is not a good translation, however common the word.
        const use = 0.5 * Math.log10(1 + useOf(pair) / 100) * Math.min(1, support(pair));
        return (
            core +
            support(pair) +
            use -
            0.25 * Math.max(0, countWords(pair.kannada) - countWords(pair.english))
        );
    });
    const isCurrent = (pair: Pair): boolean =>
        isCore(pair) || pair.glossaries.size > 0 || (useOf(pair) > 1000 && pair.alar >= 0.6);
    const unique = uniqueBy(ranked, ({ kannada }) => kannada.replace(/[ -]/g, ''));
    const current = unique.filter(isCurrent);
    const archaic = unique
        .filter((pair) => !isCurrent(pair))
        .slice(0, Math.max(0, MAX_WITH_ARCHAIC - current.length));
    return [...current, ...archaic]
        .filter((pair, index) => index < MAX_KANNADA_MEANINGS || pair.inEnglishCore)
        .map((pair) => ({
            gloss: ranking.kannada.words.get(pair.kannada)?.spelling ?? pair.kannadaSpelling,
            pos: pair.inEnglishCore?.pos ?? englishPartOfSpeech(pair, ranking),
            target: ranking.kannadaTarget(pair.kannada),
        }));
}

/** A Kannada word's meanings: its best English words, then Alar's definitions. The first is short. */
export function meaningsOfKannada(word: string, ranking: Ranking): DictionarySense[] {
    const senses = ranking.alar.get(word)?.senses ?? [];
    const ranked = sortByScore(ranking.pairs.byKannada.get(word) ?? [], (pair) =>
        englishScore(pair, ranking),
    );
    const leading = chooseLeading(ranked, senses, ranking);
    const words: DictionarySense[] = leading.map((pair) => ({
        gloss: ranking.english.spell(pair.english),
        pos: pair.inKannadaCore?.pos ?? kannadaPartOfSpeech(pair, ranking),
    }));

    const shown = new Set(leading.map(({ english }) => english));
    const definitions = sortByScore(senses, (sense) => senseScore(sense, leading, ranking))
        .slice(0, MAX_DEFINITIONS)
        .flatMap((sense) => toDefinition(sense, shown, ranking));
    if (words.length === 0 && definitions.length > 0) {
        const [first] = definitions;
        const gloss = shorten(first.gloss);
        // The definition adds nothing if it only has a "to" more.
        definitions.splice(0, first.gloss.length - gloss.length <= 3 ? 1 : 0, { ...first, gloss });
    }
    return uniqueBy([...words, ...definitions], ({ gloss }) => normalizeText(gloss));
}

function coreScore({ line, position }: CorePlace): number {
    return CORE_SCORE - 10 * line - position;
}

function englishScore(pair: Pair, { englishCounts }: Ranking): number {
    if (pair.inKannadaCore) {
        return coreScore(pair.inKannadaCore);
    }
    const place = pair.inEnglishCore;
    const core = place ? 8 + 3 / (1 + place.position + 0.5 * place.line) : 0;
    return core + support(pair) + 0.5 * Math.log10(1 + (englishCounts.get(pair.english) ?? 0) / 100);
}

/** The English words that stand as meanings of their own. Alar's others show inside its definitions. */
function chooseLeading(ranked: readonly Pair[], senses: readonly AlarSense[], ranking: Ranking): Pair[] {
    const spellings = uniqueBy(
        ranked,
        ({ english }) => [english, ranking.english.otherSpelling.get(english) ?? english].sort()[0],
    ).filter(({ english }) => english.length <= SHORT_GLOSS);
    const hasCore = ranked.some(isCore);
    // A word that one glossary gives in passing does not belong among a well-known word's meanings.
    const isStrong = (pair: Pair): boolean =>
        isCore(pair) ||
        (pair.glossaries.size > 0 && support(pair) >= (hasCore ? 1.9 : senses.length > 0 ? 1 : 0));
    const strong = spellings.filter(
        (pair, index) => isStrong(pair) || (index === 0 && pair.glossaries.size > 0),
    );
    const best = spellings
        .slice(0, 1)
        .filter((pair) => !strong.includes(pair) && isLeadingSense(pair, senses));
    return [...best, ...strong].filter((pair, index) => index < MAX_ENGLISH_WORDS || pair.inKannadaCore);
}

/** A one-word figurative or dialect sense does not lead a plain one that takes more words to say. */
function isLeadingSense(pair: Pair, senses: readonly AlarSense[]): boolean {
    return pair.alar > 0.5 * Math.max(...senses.map(weightOf));
}

/** Alar's order is historical, so a sense rises by naming a leading word or sharing its part of speech. */
function senseScore(sense: AlarSense, leading: readonly Pair[], ranking: Ranking): number {
    const words = splitClauses(sense.text).flatMap(ranking.headwordsIn);
    const place = leading.findIndex(({ english }) => words.includes(english));
    const samePart = leading.length > 0 && sense.pos === kannadaPartOfSpeech(leading[0], ranking);
    return (place >= 0 ? 10 - place : 0) + (samePart ? 0.3 : 0) + weightOf(sense);
}

/** The definition without the words that are already meanings of their own. */
function toDefinition(
    { text, pos }: AlarSense,
    shown: ReadonlySet<string>,
    ranking: Ranking,
): DictionarySense[] {
    const clauses = splitClauses(text).map((clause) => ({ clause, words: ranking.headwordsIn(clause) }));
    const kept = clauses.filter(({ words }) => words.length === 0 || !words.every((word) => shown.has(word)));
    if (kept.length === 0) {
        return [];
    }
    const target = [...kept, ...clauses].flatMap(({ words }) => words)[0] ?? scientificNameOf(text);
    return [{ gloss: kept.map(({ clause }) => clause).join('; '), pos, target }];
}

function englishPartOfSpeech(pair: Pair, ranking: Ranking): PartOfSpeech | null {
    const possible = ranking.english.partsOfSpeech(pair.english);
    return choosePart(possible, [pair.inKannadaCore?.pos, ...kannadaHints(pair, ranking)]);
}

function kannadaPartOfSpeech(pair: Pair, ranking: Ranking): PartOfSpeech | null {
    if (pair.inEnglishCore || pair.alar > 0) {
        return pair.inEnglishCore?.pos ?? pair.pos;
    }
    const possible = ranking.kannada.words.get(pair.kannada)?.partsOfSpeech ?? [];
    return (
        choosePart(possible, [
            partByEnding(pair.kannada),
            pair.pos,
            ...ranking.english.partsOfSpeech(pair.english),
        ]) ?? (pair.english.includes(' ') ? 'noun' : null)
    );
}

function kannadaHints(pair: Pair, { kannada }: Ranking): (PartOfSpeech | null)[] {
    const lastWord = pair.kannada.slice(pair.kannada.lastIndexOf(' ') + 1);
    return [pair.pos, partByEnding(pair.kannada), ...(kannada.words.get(lastWord)?.partsOfSpeech ?? [])];
}

/** The first hint that is possible. With nothing known to be possible, any hint will do. */
function choosePart(
    possible: readonly PartOfSpeech[],
    hints: readonly (PartOfSpeech | null | undefined)[],
): PartOfSpeech | null {
    return (
        hints.find((hint) => hint && (possible.length === 0 || possible.includes(hint))) ??
        possible[0] ??
        null
    );
}

const PART_BY_ENDING: readonly (readonly [RegExp, PartOfSpeech])[] = [
    [/(?:ಿಸು|ಮಾಡು|ಾಗು|ಕೊಳ್ಳು|ಗೊಳ್ಳು|ಹಾಕು)$/, 'verb'],
    [/(?:ಾಗಿ|ಂತೆ)$/, 'adverb'],
    [/(?:ವಾದ|ಯಾದ|ುವ|ಿಸಿದ|ುಳ್ಳ|ಲ್ಲದ|ಾತ್ಮಕ)$/, 'adjective'],
    [/(?:ಿಕೆ|ತೆ|ತನ|ುವುದು|ಗಳು|ಕರಣ)$/, 'noun'],
];

function partByEnding(kannada: string): PartOfSpeech | null {
    return PART_BY_ENDING.find(([ending]) => ending.test(kannada))?.[1] ?? null;
}
