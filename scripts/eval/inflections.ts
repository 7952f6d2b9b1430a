// Inflected Kannada forms from UniMorph: does the search reach their headword?

import { normalizeText } from '@/language/normalize';
import { searcherFor } from '@/search/searcher';

import { openBuiltDictionary } from '../support/built-dictionary';
import { type Figure, percent } from '../support/figures';
import { readHeadwords } from '../support/headwords';
import { readEvalTable } from './eval-sets';

const TARGET = 0.93;

/** Scores pairs whose answer is a headword. It must be among the base forms, or be the form itself. */
export async function measure(): Promise<Figure[]> {
    const db = openBuiltDictionary();
    const headwords = new Set((await readHeadwords(db, 'kn')).map(({ normalized }) => normalized));
    const pairs = readEvalTable('kannada-inflections.tsv')
        .map((pair) => pair.map(normalizeText))
        .filter(([, headword]) => headwords.has(headword));
    let reached = 0;
    for (const [form, headword] of pairs) {
        const { baseForms, best } = await searcherFor(db).suggest(form, 'auto');
        const offered = form === headword ? [best] : baseForms;
        reached += Number(offered.some((entry) => entry?.normalized === headword));
    }
    return [
        {
            measure: `Inflected Kannada forms (${pairs.length}), headword in the first 3`,
            result: percent(reached, pairs.length),
            target: { text: percent(TARGET), met: reached / pairs.length >= TARGET },
        },
    ];
}
