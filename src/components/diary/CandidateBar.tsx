// The row of Kannada words over a keyboard. A tap puts one in place of the word at the caret.

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useStore } from 'zustand';

import { Announcement } from '@/components/ui/Announcement';
import { AppText } from '@/components/ui/AppText';
import { Chip } from '@/components/ui/Chip';
import { useCandidates } from '@/hooks/use-candidates';
import { replaceWordAtCaret, wordAtCaret } from '@/language/key-presses';
import type { KeyboardKind } from '@/models/note';
import { type NoteEditorStore, textStateOf } from '@/stores/note-editor';

interface CandidateBarProps {
    store: NoteEditorStore;
    keyboard: KeyboardKind;
}

export function CandidateBar({ store, keyboard }: CandidateBarProps): ReactElement {
    const { t } = useTranslation();
    const lang = keyboard === 'phonetic' ? 'en' : 'kn';
    // No word of a note that is only being read is sent anywhere.
    const word = useStore(store, (state) => (state.field ? wordAtCaret(textStateOf(state), lang) : ''));
    const { words, needsInternet } = useCandidates(keyboard, word);
    const warning = needsInternet ? t('diary.needsInternet') : '';
    const notice = warning || (word === '' ? t(`diary.hint.${keyboard}`) : '');

    function insert(candidate: string): void {
        store.getState().edit((state) => replaceWordAtCaret(state, lang, candidate));
    }

    return (
        <View testID="candidate-bar" className="min-h-13 justify-center">
            {notice ? (
                <AppText size="small" tone={warning ? 'amber' : 'quiet'} className="px-4 text-center">
                    {notice}
                </AppText>
            ) : (
                <ScrollView
                    horizontal
                    keyboardShouldPersistTaps="always"
                    showsHorizontalScrollIndicator={false}
                >
                    <View className="flex-row items-center gap-2 px-4 py-1">
                        {words.map((candidate) => (
                            <Chip key={candidate} label={candidate} onPress={() => insert(candidate)} />
                        ))}
                    </View>
                </ScrollView>
            )}
            <Announcement text={warning} />
        </View>
    );
}
