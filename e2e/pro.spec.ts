// Ads and Pro, in Chromium.

import { button, choice } from './support/controls';
import { expect, test } from './support/fixtures';
import { searchField, suggestions } from './support/search';

test('acceptance 11: a cancelled payment leaves the ads, and a completed one removes them', async ({
    app,
    page,
}) => {
    const banner = page.getByTestId('ad-banner');
    async function buy(outcome: string, message: string) {
        await page.getByRole('tab', { name: 'Settings' }).click();
        await page.getByRole('button', { name: /^Upgrade/ }).click();
        await choice(page, outcome).click();
        await button(page, 'Buy').click();
        await expect(page.getByText(message)).toBeVisible();
        await button(page, 'Back').click();
        await page.getByRole('tab', { name: 'Search' }).click();
    }

    await app.openOffline();
    await buy('Cancelled', 'The test payment was cancelled.');
    await expect(banner).toBeVisible();
    await buy('Succeeds', 'You have Pro.');
    await expect(banner).toHaveCount(0);

    await app.reload();
    await searchField(page).fill('water');
    await expect(suggestions(page).first()).toBeVisible();
    await expect(banner).toHaveCount(0);
});

test('the banner covers no suggestion', async ({ app, page }) => {
    await app.open();
    await searchField(page).fill('s');
    await expect(suggestions(page)).toHaveCount(20);
    await suggestions(page).last().scrollIntoViewIfNeeded();
    const row = (await suggestions(page).last().boundingBox())!;
    expect(row.y + row.height).toBeLessThanOrEqual((await page.getByTestId('ad-banner').boundingBox())!.y);
});
