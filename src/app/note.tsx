// Note Editor, at /note?id=…. An id that is not yet in the diary is a new note.

import { randomUUID } from 'expo-crypto';
import { Stack, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { NoteEditor } from '@/components/diary/NoteEditor';
import { EmptyState } from '@/components/ui/EmptyState';
import { Page } from '@/components/ui/Page';
import { useFocusedRead } from '@/hooks/use-focused-read';
import { openNote } from '@/stores/autosave';

export default function NoteScreen(): ReactElement {
    const { t } = useTranslation();
    const [newId] = useState(randomUUID);
    const id = String(useLocalSearchParams().id || newId);
    const { value: note, failed, reload } = useFocusedRead(useCallback((db) => openNote(db, id), [id]));
    return (
        <Page>
            <Stack.Screen options={{ title: t('diary.note') }} />
            {note && <NoteEditor key={note.id} note={note} />}
            {!note && failed && (
                <EmptyState
                    icon="alert-circle-outline"
                    text={t('diary.notOpened')}
                    action={{ label: t('common.retry'), onPress: reload }}
                />
            )}
        </Page>
    );
}
