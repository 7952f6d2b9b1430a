// The record of the Pro purchase.

/** A purchase that awaits verification has `pro` without `verified`. */
export interface Entitlement {
    pro: boolean;
    orderId: string | null;
    purchasedAt: number | null;
    verified: boolean;
}

export type ProState = 'none' | 'verifying' | 'active';

export const NO_ENTITLEMENT: Entitlement = { pro: false, orderId: null, purchasedAt: null, verified: false };

export function proStateOf({ pro, verified }: Entitlement): ProState {
    if (!pro) {
        return 'none';
    }
    return verified ? 'active' : 'verifying';
}

/** A purchase, as the payment service knows it. */
export interface Order {
    state: 'verifying' | 'active';
    orderId: string;
    purchasedAt: number;
}
