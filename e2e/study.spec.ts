// The study plan and quizzes, in Chromium.

import type { Page } from '@playwright/test';

import { normalizeText } from '@/language/normalize';
import { means } from '@/testing/quiz-faults';

import { exposeSql } from '../scripts/support/browser-sql';
import { openBuiltDictionary } from '../scripts/support/built-dictionary';
import { button } from './support/controls';
import { type App, expect, test } from './support/fixtures';

const WORDS = ['water', 'house', 'book', 'dog'];

const rows = (page: Page) => page.getByTestId('plan-row');

/** Opens a plan of four Learning words at streak 2. */
async function openPlan(app: App, page: Page) {
    const runSql = await exposeSql(page);
    await app.open('/');
    await runSql(`
        INSERT INTO StudyItem (lang, normalized, headword, status, correctStreak, addedAt)
        SELECT 'en', value, value, 'learning', 2, -key FROM json_each('${JSON.stringify(WORDS)}')`);
    await page.getByRole('tab', { name: 'Study' }).click();
    await expect(rows(page)).toHaveCount(4);
    return runSql;
}

/** Answers an English prompt as a learner would: by what the dictionary says. Returns the prompt. */
async function answer(page: Page, isRight: boolean) {
    const db = openBuiltDictionary();
    await expect(button(page, 'Next')).toBeDisabled();
    const prompt = await page.getByTestId('quiz-prompt').innerText();
    const options = await page.getByTestId('quiz-option').allInnerTexts();
    const verdicts = await Promise.all(
        options.map((text) =>
            means(db, { lang: 'en', normalized: normalizeText(prompt) }, normalizeText(text.split('\n')[0])),
        ),
    );
    await db.closeAsync();
    await page.getByTestId('quiz-option').nth(verdicts.indexOf(isRight)).click();
    await expect(button(page, 'Next')).toBeEnabled();
    return prompt;
}

async function swipe(page: Page, distance: number) {
    const { x, y, width, height } = (await rows(page).nth(1).boundingBox())!;
    await page.mouse.move(x + width / 2, y + height / 2);
    await page.mouse.down();
    await page.mouse.move(x + width / 2 + distance, y + height / 2, { steps: 10 });
    // A pause, so that the distance decides and not the speed.
    await page.waitForTimeout(200);
    await page.mouse.move(x + width / 2 + distance, y + height / 2 + 1);
    await page.mouse.up();
}

test('acceptance 5: starring 4 words lists 4 New items and enables "Start quiz"', async ({ app, page }) => {
    await app.open('/study');
    await expect(page.getByText('Star words in the dictionary to build your plan.')).toBeVisible();
    for (const word of WORDS) {
        await expect(button(page, 'Start quiz')).toBeDisabled();
        await app.open(`/entry?lang=en&word=${word}`);
        await button(page, 'Add to study plan').click();
        await expect(button(page, 'Remove from study plan')).toBeVisible();
        await app.open('/study');
    }
    await expect(rows(page)).toHaveText([...WORDS].reverse().map((word) => new RegExp(`${word}.*New`)));
    await expect(button(page, 'Start quiz')).toBeEnabled();
});

test('acceptance 6: 7 right answers of 10 show 7/10 (70%) and 3 missed words', async ({ app, page }) => {
    await app.openOffline('/study');
    await button(page, 'Quiz on all words').click();
    await button(page, 'Start').click();
    const prompts = [];
    for (let position = 0; position < 10; position++) {
        prompts.push(await answer(page, position < 7));
        await button(page, 'Next').click();
    }
    await expect(page.getByText('7/10 (70%)')).toBeVisible();
    await app.reload();
    await expect(page.getByTestId('missed-word')).toContainText(prompts.slice(7));
    await button(page, 'Add missed to plan').click();
    await button(page, 'Back to Study Plan').click();
    await expect(rows(page)).toHaveCount(3);
});

test('acceptance 7: a word at streak 2 becomes Known when answered right', async ({ app, page }) => {
    await openPlan(app, page);
    await button(page, 'Start quiz').click();
    await button(page, 'Start').click();
    const word = await answer(page, true);
    await button(page, 'Back').click();
    await expect(rows(page).filter({ hasText: 'Known' })).toContainText([word]);
    await app.reload();
    await page.getByRole('radio', { name: 'Known' }).click();
    await expect(rows(page)).toHaveText([new RegExp(`${word}.*Known`)]);
});

test('the right option turns green and a wrong choice red, each with a mark', async ({ app, page }) => {
    await app.open('/quiz/setup');
    await button(page, 'Start').click();
    await answer(page, false);
    const marked = (name: string) => page.getByTestId('quiz-option').filter({ has: page.getByLabel(name) });
    await expect(marked('Right answer')).toHaveCSS('border-color', 'rgb(26, 115, 64)');
    await expect(marked('Wrong answer')).toHaveCSS('border-color', 'rgb(192, 48, 48)');

    await app.reload();
    await button(page, 'Back to Study Plan').click();
    await expect(button(page, 'Start quiz')).toBeVisible();
});

for (const [way, distance] of Object.entries({ left: -160, right: 160 })) {
    test(`a swipe to the ${way} deletes a row, and Undo puts it back in its place`, async ({ app, page }) => {
        await openPlan(app, page);
        await swipe(page, distance);
        await expect(rows(page)).toHaveCount(3);
        await button(page, 'Undo').click();
        await expect(rows(page)).toHaveText(WORDS.map((word) => new RegExp(`${word}.*Learning`)));
        await expect(page).toHaveURL('/study');
    });
}

test('a short swipe does nothing, and a tap then opens the entry', async ({ app, page }) => {
    await openPlan(app, page);
    await swipe(page, -40);
    await expect(page).toHaveURL('/study');
    await expect(rows(page)).toHaveCount(4);
    await page.getByRole('button', { name: /^house/ }).click();
    await expect(button(page, 'Remove from study plan')).toBeVisible();
});

test('a swipe that cannot be saved says so, and the row slides back', async ({ app, page }) => {
    const runSql = await openPlan(app, page);
    await runSql('PRAGMA query_only = on');
    await swipe(page, -160);
    await expect(page.getByText('could not be saved')).toBeVisible();
    await expect(button(page, 'Delete house')).toBeInViewport({ ratio: 1 });
    await expect(page.getByRole('button', { name: /^house/ })).toBeInViewport({ ratio: 1 });
});
