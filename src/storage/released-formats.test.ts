// What users stored with any release opens whole in this one.

import { screen } from '@testing-library/react-native';
import { copyFileSync, existsSync } from 'node:fs';
import { join } from 'node:path';

import { launchApp, press, relaunchApp } from '@/testing/app';
import { readTable } from '@/testing/database';
import { databaseFile } from '@/testing/device';
import { field, listedTitles } from '@/testing/diary';
import { listedWords } from '@/testing/search-screen';

import { MIGRATIONS } from './migrations';

const fixture = (format: number) => join(__dirname, `fixtures/format-${format}.sqlite`);

test('the current format has a fixture', () => {
    expect(existsSync(fixture(MIGRATIONS.length))).toBe(true);
});

test('a database of format 1 keeps its searches, plan, quizzes, notes and Pro', async () => {
    copyFileSync(fixture(1), databaseFile());

    await launchApp();
    expect(listedWords('recent-search')).toEqual(['ಮನೆ', 'water']);
    expect(screen.queryByTestId('ad-banner')).toBeNull();

    await relaunchApp('/study');
    expect(screen.getAllByTestId('plan-row')).toHaveLength(3);
    expect(await readTable('StudyItem')).toMatchObject([
        { headword: 'water', status: 'known', correctStreak: 3, addedAt: Date.UTC(2027, 0, 1) },
        { headword: 'ಮನೆ', status: 'learning', correctStreak: 1 },
        { headword: 'Monday', status: 'new', lastQuizzedAt: null },
    ]);
    expect(await readTable('QuizSession')).toMatchObject([{ score: 1, state: 'abandoned' }]);
    expect(await readTable('QuizAnswer')).toMatchObject([{ correct: 1 }, { headword: 'tree', chosen: 3 }]);

    await relaunchApp('/diary');
    expect(listedTitles()).toEqual(['No title', 'ಸೋಮವಾರ']);
    await press(screen.getByText('ಸೋಮವಾರ'));
    expect(field('body')).toHaveDisplayValue('ಆನ್\u200Cಲೈನ್ ಪಾಠ\n100% 🙂', { normalizer: (text) => text });
});
