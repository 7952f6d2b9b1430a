// Finds out whether the user has Pro.

import { useEffect } from 'react';

import { useDatabase } from '@/context/database';
import { useServices } from '@/context/services';
import { refreshEntitlement } from '@/stores/entitlement';

/** Call it once, at launch. */
export function useEntitlementRefresh(): void {
    const db = useDatabase();
    const { billing } = useServices();
    useEffect(() => void refreshEntitlement(db, billing), [db, billing]);
}
