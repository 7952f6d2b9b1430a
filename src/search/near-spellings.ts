// Ranks the words near a misspelling by how likely the slip is and how common the word is.

import { ENGLISH_SLIPS } from '@/language/english-slips';
import { KANNADA_SLIPS } from '@/language/kannada-slips';
import { compileSlips, type SlipCost } from '@/language/slips';
import { type Lang, VULGAR_FREQUENCY } from '@/models/entry';
import type { WordIndex } from '@/models/word-index';

import { leastEditCosts } from './edit-costs';
import { walkWithinDistance } from './within-distance';

export const MAX_NEAR = 5;
const MAX_DID_YOU_MEAN = 3;
const DID_YOU_MEAN_FROM_LENGTH = 4;
const FAR_COMMONER = 15;
/** A vulgar word is never the guess while another is left. */
const VULGAR_COST = 50;

const MODELS = { en: ENGLISH_SLIPS, kn: KANNADA_SLIPS };
const LETTER = /[a-z\u0C80-\u0CFF]/;
/** Filled on first use, to keep the work out of launch. */
const compiled: Partial<Record<Lang, { costOf: SlipCost; editCosts: Float32Array }>> = {};

interface Wanted {
    maxEdits: 1 | 2;
    limit: number;
    minFrequency: number;
}

/** The ranks of the likeliest words within two edits of `key`. */
export function findNearSpellings(index: WordIndex, lang: Lang, key: string): number[] {
    // Every word of two letters is two edits from an emoji, but none is its spelling.
    if (!LETTER.test(key)) {
        return [];
    }
    return likeliest(index, lang, key, { maxEdits: 2, limit: MAX_NEAR, minFrequency: 0 });
}

/** Words one edit from `key` that are far commoner than all its `matches`: reson means reason, not resonance. */
export function findDidYouMean(index: WordIndex, lang: Lang, key: string, matches: number[]): number[] {
    if (key.length < DID_YOU_MEAN_FROM_LENGTH) {
        return [];
    }
    const minFrequency = FAR_COMMONER * Math.max(1, index.frequencies[Math.min(...matches)]);
    return likeliest(index, lang, key, { maxEdits: 1, limit: MAX_DID_YOU_MEAN, minFrequency });
}

function likeliest(index: WordIndex, lang: Lang, key: string, wanted: Wanted): number[] {
    const { maxEdits, limit, minFrequency } = wanted;
    const { frequencies } = index;
    const model = MODELS[lang];
    const { frequencyWeight } = model;
    const { costOf, editCosts } = (compiled[lang] ??= {
        costOf: compileSlips(model),
        editCosts: leastEditCosts(model),
    });
    const best: { rank: number; cost: number }[] = [];
    let toBeat = Infinity;

    function rarityOf(frequency: number): number {
        return frequency === VULGAR_FREQUENCY ? VULGAR_COST : -frequencyWeight * Math.log(frequency);
    }

    function budgetFor(rank: number): number {
        const frequency = frequencies[rank];
        if (frequency < minFrequency) {
            return -Infinity;
        }
        return toBeat === Infinity ? Infinity : toBeat - rarityOf(frequency);
    }

    function visit(rank: number, word: string): void {
        const cost = costOf(word, key, budgetFor(rank)) + rarityOf(frequencies[rank]);
        if (cost < toBeat) {
            best.push({ rank, cost });
            best.sort((a, b) => a.cost - b.cost || a.rank - b.rank);
            best.splice(limit);
            toBeat = best[limit - 1]?.cost ?? Infinity;
        }
    }

    walkWithinDistance(index, key, maxEdits, { editCosts, budgetFor, visit });
    return best.map(({ rank }) => rank);
}
