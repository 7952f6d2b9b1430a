// Types on the Search screen and reads its rows, in a test of the whole app.

import { fireEvent, screen, within } from '@testing-library/react-native';

import { REFRESH_DELAY_MS } from '@/stores/search';

import { passTime } from './app';

type Element = typeof screen.root;

export function searchField(): Element {
    return screen.getByLabelText('Search for a word');
}

/** Replaces the field's text, and waits for the list. */
export async function searchFor(text: string): Promise<void> {
    fireEvent.changeText(searchField(), text);
    await passTime(REFRESH_DELAY_MS);
}

export async function pressEnter(): Promise<void> {
    fireEvent(searchField(), 'submitEditing');
    await passTime();
}

function textOf(node: Element | string): string {
    return typeof node === 'string' ? node : node.children.map(textOf).join('');
}

/** The headwords of the rows with `testID`, on the whole screen or inside one element. */
export function listedWords(testID = 'suggestion', inside = screen.root): string[] {
    return within(inside)
        .queryAllByTestId(testID)
        .map((row) => textOf(row.findAll((node: Element) => String(node.type) === 'Text')[0]));
}
