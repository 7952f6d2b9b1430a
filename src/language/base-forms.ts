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
    const readings = readPhrase(lang, word, own ? LEAST_ODDS_FOR_HEADWORD : LEAST_ODDS);
    for (const reading of readings) {
        const { base } = reading;
        if (!known.has(base)) {
            known.set(base, lookUp(base));
        }
        const score = scoreReading(reading, known.get(base));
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

function scoreReading({ fits, odds }: Reading, found: KnownWord | undefined): number {
    if (!found) {
        return 0;
    }
    const score = (found.frequency + 1) * odds;
    if (found.partsOfSpeech.length === 0) {
        return score * UNKNOWN_PART_ODDS;
    }
    return found.partsOfSpeech.some((part) => fits.includes(part)) ? score : 0;
}

/** A term takes its ending on the last word (ice creams), or in English on the first (gave up). */
function readPhrase(lang: Lang, phrase: string, leastOdds: number): Reading[] {
    const words = phrase.split(' ');
    const places = lang === 'en' && words.length > 1 ? [words.length - 1, 0] : [words.length - 1];
    return places.flatMap((place) => {
        const readings = readWord(lang, words[place], leastOdds);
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
function readWord(lang: Lang, word: string, leastOdds: number): Reading[] {
    const grammar = GRAMMARS[lang];
    const index = (indexes[lang] ??= indexRules(grammar));
    const whole = grammar.toLetters(word);
    const readings: Reading[] = [];

    function visit(letters: string, kind: string, odds: number): void {
        const fits = grammar.headwords[kind];
        if (fits && letters !== whole) {
            readings.push({ base: grammar.fromLetters(letters), fits, odds });
        }
        const byLetter = index.get(kind);
        undo(byLetter?.get(letters.slice(-1)), letters, odds);
        undo(byLetter?.get(''), letters, odds);
    }

    function undo(rules: Rule<string>[] | undefined, letters: string, odds: number): void {
        rules?.forEach((rule) => {
            if (!letters.endsWith(rule.ending) || odds * rule.odds < leastOdds) {
                return;
            }
            const rest = letters.slice(0, letters.length - rule.ending.length);
            if (!rule.after || rule.after.test(rest)) {
                grammar.stemsOf(rest, rule).forEach((stem) => visit(stem, rule.stem, odds * rule.odds));
            }
        });
    }

    if (whole) {
        visit(whole, 'word', 1);
    }
    return readings;
}
