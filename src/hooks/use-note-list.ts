// The diary's list: the newest notes that hold a query, and more of them as it is scrolled.

import { useCallback, useState } from 'react';

import { useDatabase } from '@/context/database';
import { isEmptyNote } from '@/language/note-text';
import type { NoteSummary } from '@/models/note';
import { listNotes, prepareNoteSearch } from '@/storage/notes';
import type { SqlDatabase } from '@/storage/sql-database';
import { saveNow, useAutosave } from '@/stores/autosave';

import { type FocusedRead, useFocusedRead } from './use-focused-read';

const FIRST_PAGE = 30;

export interface NoteList extends FocusedRead<NoteSummary[]> {
    query: string;
    /** Call it when a search is about to be typed. */
    prepareSearch: () => void;
    search: (query: string) => void;
    showMore: () => void;
}

export function useNoteList(): NoteList {
    const database = useDatabase();
    const [{ query, limit }, setRequest] = useState({ query: '', limit: FIRST_PAGE });
    const read = useCallback(
        async (db: SqlDatabase) => {
            await saveNow(db);
            const stored = await listNotes(db, query, limit);
            // What could not be saved is listed too, so that it can be opened and shared.
            const { unsaved } = useAutosave.getState();
            const others = stored.filter(({ id }) => !unsaved.some((note) => note.id === id));
            return [...unsaved.filter((note) => !isEmptyNote(note)), ...others];
        },
        [query, limit],
    );
    const list = useFocusedRead(read);

    return {
        ...list,
        query,
        // If this fails, the search itself does and says so.
        prepareSearch: () => void prepareNoteSearch(database).catch(() => undefined),
        search: (text) => setRequest({ query: text, limit: FIRST_PAGE }),
        showMore() {
            if (list.value && list.value.length >= limit) {
                setRequest({ query, limit: 2 * limit });
            }
        },
    };
}
