// The search field, and the keys that work in it. It alone is drawn again at each keystroke.

import { useFocusEffect } from 'expo-router';
import { useCallback, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, type TextInput, type TextInputKeyPressEvent } from 'react-native';
import { useStore } from 'zustand';

import { TextField } from '@/components/ui/TextField';
import type { WordKey } from '@/models/entry';
import type { SearchStore } from '@/stores/search';

const ON_WEB = Platform.OS === 'web';

interface SearchFieldProps {
    store: SearchStore;
    onOpen: (word: WordKey) => void;
}

export function SearchField({ store, onOpen }: SearchFieldProps): ReactElement {
    const { t } = useTranslation();
    const text = useStore(store, (state) => state.text);
    const direction = useStore(store, (state) => state.direction);
    const { type, submit, moveHighlight, escape } = store.getState();
    const input = useRef<TextInput>(null);

    // In a browser the field has the focus at launch, and gets it back after a word opened by Enter.
    const wantsFocus = useRef(true);
    useFocusEffect(
        useCallback(() => {
            if (ON_WEB && wantsFocus.current) {
                input.current?.focus();
            }
            wantsFocus.current = false;
        }, []),
    );

    async function openBest(): Promise<void> {
        const word = await submit();
        if (word) {
            wantsFocus.current = true;
            onOpen(word);
        }
    }

    function handleKey(event: TextInputKeyPressEvent): void {
        const { key, isComposing }: { key: string; isComposing?: boolean } = event.nativeEvent;
        // An input method needs these keys for its own candidates.
        if (isComposing) {
            return;
        }
        if (key === 'Escape') {
            escape();
        } else if (key === 'ArrowDown' || key === 'ArrowUp') {
            event.preventDefault();
            void moveHighlight(key === 'ArrowDown' ? 1 : -1);
        }
    }

    return (
        <TextField
            ref={input}
            icon="search"
            clearable
            label={t('search.field')}
            placeholder={t(`search.placeholder.${direction}`)}
            value={text}
            onChangeText={type}
            onSubmitEditing={() => void openBest()}
            onKeyPress={handleKey}
            autoCapitalize="none"
            autoComplete="off"
            autoCorrect={false}
            spellCheck={false}
            returnKeyType="search"
            // Enter keeps the focus. Phones read the first of these, and react-native-web the second.
            submitBehavior="submit"
            blurOnSubmit={false}
        />
    );
}
