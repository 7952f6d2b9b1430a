// Reads from the database whenever a screen comes into view, so that it shows what other screens changed.

import { useFocusEffect } from 'expo-router';
import { useCallback, useRef, useState } from 'react';

import { useDatabase } from '@/context/database';
import type { AppDatabase } from '@/storage/sql-database';

export interface FocusedRead<Value> {
    /** Undefined until the first answer. The last answer stays while a new one is read. */
    value: Value | undefined;
    failed: boolean;
    reload: () => void;
}

/** Reads again when `read` changes, so pass a module's function or one from `useCallback`. */
export function useFocusedRead<Value>(read: (db: AppDatabase) => Promise<Value>): FocusedRead<Value> {
    const db = useDatabase();
    const [state, setState] = useState<{ value: Value | undefined; failed: boolean }>({
        value: undefined,
        failed: false,
    });
    const latest = useRef<Promise<Value>>(null);

    const reload = useCallback((): void => {
        const reading = read(db);
        latest.current = reading;
        reading.then(
            (value) => latest.current === reading && setState({ value, failed: false }),
            () => latest.current === reading && setState(({ value }) => ({ value, failed: true })),
        );
    }, [db, read]);
    useFocusEffect(reload);

    return { ...state, reload };
}
