// What Alar, the core list and the corpus know of Kannada, before any glossary is believed.

import { findBaseForms, type KnownWord } from '@/language/base-forms';
import { normalizeText } from '@/language/normalize';
import type { PartOfSpeech } from '@/models/entry';

import type { AlarEntry } from '../clean/alar-entries';
import { countWords, EXPLAINING_WORD } from '../clean/kannada-text';
import { memoize } from '../collections';
import type { CoreList } from '../sources/core-list';
import type { Counts } from '../sources/word-counts';

/** A core word outweighs a rare one with the same stem, even if its bare form is seldom written: ಬರು. */
const CORE_WEIGHT = 100_000;

export interface KannadaWord extends KnownWord {
    spelling: string;
    core: boolean;
    partsOfSpeech: PartOfSpeech[];
}

/** Every method takes normalized text. */
export interface KannadaLexicon {
    words: ReadonlyMap<string, KannadaWord>;
    counts: Counts;
    /** The words of `words` that `form` may be an inflection of, best first. */
    basesOf(form: string): string[];
}

/** Where Kannada has no word, the English core list explains in a phrase, which is no headword. */
function canHeadEntry(meaning: string): boolean {
    return !meaning.includes(' ') || (countWords(meaning) === 2 && !EXPLAINING_WORD.test(meaning));
}

export function createKannadaLexicon(
    core: CoreList,
    alar: ReadonlyMap<string, AlarEntry>,
    counts: Counts,
): KannadaLexicon {
    const words = new Map<string, KannadaWord>();

    function add(spelling: string, pos: PartOfSpeech | null, isCore: boolean): void {
        const key = normalizeText(spelling);
        const frequency = (counts.get(key) ?? 0) + (isCore ? CORE_WEIGHT : 0);
        const word = words.get(key) ?? { spelling, core: isCore, frequency, partsOfSpeech: [] };
        if (pos && !word.partsOfSpeech.includes(pos)) {
            word.partsOfSpeech.push(pos);
        }
        words.set(key, word);
    }

    core.kn.forEach(({ word, pos }) => add(word, pos, true));
    core.en.forEach(({ meanings, pos }) =>
        meanings.filter(canHeadEntry).forEach((meaning) => add(meaning, pos, true)),
    );
    alar.forEach(({ headword, senses }) => senses.forEach(({ pos }) => add(headword, pos, false)));

    const basesOf = memoize((form) =>
        findBaseForms('kn', form, (base) => (base === form ? undefined : words.get(base))),
    );
    return { words, counts, basesOf };
}
