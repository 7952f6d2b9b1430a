// Lays a search's answer out as the sections of the screen. Within a section the search's own order stands.

import type { EntrySummary } from '@/models/entry';
import type { Suggestions } from '@/models/suggestions';

/** "Did you mean" comes after this many rows, so that it shows above the keyboard. */
const ROWS_BEFORE_DID_YOU_MEAN = 3;

export type SectionKind = 'found' | 'didYouMean' | 'more' | 'near' | 'soundAlikes';

export interface SuggestionRow {
    entry: EntrySummary;
    isBaseForm: boolean;
}

export interface SuggestionSection {
    kind: SectionKind;
    rows: SuggestionRow[];
}

function wordsByKind(answer: Suggestions): [SectionKind, EntrySummary[]][] {
    const { status, lang, best, baseForms, matches, near, romanized } = answer;
    if (status !== 'found' || !best) {
        return [
            ['near', near],
            ['soundAlikes', romanized],
        ];
    }
    // In KN→EN, Latin letters complete Kannada words, so there the sound-alikes are the answer itself.
    const completions = lang === 'kn' ? [...matches, ...romanized] : matches;
    // What Enter opens is always the first row.
    const found = [best, ...[...baseForms, ...completions].filter(({ id }) => id !== best.id)];
    const cut = near.length > 0 ? Math.max(ROWS_BEFORE_DID_YOU_MEAN, baseForms.length + 1) : found.length;
    return [
        ['found', found.slice(0, cut)],
        ['didYouMean', near],
        ['more', found.slice(cut)],
        ['soundAlikes', romanized],
    ];
}

/** A word shows once, in the first section that has it. Empty sections are left out. */
export function toSections(answer: Suggestions): SuggestionSection[] {
    const shown = new Set<number>();
    const sections: SuggestionSection[] = [];
    for (const [kind, words] of wordsByKind(answer)) {
        const rows: SuggestionRow[] = [];
        for (const entry of words) {
            if (!shown.has(entry.id)) {
                shown.add(entry.id);
                rows.push({ entry, isBaseForm: answer.baseForms.some(({ id }) => id === entry.id) });
            }
        }
        if (rows.length > 0) {
            sections.push({ kind, rows });
        }
    }
    return sections;
}

/** The words of `sections`, from top to bottom. */
export function wordsOf(sections: SuggestionSection[]): EntrySummary[] {
    return sections.flatMap(({ rows }) => rows.map(({ entry }) => entry));
}
