// Finds controls by their accessible names, for browser tests and benchmarks.

import type { Locator, Page } from '@playwright/test';

export function button(page: Page, name: string): Locator {
    return page.getByRole('button', { name, exact: true });
}

export function choice(page: Page, name: string): Locator {
    return page.getByRole('radio', { name, exact: true });
}

export function noteBody(page: Page): Locator {
    return page.getByRole('textbox', { name: 'Write your note' });
}
