// Whether the user has Pro, and the steps that change it: the check at launch, Buy and Restore.

import { t } from 'i18next';
import { create } from 'zustand';

import { type Entitlement, NO_ENTITLEMENT, type ProState, proStateOf } from '@/models/entitlement';
import type { Billing, BillingStatus } from '@/services/billing';
import { readEntitlement, writeEntitlement } from '@/storage/entitlement';
import type { SqlDatabase } from '@/storage/sql-database';

import { showMessage } from './messages';

interface EntitlementState {
    /** Undefined until the record has been read, so that no ad flashes at a user with Pro. */
    proState: ProState | undefined;
    /** Whether Buy or Restore is waiting for the service. */
    busy: boolean;
}

export const useEntitlement = create<EntitlementState>(() => ({ proState: undefined, busy: false }));

function failure(error: unknown): BillingStatus {
    return { state: 'failed', message: error instanceof Error ? error.message : '' };
}

/** A failure changes nothing, and a verified purchase is never taken back. */
async function accept(db: SqlDatabase, status: BillingStatus): Promise<void> {
    const { proState } = useEntitlement.getState();
    if (status.state === 'failed' || status.state === proState || proState === 'active') {
        return;
    }
    const entitlement: Entitlement =
        status.state === 'none'
            ? NO_ENTITLEMENT
            : {
                  pro: true,
                  orderId: status.orderId,
                  purchasedAt: status.purchasedAt,
                  verified: status.state === 'active',
              };
    // What was paid for applies even if it cannot be stored. The next launch asks the service again.
    useEntitlement.setState({ proState: status.state });
    await writeEntitlement(db, entitlement).catch(() => showMessage(t('pro.notStored')));
}

/** Asks the service unless Pro is verified: a payment may have cleared, or the app been killed during one. */
export async function refreshEntitlement(db: SqlDatabase, billing: Billing): Promise<void> {
    const proState = proStateOf(await readEntitlement(db).catch(() => NO_ENTITLEMENT));
    useEntitlement.setState({ proState });
    if (proState !== 'active') {
        await accept(db, await billing.status().catch(failure));
    }
}

/** Buys or restores, and says how it went. */
export async function requestPro(db: SqlDatabase, billing: Billing, step: 'buy' | 'restore'): Promise<void> {
    if (useEntitlement.getState().busy) {
        return;
    }
    useEntitlement.setState({ busy: true });
    const status = await billing[step]().catch(failure);
    showMessage(
        status.state === 'failed' ? status.message || t('pro.failed') : t(`pro.outcome.${status.state}`),
    );
    await accept(db, status);
    useEntitlement.setState({ busy: false });
}
