// One open note: its text, its caret, and the keyboard in use.

import { create, createStore, type StoreApi } from 'zustand';

import type { Selection, TextState } from '@/language/key-presses';
import { isEmptyNote, isTooLong } from '@/language/note-text';
import type { KeyboardKind, Note, NoteField } from '@/models/note';
import type { SqlDatabase } from '@/storage/sql-database';

import { removeNote, saveSoon } from './autosave';

export interface NoteEditorState {
    note: Note;
    keyboard: KeyboardKind;
    /** The field with the caret. Null while a note is only being read. */
    field: NoteField | null;
    selections: Record<NoteField, Selection>;
    /** Where the app has just put the caret, until the user types or moves it. */
    placed: Selection | undefined;
    /** The field that the last edit was too long for. */
    overflowed: NoteField | null;
    /** What a field reports. */
    onFocus(field: NoteField): void;
    onSelect(field: NoteField, selection: Selection): void;
    onType(field: NoteField, text: string): void;
    /** Changes the text at the caret, as a key or a suggestion does. */
    edit(change: (state: TextState) => TextState): void;
    moveTo(field: NoteField): void;
    chooseKeyboard(keyboard: KeyboardKind): void;
    remove(): Promise<void>;
}

export type NoteEditorStore = StoreApi<NoteEditorState>;

/** The next note opens with the last one's keyboard. */
const useLastKeyboard = create<{ keyboard: KeyboardKind }>(() => ({ keyboard: 'phonetic' }));

/** A field reports its text and its selection separately, so for a moment they can disagree. */
export function textStateOf({ note, field, selections }: NoteEditorState): TextState {
    const text = note[field ?? 'body'];
    const { start, end } = selections[field ?? 'body'];
    return { text, start: Math.min(start, text.length), end: Math.min(end, text.length) };
}

function endOf({ length }: string): Selection {
    return { start: length, end: length };
}

export function createNoteEditor(db: SqlDatabase, opened: Note): NoteEditorStore {
    let isRemoved = false;

    return createStore<NoteEditorState>((set, get) => {
        function place(field: NoteField, { start, end } = get().selections[field]): void {
            const placed = { start, end };
            set({ field, placed, selections: { ...get().selections, [field]: placed } });
        }

        /** An edit that is too long is refused whole. */
        function write(field: NoteField, typed: string): boolean {
            // On iOS and the web, SQLite would be given a pasted text only up to this character.
            const text = typed.replaceAll('\0', '');
            if (isTooLong(field, text)) {
                set({ overflowed: field });
                return false;
            }
            if (text !== get().note[field] && !isRemoved) {
                set({ note: { ...get().note, [field]: text, updatedAt: Date.now() }, overflowed: null });
                saveSoon(db, get().note);
            }
            return true;
        }

        const isNew = isEmptyNote(opened);
        return {
            note: opened,
            keyboard: useLastKeyboard.getState().keyboard,
            field: isNew ? 'body' : null,
            selections: { title: endOf(opened.title), body: endOf(opened.body) },
            placed: isNew ? endOf(opened.body) : undefined,
            overflowed: null,

            onFocus(field) {
                if (field !== get().field) {
                    set({ field, placed: undefined });
                }
            },
            onSelect(field, selection) {
                const placed = field === get().field ? undefined : get().placed;
                set({ placed, selections: { ...get().selections, [field]: selection } });
            },
            onType(field, text) {
                if (write(field, text)) {
                    set({ field, placed: undefined });
                } else {
                    place(field);
                }
            },
            edit(change) {
                const field = get().field ?? 'body';
                const changed = change(textStateOf(get()));
                place(field, write(field, changed.text) ? changed : undefined);
            },
            moveTo: (field) => place(field),
            chooseKeyboard(keyboard) {
                useLastKeyboard.setState({ keyboard });
                set({ keyboard });
                place(get().field ?? 'body');
            },
            async remove() {
                // The fields still take typing while the screen slides away.
                isRemoved = true;
                await removeNote(db, opened.id).catch((error: unknown) => {
                    isRemoved = false;
                    throw error;
                });
            },
        };
    });
}
