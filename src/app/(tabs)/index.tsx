// Search, the home screen.

import { useNavigation } from 'expo-router';
import type { ReactElement } from 'react';
import { Keyboard, View } from 'react-native';

import { AdBanner } from '@/components/pro/AdBanner';
import { SearchAnnouncement } from '@/components/search/SearchAnnouncement';
import { SearchDirectionPills } from '@/components/search/SearchDirectionPills';
import { SearchField } from '@/components/search/SearchField';
import { SearchResults } from '@/components/search/SearchResults';
import { Page } from '@/components/ui/Page';
import { useSearchStore } from '@/hooks/use-search-store';
import type { WordKey } from '@/models/entry';
import { openEntry } from '@/utils/open-entry';

export default function SearchScreen(): ReactElement {
    const store = useSearchStore();
    const navigation = useNavigation();

    function open(word: WordKey): void {
        // A second tap, or an Enter answered after the user has moved on, opens nothing.
        if (navigation.isFocused()) {
            Keyboard.dismiss();
            openEntry(word);
        }
    }

    return (
        <Page>
            <View className="gap-2 px-4 pb-2 pt-1">
                <SearchField store={store} onOpen={open} />
                <SearchDirectionPills store={store} />
            </View>
            <SearchAnnouncement store={store} />
            <SearchResults store={store} onOpen={open} />
            <AdBanner />
        </Page>
    );
}
