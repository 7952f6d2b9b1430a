// What the study tests share: saved words, a speech engine, and playing a quiz through the screen.

import { fireEvent, screen } from '@testing-library/react-native';

import { hasKannada } from '@/language/kannada-script';
import type { SavedWord, StudyItem } from '@/models/study';
import type { Voice } from '@/services/speech';
import { deviceSpeech } from '@/services/speech-device';
import { createLocalSpeech, type LocalSpeech } from '@/services/speech-local';
import { addToPlan } from '@/storage/study-plan';
import { useQuizStore } from '@/stores/quiz';

import { passTime } from './app';
import { openTestDatabase } from './database';

export const FOUR_WORDS = ['water', 'house', 'book', 'ನಾಯಿ'];

export function savedWord(headword: string): SavedWord {
    return { lang: hasKannada(headword) ? 'kn' : 'en', normalized: headword, headword };
}

/** Adds `words` to the plan, then sets `columns`, such as `correctStreak = 2`, on every saved word. */
export async function fillPlan(words: string[], columns?: string): Promise<void> {
    const db = await openTestDatabase();
    await addToPlan(db, words.map(savedWord));
    if (columns) {
        await db.execAsync(`UPDATE StudyItem SET ${columns}`);
    }
}

export async function readTable<Row = StudyItem>(table = 'StudyItem'): Promise<Row[]> {
    return (await openTestDatabase()).getAllAsync<Row>(`SELECT * FROM ${table} ORDER BY rowid`, []);
}

/** Puts the stand-in in place of the device's engine. */
export function installSpeech(voices?: Voice[]): LocalSpeech {
    const speech = createLocalSpeech(voices);
    Object.assign(deviceSpeech, speech);
    return speech;
}

export async function tap(name: string | RegExp, role = 'button'): Promise<void> {
    fireEvent.press(screen.getByRole(role, { name }));
    await passTime();
}

export function currentQuestion() {
    const { questions, position } = useQuizStore.getState().quiz!;
    return questions[position];
}

export async function answer(isRight: boolean): Promise<void> {
    const option = (currentQuestion().rightOption + (isRight ? 0 : 1)) % 4;
    fireEvent.press(screen.getAllByTestId('quiz-option')[option]);
    await passTime();
}
