// A note's two fields, over the keyboard switch, the candidate bar and the keyboard.

import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { Pills } from '@/components/ui/Choices';
import { useNoteEditor } from '@/hooks/use-note-editor';
import { KEYBOARDS, type Note } from '@/models/note';

import { CandidateBar } from './CandidateBar';
import { KeyboardSpacer } from './KeyboardSpacer';
import { KeyGrid } from './KeyGrid';
import { NoteActions } from './NoteActions';
import { NoteInput } from './NoteInput';
import { SaveWarning } from './SaveWarning';

/** Only the first `note` is read. */
export function NoteEditor({ note }: { note: Note }): ReactElement {
    const { t } = useTranslation();
    const store = useNoteEditor(note);
    const keyboard = useStore(store, (state) => state.keyboard);
    const isPhonetic = keyboard === 'phonetic';

    return (
        <>
            <Stack.Screen options={{ headerRight: () => <NoteActions store={store} /> }} />
            <View className="grow gap-2 px-4 pt-1">
                <SaveWarning />
                <NoteInput
                    key={`title-${keyboard}`}
                    store={store}
                    field="title"
                    usesSystemKeyboard={isPhonetic}
                />
                <NoteInput
                    key={`body-${keyboard}`}
                    store={store}
                    field="body"
                    usesSystemKeyboard={isPhonetic}
                />
                <Pills
                    label={t('diary.keyboard.label')}
                    options={KEYBOARDS.map((value) => ({ value, label: t(`diary.keyboard.${value}`) }))}
                    value={keyboard}
                    onChange={(chosen) => store.getState().chooseKeyboard(chosen)}
                />
            </View>
            <CandidateBar key={keyboard} store={store} keyboard={keyboard} />
            {!isPhonetic && <KeyGrid store={store} />}
            <KeyboardSpacer />
        </>
    );
}
