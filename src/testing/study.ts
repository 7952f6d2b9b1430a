// What the study tests share: saved words, a speech engine, and playing a quiz through the screen.

import { screen } from '@testing-library/react-native';

import { hasKannada } from '@/language/kannada-script';
import type { SavedWord } from '@/models/study';
import type { Voice } from '@/services/speech';
import { createLocalSpeech, type LocalSpeech } from '@/services/speech-local';
import { addToPlan } from '@/storage/study-plan';
import { useQuizStore } from '@/stores/quiz';

import { press } from './app';
import { openTestDatabase } from './database';
import { localServices } from './services';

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

/** Gives the test phone's engine these voices. */
export function installSpeech(voices?: Voice[]): LocalSpeech {
    localServices.speech = createLocalSpeech(voices);
    return localServices.speech;
}

export function currentQuestion() {
    const { questions, position } = useQuizStore.getState().quiz!;
    return questions[position];
}

export async function answer(isRight: boolean): Promise<void> {
    const option = (currentQuestion().rightOption + (isRight ? 0 : 1)) % 4;
    await press(screen.getAllByTestId('quiz-option')[option]);
}
