// The shape of a grammar: rules that each undo one ending, chained by the kinds of form they join.

import type { PartOfSpeech } from '@/models/entry';

/**
 * One line of a table: a `form` that closes with one of `endings` comes from a `stem`.
 * Endings are separated by spaces. `ies>y` puts `y` in the ending's place, and `''` is no ending.
 * `odds`, up to 1, is how far to trust the reading. `after` must match what precedes the ending.
 */
export type RuleLine<Kind> = readonly [form: Kind, endings: string, stem: Kind, odds: number, after?: RegExp];

export interface Rule<Kind> {
    ending: string;
    replacement: string;
    stem: Kind;
    odds: number;
    after: RegExp | undefined;
}

/** A language's endings. Every analysis starts from the kind `word`. */
export interface Grammar<Kind extends string = string> {
    lines: readonly RuleLine<Kind>[];
    /** The kinds that a dictionary lists, with the parts of speech that each may have. */
    headwords: Partial<Record<Kind, readonly PartOfSpeech[]>>;
    /** Kinds whose forms keep their part of speech: the noun butter is no comparative. */
    keepsPartOfSpeech?: readonly Kind[];
    /** Turns written text into the letters that rules work on. */
    toLetters(text: string): string;
    fromLetters(letters: string): string;
    /** The stems that are spelt `rest` when the rule's ending follows them. */
    stemsOf(rest: string, rule: Rule<Kind>): string[];
}

/** Rules by the kind of form, then by their ending's last two letters, or all of a shorter one. */
export type RuleIndex = Map<string, Map<string, Rule<string>[]>>;

/** Spreads a grammar's lines into single rules, so that a word meets only those that could fit. */
export function indexRules(grammar: Grammar): RuleIndex {
    const index: RuleIndex = new Map();
    for (const [form, endings, stem, odds, after] of grammar.lines) {
        const byTail = index.get(form) ?? new Map<string, Rule<string>[]>();
        index.set(form, byTail);
        for (const change of grammar.toLetters(endings).split(' ')) {
            const [ending, replacement = ''] = change.split('>');
            const rules = byTail.get(ending.slice(-2)) ?? [];
            byTail.set(ending.slice(-2), rules);
            rules.push({ ending, replacement, stem, odds, after });
        }
    }
    return index;
}
