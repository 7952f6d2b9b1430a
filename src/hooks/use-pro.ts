// The state of the Pro purchase, with Buy and Restore.

import { useDatabase } from '@/context/database';
import { useServices } from '@/context/services';
import type { ProState } from '@/models/entitlement';
import { requestPro, useEntitlement } from '@/stores/entitlement';

export interface Pro {
    proState: ProState | undefined;
    /** Whether Buy and Restore have to wait. */
    busy: boolean;
    buy: () => void;
    restore: () => void;
}

export function usePro(): Pro {
    const db = useDatabase();
    const { billing } = useServices();
    const { proState, busy } = useEntitlement();
    return {
        proState,
        busy: busy || proState === undefined,
        buy: () => void requestPro(db, billing, 'buy'),
        restore: () => void requestPro(db, billing, 'restore'),
    };
}
