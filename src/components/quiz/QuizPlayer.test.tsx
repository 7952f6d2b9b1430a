// Quizzes, through the whole app.

import { act, fireEvent, screen, within } from '@testing-library/react-native';

import { romanize } from '@/language/romanize';
import { launchApp, passTime, relaunchApp, tap } from '@/testing/app';
import { bundleDictionary, readTable } from '@/testing/database';
import { killAt, setDiskFull } from '@/testing/device';
import { answer, currentQuestion, fillPlan, FOUR_WORDS } from '@/testing/study';

async function startQuiz(...choices: string[]) {
    const app = await launchApp('/study');
    await tap(screen.queryByText('Quiz on all words') ? 'Quiz on all words' : 'Start quiz');
    for (const choice of choices) {
        await tap(choice, 'radio');
    }
    await tap('Start');
    return app;
}

/** Answers ten questions, and returns the words that it got wrong. */
async function play(isRight: (position: number) => boolean) {
    const missed: string[] = [];
    for (let position = 0; position < 10; position++) {
        if (!isRight(position)) {
            missed.push(currentQuestion().subject.headword);
        }
        await answer(isRight(position));
        await tap('Next');
    }
    return missed;
}

async function progressOf({ headword }: { headword: string }) {
    return (await readTable('StudyItem')).find((item) => item.headword === headword);
}

test('acceptance 6: 7 right answers of 10 show 7/10 (70%) and 3 missed words', async () => {
    const app = await startQuiz();
    const missed = await play((position) => position < 7);
    expect(screen.getByText('7/10 (70%)')).toBeVisible();
    expect(screen.getAllByTestId('missed-word')).toHaveLength(3);
    missed.forEach((word, index) => {
        expect(within(screen.getAllByTestId('missed-word')[index]).getByText(word)).toBeVisible();
    });
    expect(await readTable('QuizSession')).toMatchObject([{ source: 'all', score: 7, state: 'completed' }]);

    await relaunchApp(app.getPathnameWithParams());
    await tap('Add missed to plan');
    expect(screen.getByText('These words are in your plan.')).toBeVisible();
    await tap('Back to Study Plan');
    expect(screen.getAllByTestId('plan-row')).toHaveLength(3);
});

test.each(['English to Kannada', 'Kannada to English'])(
    'acceptance 7: a word at streak 2 becomes Known when answered right, %s',
    async (direction) => {
        await fillPlan(FOUR_WORDS, "status = 'learning', correctStreak = 2");
        await startQuiz(direction);
        for (let known = 1; known <= 4; known++) {
            const { subject } = currentQuestion();
            await answer(true);
            expect(await progressOf(subject)).toMatchObject({ status: 'known', correctStreak: 3 });
            expect((await readTable('StudyItem')).filter(({ status }) => status === 'known')).toHaveLength(
                known,
            );
            await tap('Next');
        }
        await tap('Back');
        expect(screen.getAllByTestId('plan-row').map((row) => within(row).getByText('Known'))).toHaveLength(
            4,
        );
    },
);

test('a wrong answer marks both options, and makes a Known word Learning', async () => {
    await fillPlan(FOUR_WORDS, "status = 'known', correctStreak = 5");
    await startQuiz();
    const { subject, options, rightOption } = currentQuestion();
    expect(screen.getByText(romanize(options[0].headword))).toBeVisible();
    expect(screen.getByRole('button', { name: 'Next' })).toBeDisabled();
    await answer(false);
    const shown = screen.getAllByTestId('quiz-option');
    expect(within(shown[rightOption]).getByLabelText('Right answer')).toBeVisible();
    expect(within(shown[(rightOption + 1) % 4]).getByLabelText('Wrong answer')).toBeVisible();
    expect(await progressOf(subject)).toMatchObject({ status: 'learning', correctStreak: 0 });
});

test.each(['prompt', 'right option'])('in an All words quiz, a saved %s moves its streak', async (side) => {
    await startQuiz();
    const { prompt, options, rightOption } = currentQuestion();
    await fillPlan([(side === 'prompt' ? prompt : options[rightOption]).normalized]);
    await answer(true);
    expect(await readTable('StudyItem')).toMatchObject([
        { status: 'new', correctStreak: 1, lastQuizzedAt: Date.now() },
    ]);
});

test('the missed list names each word once, and adding them resets nothing', async () => {
    await fillPlan(FOUR_WORDS);
    await startQuiz();
    await play(() => false);
    expect(screen.getAllByTestId('missed-word')).toHaveLength(4);

    await tap('Back to Study Plan');
    await tap('Delete water');
    const kept = await readTable('StudyItem');
    await relaunchApp('/quiz/result?session=1');
    await tap('Add missed to plan');
    expect(await readTable('StudyItem')).toMatchObject([...kept, { headword: 'water', status: 'new' }]);
});

test('a double tap counts once, on an option and on Next', async () => {
    await fillPlan(FOUR_WORDS);
    await startQuiz();
    const { subject, rightOption } = currentQuestion();
    const options = screen.getAllByTestId('quiz-option');
    fireEvent.press(options[rightOption]);
    fireEvent.press(options[(rightOption + 1) % 4]);
    await passTime();
    expect(await readTable('QuizAnswer')).toMatchObject([{ chosen: rightOption, correct: 1 }]);
    expect(await progressOf(subject)).toMatchObject({ correctStreak: 1 });

    const next = screen.getByRole('button', { name: 'Next' });
    act(() => [next, next].forEach((button) => fireEvent.press(button)));
    expect(screen.getByText('Question 2 of 10')).toBeVisible();
});

test('leaving mid-quiz saves the session as Abandoned, with its answers', async () => {
    await startQuiz('20');
    await answer(true);
    await tap('Back');
    expect(await readTable('QuizSession')).toMatchObject([
        { state: 'abandoned', length: 20, score: 1, endedAt: Date.now() },
    ]);
});

test.each([/UPDATE QuizSession/, /UPDATE StudyItem/, /COMMIT/])(
    'killed during an answer at %s, none of it is saved and the next launch abandons the quiz',
    async (step) => {
        await fillPlan(FOUR_WORDS);
        await startQuiz();
        await answer(true);
        await tap('Next');
        const before = await readTable('StudyItem');
        const killed = killAt(step);
        await answer(true);
        await killed;

        await relaunchApp('/quiz/play');
        expect(screen.getByText('This quiz has ended.')).toBeVisible();
        expect(await readTable('StudyItem')).toEqual(before);
        expect(await readTable('QuizAnswer')).toHaveLength(1);
        expect(await readTable('QuizSession')).toMatchObject([{ state: 'abandoned', score: 1 }]);
    },
);

test('on a full disk a quiz does not start and an answer is not marked, and both can be tried again', async () => {
    await launchApp('/quiz/setup');
    setDiskFull(true);
    await tap('Start');
    expect(screen.getByText(/could not be started/)).toBeOnTheScreen();
    setDiskFull(false);
    await tap('Start');

    setDiskFull(true);
    await answer(true);
    expect(screen.getByText(/could not be saved/)).toBeOnTheScreen();
    expect(screen.queryByLabelText('Right answer')).toBeNull();
    setDiskFull(false);
    await answer(true);
    expect(await readTable('QuizSession')).toMatchObject([{ score: 1 }]);
});

test('a result names the same missed words under a dictionary with other ids', async () => {
    await fillPlan(FOUR_WORDS);
    await startQuiz();
    const missed = await play((position) => position > 1);
    await bundleDictionary([
        { lang: 'en', headword: 'aardvark', frequency: 1, senses: [{ gloss: 'ಪ್ರಾಣಿ', pos: 'noun' }] },
    ]);
    await relaunchApp('/quiz/result?session=1');
    screen.getAllByTestId('missed-word').forEach((row, index) => {
        expect(row).toHaveTextContent(`${missed[index]}No longer in the dictionary`);
    });
    expect(screen.getAllByTestId('missed-word')).toHaveLength(2);
});

test.each(['', '?session=9', '?session=x'])('a link to no finished quiz (%s) says so', async (query) => {
    await launchApp(`/quiz/result${query}`);
    expect(screen.getByText('This quiz has ended.')).toBeVisible();
});
