// Writes notes through the screen, in a test of the whole app.

import { fireEvent, screen, within } from '@testing-library/react-native';

import { launchApp, passTime, tap } from './app';

export const field = (name: 'title' | 'body'): typeof screen.root =>
    screen.getByLabelText(name === 'title' ? 'Title' : 'Write your note');

export async function startNote(keyboard?: 'Kannada layout'): Promise<void> {
    await launchApp('/diary');
    await tap('New note');
    if (keyboard) {
        await tap(keyboard, 'radio');
    }
}

export function select(name: 'title' | 'body', start: number, end = start): void {
    fireEvent(field(name), 'focus');
    fireEvent(field(name), 'selectionChange', { nativeEvent: { selection: { start, end } } });
}

/** Replaces a field's text as the system's keyboard would, leaving the caret at its end. */
export async function write(name: 'title' | 'body', text: string): Promise<void> {
    fireEvent.changeText(field(name), text);
    select(name, text.length);
    await passTime();
}

export function candidates(): string[] {
    return within(screen.getByTestId('candidate-bar'))
        .queryAllByText(/^[\u0C80-\u0CFF\u200C ]+$/)
        .map((text) => text.props.children);
}

export function listedTitles(): string[] {
    return screen.queryAllByTestId('note-title').map((title) => title.props.children);
}
