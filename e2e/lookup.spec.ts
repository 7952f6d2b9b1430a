// Looking a word up, on the full dictionary, with the network cut after loading.

import { expect, test } from './support/fixtures';
import { searchField, suggestions } from './support/search';

test('acceptance 1: offline, the first suggestion for "water" has Kannada meanings', async ({
    app,
    page,
}) => {
    await app.openOffline();
    await expect(page.getByText(/starter dictionary/)).toBeHidden();
    await searchField(page).pressSequentially('water');
    await expect(suggestions(page).first()).toContainText('water');
    await suggestions(page).first().click();

    await expect(page.getByRole('heading', { name: 'water', exact: true })).toBeVisible();
    await expect(page.getByTestId('meaning').first()).toContainText('1.ನೀರುnīru');
});

test('acceptance 2: in Auto, a Kannada word switches to KN→EN, and its entry is romanized', async ({
    app,
    page,
}) => {
    await app.openOffline();
    await searchField(page).fill('ನೀರು');
    await expect(page.getByRole('heading', { name: /Kannada . English/ })).toBeVisible();
    await expect(page.getByRole('radio', { name: 'Auto' })).toBeChecked();
    await searchField(page).press('Enter');

    await expect(page.getByRole('heading', { name: 'ನೀರು', exact: true })).toBeVisible();
    await expect(page.getByText('nīru', { exact: true }).filter({ visible: true })).toHaveCount(1);
});

test('acceptance 3: "cold" is among the antonyms of "hot", and opens its entry', async ({ app, page }) => {
    await app.openOffline('/entry?lang=en&word=hot');
    await page.getByTestId('antonyms').getByRole('button', { name: 'cold', exact: true }).click();

    await expect(page.getByRole('heading', { name: 'cold', exact: true })).toBeVisible();
});

test('Back returns the way you came, and to Search after a reload', async ({ app, page }) => {
    const back = page.getByRole('button', { name: 'Back', exact: true });
    const heading = (name: string) => page.getByRole('heading', { name, exact: true });
    await app.openOffline('/entry?lang=en&word=water');
    await page.getByTestId('meaning').first().getByText('ನೀರು').click();
    await expect(heading('ನೀರು')).toBeVisible();
    await back.click();
    await expect(heading('water')).toBeVisible();

    await app.reload();
    await expect(heading('water')).toBeVisible();
    await back.click();
    await expect(page.getByTestId('recent-search')).toHaveText([/^water/, /^ನೀರು/]);
});

test('copy puts the headword and its numbered meanings on the clipboard', async ({ app, page, context }) => {
    await context.grantPermissions(['clipboard-read', 'clipboard-write']);
    await app.openOffline('/entry?lang=en&word=water');
    await page.getByRole('button', { name: 'Copy word and meanings' }).click();

    await expect(page.getByText('Copied to the clipboard')).toBeVisible();
    expect(await page.evaluate(() => navigator.clipboard.readText())).toMatch(/^water\n1\. ನೀರು\n2\. /);
});

test("the theme follows the system's until it is switched, and the switch is remembered", async ({
    app,
    page,
}) => {
    await page.emulateMedia({ colorScheme: 'dark' });
    await app.openOffline();
    const inkInTheDark = await searchField(page).evaluate((field) => getComputedStyle(field).color);
    await page.getByRole('button', { name: 'Switch to the light theme' }).click();
    await expect(searchField(page)).not.toHaveCSS('color', inkInTheDark);

    await app.reload();
    await expect(page.getByRole('button', { name: 'Switch to the dark theme' })).toBeVisible();
});
