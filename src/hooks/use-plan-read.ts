// A read that depends on the study plan, and follows changes made while its screen is in view.

import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import type { AppDatabase } from '@/storage/sql-database';
import { planRevision } from '@/stores/study-plan';

import { type FocusedRead, useFocusedRead } from './use-focused-read';

export function usePlanRead<Value>(read: (db: AppDatabase) => Promise<Value>): FocusedRead<Value> {
    const result = useFocusedRead(read);
    const { reload } = result;
    useFocusEffect(useCallback(() => planRevision.subscribe(reload), [reload]));
    return result;
}
