// Gives every screen the app's database, and covers them with a message when it can't be opened.

import { createContext, type ReactElement, type ReactNode, use, useEffect, useState } from 'react';
import { View } from 'react-native';

import { CopyingNotice } from '@/components/startup/CopyingNotice';
import { StorageNotice } from '@/components/startup/StorageNotice';
import type { DictionaryManifest } from '@/models/dictionary-manifest';
import { DICTIONARY_MANIFEST } from '@/storage/bundled-dictionary';
import { createDatabaseSession, type SessionStatus } from '@/storage/database-session';
import type { AppDatabase } from '@/storage/sql-database';

const DatabaseContext = createContext<AppDatabase | null>(null);

/** The connection is never closed: an editor that unmounts with the provider still has a save to make. */
export function DatabaseProvider({ children }: { children: ReactNode }): ReactElement {
    const [status, setStatus] = useState<SessionStatus>({ phase: 'opening' });
    const [session] = useState(() => createDatabaseSession(setStatus));

    useEffect(() => {
        void session.open();
    }, [session]);

    // Screens are hidden rather than unmounted, so that what was typed in them is there after Retry.
    const display = status.phase === 'failed' ? 'none' : 'flex';
    return (
        <DatabaseContext value={session.database}>
            <View testID={`storage-${status.phase}`} style={{ flex: 1, display }}>
                {children}
            </View>
            {status.phase === 'copying' && <CopyingNotice />}
            {status.phase === 'failed' && (
                <StorageNotice
                    failure={status.failure}
                    dictionaryBytes={DICTIONARY_MANIFEST.bytes}
                    onRetry={status.retry}
                />
            )}
        </DatabaseContext>
    );
}

/** Usable from the first render: its calls wait until the databases are open. */
export function useDatabase(): AppDatabase {
    const database = use(DatabaseContext);
    if (!database) {
        throw new Error('useDatabase needs a DatabaseProvider above it.');
    }
    return database;
}

export function useDictionaryManifest(): DictionaryManifest {
    return DICTIONARY_MANIFEST;
}
