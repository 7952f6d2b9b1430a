// A meaning's part of speech. Most glossary rows have none, so it is inferred from both words.

import type { PartOfSpeech } from '@/models/entry';

import type { Evidence } from './gather-pairs';
import type { Pair } from './pairs';

type Hint = PartOfSpeech | null | undefined;

const PART_BY_ENDING: readonly (readonly [RegExp, PartOfSpeech])[] = [
    [/(?:ಿಸು|ಮಾಡು|ಾಗು|ಕೊಳ್ಳು|ಗೊಳ್ಳು|ಹಾಕು)$/, 'verb'],
    [/(?:ಾಗಿ|ಂತೆ)$/, 'adverb'],
    [/(?:ವಾದ|ಯಾದ|ುವ|ಿಸಿದ|ುಳ್ಳ|ಲ್ಲದ|ಾತ್ಮಕ)$/, 'adjective'],
    [/(?:ಿಕೆ|ತೆ|ತನ|ುವುದು|ಗಳು|ಕರಣ)$/, 'noun'],
];

/** What the pair's English word is, in this meaning. */
export function englishPartOfSpeech(pair: Pair, { english, kannada }: Evidence): PartOfSpeech | null {
    const lastWord = kannada.words.get(pair.kannada.slice(pair.kannada.lastIndexOf(' ') + 1));
    const hints = [pair.inKannadaCore?.pos, pair.pos, partByEnding(pair), ...(lastWord?.partsOfSpeech ?? [])];
    return (
        pair.inEnglishCore?.pos ?? choose(english.partsOfSpeech(pair.english), [...hints, partOfTerm(pair)])
    );
}

/** What the pair's Kannada word is, in this meaning. */
export function kannadaPartOfSpeech(pair: Pair, { english, kannada }: Evidence): PartOfSpeech | null {
    const given = pair.inKannadaCore?.pos ?? pair.inEnglishCore?.pos ?? (pair.alar > 0 ? pair.pos : null);
    const hints = [partByEnding(pair), pair.pos, ...english.partsOfSpeech(pair.english), partOfTerm(pair)];
    return given ?? choose(kannada.words.get(pair.kannada)?.partsOfSpeech ?? [], hints);
}

/** The first hint that is possible. Where nothing is known to be possible, any hint will do. */
function choose(possible: readonly PartOfSpeech[], hints: readonly Hint[]): PartOfSpeech | null {
    return (
        hints.find((hint) => hint && (possible.length === 0 || possible.includes(hint))) ??
        possible[0] ??
        null
    );
}

function partByEnding({ kannada }: Pair): Hint {
    return PART_BY_ENDING.find(([ending]) => ending.test(kannada))?.[1];
}

/** A technical term that shows no other sign is a noun. */
function partOfTerm({ english }: Pair): Hint {
    return english.includes(' ') ? 'noun' : null;
}
