// Gives the Search screen its store, on the app's dictionary and in the direction chosen in Settings.

import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useState } from 'react';

import { useDatabase } from '@/context/database';
import { searcherFor } from '@/search/searcher';
import { createSearchStore, type SearchStore } from '@/stores/search';
import { useSettings } from '@/stores/settings';

export function useSearchStore(): SearchStore {
    const searcher = searcherFor(useDatabase());
    const defaultDirection = useSettings((settings) => settings.defaultDirection);
    const [store] = useState(() => createSearchStore(searcher, defaultDirection));

    // Not under a screen that a link opened, which would have to wait for it.
    useFocusEffect(
        useCallback(() => {
            // If this fails, the first search tries again and reports it.
            searcher.warmUp().catch(() => undefined);
        }, [searcher]),
    );

    useEffect(() => {
        store.getState().setDirection(defaultDirection);
    }, [store, defaultDirection]);

    return store;
}
