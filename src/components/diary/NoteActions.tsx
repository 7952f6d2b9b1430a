// Share and Delete, in the Note Editor's header.

import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { IconButton } from '@/components/ui/IconButton';
import { useDatabase } from '@/context/database';
import { useServices } from '@/context/services';
import { useSheets } from '@/hooks/use-sheets';
import { isEmptyNote, shareText } from '@/language/note-text';
import { saveNow } from '@/stores/autosave';
import { showMessage } from '@/stores/messages';
import type { NoteEditorStore } from '@/stores/note-editor';

export function NoteActions({ store }: { store: NoteEditorStore }): ReactElement {
    const { t } = useTranslation();
    const db = useDatabase();
    const { sharing } = useServices();
    const { confirm } = useSheets();
    const isEmpty = useStore(store, ({ note }) => isEmptyNote(note));

    function share(): void {
        // Not awaited: a browser opens its sheet only in answer to a tap.
        void saveNow(db);
        sharing.share(shareText(store.getState().note)).then(
            (outcome) => outcome === 'copied' && showMessage(t('diary.copied')),
            () => showMessage(t('diary.notShared')),
        );
    }

    async function remove(): Promise<void> {
        const question = { title: t('diary.confirmDelete'), message: t('diary.deleteIsFinal') };
        if (await confirm({ ...question, confirmLabel: t('common.delete') })) {
            await store
                .getState()
                .remove()
                .then(
                    () => router.back(),
                    () => showMessage(t('diary.notDeleted')),
                );
        }
    }

    return (
        <>
            <IconButton
                icon="share-social-outline"
                label={t('diary.share')}
                disabled={isEmpty}
                onPress={share}
            />
            <IconButton icon="trash-outline" label={t('diary.delete')} onPress={remove} />
        </>
    );
}
