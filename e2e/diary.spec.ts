// The diary and its keyboards, in Chromium.

import type { Page } from '@playwright/test';

import { typeOnLayout } from '@/testing/type-on-layout';

import { openBuiltDictionary } from '../scripts/support/built-dictionary';
import { readHeadwords } from '../scripts/support/headwords';
import { button, choice, noteBody } from './support/controls';
import { expect, test } from './support/fixtures';

const titles = (page: Page) => page.getByTestId('note-title');
const bar = (page: Page) => page.getByTestId('candidate-bar');

async function pressKeys(page: Page, keys: string) {
    for (const key of keys) {
        await page.getByRole('group').getByRole('button', { name: key, exact: true }).click();
    }
}

test('acceptance 8: a consonant and then a vowel sign insert one combined character', async ({
    app,
    page,
}) => {
    await app.openOffline('/diary');
    await button(page, 'New note').click();
    await choice(page, 'Kannada layout').click();
    await pressKeys(page, 'ಕಾ');
    await expect(noteBody(page)).toHaveValue('ಕಾ');
    await expect(noteBody(page)).toHaveAttribute('inputmode', 'none');
});

test('the layout types at the caret and over a selection, and its bar completes offline', async ({
    app,
    page,
}) => {
    await app.openOffline('/note');
    await noteBody(page).fill('ಒಂದು ಮರ');
    await choice(page, 'Kannada layout').click();
    await noteBody(page).press('Shift+ArrowLeft');
    await noteBody(page).press('Shift+ArrowLeft');
    await pressKeys(page, 'ಪುಸ್');
    await bar(page).getByRole('button', { name: 'ಪುಸ್ತಕ', exact: true }).click();
    await noteBody(page).press('Home');
    await pressKeys(page, 'ಾ');
    await expect(noteBody(page)).toHaveValue('ಆಒಂದು ಪುಸ್ತಕ');
});

test('acceptance 9: with no network, Phonetic says so and keeps the Latin text', async ({ app, page }) => {
    await app.openOffline('/note');
    await noteBody(page).pressSequentially('namaskara');
    await expect(bar(page)).toContainText('Phonetic needs internet — switch to Kannada layout');
    await expect(noteBody(page)).toHaveValue('namaskara');
});

test('with a network, a tap on a candidate replaces the Latin word, and typing goes on', async ({
    app,
    page,
}) => {
    await app.open('/note');
    await noteBody(page).pressSequentially('namaskara');
    await button(page, 'ನಮಸ್ಕಾರ').click();
    await page.keyboard.type(' maneyalli');
    await button(page, 'ಮನೆಯಲ್ಲಿ').click();
    await expect(noteBody(page)).toHaveValue('ನಮಸ್ಕಾರ ಮನೆಯಲ್ಲಿ');
});

test('acceptance 10: the list follows a note as it is made, edited, shared and deleted', async ({
    app,
    page,
}) => {
    await page.addInitScript(() => {
        navigator.share = async (data) => void Reflect.set(window, 'shared', data?.text);
    });
    await app.openOffline('/diary');
    await button(page, 'New note').click();
    await noteBody(page).fill('ಇಂದು ಮಳೆ');
    await button(page, 'Back').click();
    await expect(titles(page)).toHaveText(['ಇಂದು ಮಳೆ']);

    await titles(page).click();
    await page.getByRole('textbox', { name: 'Title' }).fill('ಸೋಮವಾರ');
    await button(page, 'Share').click();
    await expect.poll(() => page.evaluate(() => Reflect.get(window, 'shared'))).toBe('ಸೋಮವಾರ\n\nಇಂದು ಮಳೆ');
    await button(page, 'Back').click();
    await expect(titles(page)).toHaveText(['ಸೋಮವಾರ']);
    await app.reload();

    await titles(page).click();
    await button(page, 'Delete note').click();
    await button(page, 'Delete').click();
    await expect(page.getByText('No notes yet.')).toBeVisible();
});

test('a browser without a share sheet copies the note and says so', async ({ app, page, context }) => {
    await context.grantPermissions(['clipboard-read', 'clipboard-write']);
    await page.addInitScript(() => Reflect.deleteProperty(Navigator.prototype, 'share'));
    await app.open('/note');
    await noteBody(page).fill('ಮಳೆ');
    await button(page, 'Share').click();
    await expect(page.getByText('the note was copied')).toBeVisible();
    expect(await page.evaluate(() => navigator.clipboard.readText())).toBe('ಮಳೆ');
});

test('what was typed just before a reload is kept', async ({ app, page }) => {
    await app.open('/diary');
    await button(page, 'New note').click();
    await noteBody(page).fill('ಕೊನೆಯ ಮಾತು');
    // The browser holds the page open while a note is unsaved.
    page.once('dialog', (dialog) => setTimeout(() => dialog.dismiss(), 100));
    await page.evaluate(() => location.reload());
    await button(page, 'Back').click();
    await expect(titles(page)).toHaveText(['ಕೊನೆಯ ಮಾತು']);
    await app.reload();
    await expect(titles(page)).toHaveText(['ಕೊನೆಯ ಮಾತು']);
});

test('every modern headword can be typed on the layout', async () => {
    // Letters and marks that only old texts use.
    const archaic = /[ಀಁಌೡೢೣೱೲ]/;
    const words = (await readHeadwords(openBuiltDictionary(), 'kn')).map(({ headword }) => headword);
    expect(words.length).toBeGreaterThan(93_478);
    expect(words.filter((word) => !archaic.test(word) && typeOnLayout(word) !== word)).toEqual([]);
});
