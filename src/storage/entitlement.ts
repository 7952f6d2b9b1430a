// Keeps the record of the Pro purchase, so that it holds offline.

import { type Entitlement, NO_ENTITLEMENT } from '@/models/entitlement';

import type { SqlDatabase } from './sql-database';

type EntitlementRow = Omit<Entitlement, 'pro' | 'verified'> & { pro: number; verified: number };

export async function readEntitlement(db: SqlDatabase): Promise<Entitlement> {
    const row = await db.getFirstAsync<EntitlementRow>(
        'SELECT pro, orderId, purchasedAt, verified FROM Entitlement',
        [],
    );
    return row ? { ...row, pro: row.pro === 1, verified: row.verified === 1 } : NO_ENTITLEMENT;
}

export async function writeEntitlement(
    db: SqlDatabase,
    { pro, orderId, purchasedAt, verified }: Entitlement,
): Promise<void> {
    await db.runAsync(
        'INSERT OR REPLACE INTO Entitlement (id, pro, orderId, purchasedAt, verified) VALUES (1, ?, ?, ?, ?)',
        [Number(pro), orderId, purchasedAt, Number(verified)],
    );
}
