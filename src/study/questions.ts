// Turns cards into questions that have exactly one right option.

import { type Lang, otherLanguage } from '@/models/entry';
import { OPTION_COUNT, type Question } from '@/models/quiz';

import { areRelated, type Card } from './cards';
import { type Random, shuffle } from './draw';

const DISTRACTOR_COUNT = OPTION_COUNT - 1;

/** Deals every card before any comes round again, and never shows a word twice in a row. */
export function dealCards(cards: Card[], length: number, random: Random): Card[] {
    const dealt: Card[] = [];
    const waiting: Card[] = [];
    const canFollow = ({ sides }: Card): boolean => {
        const last = dealt.at(-1)?.sides;
        return sides.en.normalized !== last?.en.normalized && sides.kn.normalized !== last?.kn.normalized;
    };
    while (dealt.length < length) {
        if (!waiting.some(canFollow)) {
            waiting.push(...shuffle(cards, random));
        }
        // Four saved synonyms of one word leave no card that can follow; their subjects still differ.
        const next = waiting.find(canFollow) ?? waiting.find((card) => card !== dealt.at(-1)) ?? waiting[0];
        dealt.push(...waiting.splice(waiting.indexOf(next), 1));
    }
    return dealt;
}

export function askAbout(card: Card, promptLang: Lang, pool: Card[], random: Random): Question {
    const optionLang = otherLanguage(promptLang);
    const options = shuffle([card, ...chooseDistractors(card, optionLang, pool, random)], random);
    return {
        subject: card.sides[card.entry.lang],
        prompt: card.sides[promptLang],
        pos: card.pos,
        options: options.map(({ sides }) => sides[optionLang]),
        rightOption: options.indexOf(card),
    };
}

function chooseDistractors(card: Card, lang: Lang, pool: Card[], random: Random): Card[] {
    const alike = pool.filter(({ pos }) => pos === card.pos);
    const chosen = [card];
    for (const candidates of [alike, pool]) {
        for (const candidate of byLikeLength(card, lang, candidates, random)) {
            if (chosen.some((other) => areRelated(candidate, other))) {
                continue;
            }
            if (chosen.push(candidate) === OPTION_COUNT) {
                return chosen.slice(1);
            }
        }
    }
    throw new Error(`The dictionary has too few words unrelated to "${card.entry.headword}".`);
}

/**
 * The candidates, from those nearest to the card in length outwards. The centre is shifted at random,
 * so that the right option is as often the shortest or the longest as any other.
 */
function byLikeLength(card: Card, lang: Lang, candidates: Card[], random: Random): Card[] {
    const lengthOf = ({ sides }: Card): number => sides[lang].headword.length;
    const sorted = shuffle([card, ...candidates], random).sort((a, b) => lengthOf(a) - lengthOf(b));
    const start = Math.max(0, sorted.indexOf(card) - Math.floor(random() * (DISTRACTOR_COUNT + 1)));
    return [...sorted.slice(start), ...sorted.slice(0, start).reverse()];
}
