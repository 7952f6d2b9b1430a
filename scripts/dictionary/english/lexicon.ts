// What the word lists, WordNet and the counts know of English, whatever the sources translate.

import { findBaseForms, type KnownWord } from '@/language/base-forms';
import { normalizeText } from '@/language/normalize';
import type { PartOfSpeech } from '@/models/entry';

import { groupBy, memoize } from '../collections';
import type { CoreLine } from '../sources/core-list';
import { type Counts, readSpokenEnglish } from '../sources/word-counts';
import { readScowl, readWideList } from '../sources/word-lists';
import { readWordNet, type WordNetLemma } from '../sources/wordnet';
import { isSpeciesName } from './species';
import { pairSpellings } from './spelling-variants';

/** The written counts lean to web pages: "search", "site", "service". */
const SPOKEN_WEIGHT = 0.6;

/** Every method takes normalized text. */
export interface EnglishLexicon {
    wordNet: ReadonlyMap<string, WordNetLemma>;
    /** Written and spoken use of each form, blended. */
    counts: Counts;
    /** Standard words, with their inflections. */
    words: ReadonlySet<string>;
    /** Obscure words, some of which are also typing errors for standard ones. */
    rareWords: ReadonlySet<string>;
    /** Each British spelling's American one, and the reverse. */
    otherSpelling: ReadonlyMap<string, string>;
    isCore(word: string): boolean;
    /** Whether WordNet or the core list has it as a word or term in its own right. */
    isLemma(word: string): boolean;
    isMostlyName(word: string): boolean;
    isSpecies(term: string): boolean;
    partsOfSpeech(word: string): PartOfSpeech[];
    basesOf(word: string): string[];
    /** With its capitals. */
    spell(word: string): string;
}

export function loadEnglishLexicon(coreLines: readonly CoreLine[], written: Counts): EnglishLexicon {
    const wordNet = readWordNet();
    const spoken = readSpokenEnglish();
    const core = groupBy(coreLines, ({ word }) => normalizeText(word));
    const [american, british] = [readScowl('american'), readScowl('british')];
    const lowerCase = new Set([...readScowl('english'), ...american, ...british]);
    const lemmaWords = [...wordNet.keys(), ...core.keys()].flatMap((lemma) => lemma.split(/[ -]/));
    const words = new Set([...lowerCase, ...lemmaWords]);
    const counts = blend(written, spoken.counts);

    function partsOfSpeech(word: string): PartOfSpeech[] {
        const ours = core.get(word)?.map(({ pos }) => pos) ?? [];
        return [...new Set([...ours, ...(wordNet.get(word)?.partsOfSpeech ?? [])])];
    }

    function describe(word: string): KnownWord | undefined {
        const isKnown = words.has(word) || wordNet.has(word) || core.has(word);
        return isKnown ? { frequency: counts.get(word) ?? 0, partsOfSpeech: partsOfSpeech(word) } : undefined;
    }

    function spell(word: string): string {
        const spellings = core.get(word)?.map((line) => line.word);
        if (spellings) {
            return spellings.includes(word) ? word : spellings[0];
        }
        if (lowerCase.has(word)) {
            return word;
        }
        if (isSpecies(word)) {
            return word[0].toUpperCase() + word.slice(1);
        }
        return wordNet.get(word)?.spelling ?? word.replace(/[^ -]+/g, spellPart);
    }

    /** The "co" of "co-tenancy" is not WordNet's "CO". */
    function spellPart(part: string): string {
        const listed =
            core.get(part)?.[0].word ?? (part.length > 3 ? wordNet.get(part)?.spelling : undefined);
        return lowerCase.has(part) ? part : (listed ?? part);
    }

    function isSpecies(term: string): boolean {
        return isSpeciesName(
            term,
            (word) => lowerCase.has(word) || core.has(word),
            (word) => wordNet.has(`genus ${word}`),
        );
    }

    return {
        wordNet,
        counts,
        words,
        rareWords: new Set([...readWideList(), ...written.keys()]),
        otherSpelling: pairSpellings(british, american),
        isCore: (word) => core.has(word),
        isLemma: (word) => core.has(word) || wordNet.has(word),
        isMostlyName: (word) => spoken.capitalized.has(word) && spell(word) === word,
        isSpecies,
        partsOfSpeech,
        // The form's own count is left out, so that "united" is still a form of "unite".
        basesOf: memoize((word) =>
            findBaseForms('en', word, (base) => (base === word ? undefined : describe(base))),
        ),
        spell,
    };
}

/** Between the plain and the geometric mean, so that web-page words and film swearing both sink. */
function blend(written: Counts, spoken: Counts): Counts {
    if (written.size === 0) {
        return spoken;
    }
    const rootOf = (counts: Counts, word: string): number => Math.sqrt(counts.get(word) ?? 0);
    const forms = new Set([...written.keys(), ...spoken.keys()]);
    return new Map(
        Array.from(forms, (form) => [
            form,
            ((1 - SPOKEN_WEIGHT) * rootOf(written, form) + SPOKEN_WEIGHT * rootOf(spoken, form)) ** 2,
        ]),
    );
}
