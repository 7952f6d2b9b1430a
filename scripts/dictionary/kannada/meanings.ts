// Orders a Kannada word's meanings: its best English words first, then Alar's definitions.

import { scientificNameOf, SHORT_GLOSS, shorten, splitClauses } from '../clean/alar-definition';
import type { AlarSense } from '../clean/alar-entries';
import { sortByScore, uniqueBy } from '../collections';
import { eitherSpelling } from '../english/headwords';
import { weightOf } from '../gather-pairs';
import { isCore, type Pair, support } from '../pairs';
import { kannadaPartOfSpeech } from '../parts-of-speech';
import { coreScore, type Ranking, commonness } from '../ranking';
import type { DictionarySense } from '../write-dictionary';

const MAX_WORDS = 5;
const MAX_ALAR_SENSES = 12;
/** Beside the core list's meanings, another word needs about three glossaries, or one and Alar. */
const LEAST_SUPPORT_BESIDE_CORE = 1.9;
/** What adds to a meaning's support from the sources, or takes from it. */
const WEIGHTS = { englishCore: 8, firstInCore: 3, alar: 0.5, use: 0.4, latinName: -0.5, loneGlossary: -0.5 };
/** Past this, a commoner English word is only a vaguer one: "thing", "part". */
const MOST_TELLING_USE = 30_000;

interface ReadSense extends AlarSense {
    /** Each with the English headwords that it offers. */
    clauses: { text: string; words: string[] }[];
}

/** The first meaning is always short enough for a suggestion row. */
export function meaningsOfKannada(word: string, ranking: Ranking): DictionarySense[] {
    const senses = ranking.alar.get(word)?.senses ?? [];
    const leading = chooseLeadingWords(word, senses, ranking);
    const words: DictionarySense[] = leading.map((pair) => ({
        gloss: pair.inKannadaCore?.meaning ?? ranking.english.spell(pair.english),
        pos: kannadaPartOfSpeech(pair, ranking),
    }));
    const shown = leading.map(({ english }) => english);
    const read = senses.map((sense) => ({
        ...sense,
        clauses: splitClauses(sense.text).map((text) => ({ text, words: ranking.headwordsIn(text) })),
    }));
    const definitions = orderSenses(read, shown, words[0]).flatMap((sense) => toDefinition(sense, shown));
    const meanings = words.length > 0 ? [...words, ...definitions] : withShortOpening(definitions);
    return uniqueBy(meanings, ({ gloss }) => gloss.toLowerCase());
}

/** The English words that stand as meanings of their own. Alar's others show inside its definitions. */
function chooseLeadingWords(word: string, senses: readonly AlarSense[], ranking: Ranking): Pair[] {
    const isHomograph = ranking.kannadaWords.get(word)?.rareHomograph;
    const candidates = (ranking.pairs.byKannada.get(word) ?? []).filter(
        (pair) =>
            isCore(pair) ||
            (ranking.englishWords.has(pair.english) &&
                pair.english.length <= SHORT_GLOSS &&
                (pair.alar > 0 || !isHomograph)),
    );
    const ranked = uniqueBy(
        sortByScore(candidates, (pair) => score(pair, ranking)),
        ({ english }) => eitherSpelling(ranking.english, english),
    );
    const leastSupport = ranked.some(isCore) ? LEAST_SUPPORT_BESIDE_CORE : Math.min(senses.length, 1);
    // A one-word figurative or dialect sense does not lead a plain one that takes more words to say.
    const leastToLead = Math.max(0, ...senses.map(weightOf)) / 2;
    return ranked
        .filter((pair, index) => {
            if (pair.glossaries.length === 0) {
                return isCore(pair) || (index === 0 && pair.alar > leastToLead);
            }
            return isCore(pair) || index === 0 || support(pair) >= leastSupport;
        })
        .filter((pair, index) => index < MAX_WORDS || pair.inKannadaCore);
}

function score(pair: Pair, { english, englishCounts }: Ranking): number {
    if (pair.inKannadaCore) {
        return coreScore(pair.inKannadaCore);
    }
    const place = pair.inEnglishCore;
    return (
        support(pair) +
        (place ? WEIGHTS.englishCore + WEIGHTS.firstInCore / (1 + place.position + place.line / 2) : 0) +
        WEIGHTS.alar * pair.alar +
        WEIGHTS.loneGlossary * Number(pair.alar === 0 && pair.glossaries.length === 1) +
        WEIGHTS.use * commonness(Math.min(englishCounts.get(pair.english) ?? 0, MOST_TELLING_USE)) +
        WEIGHTS.latinName * Number(english.isSpecies(pair.english))
    );
}

/** Alar's order is historical. The everyday homograph comes first here, and dated senses last. */
function orderSenses(
    senses: readonly ReadSense[],
    shown: readonly string[],
    first?: DictionarySense,
): ReadSense[] {
    const kept = sortByScore(senses, (sense) => {
        const place = shown.findIndex((word) => sense.clauses.some(({ words }) => words.includes(word)));
        return (
            (place >= 0 ? 2 * MAX_WORDS - place : 0) + (sense.pos === first?.pos ? 0.3 : 0) + weightOf(sense)
        );
    }).slice(0, MAX_ALAR_SENSES);
    return sortByScore(kept, ({ homograph, register }) => {
        const place = kept.findIndex((sense) => sense.homograph === homograph);
        return -place - (register === 'dated' ? MAX_ALAR_SENSES : 0);
    });
}

/** The definition without the words that are already meanings of their own. */
function toDefinition({ text, pos, clauses }: ReadSense, shown: readonly string[]): DictionarySense[] {
    const kept = clauses.filter(
        ({ words }) => words.length === 0 || !words.every((word) => shown.includes(word)),
    );
    if (kept.length === 0) {
        return [];
    }
    const target = [...kept, ...clauses].flatMap(({ words }) => words)[0] ?? scientificNameOf(text);
    return [{ gloss: kept.map((clause) => clause.text).join('; '), pos, target }];
}

/** Opens with the first definition's shortest form, and goes on with what that leaves out. */
function withShortOpening([first, ...others]: DictionarySense[]): DictionarySense[] {
    if (!first) {
        return [];
    }
    const gloss = shorten(first.gloss);
    const rest = splitClauses(first.gloss).filter((clause) => clause !== gloss && clause !== `to ${gloss}`);
    return [
        { ...first, gloss },
        ...(rest.length > 0 ? [{ ...first, gloss: rest.join('; ') }] : []),
        ...others,
    ];
}
