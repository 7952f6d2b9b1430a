// Synthetic Kannada misspellings, since no public set of real ones exists.

import { searcherFor } from '@/search/searcher';
import type { Random } from '@/study/draw';

import { openBuiltDictionary } from '../support/built-dictionary';
import type { Figure } from '../support/figures';
import { readHeadwords } from '../support/headwords';
import { pick, seededRandom, withSoundConfusion, withTypingSlip } from '../support/misspell';
import { RankingScore } from './ranking-score';

const CASES = 3000;
const COMMONEST = 10_000;

const KINDS: {
    name: string;
    misspell: (word: string, random: Random) => string;
    target: [number, number];
}[] = [
    { name: 'sound confusions', misspell: withSoundConfusion, target: [90, 99] },
    {
        name: 'typing slips',
        misspell: (word, random) => withTypingSlip(word, 'kn', random),
        target: [85, 97],
    },
];

/** Each of the commonest words is as likely to be drawn as another. Scores those with no prefix match. */
export async function measure(): Promise<Figure[]> {
    const db = openBuiltDictionary();
    const words = (await readHeadwords(db, 'kn')).slice(0, COMMONEST);
    const figures: Figure[] = [];
    for (const { name, misspell, target } of KINDS) {
        const random = seededRandom(1);
        const score = new RankingScore();
        while (score.cases < CASES) {
            const { normalized } = pick(words, random);
            const { matches, near } = await searcherFor(db).suggest(misspell(normalized, random), 'kn_en');
            if (matches.length === 0) {
                const suggested = near.map((entry) => entry.normalized);
                score.add(suggested, normalized);
            }
        }
        figures.push({
            measure: `Synthetic Kannada ${name} (${CASES}), top 1 / top 5`,
            result: `${score}`,
            target: score.against(...target),
        });
    }
    return figures;
}
