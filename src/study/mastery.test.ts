// The spec's rules for mastery and scores.

import fc from 'fast-check';

import type { Mastery } from '@/models/study';

import { masteryAfter, scorePercent } from './mastery';

const NEW: Mastery = { status: 'new', correctStreak: 0 };

test('the streak counts right answers since the last wrong one, and decides the status', () => {
    fc.assert(
        fc.property(fc.array(fc.boolean()), (answers) => {
            const correctStreak = answers.length - 1 - answers.lastIndexOf(false);
            const short = answers.includes(false) ? 'learning' : 'new';
            expect(answers.reduce(masteryAfter, NEW)).toEqual({
                correctStreak,
                status: correctStreak >= 3 ? 'known' : short,
            });
        }),
        { seed: 1 },
    );
});

test.each([
    [7, 10, 70],
    [20, 30, 67],
    [1, 30, 3],
    [0, 20, 0],
])('%i of %i is %i%%', (score, length, percent) => {
    expect(scorePercent(score, length)).toBe(percent);
});
