// Storage in a browser, under faults. A recent search stands for the user's records.

import type { Page } from '@playwright/test';

import { type App, expect, test, waitForStorage } from './support/fixtures';
import { searchField, suggestions } from './support/search';

const DICTIONARY_URL = /\/dictionary\.\w+\.db$/;

const retry = (page: Page) => page.getByRole('button', { name: 'Retry' });

async function expectSearchWorks(page: Page) {
    await searchField(page).fill('water');
    await expect(suggestions(page).first()).toContainText('ನೀರು', { timeout: 60_000 });
}

async function saveRecord(app: App, page: Page) {
    await app.open();
    await searchField(page).fill('cold');
    await searchField(page).press('Enter');
    await page.getByRole('button', { name: 'Speak cold' }).waitFor();
    await page.getByRole('button', { name: 'Back', exact: true }).click();
    await searchField(page).clear();
    await expectRecord(page);
}

async function expectRecord(page: Page) {
    await expect(page.getByRole('heading', { name: 'Recent searches' })).toBeVisible({ timeout: 60_000 });
    await expect(page.getByText('cold', { exact: true }).first()).toBeVisible();
}

function countDownloads(page: Page) {
    const downloads: string[] = [];
    page.on('request', (request) => DICTIONARY_URL.test(request.url()) && downloads.push(request.url()));
    return downloads;
}

/** Closes the app, and writes noise over `[start, end)` of a database. */
async function damage(page: Page, name: string, start: number, end: number) {
    await page.goto('/metadata.json');
    const write = () =>
        page.evaluate(
            async ([name, start, end]) => {
                // expo-sqlite's files have random names, and begin with 4096 bytes that hold the real one.
                const folder = await (
                    await navigator.storage.getDirectory()
                ).getDirectoryHandle('expo-sqlite');
                for await (const handle of (
                    folder as unknown as { values(): AsyncIterable<FileSystemFileHandle> }
                ).values()) {
                    if ((await (await handle.getFile()).slice(0, 64).text()).startsWith(`/${name}\0`)) {
                        const stream = await handle.createWritable({ keepExistingData: true });
                        await stream.write({
                            type: 'write',
                            position: 4096 + start,
                            data: new Uint8Array(end - start).fill(0xa5),
                        });
                        return stream.close();
                    }
                }
                throw new Error(`No ${name}`);
            },
            [name, start, end] as const,
        );
    // The closed page's worker lets go of the files a moment later.
    await expect(write).toPass();
}

test('the dictionary is downloaded once, and every later launch searches it', async ({ app, page }) => {
    const downloads = countDownloads(page);
    await saveRecord(app, page);

    for (let launch = 0; launch < 4; launch++) {
        await app.reload();
        await expectRecord(page);
        await expectSearchWorks(page);
    }

    expect(downloads).toHaveLength(1);
});

test('a second tab says so, and opens with Retry once the first is closed', async ({
    app,
    page,
    context,
}) => {
    await saveRecord(app, page);
    const second = await context.newPage();
    await second.goto('/');
    await expect(second.getByText('Already open in another tab')).toBeVisible();
    await expectSearchWorks(page);

    await page.close();
    await retry(second).click();

    await expectRecord(second);
});

test('a bad download is refused, and Retry downloads it again', async ({ page }) => {
    await page.route(DICTIONARY_URL, (route) => route.fulfill({ body: 'SQLite format 3\0' }), { times: 1 });
    await page.goto('/');
    await expect(page.getByText('The dictionary could not be set up')).toBeVisible();

    await retry(page).click();

    await expectSearchWorks(page);
});

test('a page that is closed while it stores the dictionary recovers at the next launch', async ({
    app,
    page,
}) => {
    await page.goto('/');
    const storedBytes = () => page.evaluate(async () => (await navigator.storage.estimate()).usage);
    await expect.poll(storedBytes, { intervals: [20], timeout: 60_000 }).toBeGreaterThan(5e6);

    await app.reload();

    await expectSearchWorks(page);
});

test('without room for the dictionary the app says so, and Retry works once there is', async ({
    page,
    context,
    baseURL,
}) => {
    const devTools = await context.newCDPSession(page);
    await devTools.send('Storage.overrideQuotaForOrigin', { origin: `${baseURL}`, quotaSize: 10e6 });
    await page.goto('/');
    await expect(page.getByText(/It needs \d+ MB of free space/)).toBeVisible({ timeout: 60_000 });

    await devTools.send('Storage.overrideQuotaForOrigin', { origin: `${baseURL}` });
    await retry(page).click();

    await waitForStorage(page);
    await expectSearchWorks(page);
});

for (const [part, start, end] of [
    ['its header', 0, 100],
    ['pages that only a query meets', 2 ** 14, 2 ** 17],
] as const) {
    test(`a dictionary damaged in ${part} is downloaded again, and no record is lost`, async ({
        app,
        page,
    }) => {
        await saveRecord(app, page);
        await damage(page, 'dictionary.db', start, end);
        const downloads = countDownloads(page);

        await page.goto('/');

        await expectRecord(page);
        await expectSearchWorks(page);
        expect(downloads).toHaveLength(1);
    });
}

test('damaged records are reported, and never replaced by empty ones', async ({ app, page }) => {
    await saveRecord(app, page);
    await damage(page, 'user.db', 0, 16);

    await page.goto('/');
    await expect(page.getByText('Your saved data is damaged')).toBeVisible();
    await page.reload();

    await expect(page.getByText('Your saved data is damaged')).toBeVisible();
});

test('a crash in a screen shows a way back to Search', async ({ app, page }) => {
    await saveRecord(app, page);
    // Breaks the drawing of one word.
    await page.evaluate(() => {
        const { includes } = String.prototype;
        Reflect.set(String.prototype, 'includes', function (this: string, part: string, from?: number) {
            if (part === '→' && String(this) === 'nīru') {
                throw new Error('A fault in drawing an entry');
            }
            return includes.call(this, part, from);
        });
    });
    await searchField(page).fill('water');
    await searchField(page).press('Enter');
    await expect(page.getByText('Something went wrong')).toBeVisible();

    await page.getByRole('button', { name: 'Go to Search' }).click();

    await expectRecord(page);
    await expect(page).toHaveURL('/');
});
