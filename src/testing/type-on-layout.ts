// Types on the Kannada layout without a screen.

import { bottomRow, KEY_PAGES } from '@/language/key-layout';
import { pressKey, type TextState } from '@/language/key-presses';

export const LAYOUT_KEYS = new Set([...KEY_PAGES.flat(), bottomRow(0)].join(''));

/** What pressing each character of `keys` writes. A character that has no key is skipped. */
export function typeOnLayout(keys: string): string {
    const empty: TextState = { text: '', start: 0, end: 0 };
    return [...keys].filter((key) => LAYOUT_KEYS.has(key)).reduce(pressKey, empty).text;
}
