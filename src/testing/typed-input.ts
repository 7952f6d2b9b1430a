// Model-labelled cases of what keyboards and pastes really give, for the tests and the evaluation.

import type { Suggestions } from '@/models/suggestions';

import cases from './typed-input-cases.json';

export interface TypedInputCase {
    query: string;
    /** Where `word` must be. `shown` is among the prefix matches, base forms or near spellings. */
    expect: 'first' | 'shown' | 'near' | 'romanized' | 'no-prefix-match';
    /** `a|b` accepts either. */
    word: string;
    why: string;
}

export const TYPED_INPUT_CASES = cases as TypedInputCase[];

/** Whether the answer has the case's word in its place. */
export function meetsExpectation(answer: Suggestions, { expect, word }: TypedInputCase): boolean {
    const { matches, baseForms, near, romanized } = answer;
    if (expect === 'no-prefix-match') {
        return matches.length === 0;
    }
    const places = {
        first: matches.slice(0, 1),
        shown: [...matches, ...baseForms, ...near],
        near,
        romanized,
    };
    return places[expect].some(({ normalized }) => word.split('|').includes(normalized));
}
