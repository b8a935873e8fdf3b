import { queryAsOwner } from '../backend/database';
import { Failure, kindOfFailure } from '../failure';
import type { Entitlement } from './entitlement';

export type PlanId = 'monthly' | 'yearly';

export interface Offer {
  planId: PlanId;
  /** As the store words it, in the owner's currency. Null when no store has named one. */
  price: string | null;
}

/** Each call throws when it cannot tell, so a failure is never taken for `free`. */
export interface Billing {
  getOffers(): Promise<Offer[]>;
  purchase(planId: PlanId): Promise<Entitlement>;
  restore(): Promise<Entitlement>;
  getEntitlement(): Promise<Entitlement>;
}

async function getEntitlement(): Promise<Entitlement> {
  const rows = await queryAsOwner((client, signal) =>
    // Postgres reads 'now' from its own clock.
    client.from('entitlements').select('plan').gt('expires_at', 'now').retry(false).abortSignal(signal),
  ).catch((error: unknown) => {
    if (kindOfFailure(error) === 'signed_out') return [];
    throw error;
  });
  return { tier: rows.length > 0 ? 'premium' : 'free', checkedAt: Date.now() };
}

/** Reads and restores the server's entitlement. With no bridge to the app stores, it cannot sell. */
export const billing: Billing = {
  getOffers: async () => [
    { planId: 'monthly', price: null },
    { planId: 'yearly', price: null },
  ],
  purchase: () => Promise.reject(new Failure('store_not_connected')),
  restore: getEntitlement,
  getEntitlement,
};
