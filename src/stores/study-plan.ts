// Changes to the study plan. Each tells the screens that show the plan, or says that it failed.

import { t } from 'i18next';
import { create } from 'zustand';

import type { WordKey } from '@/models/entry';
import type { SavedWord } from '@/models/study';
import type { AppDatabase } from '@/storage/sql-database';
import { addToPlan, removeFromPlan, restoreToPlan } from '@/storage/study-plan';

import { showMessage } from './messages';

const UNDO_MS = 5000;

/** Counts the changes, for screens to subscribe to. */
export const planRevision = create<number>(() => 0);

/** Resolves to null if the write failed. */
async function changePlan<Result>(write: Promise<Result>): Promise<Result | null> {
    try {
        const result = await write;
        planRevision.setState((revision) => revision + 1);
        return result;
    } catch {
        showMessage(t('common.saveFailed'));
        return null;
    }
}

export async function saveWords(db: AppDatabase, words: SavedWord[]): Promise<void> {
    await changePlan(addToPlan(db, words));
}

/** Offers Undo. Resolves to whether the word was removed. */
export async function removeWord(db: AppDatabase, word: WordKey): Promise<boolean> {
    const item = await changePlan(removeFromPlan(db, word));
    if (item) {
        showMessage(t('study.removed', { word: item.headword }), {
            action: { label: t('common.undo'), onPress: () => void changePlan(restoreToPlan(db, item)) },
            durationMs: UNDO_MS,
        });
    }
    return item !== null;
}
