// Ranks the words near a misspelling by how likely the slip is and how common the word is.

import { ENGLISH_SLIPS } from '@/language/english-slips';
import { KANNADA_SLIPS } from '@/language/kannada-slips';
import { compileSlips } from '@/language/slips';
import { type Lang, VULGAR_FREQUENCY } from '@/models/entry';
import type { WordIndex } from '@/models/word-index';

import { findWithinDistance, keyOf, type Neighbour } from './within-distance';

export const MAX_NEAR = 5;
const MAX_DID_YOU_MEAN = 3;
const DID_YOU_MEAN_FROM_LENGTH = 4;
const FAR_COMMONER = 15;

/** How much a word's frequency counts against the cost of the slip. */
const FREQUENCY_WEIGHT = 0.6;
/** A vulgar word is never the guess while another is left. */
const VULGAR_COST = 50;
/** The least that a word so many edits away can cost in slips. */
const CHEAPEST_SLIPS = [0, 2, 3];

const SLIP_COSTS = { en: compileSlips(ENGLISH_SLIPS), kn: compileSlips(KANNADA_SLIPS) };

/** The ranks of the likeliest words within two edits of `key`. */
export function findNearSpellings(index: WordIndex, lang: Lang, key: string): number[] {
    return likeliest(index, lang, key, findWithinDistance(index, key, 2), MAX_NEAR);
}

/** Words one edit from `key` that are far commoner than all its `matches`: reson begins resonance, but means reason. */
export function findDidYouMean(index: WordIndex, lang: Lang, key: string, matches: number[]): number[] {
    if (key.length < DID_YOU_MEAN_FROM_LENGTH) {
        return [];
    }
    const threshold = FAR_COMMONER * Math.max(1, index.frequencies[Math.min(...matches)]);
    if (threshold > index.frequencies[0]) {
        return [];
    }
    const commoner = findWithinDistance(index, key, 1).filter(
        ({ rank }) => index.frequencies[rank] >= threshold,
    );
    return likeliest(index, lang, key, commoner, MAX_DID_YOU_MEAN);
}

function likeliest(
    index: WordIndex,
    lang: Lang,
    key: string,
    candidates: Neighbour[],
    limit: number,
): number[] {
    const hopefuls = candidates
        .map((neighbour) => {
            const rarity = rarityOf(index.frequencies[neighbour.rank]);
            return { neighbour, rarity, atBest: rarity + CHEAPEST_SLIPS[neighbour.distance] };
        })
        .sort((a, b) => a.atBest - b.atBest);

    const best: { rank: number; cost: number }[] = [];
    for (const { neighbour, rarity, atBest } of hopefuls) {
        const toBeat = best[limit - 1]?.cost ?? Infinity;
        if (atBest >= toBeat) {
            break;
        }
        const cost = rarity + SLIP_COSTS[lang](keyOf(index, neighbour), key, toBeat - rarity);
        if (cost < toBeat) {
            best.push({ rank: neighbour.rank, cost });
            best.sort((a, b) => a.cost - b.cost || a.rank - b.rank);
        }
    }
    return best.slice(0, limit).map(({ rank }) => rank);
}

function rarityOf(frequency: number): number {
    return frequency === VULGAR_FREQUENCY ? VULGAR_COST : -FREQUENCY_WEIGHT * Math.log(frequency);
}
