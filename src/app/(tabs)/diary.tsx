// Diary List.

import { randomUUID } from 'expo-crypto';
import { router, useNavigation } from 'expo-router';
import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, Keyboard, View } from 'react-native';

import { NoteCard } from '@/components/diary/NoteCard';
import { SaveWarning } from '@/components/diary/SaveWarning';
import { AddButton } from '@/components/ui/AddButton';
import { EmptyState } from '@/components/ui/EmptyState';
import { Page } from '@/components/ui/Page';
import { TextField } from '@/components/ui/TextField';
import { useNoteList } from '@/hooks/use-note-list';

export default function DiaryScreen(): ReactElement {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const list = useRef<FlatList>(null);
    const { value: notes, failed, reload, query, prepareSearch, search, showMore } = useNoteList();

    function open(id: string): void {
        // A double tap would open two editors on one note.
        if (navigation.isFocused()) {
            Keyboard.dismiss();
            router.push({ pathname: '/note', params: { id } });
        }
    }

    function searchFromTop(text: string): void {
        search(text);
        list.current?.scrollToOffset({ offset: 0, animated: false });
    }

    function add(): void {
        // Or the search would hide the new note.
        searchFromTop('');
        open(randomUUID());
    }

    const nothing = query.trim() ? (
        <EmptyState icon="search" text={t('diary.noMatch')} />
    ) : (
        <EmptyState
            icon="journal-outline"
            title={t('diary.empty')}
            action={{ label: t('diary.writeFirst'), onPress: add }}
        />
    );
    const failure = (
        <EmptyState
            icon="alert-circle-outline"
            text={t('diary.notListed')}
            action={{ label: t('common.retry'), onPress: reload }}
        />
    );

    return (
        <Page>
            <View className="gap-2 px-4 pb-2 pt-1">
                <TextField
                    label={t('diary.search')}
                    icon="search"
                    clearable
                    autoCorrect={false}
                    autoCapitalize="none"
                    value={query}
                    onFocus={prepareSearch}
                    onChangeText={searchFromTop}
                />
                <SaveWarning />
            </View>
            <FlatList
                ref={list}
                testID="note-list"
                data={failed ? [] : notes}
                renderItem={({ item }) => (
                    <NoteCard id={item.id} title={item.title} body={item.body} onOpen={open} />
                )}
                ListEmptyComponent={failed ? failure : notes && nothing}
                onEndReached={showMore}
                windowSize={5}
                keyboardShouldPersistTaps="handled"
                keyboardDismissMode="on-drag"
                contentContainerClassName="gap-2 px-4 pb-24"
            />
            <AddButton label={t('diary.add')} onPress={add} />
        </Page>
    );
}
