// The parts of the Search screen, for browser tests and benchmarks.

import type { Locator, Page } from '@playwright/test';

export function searchField(page: Page): Locator {
    return page.getByRole('textbox', { name: 'Search for a word' });
}

export function suggestions(page: Page): Locator {
    return page.getByTestId('suggestion');
}
