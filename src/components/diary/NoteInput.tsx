// The title or the body of a note, with its error beside it.

import { type ReactElement, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, type TextInput } from 'react-native';
import { useStore } from 'zustand';

import { TextField } from '@/components/ui/TextField';
import { defaultTitle } from '@/language/note-text';
import type { NoteField } from '@/models/note';
import type { NoteEditorStore } from '@/stores/note-editor';

import { Warning } from './Warning';

interface NoteInputProps {
    store: NoteEditorStore;
    field: NoteField;
    /** Remount the input to change this: neither Android nor iOS puts away a keyboard that is already up. */
    usesSystemKeyboard: boolean;
}

export function NoteInput({ store, field, usesSystemKeyboard }: NoteInputProps): ReactElement {
    const { t } = useTranslation();
    const input = useRef<TextInput>(null);
    const text = useStore(store, ({ note }) => note[field]);
    const standIn = useStore(store, ({ note }) => (field === 'title' ? defaultTitle(note.body) : ''));
    const overflowed = useStore(store, (state) => state.overflowed === field);
    // A selection that is always given would pull the caret back while a phone's keyboard is ahead of us.
    const placed = useStore(store, (state) => (state.field === field ? state.placed : undefined));
    const { onFocus, onSelect, onType, moveTo } = store.getInitialState();
    const isBody = field === 'body';

    useEffect(() => {
        if (placed) {
            input.current?.focus();
        }
    }, [placed]);

    function type(typed: string): void {
        onType(field, typed);
        // A browser reports no new selection after text that came without keys: a paste, or dictation.
        if (Platform.OS === 'web' && !store.getState().overflowed) {
            const { selectionStart, selectionEnd } = input.current as unknown as HTMLTextAreaElement;
            onSelect(field, { start: selectionStart, end: selectionEnd });
        }
    }

    return (
        <>
            <TextField
                ref={input}
                label={t(`diary.${field}`)}
                placeholder={standIn || undefined}
                value={text}
                selection={placed}
                autoFocus={placed !== undefined}
                multiline={isBody}
                className={isBody ? 'min-h-20 flex-1' : ''}
                showSoftInputOnFocus={usesSystemKeyboard}
                // What browsers go by.
                inputMode={usesSystemKeyboard ? 'text' : 'none'}
                // English corrections would spoil Kannada that is typed in Latin letters.
                autoCorrect={false}
                autoCapitalize="none"
                autoComplete="off"
                onFocus={() => onFocus(field)}
                onSelectionChange={({ nativeEvent }) => onSelect(field, nativeEvent.selection)}
                onChangeText={type}
                {...(!isBody && {
                    submitBehavior: 'submit',
                    returnKeyType: 'next',
                    onSubmitEditing: () => moveTo('body'),
                })}
            />
            {overflowed && <Warning text={t(`diary.tooLong.${field}`)} />}
        </>
    );
}
