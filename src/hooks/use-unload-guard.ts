// A browser gives a closing page no time to save, so this asks it to stay while a note is unsaved.

import { useEffect } from 'react';
import { Platform } from 'react-native';

import { useDatabase } from '@/context/database';
import { saveNow, useAutosave } from '@/stores/autosave';

/** Call it once, at launch: an unsaved note can outlive its editor. */
export function useUnloadGuard(): void {
    const db = useDatabase();
    useEffect(() => {
        if (Platform.OS !== 'web') {
            return;
        }
        function holdPage(event: BeforeUnloadEvent): void {
            if (useAutosave.getState().unsaved.length > 0) {
                void saveNow(db);
                event.preventDefault();
            }
        }
        window.addEventListener('beforeunload', holdPage);
        return () => window.removeEventListener('beforeunload', holdPage);
    }, [db]);
}
