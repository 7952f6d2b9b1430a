// What only a real browser shows of auto-complete: keys, focus, scrolling, input methods and launch.

import { expect, test } from './support/fixtures';
import { searchField, suggestions } from './support/search';

test('each way of typing finds its word on the full dictionary', async ({ app, page }) => {
    await app.openOffline();
    const cases = [
        ['went', 'found', /^go.*base form/],
        ['ಮನೆಯಲ್ಲಿ', 'found', /^ಮನೆmane.*base form/],
        ['ಪುಸ್ತ್', 'found', /^ಪುಸ್ತಕpustaka/],
        ['reson', 'didYouMean', /^reason/],
        ['becuase', 'near', /^because/],
        ['neeru', 'soundAlikes', /^ನೀರುnīru/],
    ] as const;
    for (const [typed, section, row] of cases) {
        await searchField(page).fill(typed);
        await expect(page.getByTestId(`section-${section}`).getByTestId('suggestion')).toContainText([row]);
    }
});

test('a Kannada word typed in Latin letters shows above where the keyboard would be', async ({
    app,
    page,
}) => {
    await app.openOffline();
    await page.setViewportSize({ width: 360, height: 560 });
    await searchField(page).fill('neeru');

    await expect(page.getByTestId('section-near').getByTestId('suggestion').last()).toBeInViewport();
    await expect(suggestions(page).filter({ hasText: 'ನೀರುnīru' })).toBeInViewport();
});

test('arrows, Enter and Escape work without a pointer', async ({ app, page }) => {
    await app.openOffline();
    await page.keyboard.type('ಮ');
    await expect(suggestions(page)).toHaveCount(15);
    await expect(page.getByRole('status')).toContainText('15 suggestions');

    await page.keyboard.press('ArrowUp');
    await expect(suggestions(page).last()).toBeInViewport({ ratio: 0.9 });
    const [headword] = (await suggestions(page).last().innerText()).split('\n');
    await expect(page.getByRole('status')).toContainText(`${headword}, `);
    await page.keyboard.press('Enter');
    await expect(page.getByRole('heading', { name: headword, exact: true })).toBeVisible();

    await page.goBack();
    await expect(searchField(page)).toBeFocused();
    await page.keyboard.press('Escape');
    await expect(searchField(page)).toHaveValue('ಮ');
    await page.keyboard.press('Escape');
    await expect(searchField(page)).toHaveValue('');
});

test('going back restores the query, the list and its place, and a new list starts at the top', async ({
    app,
    page,
}) => {
    await app.openOffline();
    await searchField(page).fill('ca');
    await expect(suggestions(page).nth(14)).toBeAttached();
    const rows = await suggestions(page).allTextContents();
    await suggestions(page).nth(14).click();
    await page.getByRole('button', { name: 'Back', exact: true }).click();

    await expect(searchField(page)).toHaveValue('ca');
    await expect(suggestions(page)).toHaveText(rows);
    await expect(suggestions(page).nth(14)).toBeInViewport();

    await searchField(page).fill('co');
    await expect(suggestions(page).first()).toBeInViewport();
});

test("an input method's composition survives the list's refresh", async ({ app, page, context }) => {
    await app.openOffline();
    const browser = await context.newCDPSession(page);
    const compose = (text: string) =>
        browser.send('Input.imeSetComposition', {
            text,
            selectionStart: text.length,
            selectionEnd: text.length,
        });

    await compose('ನ');
    await expect(suggestions(page)).toHaveCount(15);
    // Had the field been rewritten, this would be added to the first letter instead of replacing it.
    await compose('ನೀರು');
    await expect(suggestions(page).first()).toContainText('ನೀರುnīru');
    await expect(searchField(page)).toHaveValue('ನೀರು');
});

test('text typed while the dictionary is still being copied gets its results', async ({ page, context }) => {
    let release = (): void => undefined;
    const held = new Promise<void>((resolve) => (release = resolve));
    await context.route(/\.db(\?|$)/, (route) => held.then(() => route.continue()));
    await page.goto('/');
    await searchField(page).pressSequentially('water', { delay: 60 });
    await expect(page.getByTestId('storage-ready')).not.toBeAttached();
    await expect(page.getByText('No match')).toBeHidden();

    release();
    await expect(suggestions(page).first()).toContainText('water', { timeout: 60_000 });
});
