// Everything under the pills: recent searches, suggestions, or why there are none.

import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, ScrollView, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useStore } from 'zustand';

import { EmptyState } from '@/components/ui/EmptyState';
import { useFocusedRead } from '@/hooks/use-focused-read';
import type { WordKey } from '@/models/entry';
import { MAX_QUERY_LENGTH } from '@/models/suggestions';
import { readRecentSearches } from '@/storage/recent-searches';
import type { SearchStore } from '@/stores/search';

import { RecentSearches } from './RecentSearches';
import { StarterNotice } from './StarterNotice';
import { SuggestionList } from './SuggestionList';

// A browser would also drop the focus when the arrow keys scroll the list.
const DISMISS_MODE = Platform.OS === 'web' ? 'none' : 'on-drag';

interface SearchResultsProps {
    store: SearchStore;
    onOpen: (word: WordKey) => void;
}

function Content({ store, onOpen }: SearchResultsProps): ReactElement {
    const { t } = useTranslation();
    const answer = useStore(store, (state) => state.answer);
    const sections = useStore(store, (state) => state.sections);
    const failed = useStore(store, (state) => state.failed);
    const recent = useFocusedRead(readRecentSearches);
    const { type, retry, setDirection } = store.getState();

    if (failed) {
        const action = { label: t('common.retry'), onPress: retry };
        return <EmptyState icon="alert-circle-outline" text={t('search.failed')} action={action} />;
    }
    if (!answer) {
        return <RecentSearches recent={recent} onOpen={onOpen} onType={type} />;
    }
    if (answer.status === 'too-long') {
        return <EmptyState text={t('search.tooLong', { limit: MAX_QUERY_LENGTH })} />;
    }
    if (answer.status === 'other-script') {
        const action = { label: t('search.switchDirection'), onPress: (): void => setDirection('kn_en') };
        return <EmptyState text={t('search.otherScript')} action={action} />;
    }
    if (sections.length === 0) {
        return <EmptyState title={t('search.noMatch')} text={t('search.noMatchHelp')} />;
    }
    return <SuggestionList store={store} answer={answer} sections={sections} onOpen={onOpen} />;
}

/** Lets the last rows scroll clear of the keyboard, which lies over the screen. */
function KeyboardSpace(): ReactElement {
    const height = useKeyboardState((keyboard) => (keyboard.isVisible ? keyboard.height : 0));
    return <View style={{ height }} />;
}

export function SearchResults({ store, onOpen }: SearchResultsProps): ReactElement {
    const list = useRef<ScrollView>(null);

    useEffect(
        () =>
            store.subscribe((state, before) => {
                if (state.answer !== before.answer) {
                    list.current?.scrollTo({ y: 0, animated: false });
                }
            }),
        [store],
    );

    return (
        <ScrollView
            ref={list}
            testID="search-results"
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode={DISMISS_MODE}
        >
            <View className="gap-3 px-4 pb-4 pt-1">
                <StarterNotice />
                <Content store={store} onOpen={onOpen} />
            </View>
            <KeyboardSpace />
        </ScrollView>
    );
}
