// Drives the web export in Chromium, at a phone's size.

import { defineConfig } from '@playwright/test';

import { chromiumOptions } from './scripts/support/chromium';

export default defineConfig({
    testDir: 'e2e',
    globalSetup: './e2e/support/global-setup.ts',
    forbidOnly: true,
    reporter: 'list',
    // Each test starts with empty storage, and so copies the whole dictionary.
    timeout: 120_000,
    expect: { timeout: 15_000 },
    use: {
        launchOptions: chromiumOptions(),
        viewport: { width: 412, height: 860 },
        locale: 'en-IN',
        screenshot: 'only-on-failure',
    },
});
