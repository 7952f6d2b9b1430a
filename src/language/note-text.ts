// The rules of a note's text: what is empty or too long, and how it is titled, previewed and shared.

import { NOTE_LIMITS, type NoteField, type NoteSummary } from '@/models/note';

import { splitSyllables } from './kannada-script';

const DEFAULT_TITLE_LENGTH = 30;
/** More than two lines hold on the widest screen. */
export const PREVIEW_LENGTH = 300;

export function isEmptyNote({ title, body }: NoteSummary): boolean {
    return title.trim() === '' && body.trim() === '';
}

export function isTooLong(field: NoteField, text: string): boolean {
    return text.length > NOTE_LIMITS[field] && [...text].length > NOTE_LIMITS[field];
}

/** The start of the body, with its lines run together. */
export function previewOf(body: string): string {
    return body.trimStart().slice(0, PREVIEW_LENGTH).replace(/\s+/g, ' ');
}

/** The body's first 30 characters, less a syllable that they would cut. */
export function defaultTitle(body: string): string {
    const [first = '', ...syllables] = splitSyllables(previewOf(body));
    let title = first;
    for (const syllable of syllables) {
        if ([...title, ...syllable].length > DEFAULT_TITLE_LENGTH) {
            break;
        }
        title += syllable;
    }
    return title.trimEnd();
}

/** A default title is left out, since the body begins with it. */
export function shareText({ title, body }: NoteSummary): string {
    return [title, body].filter((part) => part.trim() !== '').join('\n\n');
}
