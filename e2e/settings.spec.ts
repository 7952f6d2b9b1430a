// Speech and Settings, in Chromium.

import { expect, test } from './support/fixtures';
import { installVoices } from './support/voices';

const KANNADA_ENTRY = '/entry?lang=kn&word=ನೀರು';

test('acceptance 4: with no Kannada voice, the speaker says so and speaks nothing', async ({ app, page }) => {
    const calls = await installVoices(page, ['en-IN', 'ka-GE']);
    await app.openOffline(KANNADA_ENTRY);
    await page.getByRole('button', { name: 'Speak ನೀರು' }).click();
    await expect(page.getByText('Kannada voice not installed')).toBeVisible();
    expect(await calls()).toEqual(['stop']);
    await page.getByRole('button', { name: 'How to install' }).click();
    await expect(page.getByText('Install a Kannada voice')).toBeVisible();
});

test('a browser that never lists its voices gets the same message', async ({ app, page }) => {
    await installVoices(page, []);
    await app.open(KANNADA_ENTRY);
    await page.getByRole('button', { name: 'Speak ನೀರು' }).click();
    await expect(page.getByText('Kannada voice not installed')).toBeVisible();
});

test('every setting survives a reload, and speech follows them', async ({ app, page }) => {
    const calls = await installVoices(page, ['en-IN', 'kn-IN', 'kn_IN']);
    await app.open('/settings');
    await page.getByRole('button', { name: 'Faster' }).click();
    await page.getByRole('button', { name: /^Kannada voice/ }).click();
    await page.getByText('kn_IN').click();
    await expect(page.getByRole('button', { name: /^Kannada voice/ })).toContainText('kn_IN');
    await page.getByRole('radio', { name: 'Kannada to English' }).click();
    await page.getByRole('radio', { name: 'ಕನ್ನಡ', exact: true }).click();
    await expect(page.getByText('ಮಾತಿನ ವೇಗ')).toBeVisible();

    await app.open('/');
    await expect(page.getByRole('radio', { name: 'ಕನ್ನಡದಿಂದ ಇಂಗ್ಲಿಷ್‌ಗೆ' })).toBeChecked();
    await app.open(KANNADA_ENTRY);
    await page.getByRole('button', { name: 'ನೀರು ಉಚ್ಚರಿಸಿ' }).click();
    await expect.poll(calls).toEqual(['stop', { text: 'ನೀರು', rate: '1.1', voice: 'kn_IN' }]);
});

test('"Clear recent searches" empties the list on Search', async ({ app, page }) => {
    await app.open('/entry?lang=en&word=water');
    await expect(page.getByRole('button', { name: 'Speak water' })).toBeVisible();
    await page.getByRole('button', { name: 'Back' }).click();
    await expect(page.getByTestId('recent-search')).toBeVisible();
    await page.getByRole('tab', { name: 'Settings' }).click();
    await page.getByRole('button', { name: 'Clear recent searches' }).click();
    await expect(page.getByText('Recent searches cleared')).toBeVisible();
    await page.getByRole('tab', { name: 'Search' }).click();
    await expect(page.getByTestId('recent-search')).toBeHidden();
});
