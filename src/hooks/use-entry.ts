// Reads the word that the route names, and records it as a recent search.

import { useLocalSearchParams } from 'expo-router';
import { useCallback, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useDatabase } from '@/context/database';
import { normalizeText } from '@/language/normalize';
import { LANGUAGES } from '@/models/entry';
import type { EntryDetail } from '@/models/entry-detail';
import { readEntryDetail } from '@/storage/entries';
import { recordRecentSearch } from '@/storage/recent-searches';
import type { SqlDatabase } from '@/storage/sql-database';
import { showMessage } from '@/stores/messages';

import { useFocusedRead, type FocusedRead } from './use-focused-read';

/** The value is null where the route, which may come from any link, names no word of the dictionary. */
export function useEntry(): FocusedRead<EntryDetail | null> {
    const { t } = useTranslation();
    const db = useDatabase();
    const params = useLocalSearchParams();
    const lang = LANGUAGES.find((known) => known === params.lang);
    const normalized = normalizeText(String(params.word ?? ''));

    const read = useFocusedRead(
        useCallback(
            async (from: SqlDatabase) => (lang ? readEntryDetail(from, { lang, normalized }) : null),
            [lang, normalized],
        ),
    );

    // Coming back to an entry is not a new search.
    const recordedId = useRef<number>(null);
    const entry = read.value;
    useEffect(() => {
        if (entry && entry.id !== recordedId.current) {
            recordedId.current = entry.id;
            recordRecentSearch(db, entry).catch(() => showMessage(t('entry.recentFailed')));
        }
    }, [db, entry, t]);

    return read;
}
