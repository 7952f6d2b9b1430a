// The study plan, through the whole app.

import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { FlatList } from 'react-native';

import { launchApp, passTime, relaunchApp, tap } from '@/testing/app';
import { bundleDictionary, readTable } from '@/testing/database';
import { setDiskFull } from '@/testing/device';
import { fillPlan, FOUR_WORDS, savedWord } from '@/testing/study';
import { openEntry } from '@/utils/open-entry';

const SAVE_FAILED = /could not be saved/;

const startQuiz = () => screen.getByRole('button', { name: 'Start quiz' });
const listedWords = () =>
    screen.queryAllByLabelText(/^Delete /).map((button) => button.props.accessibilityLabel.slice(7));

async function star(word: string) {
    act(() => openEntry(savedWord(word)));
    await passTime();
    await tap('Add to study plan');
    await tap('Back');
}

test('acceptance 5: starring 4 words lists 4 New items and enables "Start quiz"', async () => {
    await launchApp('/study');
    expect(screen.getByText('Star words in the dictionary to build your plan.')).toBeVisible();
    for (const word of FOUR_WORDS) {
        expect(startQuiz()).toBeDisabled();
        await star(word);
    }
    expect(startQuiz()).toBeEnabled();
    expect(screen.getAllByTestId('plan-row').map((row) => within(row).getByText('New'))).toHaveLength(4);

    await relaunchApp('/study');
    expect(listedWords()).toEqual([...FOUR_WORDS].reverse());
});

test('a row opens its entry, where the star removes the word and Undo brings it back', async () => {
    await fillPlan(['water'], "status = 'known'");
    await launchApp('/study');
    await tap(/^water/);
    await tap('Remove from study plan');
    expect(await readTable('StudyItem')).toEqual([]);
    await tap('Undo');
    expect(screen.getByRole('button', { name: 'Remove from study plan' })).toBeVisible();
    expect(await readTable('StudyItem')).toMatchObject([{ status: 'known' }]);
});

test('the chips select a status', async () => {
    await fillPlan(['water'], "status = 'learning'");
    await fillPlan(['house']);
    await launchApp('/study');
    await tap('Learning', 'radio');
    expect(listedWords()).toEqual(['water']);
    await tap('Known', 'radio');
    expect(screen.getByText('No words have this status yet.')).toBeVisible();
    await tap('All', 'radio');
    expect(listedWords()).toEqual(['house', 'water']);
});

test('Undo restores status, streak, dates and place, and is offered for 5 s', async () => {
    await fillPlan(FOUR_WORDS, "status = 'learning', correctStreak = 2, addedAt = 7, lastQuizzedAt = 8");
    const before = await readTable('StudyItem');
    await launchApp('/study');
    await tap('Delete house');
    expect(listedWords()).not.toContain('house');
    expect(startQuiz()).toBeDisabled();
    await passTime(4900);
    await tap('Undo');
    expect(await readTable('StudyItem')).toEqual(before);
    expect(listedWords()).toEqual([...FOUR_WORDS].reverse());

    await tap('Delete house');
    await passTime(5500);
    expect(screen.queryByText('Undo')).toBeNull();
});

test('a long plan is read as it is scrolled', async () => {
    await fillPlan(Array.from({ length: 100 }, (_, index) => `word ${index}`));
    await launchApp('/study');
    const lengths = [];
    for (let page = 0; page < 4; page++) {
        lengths.push(screen.UNSAFE_getByType(FlatList).props.data.length);
        fireEvent(screen.UNSAFE_getByType(FlatList), 'endReached');
        await passTime();
    }
    expect(lengths).toEqual([30, 60, 100, 100]);
});

test('on a full disk, neither deleting nor starring looks saved', async () => {
    await fillPlan(['water']);
    await launchApp('/study');
    setDiskFull(true);
    await tap('Delete water');
    expect(screen.getByText(SAVE_FAILED)).toBeOnTheScreen();
    expect(listedWords()).toEqual(['water']);

    await passTime(6000);
    act(() => openEntry(savedWord('house')));
    await passTime(6000);
    await tap('Add to study plan');
    expect(screen.getByText(SAVE_FAILED)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Add to study plan' })).toBeVisible();
});

test('under a dictionary with other ids, words keep their meanings and a missing one is marked', async () => {
    await fillPlan(FOUR_WORDS, 'correctStreak = 2');
    await launchApp('/study');
    const before = await readTable('StudyItem');
    await bundleDictionary(
        ['aardvark', 'book', 'house', 'water'].map((headword) => ({
            lang: 'en',
            headword,
            frequency: 1,
            senses: [{ gloss: `meaning of ${headword}`, pos: 'noun' }],
        })),
    );
    await relaunchApp('/study');
    const [gone, , , water] = screen.getAllByTestId('plan-row');
    expect(gone).toHaveTextContent(/ನಾಯಿ.*No longer in the dictionary/);
    expect(water).toHaveTextContent(/water.*meaning of water/);
    expect(startQuiz()).toBeDisabled();
    expect(await readTable('StudyItem')).toEqual(before);
});
