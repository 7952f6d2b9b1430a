// The Kannada layout: two pages of keys over a row that stays.

import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { bottomRow, KEY_PAGES, TURN_PAGE } from '@/language/key-layout';
import { pressKey } from '@/language/key-presses';
import type { NoteEditorStore } from '@/stores/note-editor';

import { Key } from './Key';

export function KeyGrid({ store }: { store: NoteEditorStore }): ReactElement {
    const { t } = useTranslation();
    const [page, setPage] = useState(0);

    function press(key: string): void {
        const { field, edit, moveTo } = store.getState();
        if (key === TURN_PAGE) {
            setPage((shown) => (shown + 1) % KEY_PAGES.length);
        } else if (key === '\n' && field === 'title') {
            moveTo('body');
        } else {
            edit((state) => pressKey(state, key));
        }
    }

    function row(keys: string): ReactElement {
        return (
            <View key={keys} className="flex-row">
                {[...keys].map((key) => (
                    <Key key={key} character={key} onPress={press} />
                ))}
            </View>
        );
    }

    // On a short screen the letters scroll, and leave the note some room.
    return (
        <View role="group" aria-label={t('diary.keyboard.layout')} className="shrink bg-line py-0.5">
            <ScrollView keyboardShouldPersistTaps="always" alwaysBounceVertical={false}>
                {KEY_PAGES[page].map(row)}
            </ScrollView>
            {row(bottomRow(page))}
        </View>
    );
}
