// What the app needs from a store's billing.

import type { Order } from '@/models/entitlement';

/** A cancelled payment is `failed` too. `message` is shown to the user as it is. */
export type BillingStatus = { state: 'none' } | Order | { state: 'failed'; message: string };

export const TEST_OUTCOMES = ['succeed', 'pending', 'cancel'] as const;
export type TestOutcome = (typeof TEST_OUTCOMES)[number];

/** How a payment that takes no money will end. */
export interface TestPayments {
    getOutcome(): TestOutcome;
    setOutcome(outcome: TestOutcome): void;
}

export interface Billing {
    /** Ready to show, with its currency. */
    getPrice(): Promise<string>;
    buy(): Promise<BillingStatus>;
    restore(): Promise<BillingStatus>;
    /** Asked at launch, so it must not prompt the user. */
    status(): Promise<BillingStatus>;
    /** Only a version that takes no money has this. The Upgrade screen then says so. */
    test?: TestPayments;
}
