// The study plan's list: one status or all, read only as far as the user has scrolled.

import { useCallback, useState } from 'react';

import { PLAN_FIRST_PAGE, type StudyFilter, type StudyItem, type WithEntry } from '@/models/study';
import type { SqlDatabase } from '@/storage/sql-database';
import { canQuizPlan, readPlan } from '@/storage/study-plan';

import type { FocusedRead } from './use-focused-read';
import { usePlanRead } from './use-plan-read';

interface StudyPlan extends FocusedRead<{
    items: WithEntry<StudyItem>[];
    canQuiz: boolean;
    filter: StudyFilter;
}> {
    setFilter: (filter: StudyFilter) => void;
    showMore: () => void;
}

export function useStudyPlan(): StudyPlan {
    const [{ filter, limit }, setView] = useState({ filter: 'all' as StudyFilter, limit: PLAN_FIRST_PAGE });
    const read = usePlanRead(
        useCallback(
            async (db: SqlDatabase) => ({
                filter,
                items: await readPlan(db, filter, limit),
                canQuiz: await canQuizPlan(db),
            }),
            [filter, limit],
        ),
    );
    return {
        ...read,
        setFilter: (chosen) => setView({ filter: chosen, limit: PLAN_FIRST_PAGE }),
        showMore: () => {
            // Each read starts from the top, so doubling keeps the total work linear.
            if (read.value?.items.length === limit) {
                setView({ filter, limit: 2 * limit });
            }
        },
    };
}
