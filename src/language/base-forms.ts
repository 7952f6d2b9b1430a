// Finds the headwords that an inflected word comes from: went → go, ಮನೆಯಲ್ಲಿ → ಮನೆ.

import type { Lang, PartOfSpeech } from '@/models/entry';

import { ENGLISH } from './grammar/english';
import { KANNADA } from './grammar/kannada';
import { indexRules, type Grammar, type Rule, type RuleIndex } from './grammar/rules';

export interface KnownWord {
    frequency: number;
    /** Empty when no source gives one. */
    partsOfSpeech: readonly PartOfSpeech[];
}

type LookUp = (normalized: string) => KnownWord | undefined;

/** One way to read a word: as a form of `base`, if that is a headword of a fitting kind. */
interface Reading {
    base: string;
    fits: readonly PartOfSpeech[];
    odds: number;
}

const GRAMMARS: Record<Lang, Grammar> = { en: ENGLISH, kn: KANNADA };
const indexes: Partial<Record<Lang, RuleIndex>> = {};

/** Ends a chain of endings, however long the word. */
const LEAST_ODDS = 0.0005;
const UNKNOWN_PART_ODDS = 0.2;
/** A reading this far behind the best one is noise: the dictionary has a rare word for most stems. */
const SHARE_OF_BEST = 1 / 100;
/** A headword is not read as a form of a far rarer word: number is not "more numb". */
const SHARE_OF_OWN = 1 / 10;
/** Nor is it read by a far-fetched rule: ಬರ is a drought, not "he won't come". */
const LEAST_ODDS_FOR_HEADWORD = 0.06;

/** The headwords that `word` is a form of, best first. Never `word` itself. */
export function findBaseForms(lang: Lang, word: string, lookUp: LookUp): string[] {
    const scores = new Map<string, number>();
    const known = new Map<string, KnownWord | undefined>();
    const own = lookUp(word);
    for (const { base, fits, odds } of readPhrase(lang, word, own)) {
        if (!known.has(base)) {
            known.set(base, lookUp(base));
        }
        const found = known.get(base);
        const score = found ? (found.frequency + 1) * odds * fitOf(found, fits) : 0;
        if (score > (scores.get(base) ?? 0)) {
            scores.set(base, score);
        }
    }
    if (scores.size === 0) {
        return [];
    }
    const ranked = [...scores].sort((a, b) => b[1] - a[1]);
    const least = Math.max(ranked[0][1] * SHARE_OF_BEST, (own?.frequency ?? 0) * SHARE_OF_OWN);
    return ranked.filter(([, score]) => score >= least).map(([base]) => base);
}

/** From 0 to 1: whether `word` has one of the parts of speech. */
function fitOf(word: KnownWord, fits: readonly PartOfSpeech[]): number {
    if (word.partsOfSpeech.length === 0) {
        return UNKNOWN_PART_ODDS;
    }
    return word.partsOfSpeech.some((part) => fits.includes(part)) ? 1 : 0;
}

/** A term takes its ending on the last word (ice creams), or in English on the first (gave up). */
function readPhrase(lang: Lang, phrase: string, own: KnownWord | undefined): Reading[] {
    const words = phrase.split(' ');
    const places = lang === 'en' && words.length > 1 ? [words.length - 1, 0] : [words.length - 1];
    return places.flatMap((place) => {
        const readings = readWord(lang, words[place], own);
        if (words.length === 1) {
            return readings;
        }
        return readings.map((reading) => ({
            ...reading,
            base: words.map((word, at) => (at === place ? reading.base : word)).join(' '),
        }));
    });
}

/** Undoes endings from the outside in, along every chain of rules that fits. */
function readWord(lang: Lang, word: string, own: KnownWord | undefined): Reading[] {
    const grammar = GRAMMARS[lang];
    const index = (indexes[lang] ??= indexRules(grammar));
    const leastOdds = own ? LEAST_ODDS_FOR_HEADWORD : LEAST_ODDS;
    const whole = grammar.toLetters(word);
    const readings: Reading[] = [];

    function visit(letters: string, kind: string, odds: number): void {
        const fits = grammar.headwords[kind];
        if (fits && letters !== whole) {
            const agrees = !own || !grammar.keepsPartOfSpeech?.includes(kind) || fitOf(own, fits) > 0;
            readings.push({ base: grammar.fromLetters(letters), fits, odds: agrees ? odds : 0 });
        }
        const byTail = index.get(kind);
        for (let length = Math.min(2, letters.length); byTail && length >= 0; length--) {
            const rules = byTail.get(letters.slice(letters.length - length));
            if (rules) {
                undo(rules, letters, odds);
            }
        }
    }

    function undo(rules: Rule<string>[], letters: string, odds: number): void {
        for (const rule of rules) {
            if (odds * rule.odds < leastOdds || !letters.endsWith(rule.ending)) {
                continue;
            }
            const rest = letters.slice(0, letters.length - rule.ending.length);
            if (rule.after && !rule.after.test(rest)) {
                continue;
            }
            for (const stem of grammar.stemsOf(rest, rule)) {
                visit(stem, rule.stem, odds * rule.odds);
            }
        }
    }

    visit(whole, 'word', 1);
    return readings;
}
