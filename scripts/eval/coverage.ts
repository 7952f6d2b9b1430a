// How much running text reaches an entry, directly or by its ending.

import { toSearchKey } from '@/language/search-key';
import { type Searcher, searcherFor } from '@/search/searcher';

import { sortByScore } from '../dictionary/collections';
import { type Counts, readSpokenEnglish } from '../dictionary/sources/word-counts';
import { openBuiltDictionary } from '../support/built-dictionary';
import { type Figure, percent } from '../support/figures';
import { loadSources } from './sources';

const COMMONEST_FORMS = 5000;
/** Numbers and runs of several words are not word forms. Names and stray letters are counted. */
const WORD_FORM = /^[\p{L}\p{M}']+$/u;
/** SUBTLEX cuts words at the apostrophe, so it counts don't as don and t. */
const CONTRACTION_PIECE =
    /^(s|t|m|d|re|ll|ve|don|ain|(is|are|was|were|does|did|has|had|have|[cw]ould|should)n)$/;

/** These counts also rank the dictionary and chose its core list, so they are not held-out text. */
export async function measure(): Promise<Figure[]> {
    const searcher = searcherFor(openBuiltDictionary());
    const { writtenEnglish, writtenKannada } = await loadSources();
    const spoken = readSpokenEnglish().counts;
    const wholeWords = new Map([...spoken].filter(([form]) => !CONTRACTION_PIECE.test(form)));
    const texts: [name: string, counts: Counts, target: number][] = [
        ['written English', writtenEnglish, 0.97],
        ['spoken English', spoken, 0.97],
        ['spoken English, less pieces of contractions,', wholeWords, 0.97],
        ['Kannada', writtenKannada, 0.9],
    ];
    const figures: Figure[] = [];
    for (const [name, counts, target] of texts) {
        const { direct, byEnding } = await shareReached(searcher, counts);
        figures.push({
            measure: `Running ${name} that reaches an entry (${COMMONEST_FORMS} commonest forms, weighted)`,
            result: percent(direct + byEnding),
            reference: `Without endings: ${percent(direct)}`,
            target: { text: percent(target), met: direct + byEnding >= target },
        });
    }
    return figures;
}

async function shareReached(
    searcher: Searcher,
    counts: Counts,
): Promise<{ direct: number; byEnding: number }> {
    const forms = [...counts].filter(([form]) => WORD_FORM.test(form));
    let total = 0;
    let direct = 0;
    let byEnding = 0;
    for (const [form, count] of sortByScore(forms, ([, uses]) => uses).slice(0, COMMONEST_FORMS)) {
        const { matches, baseForms } = await searcher.suggest(form, 'auto');
        total += count;
        if (matches.length > 0 && toSearchKey(matches[0].normalized) === toSearchKey(form)) {
            direct += count;
        } else if (baseForms.length > 0) {
            byEnding += count;
        }
    }
    return { direct: direct / total, byEnding: byEnding / total };
}
