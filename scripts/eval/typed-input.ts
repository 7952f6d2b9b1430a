// What keyboards and pastes really give, on the full dictionary.

import { searcherFor } from '@/search/searcher';
import { meetsExpectation, TYPED_INPUT_CASES } from '@/testing/typed-input';

import { openBuiltDictionary } from '../support/built-dictionary';
import type { Figure } from '../support/figures';

/** Names the cases that fail. */
export async function measure(): Promise<Figure[]> {
    const searcher = searcherFor(openBuiltDictionary());
    const failed: string[] = [];
    for (const typed of TYPED_INPUT_CASES) {
        if (!meetsExpectation(await searcher.suggest(typed.query, 'auto'), typed)) {
            failed.push(typed.query);
        }
    }
    const passed = `${TYPED_INPUT_CASES.length - failed.length} of ${TYPED_INPUT_CASES.length}`;
    return [
        {
            measure: 'Typed-input cases',
            result: [passed, ...failed.map((query) => `not ${query}`)].join('; '),
            target: { text: 'all', met: failed.length === 0 },
        },
    ];
}
