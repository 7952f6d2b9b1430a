// Kannada words as people typed them in Latin letters.

import { normalizeText } from '@/language/normalize';
import { searcherFor } from '@/search/searcher';

import { openBuiltDictionary } from '../support/built-dictionary';
import type { Figure } from '../support/figures';
import { readHeadwords } from '../support/headwords';
import { isHeldOut, readEvalLines } from './eval-sets';
import { RankingScore } from './ranking-score';

const TYPED_BY_PEOPLE = ['Dakshina', 'AK-Freq'];

/** Scores held-out pairs whose answer is a headword. */
export async function measure(): Promise<Figure[]> {
    const db = openBuiltDictionary();
    const headwords = new Set((await readHeadwords(db, 'kn')).map(({ normalized }) => normalized));
    const score = new RankingScore();
    for (const line of readEvalLines<Record<string, string>>('kannada-in-latin.jsonl')) {
        const right = normalizeText(line['native word']);
        if (TYPED_BY_PEOPLE.includes(line.source) && headwords.has(right) && isHeldOut(right)) {
            const { romanized } = await searcherFor(db).suggest(line['english word'], 'auto');
            const suggested = romanized.map(({ normalized }) => normalized);
            score.add(suggested, right);
        }
    }
    return [
        {
            measure: `Kannada in Latin letters (${score.cases}), top 1 / top 5`,
            result: `${score}`,
            target: score.against(87, 95),
        },
    ];
}
