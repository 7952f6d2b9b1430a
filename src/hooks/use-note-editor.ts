// Opens a note for editing, and saves it at once on leaving and on going to the background.

import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { AppState } from 'react-native';

import { useDatabase } from '@/context/database';
import type { Note } from '@/models/note';
import { saveNow } from '@/stores/autosave';
import { createNoteEditor, type NoteEditorStore } from '@/stores/note-editor';

export function useNoteEditor(note: Note): NoteEditorStore {
    const db = useDatabase();
    const [store] = useState(() => createNoteEditor(db, note));

    useFocusEffect(
        useCallback(() => {
            // On any change: from iOS's app switcher, where the app can be killed, it is only `inactive`.
            const listener = AppState.addEventListener('change', () => void saveNow(db));
            return () => {
                listener.remove();
                void saveNow(db);
            };
        }, [db]),
    );

    return store;
}
