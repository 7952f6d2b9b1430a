// Real English misspellings: our ranking against SymSpell's rule and GNU Aspell.

import { spawnSync } from 'node:child_process';

import { toSearchKey } from '@/language/search-key';
import { searcherFor } from '@/search/searcher';
import { loadWordIndex } from '@/storage/search-index';

import { allWithinDistance } from '../support/all-within-distance';
import { openBuiltDictionary } from '../support/built-dictionary';
import { type Figure, percent } from '../support/figures';
import { isHeldOut, readEvalFile, readEvalTable } from './eval-sets';
import { RankingScore } from './ranking-score';

export const MISSPELLING_SETS = ['aspell-common.tab', 'aspell-hard.tab', 'wikipedia.dat', 'birkbeck.dat'];

/** The pairs of a set, as search keys. */
export function readMisspellings(set: string): [wrong: string, right: string][] {
    const name = `english-misspellings/${set}`;
    if (set.endsWith('.tab')) {
        return readEvalTable(name).map(([wrong, right]) => [toSearchKey(wrong), toSearchKey(right)]);
    }
    return readEvalFile(name)
        .replaceAll('_', ' ')
        .split(/^\$/m)
        .flatMap((group) => {
            const [right, ...wrongs] = group.trim().split('\n').map(toSearchKey);
            return wrongs.map((wrong): [string, string] => [wrong, right]);
        });
}

/** Scores held-out pairs that have no prefix match, and whose answer is a headword within two edits. */
export async function measure(): Promise<Figure[]> {
    const db = openBuiltDictionary();
    const index = await loadWordIndex(db, 'en');
    const figures: Figure[] = [];
    for (const set of MISSPELLING_SETS) {
        const [ours, rule] = [new RankingScore(), new RankingScore()];
        const scored: [string, string][] = [];
        for (const [wrong, right] of readMisspellings(set).filter(([, answer]) => isHeldOut(answer))) {
            const { matches, near } = await searcherFor(db).suggest(wrong, 'en_kn');
            const byRule = allWithinDistance(index, wrong, 2).map(({ key }) => key);
            if (matches.length > 0 || !byRule.includes(right)) {
                continue;
            }
            const suggested = near.map(({ normalized }) => toSearchKey(normalized));
            ours.add(suggested, right);
            rule.add(byRule, right);
            scored.push([wrong, right]);
        }
        const fewerMisses = 1 - (1 - ours.top1) / (1 - rule.top1);
        figures.push({
            measure: `English misspellings, ${set} (${ours.cases}), top 1 / top 5`,
            result: `${ours}; ${percent(fewerMisses)} fewer misses`,
            reference: `SymSpell's rule ${rule}; Aspell ${scoreAspell(scored) ?? 'not installed'}`,
            target: { text: '25% fewer, top 5 no worse', met: fewerMisses >= 0.25 && ours.top5 >= rule.top5 },
        });
    }
    return figures;
}

/** Aspell suggests from its own English word list. */
function scoreAspell(pairs: [string, string][]): RankingScore | null {
    // A caret makes the line text, whatever it begins with.
    const input = pairs.map(([wrong]) => `^${wrong}\n`).join('');
    const { status, stdout } = spawnSync('aspell', ['pipe', '--lang=en'], {
        input,
        encoding: 'utf8',
        maxBuffer: Infinity,
    });
    if (status !== 0) {
        return null;
    }
    const score = new RankingScore();
    // A banner line comes first, and an empty line ends each answer.
    const answers = stdout.slice(stdout.indexOf('\n') + 1).match(/(?:.+\n)*\n/g) ?? [];
    for (const [line, [, right]] of pairs.entries()) {
        score.add(/: (.*)/.exec(answers[line])?.[1].split(', ').map(toSearchKey) ?? [], right);
    }
    return score;
}
