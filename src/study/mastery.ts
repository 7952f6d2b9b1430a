// The spec's rules for mastery and scores.

import type { Mastery } from '@/models/study';

const KNOWN_STREAK = 3;

/** A right answer short of the streak changes no status, so a New word stays New. */
export function masteryAfter({ status, correctStreak }: Mastery, correct: boolean): Mastery {
    if (!correct) {
        return { status: 'learning', correctStreak: 0 };
    }
    const streak = correctStreak + 1;
    return { status: streak >= KNOWN_STREAK ? 'known' : status, correctStreak: streak };
}

export function scorePercent(score: number, length: number): number {
    return Math.round((100 * score) / length);
}
