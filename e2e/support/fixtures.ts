// The `test` of every browser test. It fails on an uncaught error, and on a request to another origin.

import { test as base, expect, type Page } from '@playwright/test';

export { expect };

export interface App {
    /** Loads `path`, and waits until the databases are open. The network stays on. */
    open(path?: string): Promise<void>;
    /** Opens the app and then cuts the network. */
    openOffline(path?: string): Promise<void>;
    /** A browser needs the network for the page itself, so this turns it on for a moment if it was cut. */
    reload(): Promise<void>;
    setOffline(isOffline: boolean): Promise<void>;
}

export async function waitForStorage(page: Page): Promise<void> {
    await page.getByTestId('storage-ready').waitFor({ state: 'attached' });
    // The app draws its screens, or a message, only once its fonts have loaded.
    await page.getByRole('heading').first().waitFor({ state: 'attached' });
}

export const test = base.extend<{ app: App; watchForFaults: void }>({
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
    baseURL: async ({}, provide) => provide(process.env.APP_ORIGIN),

    app: async ({ page, context }, provide) => {
        let isCut = false;

        async function setOffline(isOffline: boolean): Promise<void> {
            isCut = isOffline;
            await context.setOffline(isOffline);
        }

        async function load(navigate: () => Promise<unknown>, thenCut: boolean): Promise<void> {
            await setOffline(false);
            await navigate();
            await waitForStorage(page);
            await setOffline(thenCut);
        }

        await provide({
            open: (path = '/') => load(() => page.goto(path), false),
            openOffline: (path = '/') => load(() => page.goto(path), true),
            reload: () => load(() => page.reload(), isCut),
            setOffline,
        });
    },

    watchForFaults: [
        async ({ context, baseURL }, provide) => {
            const faults: string[] = [];
            context.on('weberror', (fault) => faults.push(`Uncaught: ${fault.error().stack}`));
            context.on('request', (request) => {
                const url = new URL(request.url());
                if (url.protocol !== 'data:' && url.origin !== baseURL) {
                    faults.push(`Request to another origin: ${url}`);
                }
            });
            await provide();
            expect(faults).toEqual([]);
        },
        { auto: true },
    ],
});
