// Orders an English word's Kannada meanings: the core list, agreement between sources, then use.

import { countWords } from '../clean/kannada-text';
import { isTransliteration } from '../clean/transliteration';
import { sortByScore, uniqueBy } from '../collections';
import { isCore, type Pair, support } from '../pairs';
import { englishPartOfSpeech } from '../parts-of-speech';
import { coreScore, type Ranking, commonness } from '../ranking';
import type { DictionarySense } from '../write-dictionary';

const MAX_MEANINGS = 8;
/** Words that Alar alone gives, in a sense that nobody writes today, fill an entry only up to this many. */
const MAX_WITH_ARCHAIC = 3;
/** From these, a word that Alar alone gives counts as present-day. */
const LEAST_CURRENT = { use: 300, share: 0.4 };
/** An archaic word may fill an entry that has other meanings only in its own main sense. */
const LEAST_FILLING_SHARE = 0.8;
/** What adds to a meaning's support from the sources, or takes from it. */
const WEIGHTS = { kannadaCore: 4, use: 0.6, headword: 0.5, extraWord: -0.25, transliteration: -1 };

/** `pairs` are those of all the word's spellings. */
export function meaningsOfEnglish(pairs: readonly Pair[], ranking: Ranking): DictionarySense[] {
    // ಬಣ್ಣಗಳು and ಸುಂದರವಾದ add nothing after ಬಣ್ಣ and ಸುಂದರ.
    const ranked = uniqueBy(
        sortByScore(pairs, (pair) => score(pair, ranking)),
        ({ kannada }) => kannada.replace(/[ -]|(?<=..)(?:ಗಳು|[ವಯ]ಾದ)$/g, ''),
    );
    const current = ranked.filter((pair) => isCurrent(pair, ranking));
    const room = Math.max(0, MAX_WITH_ARCHAIC - current.length);
    const archaic = ranked
        .filter(
            (pair) =>
                !current.includes(pair) &&
                (current.length === 0 || shareOfWord(pair, ranking) >= LEAST_FILLING_SHARE),
        )
        .slice(0, room);
    return [...current, ...archaic]
        .filter((pair, index) => index < MAX_MEANINGS || pair.inEnglishCore)
        .map((pair) => ({
            gloss: ranking.kannadaWords.get(pair.kannada)?.spelling ?? pair.kannadaSpelling,
            pos: englishPartOfSpeech(pair, ranking),
            target: targetOf(pair, ranking),
        }));
}

/** A word's count shows that Alar's sense is in use only if something else vouches for the word. */
function isCurrent(pair: Pair, ranking: Ranking): boolean {
    if (isCore(pair) || pair.glossaries.length > 0) {
        return true;
    }
    const { core = false, confirmed = false } = ranking.kannadaWords.get(pair.kannada) ?? {};
    return (
        (core || confirmed) &&
        countInSense(pair, ranking) >= LEAST_CURRENT.use &&
        shareOfWord(pair, ranking) >= LEAST_CURRENT.share
    );
}

function score(pair: Pair, ranking: Ranking): number {
    if (pair.inEnglishCore) {
        return coreScore(pair.inEnglishCore);
    }
    const { english, kannada, inKannadaCore } = pair;
    const use = countInSense(pair, ranking);
    const isOnlyRespelled = use === 0 && pair.alar === 0 && isTransliteration(english, kannada);
    return (
        support(pair) +
        (inKannadaCore ? WEIGHTS.kannadaCore / (1 + inKannadaCore.line + inKannadaCore.position) : 0) +
        WEIGHTS.use * commonness(use) +
        WEIGHTS.headword * Number(ranking.kannadaWords.has(kannada)) +
        WEIGHTS.extraWord * Math.max(0, countWords(kannada) - countWords(english)) +
        WEIGHTS.transliteration * Number(isOnlyRespelled)
    );
}

/** The Kannada word's uses, shared among its senses: ಗಮನಿಸು is common, but not as "go". */
function countInSense(pair: Pair, ranking: Ranking): number {
    const use = ranking.kannadaCounts.get(pair.kannada) ?? ranking.kannada.counts.get(pair.kannada);
    return use === undefined ? 0 : use * shareOfWord(pair, ranking);
}

/** 1 if this is the Kannada word's main sense, and less the further it is behind that. */
function shareOfWord(pair: Pair, { pairs }: Ranking): number {
    const senses = pairs.byKannada.get(pair.kannada) ?? [];
    return strength(pair) / senses.reduce((most, other) => Math.max(most, strength(other)), 1);
}

function strength(pair: Pair): number {
    return support(pair) + (isCore(pair) ? 3 : 0);
}

/** An inflected meaning opens its headword, and so does one that is spelled like a rare word. */
function targetOf({ kannada: word, alar }: Pair, { kannada, kannadaWords }: Ranking): string | undefined {
    const entry = kannadaWords.get(word);
    return entry && (!entry.rareHomograph || alar > 0) ? word : kannada.basesOf(word)[0];
}
